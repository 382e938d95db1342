import { computeAngleDifferenceDeg, normalizeHeadingDeg } from '../../../domain/geometry/angles';
import { computePixelsPerMeter } from '../../../domain/geometry/webMercator';
import { clampZoom } from './createMapCamera';

const BEARING_TIME_CONSTANT_MS = 250;
// Below this the far corner of the map moves by less than a pixel, so the view is left alone.
const BEARING_DEAD_BAND_DEG = 0.03;

function turnTowards(bearingDeg, targetDeg, elapsedMs) {
  const differenceDeg = computeAngleDifferenceDeg(bearingDeg, targetDeg);
  if (Math.abs(differenceDeg) < BEARING_DEAD_BAND_DEG) return bearingDeg;
  const weight = 1 - Math.exp(-elapsedMs / BEARING_TIME_CONSTANT_MS);
  return normalizeHeadingDeg(bearingDeg + differenceDeg * weight);
}

/**
 * Creates the function that keeps `camera` on the machine. The first pose also sets the zoom: `zoom`
 * if given, else the one at which `spanM` of ground fits across the unobstructed part of the map.
 */
export function createMachineFollower({ camera, clock, spanM, zoom }) {
  let previousMs = null;

  return function followPose(pose, isHeadingUp) {
    const view = camera.getView();
    if (view.width === 0) return;
    const nowMs = clock.getMonotonicMs();
    const targetDeg = isHeadingUp ? (pose.headingDeg ?? 0) : 0;
    if (previousMs === null) {
      const spanZoom = Math.log2(view.innerWidth / spanM / computePixelsPerMeter(0, pose.lat));
      camera.moveTo(pose, { bearingDeg: targetDeg, zoom: clampZoom(zoom ?? spanZoom) });
    } else {
      const bearingDeg = turnTowards(view.bearingDeg, targetDeg, nowMs - previousMs);
      camera.moveTo(pose, { bearingDeg });
    }
    previousMs = nowMs;
  };
}

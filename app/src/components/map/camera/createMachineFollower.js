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
 * Creates the function that keeps `camera` on the machine. It starts at `zoom` if given, else at
 * the zoom at which `spanM` of ground fits across the unobstructed part of the map; a later change
 * of `spanM` applies only while the operator has not zoomed.
 */
export function createMachineFollower({ camera, clock }) {
  let previousMs = null;
  let applied = null;

  function chooseZoom(view, lat, { spanM, zoom }) {
    if (applied && (applied.spanM === spanM || applied.zoom !== view.zoom)) return view.zoom;
    const spanZoom = Math.log2(view.innerWidth / spanM / computePixelsPerMeter(0, lat));
    applied = { spanM, zoom: clampZoom(zoom ?? spanZoom) };
    return applied.zoom;
  }

  return function followPose(pose, options) {
    const view = camera.getView();
    if (view.innerWidth <= 0) return;
    const nowMs = clock.getMonotonicMs();
    const targetDeg = options.isHeadingUp ? (pose.headingDeg ?? 0) : 0;
    const bearingDeg =
      previousMs === null ? targetDeg : turnTowards(view.bearingDeg, targetDeg, nowMs - previousMs);
    previousMs = nowMs;
    camera.moveTo(pose, { bearingDeg, zoom: chooseZoom(view, pose.lat, options) });
  };
}

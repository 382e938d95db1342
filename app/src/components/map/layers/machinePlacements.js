import { computeAngleDifferenceDeg, toRadians } from '../../../domain/geometry/angles';

const HIDDEN = { x: 0, y: 0, headingDeg: 0, opacity: 0 };
// Rounded to these steps, an implement's placement stays the same while it runs straight.
const OFFSET_STEP_PX = 0.25;
const ANGLE_STEP_DEG = 0.2;

const roundToStep = (value, step) => Math.round(value / step) * step;

/** Returns the tractor's `{x, y, headingDeg, opacity}` in `plane`. */
export function computeTractorPlacement(plane, snapshot) {
  if (!snapshot) return HIDDEN;
  const { lat, lon, headingDeg } = snapshot.pose;
  return {
    x: plane.toPixelX(lon),
    y: plane.toPixelY(lat),
    headingDeg: headingDeg ?? 0,
    opacity: 1,
  };
}

/** Returns the placement of an implement's hitch in the frame of the tractor's placement. */
export function computeImplementPlacement(plane, snapshot, implementId) {
  const pose = snapshot?.implementPoses.find((item) => item.implementId === implementId);
  if (!pose) return HIDDEN;
  const tractor = computeTractorPlacement(plane, snapshot);
  const deltaX = plane.toPixelX(pose.hitch.lon) - tractor.x;
  const deltaY = plane.toPixelY(pose.hitch.lat) - tractor.y;
  const cosine = Math.cos(toRadians(tractor.headingDeg));
  const sine = Math.sin(toRadians(tractor.headingDeg));
  const angleDeg = computeAngleDifferenceDeg(tractor.headingDeg, pose.headingDeg ?? 0);
  return {
    x: roundToStep(deltaX * cosine + deltaY * sine, OFFSET_STEP_PX),
    y: roundToStep(deltaY * cosine - deltaX * sine, OFFSET_STEP_PX),
    headingDeg: roundToStep(angleDeg, ANGLE_STEP_DEG),
    opacity: 1,
  };
}

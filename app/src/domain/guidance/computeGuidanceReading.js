import { toRadians } from '../geometry/angles';

/** Closer to the pass than this, the driver is told to hold the course. */
const ON_PASS_TOLERANCE_M = 0.02;

/**
 * Returns what the guidance bar shows at `pose` (`{lat, lon, headingDeg}`). The errors and the pass
 * number are positive to the right of A to B; `steerDirection` is from the driver's seat.
 */
export function computeGuidanceReading(path, { widthM, nudgeM }, pose) {
  const { eastM, northM } = path.projection.toLocal(pose);
  const { offsetM, rightEast, rightNorth } = path.measureOffset(eastM, northM);
  const crossTrackErrorM = offsetM - nudgeM;
  // Adding zero turns -0 into 0.
  const passNumber = Math.round(crossTrackErrorM / widthM) + 0;
  const passErrorM = crossTrackErrorM - passNumber * widthM;

  const headingRad = toRadians(pose.headingDeg);
  const isFacingB =
    !Number.isFinite(pose.headingDeg) ||
    rightEast * Math.cos(headingRad) - rightNorth * Math.sin(headingRad) >= 0;
  const isRightOfPass = passErrorM > 0 === isFacingB;
  const side = isRightOfPass ? 'left' : 'right';
  const steerDirection = Math.abs(passErrorM) < ON_PASS_TOLERANCE_M ? null : side;
  return { crossTrackErrorM, passNumber, passErrorM, steerDirection, isFacingB };
}

export const toRadians = (degrees) => (degrees * Math.PI) / 180;
export const toDegrees = (radians) => (radians * 180) / Math.PI;

/** Maps any angle to [0, 360). */
export const normalizeHeadingDeg = (degrees) => ((degrees % 360) + 360) % 360;

/** Returns the shortest rotation from `fromDeg` to `toDeg`, in [-180, 180); positive is clockwise. */
export const computeAngleDifferenceDeg = (fromDeg, toDeg) =>
  normalizeHeadingDeg(toDeg - fromDeg + 180) - 180;

/** Returns the heading of a vector, clockwise from north. */
export const computeHeadingDeg = (eastM, northM) =>
  normalizeHeadingDeg(toDegrees(Math.atan2(eastM, northM)));

import { getPolygons } from '@drawbar/app/src/domain/geometry/polygons';

/**
 * Geometry on the simulator's local plane. A point is `{eastM, northM}`; a pose adds `headingRad`,
 * clockwise from north. Positive curvature turns right.
 */
export const FULL_TURN_RAD = 2 * Math.PI;

/** Wraps an angle to [0, 2π). */
export function wrapPositiveAngle(angleRad) {
  return angleRad - FULL_TURN_RAD * Math.floor(angleRad / FULL_TURN_RAD);
}

/** Wraps an angle to [-π, π). */
export function wrapSignedAngle(angleRad) {
  return wrapPositiveAngle(angleRad + Math.PI) - Math.PI;
}

/** Returns the heading from one point to another. */
export function computeHeadingRad(from, to) {
  return Math.atan2(to.eastM - from.eastM, to.northM - from.northM);
}

/** Returns `pose` translated in its own frame. */
export function translatePose({ eastM, northM, headingRad }, forwardM, rightM = 0) {
  const sine = Math.sin(headingRad);
  const cosine = Math.cos(headingRad);
  return {
    eastM: eastM + forwardM * sine + rightM * cosine,
    northM: northM + forwardM * cosine - rightM * sine,
    headingRad,
  };
}

/** Returns the coordinates of `point` in the frame of `pose`. */
export function measureOffset(pose, point) {
  const eastM = point.eastM - pose.eastM;
  const northM = point.northM - pose.northM;
  const sine = Math.sin(pose.headingRad);
  const cosine = Math.cos(pose.headingRad);
  return { forwardM: eastM * sine + northM * cosine, rightM: eastM * cosine - northM * sine };
}

/** Returns the pose after `distanceM` (negative in reverse) at a constant curvature. */
export function advancePose(pose, distanceM, curvaturePerM) {
  if (curvaturePerM === 0) return translatePose(pose, distanceM);
  const turnRad = distanceM * curvaturePerM;
  const endPose = translatePose(
    pose,
    Math.sin(turnRad) / curvaturePerM,
    (1 - Math.cos(turnRad)) / curvaturePerM,
  );
  endPose.headingRad += turnRad;
  return endPose;
}

/** Converts a GeoJSON Polygon or MultiPolygon to arrays of open rings on the local plane. */
export function projectBoundary(boundary, projection) {
  return getPolygons(boundary).map((rings) =>
    rings.map((ring) => ring.slice(0, -1).map(([lon, lat]) => projection.toLocal({ lat, lon }))),
  );
}

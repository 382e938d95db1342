import { computePlanarDistanceM } from '@drawbar/app/src/domain/geometry/localProjection';

import {
  FULL_TURN_RAD,
  advancePose,
  computeHeadingRad,
  translatePose,
  wrapPositiveAngle,
  wrapSignedAngle,
} from './planarGeometry';

/** A route is an array of segments `{startPose, lengthM, curvaturePerM}`: lines and arcs. */
const MIN_LENGTH_M = 1e-6;
const MAX_SAMPLE_TURN_RAD = 0.2;
const TURN_DIRECTIONS = [1, -1];

/** Returns the pose at the end of a route. */
export function getEndPose(segments) {
  const { startPose, lengthM, curvaturePerM } = segments[segments.length - 1];
  return advancePose(startPose, lengthM, curvaturePerM);
}

/** Returns the length of a route. */
export function measureRouteLengthM(segments) {
  return segments.reduce((sumM, segment) => sumM + segment.lengthM, 0);
}

function chainSegments(firstPose, shapes) {
  const segments = [];
  for (const shape of shapes.filter(({ lengthM }) => lengthM > MIN_LENGTH_M)) {
    segments.push({ ...shape, startPose: segments.length > 0 ? getEndPose(segments) : firstPose });
  }
  return segments;
}

/** Returns a route along `points` whose corners are arcs of `radiusM`, or tighter on short legs. */
export function roundPolyline(points, radiusM) {
  const legs = points
    .slice(1)
    .map((point, index) => ({
      lengthM: computePlanarDistanceM(points[index], point),
      headingRad: computeHeadingRad(points[index], point),
    }))
    .filter(({ lengthM }) => lengthM > MIN_LENGTH_M);
  if (legs.length === 0) throw new RangeError('points must hold two distinct positions');

  const shapes = [];
  let entryLengthM = 0;
  legs.forEach((leg, index) => {
    const nextLeg = legs[index + 1];
    const turnRad = nextLeg ? wrapSignedAngle(nextLeg.headingRad - leg.headingRad) : 0;
    const tangentRatio = Math.tan(Math.abs(turnRad) / 2);
    const exitLengthM = nextLeg
      ? Math.min(radiusM * tangentRatio, leg.lengthM - entryLengthM, nextLeg.lengthM / 2)
      : 0;
    shapes.push({ lengthM: leg.lengthM - entryLengthM - exitLengthM, curvaturePerM: 0 });
    if (exitLengthM > 0) {
      const arcLengthM = Math.max(
        (exitLengthM / tangentRatio) * Math.abs(turnRad),
        2 * MIN_LENGTH_M,
      );
      shapes.push({ lengthM: arcLengthM, curvaturePerM: turnRad / arcLengthM });
    }
    entryLengthM = exitLengthM;
  });
  return chainSegments({ ...points[0], headingRad: legs[0].headingRad }, shapes);
}

function createArc(direction, fromHeadingRad, toHeadingRad, radiusM) {
  const turnRad = wrapPositiveAngle(direction * (toHeadingRad - fromHeadingRad));
  const isRoundingError = FULL_TURN_RAD - turnRad < 1e-6;
  return { lengthM: isRoundingError ? 0 : turnRad * radiusM, curvaturePerM: direction / radiusM };
}

function planDubinsPath({ from, to, radiusM, firstDirection, lastDirection }) {
  const firstCenter = translatePose(from, 0, firstDirection * radiusM);
  const lastCenter = translatePose(to, 0, lastDirection * radiusM);
  const centerDistanceM = computePlanarDistanceM(firstCenter, lastCenter);
  const crossingM = (firstDirection - lastDirection) * radiusM;
  if (centerDistanceM < Math.abs(crossingM)) return null;
  const lengthM = Math.sqrt(centerDistanceM ** 2 - crossingM ** 2);
  const headingRad =
    centerDistanceM < MIN_LENGTH_M
      ? from.headingRad
      : computeHeadingRad(firstCenter, lastCenter) + Math.atan2(crossingM, lengthM);
  return chainSegments(from, [
    createArc(firstDirection, from.headingRad, headingRad, radiusM),
    { lengthM, curvaturePerM: 0 },
    createArc(lastDirection, headingRad, to.headingRad, radiusM),
  ]);
}

/** Returns the arc-line-arc routes (Dubins paths) between two poses, the shortest first. */
export function listConnections(from, to, radiusM) {
  return TURN_DIRECTIONS.flatMap((firstDirection) =>
    TURN_DIRECTIONS.map((lastDirection) =>
      planDubinsPath({ from, to, radiusM, firstDirection, lastDirection }),
    ),
  )
    .filter(Boolean)
    .sort(compareRouteLengths);
}

/** Orders routes from the shortest to the longest. */
export const compareRouteLengths = (first, second) =>
  measureRouteLengthM(first) - measureRouteLengthM(second);

/** Returns poses along a route, at most `maxSpacingM` apart and closer on arcs. */
export function sampleRoute(segments, maxSpacingM = Infinity) {
  return segments.flatMap(({ startPose, lengthM, curvaturePerM }) => {
    const turnRad = Math.abs(lengthM * curvaturePerM);
    const stepCount = Math.ceil(Math.max(1, turnRad / MAX_SAMPLE_TURN_RAD, lengthM / maxSpacingM));
    return Array.from({ length: stepCount + 1 }, (_, step) =>
      advancePose(startPose, (lengthM * step) / stepCount, curvaturePerM),
    );
  });
}

import { computePlanarDistanceM } from '../geometry/localProjection';
import { toPoint } from './guidanceLines';

const STRAIGHT_EXTENT = { reachM: 1500, stepCount: 1 };
const CURVE_EXTENT = { reachM: 200, stepCount: 40 };
const TOLERANCE_M = 0.05;
const MAX_CORRECTION_COUNT = 8;

/** Moves a point sideways onto the pass, or returns null if there is no such pass nearby. */
function snapToPass(path, passOffsetM, startEastM, startNorthM) {
  let eastM = startEastM;
  let northM = startNorthM;
  for (let count = 0; count < MAX_CORRECTION_COUNT; count++) {
    const { offsetM, rightEast, rightNorth } = path.measureOffset(eastM, northM);
    const errorM = offsetM - passOffsetM;
    eastM -= errorM * rightEast;
    northM -= errorM * rightNorth;
    if (Math.abs(errorM) < TOLERANCE_M) return { eastM, northM, rightEast, rightNorth };
  }
  return null;
}

/** Follows the pass from `start`, towards B for a positive `stepM`. */
function followPass(path, passOffsetM, start, stepM, stepCount) {
  const points = [];
  const stepLengthM = Math.abs(stepM);
  let point = start;
  while (points.length < stepCount) {
    const next = snapToPass(
      path,
      passOffsetM,
      point.eastM - stepM * point.rightNorth,
      point.northM + stepM * point.rightEast,
    );
    // The pass ends in the tip of a bend that is too tight for it.
    if (
      !next ||
      computePlanarDistanceM(point, next) < TOLERANCE_M ||
      computePlanarDistanceM(point, next) > 3 * stepLengthM
    )
      break;
    if (points.length > 2 && computePlanarDistanceM(next, start) < stepLengthM)
      return { points: [...points, next, start], isClosed: true };
    points.push(next);
    point = next;
  }
  return { points, isClosed: false };
}

/**
 * Returns the projected points of the pass at `passOffsetM` from the path, for `reachM` to either
 * side of `center`. It follows the points at which the guidance bar reads that offset, instead of
 * shifting the curve, so the inside of a bend gets a corner and never a loop.
 */
export function traceLocalPass(path, passOffsetM, center, { reachM, stepCount }) {
  const start = snapToPass(path, passOffsetM, center.eastM, center.northM);
  if (!start) return [];
  const stepM = reachM / stepCount;
  const ahead = followPass(path, passOffsetM, start, stepM, stepCount);
  const behind = ahead.isClosed
    ? []
    : followPass(path, passOffsetM, start, -stepM, stepCount).points;
  return [...behind.reverse(), start, ...ahead.points];
}

/** Returns the `[lat, lon]` points of the pass at `passOffsetM`, as far as a driver at `position` sees it. */
export function tracePass(path, passOffsetM, position) {
  const { projection, isStraight } = path;
  const points = traceLocalPass(
    path,
    passOffsetM,
    projection.toLocal(position),
    isStraight ? STRAIGHT_EXTENT : CURVE_EXTENT,
  );
  return points.map((point) => toPoint(projection.toGeographic(point)));
}

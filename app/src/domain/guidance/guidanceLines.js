import { AppError } from '../AppError';
import { computeHeadingDeg } from '../geometry/angles';
import {
  computeDistanceM,
  createLocalProjection,
  offsetPosition,
} from '../geometry/localProjection';

export const MIN_AB_DISTANCE_M = 10;
export const MAX_LINE_NAME_LENGTH = 60;
export const MIN_LINE_WIDTH_M = 0.5;
export const MAX_LINE_WIDTH_M = 100;
const MIN_CURVE_POINT_COUNT = 3;
/** A shorter last segment would take its direction from receiver noise. */
const MIN_LAST_SEGMENT_M = 1;
const MAX_TRACK_OFFSET_M = 10;
const HEADING_LINE_LENGTH_M = 100;

export const toPosition = ([lat, lon]) => ({ lat, lon });
export const toPoint = ({ lat, lon }) => [lat, lon];

/** Returns the length of a line of `[lat, lon]` points. */
export function computeLineLengthM(points) {
  const projection = createLocalProjection(toPosition(points[0]));
  let lengthM = 0;
  for (let index = 1; index < points.length; index++) {
    lengthM += Math.hypot(
      (points[index][0] - points[index - 1][0]) * projection.metersPerDegreeLat,
      (points[index][1] - points[index - 1][1]) * projection.metersPerDegreeLon,
    );
  }
  return lengthM;
}

/** Returns the heading from A to B. */
export function computeLineHeadingDeg(points) {
  const projection = createLocalProjection(toPosition(points[0]));
  const { eastM, northM } = projection.toLocal(toPosition(points[points.length - 1]));
  return computeHeadingDeg(eastM, northM);
}

/** Returns A and B of the straight line through `pointA` in the direction `headingDeg`. */
export function createHeadingPoints(pointA, headingDeg) {
  return [pointA, toPoint(offsetPosition(toPosition(pointA), headingDeg, HEADING_LINE_LENGTH_M))];
}

/** Returns whether `point` is far enough from `pointA` to be B. */
export const hasMinDistanceFromA = (pointA, point) =>
  computeDistanceM(toPosition(pointA), toPosition(point)) >= MIN_AB_DISTANCE_M;

/** Returns whether `point` lies on the track from `from` to `to`, and not clearly beyond `to`. */
function isOnTrackBehind(from, to, point) {
  const projection = createLocalProjection(toPosition(to));
  const start = projection.toLocal(toPosition(from));
  const { eastM, northM } = projection.toLocal(toPosition(point));
  const lengthM = Math.hypot(start.eastM, start.northM);
  const leadM = -(start.eastM * eastM + start.northM * northM) / lengthM;
  const lateralM = Math.abs(start.eastM * northM - start.northM * eastM) / lengthM;
  return leadM < MIN_LAST_SEGMENT_M && lateralM < MAX_TRACK_OFFSET_M;
}

/**
 * Returns the curve that `recordedPoints` and `pointB` make. Points that the tractor has reversed
 * over are dropped, since a last segment that points backwards would swap left and right beyond B.
 * A lap that returns to A ends at its last point that is far enough from A.
 */
export function finishCurve(recordedPoints, pointB) {
  const points = [...recordedPoints];
  while (points.length > 1 && isOnTrackBehind(...points.slice(-2), pointB)) points.pop();
  points.push(pointB);
  while (points.length > 2 && !hasMinDistanceFromA(points[0], points[points.length - 1]))
    points.pop();
  return points;
}

/** Returns an AppError if `points` cannot be a line of `kind`, otherwise null. */
export function findPointsError(kind, points) {
  const distanceM = computeDistanceM(toPosition(points[0]), toPosition(points[points.length - 1]));
  const minPointCount = kind === 'curve' ? MIN_CURVE_POINT_COUNT : 2;
  if (distanceM >= MIN_AB_DISTANCE_M && points.length >= minPointCount) return null;
  return new AppError(
    'guidance.tooShort',
    `A ${kind} line needs ${minPointCount} points and ${MIN_AB_DISTANCE_M} m from A to B; got ${points.length} and ${distanceM} m`,
  );
}

/** Returns an AppError if `name` is empty or too long, otherwise null. */
export function findLineNameError(name) {
  if (name.length > 0 && name.length <= MAX_LINE_NAME_LENGTH) return null;
  return new AppError(
    'guidance.invalidName',
    `name.length=${name.length} is outside 1 to ${MAX_LINE_NAME_LENGTH}`,
    { maxLength: MAX_LINE_NAME_LENGTH },
  );
}

/** Returns an AppError if `widthM` is out of range, otherwise null. Null follows the implement. */
export function findLineWidthError(widthM) {
  if (widthM === null || (widthM >= MIN_LINE_WIDTH_M && widthM <= MAX_LINE_WIDTH_M)) return null;
  return new AppError(
    'guidance.invalidWidth',
    `widthM=${widthM} is outside ${MIN_LINE_WIDTH_M} to ${MAX_LINE_WIDTH_M}`,
  );
}

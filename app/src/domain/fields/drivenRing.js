import simplify from 'simplify-js';
import { findPathCrossing } from '../geometry/findSelfIntersection';
import { createLocalProjection } from '../geometry/localProjection';
import { MIN_VERTEX_COUNT } from './boundaryRings';

const SIMPLIFY_TOLERANCE_M = 0.05;
/** A track is complete when the gap to its start is at most this fraction of its length. */
const MAX_CLOSING_GAP_FRACTION = 0.1;

const computeDistance = (first, second) => Math.hypot(second[0] - first[0], second[1] - first[1]);

const computeLength = (points) =>
  points.slice(1).reduce((sum, point, index) => sum + computeDistance(points[index], point), 0);

/** The edge back to the start of a half-driven track is no boundary, so it cuts nothing off. */
function findTrackCrossing(points) {
  const isComplete =
    computeDistance(points[0], points.at(-1)) <= MAX_CLOSING_GAP_FRACTION * computeLength(points);
  return findPathCrossing(isComplete ? [...points, points[0]] : points);
}

function keepLongerSide(points, { point, firstIndex, secondIndex }) {
  const loop = [point, ...points.slice(firstIndex + 1, secondIndex + 1)];
  const remainder = [...points.slice(0, firstIndex + 1), point, ...points.slice(secondIndex + 1)];
  return computeLength([...loop, point]) > computeLength(remainder) ? loop : remainder;
}

/**
 * Turns a driven track into a ring. An offset to the inside of a corner, and driving on past the
 * start, both leave small loops; of the two sides of each crossing, the longer is kept.
 */
export function cleanDrivenRing(vertices) {
  if (vertices.length < MIN_VERTEX_COUNT) return vertices;
  const { toLocal, toGeographic } = createLocalProjection(vertices[0]);
  const track = vertices.map(toLocal).map(({ eastM, northM }) => ({ x: eastM, y: northM }));
  let points = simplify(track, SIMPLIFY_TOLERANCE_M, true).map(({ x, y }) => [x, y]);
  for (let crossing = findTrackCrossing(points); crossing; crossing = findTrackCrossing(points)) {
    points = keepLongerSide(points, crossing);
  }
  return points.map(([eastM, northM]) => toGeographic({ eastM, northM }));
}

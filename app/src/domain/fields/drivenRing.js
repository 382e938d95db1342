import simplify from 'simplify-js';
import { computeRingAreaM2 } from '../geometry/geodesicArea';
import { createLocalProjection } from '../geometry/localProjection';
import { closeRing, MIN_VERTEX_COUNT } from './boundaryRings';

const SIMPLIFY_TOLERANCE_M = 0.05;

function simplifyPath(vertices) {
  const projection = createLocalProjection(vertices[0]);
  const points = vertices.map((vertex) => {
    const { eastM, northM } = projection.toLocal(vertex);
    return { x: eastM, y: northM, vertex };
  });
  return simplify(points, SIMPLIFY_TOLERANCE_M, true).map(({ vertex }) => vertex);
}

function findCrossing(firstStart, firstEnd, secondStart, secondEnd) {
  const firstLon = firstEnd.lon - firstStart.lon;
  const firstLat = firstEnd.lat - firstStart.lat;
  const secondLon = secondEnd.lon - secondStart.lon;
  const secondLat = secondEnd.lat - secondStart.lat;
  const offsetLon = secondStart.lon - firstStart.lon;
  const offsetLat = secondStart.lat - firstStart.lat;
  const determinant = firstLon * secondLat - firstLat * secondLon;
  const firstFraction = (offsetLon * secondLat - offsetLat * secondLon) / determinant;
  const secondFraction = (offsetLon * firstLat - offsetLat * firstLon) / determinant;
  if (!(firstFraction > 0 && firstFraction < 1 && secondFraction > 0 && secondFraction < 1))
    return null;
  return {
    lat: firstStart.lat + firstFraction * firstLat,
    lon: firstStart.lon + firstFraction * firstLon,
  };
}

/** Returns the two rings that the first crossing separates, or null when no edges cross. */
function splitAtCrossing(ring) {
  for (let first = 0; first < ring.length - 2; first += 1) {
    for (let second = first + 2; second < ring.length; second += 1) {
      const next = (second + 1) % ring.length;
      const crossing =
        next !== first && findCrossing(ring[first], ring[first + 1], ring[second], ring[next]);
      if (crossing) {
        return [
          [...ring.slice(0, first + 1), crossing, ...ring.slice(second + 1)],
          [crossing, ...ring.slice(first + 1, second + 1)],
        ];
      }
    }
  }
  return null;
}

const computeAreaM2 = (vertices) => computeRingAreaM2(closeRing(vertices));

/**
 * Turns a driven track into a ring. An offset to the inside of a corner, and driving on past the
 * start, both leave small loops; of the two sides of each crossing, the larger is kept.
 */
export function cleanDrivenRing(vertices) {
  if (vertices.length < MIN_VERTEX_COUNT) return vertices;
  let ring = simplifyPath(vertices);
  for (let sides = splitAtCrossing(ring); sides; sides = splitAtCrossing(ring)) {
    ring = computeAreaM2(sides[0]) >= computeAreaM2(sides[1]) ? sides[0] : sides[1];
  }
  return ring;
}

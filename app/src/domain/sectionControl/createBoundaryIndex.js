import Flatbush from 'flatbush';

import { convertLatToY, convertLonToX } from '../coverage/coverageGrid';
import { getPolygons } from '../geometry/polygons';

/** Two parts of a field that share an edge are crossed at the same point; that is no gap. */
const MIN_INTERVAL_M = 0.01;
/** The inside test starts beyond the boom's end, which is often steered exactly along an edge. */
const START_MARGIN_M = 0.137;
/** About 10 m: how far a line may move before the search for nearby edges is repeated. */
const AREA_MARGIN_PX = 64;
export const NO_INTERVALS = [];

function listEdges(boundary) {
  const coordinates = [];
  for (const ring of getPolygons(boundary).flat()) {
    ring.forEach(([lon, lat], index) => {
      const [nextLon, nextLat] = ring[(index + 1) % ring.length];
      coordinates.push(
        convertLonToX(lon),
        convertLatToY(lat),
        convertLonToX(nextLon),
        convertLatToY(nextLat),
      );
    });
  }
  return Float64Array.from(coordinates);
}

/** Indexes a field's Polygon or MultiPolygon for queries in the coverage's pixel coordinates. */
export function createBoundaryIndex(boundary) {
  const edges = listEdges(boundary);
  const tree = new Flatbush(edges.length / 4);
  for (let offset = 0; offset < edges.length; offset += 4) {
    const [fromX, fromY, toX, toY] = edges.subarray(offset, offset + 4);
    tree.add(
      Math.min(fromX, toX),
      Math.min(fromY, toY),
      Math.max(fromX, toX),
      Math.max(fromY, toY),
    );
  }
  tree.finish();

  /** Returns the parameters t at which the edges near a segment cross (x, y) + t × direction. */
  function findCrossings(x, y, directionX, directionY, length) {
    const endX = x + directionX * length;
    const endY = y + directionY * length;
    const edgeIndexes = tree.search(
      Math.min(x, endX),
      Math.min(y, endY),
      Math.max(x, endX),
      Math.max(y, endY),
    );
    const squaredNorm = directionX * directionX + directionY * directionY;
    const crossings = [];
    for (let index = 0; index < edgeIndexes.length; index += 1) {
      const offset = edgeIndexes[index] * 4;
      const fromX = edges[offset] - x;
      const fromY = edges[offset + 1] - y;
      const toX = edges[offset + 2] - x;
      const toY = edges[offset + 3] - y;
      const fromSide = directionX * fromY - directionY * fromX;
      const toSide = directionX * toY - directionY * toX;
      if (fromSide > 0 === toSide > 0) continue;
      const fraction = fromSide / (fromSide - toSide);
      const crossingX = fromX + (toX - fromX) * fraction;
      const crossingY = fromY + (toY - fromY) * fraction;
      const parameter = (crossingX * directionX + crossingY * directionY) / squaredNorm;
      if (parameter > 0 && parameter <= length) crossings.push(parameter);
    }
    return crossings;
  }

  const isInside = (x, y) =>
    x <= tree.maxX && findCrossings(x, y, 1, 0, tree.maxX - x + 1).length % 2 === 1;

  /** A box around the last query; most steps are far from any edge and need no search. */
  let area = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity, isClear: false };

  function isClearOfEdges(x, y, endX, endY) {
    const isInArea =
      Math.min(x, endX) >= area.minX &&
      Math.min(y, endY) >= area.minY &&
      Math.max(x, endX) <= area.maxX &&
      Math.max(y, endY) <= area.maxY;
    if (isInArea) return area.isClear;
    const minX = Math.min(x, endX) - AREA_MARGIN_PX;
    const minY = Math.min(y, endY) - AREA_MARGIN_PX;
    const maxX = Math.max(x, endX) + AREA_MARGIN_PX;
    const maxY = Math.max(y, endY) + AREA_MARGIN_PX;
    const isClear = tree.search(minX, minY, maxX, maxY).length === 0 && isInside(x, y);
    area = { minX, minY, maxX, maxY, isClear };
    return isClear;
  }

  return {
    containsPosition: ({ lat, lon }) => isInside(convertLonToX(lon), convertLatToY(lat)),

    /**
     * Returns `[start, end, start, end, …]`: the parts outside the field, in metres, of the line
     * (originX, originY) + offsetM × direction for offsets from `fromM` to `toM`.
     */
    findOutsideIntervals(originX, originY, directionX, directionY, fromM, toM) {
      const startM = fromM - START_MARGIN_M;
      const x = originX + directionX * startM;
      const y = originY + directionY * startM;
      const lengthM = toM - startM;
      if (isClearOfEdges(x, y, x + directionX * lengthM, y + directionY * lengthM))
        return NO_INTERVALS;
      const crossings = findCrossings(x, y, directionX, directionY, lengthM);
      const limits = isInside(x, y) ? [] : [-Infinity];
      for (const parameter of crossings.sort((first, second) => first - second)) {
        const offsetM = startM + parameter;
        if (offsetM - limits[limits.length - 1] < MIN_INTERVAL_M) limits.pop();
        else limits.push(offsetM);
      }
      if (limits.length % 2 === 1) limits.push(Infinity);
      return limits;
    },
  };
}

/** Tells whether any of the result of `findOutsideIntervals` lies between two offsets. */
export function overlapsIntervals(intervals, fromM, toM) {
  for (let index = 0; index < intervals.length; index += 2) {
    if (intervals[index] < toM && intervals[index + 1] > fromM) return true;
  }
  return false;
}

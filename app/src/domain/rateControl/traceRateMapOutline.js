import { getPolygons } from '../geometry/polygons';
import { createBoxGeometry } from '../geometry/rings';
import { getGridBounds } from './summarizeRateMap';

const POINTS_PER_HULL = 1024;

function buildHullChain(sortedPoints) {
  const chain = [];
  for (const point of sortedPoints) {
    while (chain.length >= 2) {
      const from = chain[chain.length - 2];
      const to = chain[chain.length - 1];
      if ((to[0] - from[0]) * (point[1] - from[1]) > (to[1] - from[1]) * (point[0] - from[0]))
        break;
      chain.pop();
    }
    chain.push(point);
  }
  return chain.slice(0, -1);
}

function computeConvexHull(points) {
  points.sort((first, second) => first[0] - second[0] || first[1] - second[1]);
  return [...buildHullChain(points), ...buildHullChain(points.reverse())];
}

/** Grids are padded to a rectangle with zeros, so only cells with a positive rate count. */
function* listGridRowBoxes({
  minLat,
  minLon,
  cellHeightDeg,
  cellWidthDeg,
  columnCount,
  rowCount,
  rates,
}) {
  for (let row = 0; row < rowCount; row++) {
    let first = 0;
    let end = columnCount;
    while (first < end && !(rates[row * columnCount + first] > 0)) first++;
    while (first < end && !(rates[row * columnCount + end - 1] > 0)) end--;
    const south = minLat + row * cellHeightDeg;
    const box = [
      minLon + first * cellWidthDeg,
      south,
      minLon + end * cellWidthDeg,
      south + cellHeightDeg,
    ];
    yield first < end ? createBoxGeometry(box).coordinates[0] : [];
  }
}

function* listZoneExteriors(zones) {
  for (const { polygon } of zones) {
    for (const [exterior] of getPolygons(polygon)) yield exterior;
  }
}

/** Resolves to the convex Polygon around `rateMap`, which stands in for an absent field boundary. */
export async function traceRateMapOutline({ grid, zones }, slicer) {
  let points = [];
  let hullLength = 0;
  for (const ring of grid ? listGridRowBoxes(grid) : listZoneExteriors(zones)) {
    for (let index = 0; index < ring.length; index++) {
      points.push(ring[index]);
      if (points.length < hullLength + POINTS_PER_HULL) continue;
      points = computeConvexHull(points);
      hullLength = points.length;
      await slicer.yieldIfDue();
    }
    if (slicer.isDue()) await slicer.yieldIfDue();
  }
  if (points.length === 0) return createBoxGeometry(getGridBounds(grid));
  const hull = computeConvexHull(points);
  return { type: 'Polygon', coordinates: [[...hull, hull[0]]] };
}

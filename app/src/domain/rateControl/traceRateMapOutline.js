import { getPolygons } from '../geometry/polygons';
import { createBoxGeometry } from '../geometry/rings';

/** Only the ends of each band of latitude can be on the hull, to within the band's height. */
const BAND_COUNT = 1024;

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
    for (const rings of getPolygons(polygon)) yield rings[0];
  }
}

/**
 * Resolves to the convex Polygon around a rate map whose extent is `bbox`. It stands in for an
 * absent field boundary.
 */
export async function traceRateMapOutline({ grid, zones }, bbox, slicer) {
  const south = bbox[1];
  const bandsPerDegree = BAND_COUNT / (bbox[3] - south);
  const westPoints = new Array(BAND_COUNT + 1).fill(null);
  const eastPoints = new Array(BAND_COUNT + 1).fill(null);
  for (const ring of grid ? listGridRowBoxes(grid) : listZoneExteriors(zones)) {
    for (let index = 0; index < ring.length; index++) {
      const point = ring[index];
      const band = ((point[1] - south) * bandsPerDegree) | 0;
      if (westPoints[band] === null || point[0] < westPoints[band][0]) westPoints[band] = point;
      if (eastPoints[band] === null || point[0] > eastPoints[band][0]) eastPoints[band] = point;
    }
    if (slicer.isDue()) await slicer.yieldIfDue();
  }
  const hull = computeConvexHull([...westPoints, ...eastPoints].filter(Boolean));
  return hull.length < 3
    ? createBoxGeometry(bbox)
    : { type: 'Polygon', coordinates: [[...hull, hull[0]]] };
}

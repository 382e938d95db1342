import { computeRingAreaM2 } from '../geometry/geodesicArea';
import { createGeometry, getPolygons, isInRing } from '../geometry/polygons';

export const MIN_VERTEX_COUNT = 3;

/** Converts `{lat, lon}` vertices to a closed GeoJSON ring. */
export const closeRing = (vertices) => [...vertices, vertices[0]].map(({ lat, lon }) => [lon, lat]);

/** Splits a boundary into editable rings, `{isHole, vertices}`, without their closing vertex. */
export function listBoundaryRings(boundary) {
  return getPolygons(boundary).flatMap((rings) =>
    rings.map((ring, index) => ({
      isHole: index > 0,
      vertices: ring.slice(0, -1).map(([lon, lat]) => ({ lat, lon })),
    })),
  );
}

/** The smallest part wins, because a part may be an island within another part's hole. */
function findParentPolygon(polygons, hole) {
  if (polygons.length === 1) return polygons[0];
  const holeAreaM2 = computeRingAreaM2(hole);
  const [parent] = polygons
    .map((polygon) => ({ polygon, areaM2: computeRingAreaM2(polygon[0]) }))
    .filter(({ areaM2 }) => areaM2 > holeAreaM2)
    .filter(({ polygon }) => hole.some(([lon, lat]) => isInRing(polygon[0], lon, lat)))
    .sort((first, second) => first.areaM2 - second.areaM2);
  return parent?.polygon ?? polygons[0];
}

/**
 * Builds the boundary from the rings that have enough vertices, or returns null without any. A
 * hole joins the part around it; one outside every part joins the first, which makes it invalid.
 */
export function createBoundary(rings) {
  const completeRings = rings.filter(({ vertices }) => vertices.length >= MIN_VERTEX_COUNT);
  const polygons = completeRings
    .filter(({ isHole }) => !isHole)
    .map(({ vertices }) => [closeRing(vertices)]);
  if (polygons.length === 0) return null;
  for (const { vertices } of completeRings.filter(({ isHole }) => isHole)) {
    const hole = closeRing(vertices);
    findParentPolygon(polygons, hole).push(hole);
  }
  return createGeometry(polygons);
}

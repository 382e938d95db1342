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
    const parent = polygons.find(([exterior]) =>
      isInRing(exterior, vertices[0].lon, vertices[0].lat),
    );
    (parent ?? polygons[0]).push(closeRing(vertices));
  }
  return createGeometry(polygons);
}

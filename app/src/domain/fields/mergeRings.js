import polygonClipping from 'polygon-clipping';
import { createGeometry, getPolygons } from '../geometry/polygons';
import { listBoundaryRings } from './boundaryRings';

/** The codes of findBoundaryError that mergeRings resolves. */
export const MERGEABLE_ERROR_CODES = ['fields.holeOutside', 'fields.ringsOverlap'];

/**
 * Returns the editable rings of the ground that `boundary` covers: overlapping parts and holes are
 * joined, and a hole that crosses its exterior ring becomes a notch.
 */
export function mergeRings(boundary) {
  const parts = getPolygons(boundary).map(([exterior, ...holes]) =>
    polygonClipping.difference([exterior], ...holes.map((hole) => [hole])),
  );
  const polygons = polygonClipping.union(...parts);
  return polygons.length === 0
    ? [{ isHole: false, vertices: [] }]
    : listBoundaryRings(createGeometry(polygons));
}

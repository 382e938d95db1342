import { AppError } from '../AppError';
import { hasSelfIntersection } from '../geometry/findSelfIntersection';
import { computeRingAreaM2 } from '../geometry/geodesicArea';
import { getPolygons, isInRing } from '../geometry/polygons';

const MIN_RING_AREA_M2 = 1;

const containsAnyVertex = (ring, other) => other.some(([lon, lat]) => isInRing(ring, lon, lat));
const containsAllVertices = (ring, other) => other.every(([lon, lat]) => isInRing(ring, lon, lat));

const hasOverlappingPair = (rings) =>
  rings.some((ring) => rings.some((other) => other !== ring && containsAnyVertex(ring, other)));

/** Returns the AppError that makes a drawn boundary unusable, or null when it is valid. */
export function findBoundaryError(boundary) {
  const polygons = getPolygons(boundary);
  const rings = polygons.flat();
  if (rings.some(hasSelfIntersection)) {
    return new AppError('fields.selfIntersection', 'A ring of boundary intersects itself');
  }
  if (rings.some((ring) => computeRingAreaM2(ring) < MIN_RING_AREA_M2)) {
    return new AppError('fields.noArea', `A ring of boundary is under ${MIN_RING_AREA_M2} m²`);
  }
  for (const [exterior, ...holes] of polygons) {
    if (!holes.every((hole) => containsAllVertices(exterior, hole))) {
      return new AppError('fields.holeOutside', 'A hole of boundary leaves its exterior ring');
    }
  }
  const ringGroups = [
    polygons.map(([exterior]) => exterior),
    ...polygons.map((polygon) => polygon.slice(1)),
  ];
  if (ringGroups.some(hasOverlappingPair)) {
    return new AppError('fields.ringsOverlap', 'Two parts or two holes of boundary overlap');
  }
  return null;
}

import polygonClipping from 'polygon-clipping';
import { AppError } from '../AppError';
import { hasSelfIntersection } from '../geometry/findSelfIntersection';
import {
  computeAreaHa,
  computeRingAreaM2,
  SQUARE_METRES_PER_HECTARE,
} from '../geometry/geodesicArea';
import { getPolygons } from '../geometry/polygons';

/** Smaller areas count as none, so that rings may touch. */
const MIN_AREA_M2 = 1;

const hasArea = (coordinates) =>
  computeAreaHa({ type: 'MultiPolygon', coordinates }) * SQUARE_METRES_PER_HECTARE >= MIN_AREA_M2;

const hasOverlappingPair = (polygons) =>
  polygons.some((polygon, index) =>
    polygons
      .slice(index + 1)
      .some((other) => hasArea(polygonClipping.intersection(polygon, other))),
  );

const hasProtrudingHole = ([exterior, ...holes]) =>
  holes.some((hole) => hasArea(polygonClipping.difference([hole], [exterior])));

const hasOverlappingHoles = ([, ...holes]) => hasOverlappingPair(holes.map((hole) => [hole]));

/** Returns the AppError that makes a drawn boundary unusable, or null when it is valid. */
export function findBoundaryError(boundary) {
  const polygons = getPolygons(boundary);
  const rings = polygons.flat();
  if (rings.some((ring) => hasSelfIntersection(ring))) {
    return new AppError('fields.selfIntersection', 'A ring of boundary intersects itself');
  }
  if (rings.some((ring) => computeRingAreaM2(ring) < MIN_AREA_M2)) {
    return new AppError('fields.noArea', `A ring of boundary is under ${MIN_AREA_M2} m²`);
  }
  if (polygons.some(hasProtrudingHole)) {
    return new AppError('fields.holeOutside', 'A hole of boundary leaves its exterior ring');
  }
  if (polygons.some(hasOverlappingHoles) || hasOverlappingPair(polygons)) {
    return new AppError('fields.ringsOverlap', 'Two parts or two holes of boundary overlap');
  }
  return null;
}

import polygonClipping from 'polygon-clipping';
import { AppError } from '../AppError';
import { hasSelfIntersection } from '../geometry/findSelfIntersection';
import { computeAreaHa, computeRingAreaM2 } from '../geometry/geodesicArea';
import { computeBoundingBox, doBoundingBoxesIntersect, getPolygons } from '../geometry/polygons';
import { SQUARE_METERS_PER_HECTARE } from '../units/units';

/** Smaller areas count as none, so that rings may touch. */
const MIN_AREA_M2 = 1;

const hasArea = (coordinates) =>
  computeAreaHa({ type: 'MultiPolygon', coordinates }) * SQUARE_METERS_PER_HECTARE >= MIN_AREA_M2;

const listHolePolygons = ([, ...holes]) => holes.map((hole) => [hole]);

function hasOverlappingPair(polygons) {
  const boxes = polygons.map((coordinates) => computeBoundingBox({ type: 'Polygon', coordinates }));
  return polygons.some((polygon, index) =>
    polygons.some(
      (other, otherIndex) =>
        otherIndex > index &&
        doBoundingBoxesIntersect(boxes[index], boxes[otherIndex]) &&
        hasArea(polygonClipping.intersection(polygon, other)),
    ),
  );
}

const hasProtrudingHole = (polygon) =>
  polygon.length > 1 &&
  hasArea(polygonClipping.difference(listHolePolygons(polygon), [polygon[0]]));

const hasOverlappingHoles = (polygon) => hasOverlappingPair(listHolePolygons(polygon));

function findOverlapError(polygons) {
  if (polygons.some(hasProtrudingHole)) {
    return new AppError('fields.holeOutside', 'A hole of boundary leaves its exterior ring');
  }
  if (polygons.some(hasOverlappingHoles) || hasOverlappingPair(polygons)) {
    return new AppError('fields.ringsOverlap', 'Two parts or two holes of boundary overlap');
  }
  return null;
}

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
  try {
    return findOverlapError(polygons);
  } catch (cause) {
    // polygon-clipping throws on some nearly coincident edges.
    return new AppError('fields.edgesCoincide', `Cannot clip boundary: ${cause.message}`);
  }
}

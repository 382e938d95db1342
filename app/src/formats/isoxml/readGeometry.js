import { assemblePolygons, closeRing, createValidGeometry } from '../assemblePolygons';
import { clipOverlappingRings } from '../clipOverlappingRings';
import { listChildren, readNumber } from '../xml/elements';
import { LineStringType, PolygonType } from './codes';

const OBSTACLE_TYPES = [
  PolygonType.WATER,
  PolygonType.BUILDING,
  PolygonType.ROAD,
  PolygonType.OBSTACLE,
];
const RING_TYPES = [LineStringType.EXTERIOR, LineStringType.INTERIOR];
const POINTS_PER_YIELD_CHECK = 2000;

/** Reads the points of an LSG as [lon, lat]; null when one of them is not a position in degrees. */
export async function readPoints(lineString, slicer) {
  const points = [];
  for (const point of listChildren(lineString, 'PNT')) {
    const lat = readNumber(point, 'C');
    const lon = readNumber(point, 'D');
    if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) return null;
    points.push([lon, lat]);
    if (points.length % POINTS_PER_YIELD_CHECK === 0) await slicer.yieldIfDue();
  }
  return points;
}

/** Returns `[{ring, isHole}]` of the PLN elements, or null when a coordinate is unusable. */
async function readRings(polygons, { name, slicer, reporter }) {
  const rings = [];
  for (const lineString of polygons.flatMap((polygon) => listChildren(polygon, 'LSG'))) {
    if (!RING_TYPES.includes(lineString.attributes.A)) continue;
    const points = await readPoints(lineString, slicer);
    if (!points) {
      reporter.addError('import.invalidCoordinates', { name });
      return null;
    }
    const ring = closeRing(points);
    if (ring) rings.push({ ring, isHole: lineString.attributes.A === LineStringType.INTERIOR });
    else reporter.addWarning('import.shortRing', { name });
  }
  return rings;
}

function validatePolygons(polygons, { name, reporter }) {
  return createValidGeometry(polygons, (areaHa) =>
    reporter.addError('import.selfIntersection', { name, areaHa }),
  );
}

/** Reads the boundary of a PFD, with its interior rings and obstacles as holes; null without one. */
export async function readBoundary(partfield, context) {
  const listPolygons = (types) =>
    listChildren(partfield, 'PLN').filter(({ attributes }) => types.includes(attributes.A));
  const boundaryRings = await readRings(listPolygons([PolygonType.BOUNDARY]), context);
  if (!boundaryRings?.length) return null;
  const obstacleRings = (await readRings(listPolygons(OBSTACLE_TYPES), context)) ?? [];
  const rings = [
    ...boundaryRings,
    ...obstacleRings.filter(({ isHole }) => !isHole).map(({ ring }) => ({ ring, isHole: true })),
  ];
  const polygons =
    (await clipOverlappingRings(rings, context.slicer)) ??
    (await assemblePolygons(rings, context.slicer));
  return validatePolygons(polygons, context);
}

/** Reads the polygons of a TZN as a list of GeoJSON geometries. */
export async function readZoneGeometries(zone, context) {
  const polygons = listChildren(zone, 'PLN');
  const hasSeparateHole = polygons.some(
    (polygon) =>
      !polygon.children.some(({ attributes }) => attributes.A === LineStringType.EXTERIOR),
  );
  const geometries = [];
  for (const group of hasSeparateHole ? [polygons] : polygons.map((polygon) => [polygon])) {
    const rings = (await readRings(group, context)) ?? [];
    const geometry = validatePolygons(await assemblePolygons(rings, context.slicer), context);
    if (geometry) geometries.push(geometry);
  }
  return geometries;
}

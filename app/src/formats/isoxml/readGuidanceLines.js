import { toDegrees } from '../../domain/geometry/angles';
import { createLocalProjection, offsetPosition } from '../../domain/geometry/localProjection';
import { MIN_AB_DISTANCE_M } from '../../domain/guidance/guidanceLines';
import { MILLIMETERS_PER_METER } from '../../domain/units/units';
import { findChild, listChildren, readNumber } from '../xml/elements';
import { GuidanceType, LineStringType, PointType } from './codes';
import { readPoints } from './readGeometry';

const EXTENDED_AB_DISTANCE_M = 100;
const PIVOT_SEGMENT_COUNT = 360;

function movePoint([lat, lon], headingDeg, distanceM) {
  const position = offsetPosition({ lat, lon }, headingDeg, distanceM);
  return [position.lat, position.lon];
}

function measureOffset([fromLat, fromLon], [lat, lon]) {
  const { eastM, northM } = createLocalProjection({ lat: fromLat, lon: fromLon }).toLocal({
    lat,
    lon,
  });
  return { distanceM: Math.hypot(eastM, northM), headingDeg: toDegrees(Math.atan2(eastM, northM)) };
}

/** Moving a close point B further along the same line changes nothing for the driver. */
function createStraightLine(pointA, pointB) {
  const { distanceM, headingDeg } = measureOffset(pointA, pointB);
  if (distanceM === 0) return null;
  const end =
    distanceM < MIN_AB_DISTANCE_M ? movePoint(pointA, headingDeg, EXTENDED_AB_DISTANCE_M) : pointB;
  return { kind: 'straight', points: [pointA, end] };
}

function createPivotCurve(pattern, lineString, points) {
  const centerIndex = listChildren(lineString, 'PNT').findIndex(
    ({ attributes }) => attributes.A === PointType.GUIDANCE_CENTER,
  );
  const center = points[Math.max(0, centerIndex)];
  const rimPoint = points.find((point) => point !== center);
  const radiusM =
    readNumber(pattern, 'H') / MILLIMETERS_PER_METER ||
    (rimPoint && measureOffset(center, rimPoint).distanceM);
  if (!radiusM) return null;
  const circle = Array.from({ length: PIVOT_SEGMENT_COUNT }, (_, index) =>
    movePoint(center, (360 * index) / PIVOT_SEGMENT_COUNT, radiusM),
  );
  return { kind: 'curve', points: circle };
}

function createLineShape(pattern, lineString, points) {
  const type = pattern?.attributes.C;
  if (type === GuidanceType.PIVOT) return createPivotCurve(pattern, lineString, points);
  if (points.length === 1) {
    const headingDeg = pattern ? readNumber(pattern, 'G') : NaN;
    if (Number.isNaN(headingDeg)) return null;
    return createStraightLine(points[0], movePoint(points[0], headingDeg, EXTENDED_AB_DISTANCE_M));
  }
  const isStraight =
    points.length === 2 || type === GuidanceType.AB || type === GuidanceType.A_PLUS;
  return isStraight
    ? createStraightLine(points[0], points[points.length - 1])
    : { kind: 'curve', points };
}

/** Version 4 wraps each line in GGP and GPN; version 3 has the LSG directly in the PFD. */
function listLineSources(partfield) {
  const patternSources = listChildren(partfield, 'GGP').flatMap((group) =>
    listChildren(group, 'GPN').map((pattern) => {
      const lineString = findChild(pattern, 'LSG');
      return {
        pattern,
        lineString,
        name: pattern.attributes.B || lineString?.attributes.B || group.attributes.B,
      };
    }),
  );
  const directSources = listChildren(partfield, 'LSG')
    .filter(({ attributes }) => attributes.A === LineStringType.GUIDANCE)
    .map((lineString) => ({ pattern: null, lineString, name: lineString.attributes.B }));
  return [...patternSources, ...directSources];
}

/**
 * Reads the guidance lines of a PFD as `{name, kind, points: [[lat, lon]], widthM}`; `widthM` is
 * null when the file gives none. An incomplete line is skipped with a warning.
 */
export async function readGuidanceLines(partfield, { name: fieldName, slicer, reporter }) {
  const lines = [];
  for (const [index, source] of listLineSources(partfield).entries()) {
    const { pattern, lineString } = source;
    const name = source.name?.trim() || `AB ${index + 1}`;
    const points =
      lineString && (await readPoints(lineString, slicer))?.map(([lon, lat]) => [lat, lon]);
    const shape = points?.length ? createLineShape(pattern, lineString, points) : null;
    if (!shape) {
      reporter.addWarning('import.incompleteGuidanceLine', { name, fieldName });
      continue;
    }
    const widthM = readNumber(lineString, 'C') / MILLIMETERS_PER_METER;
    lines.push({ name, ...shape, widthM: widthM > 0 ? widthM : null });
  }
  return lines;
}

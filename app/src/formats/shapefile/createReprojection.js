import proj4 from 'proj4';

import { FileFormatError } from '../createIssueLog';

const WGS84_DEGREES_PATTERN = /^\s*GEOGCS\[[^[]*DATUM\["(D_)?WGS[_ ]?(19)?84"/i;
const WGS84_SEMI_MAJOR_AXIS_M = 6378137;
const DATUM_SHIFT_TYPES = [1, 2];

/** A datum on another ellipsoid, with no shift to WGS 84, can be off by a hundred metres or more. */
function isDatumShiftMissing({ a: semiMajorAxisM, datum }) {
  return (
    semiMajorAxisM !== WGS84_SEMI_MAJOR_AXIS_M && !DATUM_SHIFT_TYPES.includes(datum.datum_type)
  );
}

/**
 * Returns the function that converts an [x, y] point in the coordinate system of `prjText` to
 * WGS 84 [lon, lat], or null when the points need no conversion.
 */
export function createReprojection(prjText, reporter) {
  if (WGS84_DEGREES_PATTERN.test(prjText)) return null;
  const name = /"([^"]*)"/.exec(prjText)?.[1] ?? '?';
  try {
    const projection = new proj4.Proj(prjText.trim());
    if (isDatumShiftMissing(projection)) reporter.addWarning('import.unknownDatum', { name });
    const converter = proj4(projection, 'WGS84');
    return (point) => converter.forward(point);
  } catch (error) {
    throw new FileFormatError(
      'import.unknownProjection',
      `Projection ${name} cannot be used: ${error}`,
      { name },
    );
  }
}

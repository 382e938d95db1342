import proj4 from 'proj4';

import { FileFormatError } from '../createIssueLog';

const WGS84_DEGREES_PATTERN = /^\s*GEOGCS\[[^[]*DATUM\["(D_)?WGS[_ ]?(19)?84"/i;
const WGS84_SEMI_MAJOR_AXIS_M = 6378137;
const DATUM_SHIFT_TYPES = [1, 2];

/**
 * A .prj rarely states its shift to WGS 84. These are the EPSG parameters of farm-country datums
 * that proj4 does not recognise by their WKT name or, for Belgium, has with the wrong signs.
 */
const DATUM_SHIFTS = [
  [/Deutsches_Hauptdreiecksnetz/i, '598.1,73.7,418.2,0.202,0.045,-2.455,6.7'],
  [/Belge_1972/i, '-106.8686,52.2978,-103.7239,0.3366,-0.457,1.8422,-1.2747'],
  [/S_JTSK|Unified_Trigonometrical/i, '570.8,85.7,462.8,4.998,1.587,5.261,3.56'],
  [/European(_Datum)?_1950/i, '-87,-98,-121'],
  [/North_American(_Datum)?_1927/i, '-8,160,176'],
  [/_NTF|Nouvelle_Triangulation/i, '-168,-60,320'],
  [/Hungarian(_Datum)?_1972/i, '52.17,-71.82,-14.9'],
];

function addDatumShift(prjText) {
  if (prjText.includes('TOWGS84')) return prjText;
  return prjText.replace(/DATUM\["([^"]*)",(?=\s*SPHEROID)/, (datumStart, datumName) => {
    const [, parameters] = DATUM_SHIFTS.find(([pattern]) => pattern.test(datumName)) ?? [];
    return parameters ? `${datumStart}TOWGS84[${parameters}],` : datumStart;
  });
}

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
    const projection = new proj4.Proj(addDatumShift(prjText));
    if (isDatumShiftMissing(projection)) reporter.addWarning('import.unknownDatum', { name });
    const converter = proj4(projection, 'WGS84');
    // proj4 throws on NaN; the caller's range check gives the better message.
    return (point) => (Number.isFinite(point[0] + point[1]) ? converter.forward(point) : point);
  } catch (error) {
    throw new FileFormatError(
      'import.unknownProjection',
      `Projection ${name} cannot be used: ${error}`,
      { name },
    );
  }
}

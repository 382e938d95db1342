import { TextDecoder } from '@kayahr/text-encoding';

import { getFileName, removeExtension } from '../archive/filePaths';
import { assemblePolygons, closeRing, createValidGeometry } from '../assemblePolygons';
import { FileFormatError } from '../createIssueLog';
import { createReprojection } from './createReprojection';
import { readAttributeTable } from './readAttributeTable';
import { readShapeRings } from './readShapeRings';
import { readStatedUnits } from './statedUnits';

const POINTS_PER_YIELD_CHECK = 500;
const FEATURES_PER_YIELD_CHECK = 16384;

async function reprojectShapes(shapes, reproject, slicer) {
  for (const ring of shapes.flat()) {
    for (let index = 0; index < ring.length; index++) {
      ring[index] = reproject(ring[index]);
      if (index % POINTS_PER_YIELD_CHECK === 0) await slicer.yieldIfDue();
    }
  }
}

function checkDegrees(ring, hasProjection) {
  for (let index = 0; index < ring.length; index++) {
    const point = ring[index];
    if (point[0] >= -180 && point[0] <= 180 && point[1] >= -90 && point[1] <= 90) continue;
    const code = hasProjection ? 'import.projectionMismatch' : 'import.notDegrees';
    throw new FileFormatError(code, `Point ${point} is not a longitude and latitude`);
  }
}

async function readFeatures(
  { shpBytes, shxBytes, prjText, table },
  { slicer, reporter, onProgress },
) {
  const reproject = prjText ? createReprojection(prjText, reporter) : null;
  const features = [];
  let rowCount = 0;
  for (const { shapes, fraction } of readShapeRings(shpBytes, shxBytes)) {
    if (reproject) await reprojectShapes(shapes, reproject, slicer);
    for (const shape of shapes) {
      const row = rowCount++;
      if (table?.isDeleted(row)) continue;
      const rings = shape.filter(closeRing);
      for (const ring of rings) checkDegrees(ring, Boolean(prjText));
      if (rings.length === 0) reporter.addWarning('import.emptyFeature', { number: row + 1 });
      const polygons =
        rings.length === 1
          ? [rings]
          : await assemblePolygons(
              rings.map((ring) => ({ ring })),
              slicer,
            );
      const geometry = createValidGeometry(polygons, (areaHa) =>
        reporter.addError('import.featureSelfIntersection', { number: row + 1, areaHa }),
      );
      if (geometry) features.push({ row, geometry });
    }
    onProgress(fraction);
    await slicer.yieldIfDue();
  }
  if (table && table.rowCount !== rowCount) {
    const details = { shapeCount: rowCount, rowCount: table.rowCount };
    throw new FileFormatError(
      'import.rowCountMismatch',
      `${rowCount} shapes but ${table.rowCount} rows`,
      details,
    );
  }
  return features;
}

/** Adds the range of the values that can be rates, or null when the column has none. */
async function addValueRange(column, features, slicer) {
  let min = Infinity;
  let max = -Infinity;
  for (let index = 0; column.values && index < features.length; index++) {
    const value = column.values[features[index].row];
    if (value >= 0 && value < min) min = value;
    if (value >= 0 && value > max) max = value;
    if (index % FEATURES_PER_YIELD_CHECK === 0) await slicer.yieldIfDue();
  }
  return { ...column, range: min <= max ? { min, max } : null };
}

/**
 * Reads the shapefile of `shpFile` as `{path, name, features: [{row, geometry}], columns,
 * statedUnits}` in WGS 84. Polygons that cross themselves are left out and logged.
 */
export async function readShapefileLayer(shpFile, findFile, { slicer, issueLog, onProgress }) {
  const basePath = removeExtension(shpFile.path);
  const reporter = issueLog.createFileLog(shpFile.path);
  const trackProgress = (path, start, share) => (fraction) =>
    onProgress?.({ path, fraction: start + fraction * share });
  const readPart = (extension, onPartProgress) =>
    findFile(basePath + extension)?.readBytes(slicer, onPartProgress);
  const readTextPart = async (extension) =>
    new TextDecoder().decode(await readPart(extension)).trim();

  const prjText = await readTextPart('.prj');
  const shpBytes = await shpFile.readBytes(slicer, trackProgress(shpFile.path, 0, 0.3));
  const dbfBytes = await readPart('.dbf', trackProgress(shpFile.path, 0.3, 0.2));
  const table =
    dbfBytes &&
    (await readAttributeTable(dbfBytes, await readTextPart('.cpg'), { slicer, reporter }));
  const features = await readFeatures(
    { shpBytes, shxBytes: await readPart('.shx'), prjText, table },
    { slicer, reporter, onProgress: trackProgress(shpFile.path, 0.5, 0.5) },
  );
  if (features.length === 0)
    throw new FileFormatError('import.noPolygons', `${shpFile.path} has no valid polygon`);
  if (!prjText) reporter.addWarning('import.missingProjection');
  if (!table) reporter.addWarning('import.missingTable');

  const columns = [];
  for (const column of table?.columns ?? [])
    columns.push(await addValueRange(column, features, slicer));
  const statedUnits = await readStatedUnits(columns, features, { slicer, reporter });
  return { path: shpFile.path, name: getFileName(basePath), features, columns, statedUnits };
}

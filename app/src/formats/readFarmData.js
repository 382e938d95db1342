import { expandArchives, isTaskDataFile } from './archive/expandArchives';
import { createFileFinder, getDirectory, hasExtension, removeExtension } from './archive/filePaths';
import { createIssueLog } from './createIssueLog';
import { readTaskDataSet } from './isoxml/readTaskDataSet';
import { readShapefileLayer } from './shapefile/readShapefileLayer';

function reportTablesWithoutShapes(files, findFile, issueLog) {
  for (const { path } of files.filter((file) => hasExtension(file.path, '.dbf'))) {
    if (!findFile(`${removeExtension(path)}.shp`))
      issueLog.createFileLog(path).addError('import.missingShapes');
  }
}

/**
 * Reads every ISO-XML set and shapefile among `pickedFiles` (`{path, sizeBytes, readBytes()}`), at
 * any depth and inside zips. Resolves to `{taskDataSets, layers, issues}`; a file that cannot be
 * read becomes an issue. `onProgress({path, fraction})` follows the current file.
 */
export async function readFarmData(pickedFiles, { slicer, onProgress }) {
  const issueLog = createIssueLog();
  const job = { slicer, issueLog, onProgress };
  const files = await expandArchives(pickedFiles, job);
  const findFile = createFileFinder(files);

  const taskDataSets = [];
  const mainFiles = files.filter(isTaskDataFile);
  for (const file of mainFiles) {
    const set = await issueLog
      .createFileLog(file.path)
      .attempt(() => readTaskDataSet(file, findFile, job));
    if (set) taskDataSets.push(set);
  }

  // Some terminals keep a shapefile copy of each grid inside the set.
  const setDirectories = new Set(mainFiles.map(({ path }) => getDirectory(path)));
  const otherFiles = files.filter(
    ({ path }) => !(setDirectories.has(getDirectory(path)) && /(^|\/)GRD\d{5}\.\w+$/i.test(path)),
  );
  const layers = [];
  for (const file of otherFiles.filter(({ path }) => hasExtension(path, '.shp'))) {
    const layer = await issueLog
      .createFileLog(file.path)
      .attempt(() => readShapefileLayer(file, findFile, job));
    if (layer) layers.push(layer);
  }
  reportTablesWithoutShapes(otherFiles, findFile, issueLog);

  const { issues } = issueLog;
  const isEmpty = layers.length === 0 && taskDataSets.every(({ fields }) => fields.length === 0);
  if (isEmpty && !issues.some(({ severity }) => severity === 'error')) {
    const code = mainFiles.length > 0 ? 'import.emptyTaskData' : 'import.nothingFound';
    issueLog.createFileLog((mainFiles[0] ?? pickedFiles[0])?.path ?? '').addError(code);
  }
  return { taskDataSets, layers, issues };
}

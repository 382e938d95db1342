import { readdirSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { basename, dirname, join, parse, relative, sep } from 'node:path';

function createInputFile(filePath, path) {
  return {
    path,
    sizeBytes: statSync(filePath).size,
    readBytes: async () => new Uint8Array(await readFile(filePath)),
  };
}

function listDirectory(directory, isRecursive) {
  return readdirSync(directory, { recursive: isRecursive, withFileTypes: true })
    .filter((entry) => !entry.isDirectory())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort()
    .map((filePath) =>
      createInputFile(filePath, relative(directory, filePath).replaceAll(sep, '/')),
    );
}

/**
 * Lists what the file picker would hand over for `inputPath`: a directory's files, a zip, or a
 * .shp or task data file with the files that belong to it.
 */
export function listInputFiles(inputPath) {
  if (statSync(inputPath).isDirectory()) return listDirectory(inputPath, true);
  const { name, ext } = parse(inputPath.toLowerCase());
  if (ext === '.shp') {
    return listDirectory(dirname(inputPath), false).filter(
      ({ path }) =>
        parse(path.toLowerCase()).name === name && /\.(shp|shx|dbf|prj|cpg)$/i.test(path),
    );
  }
  if (ext === '.xml') {
    const setFiles = listDirectory(dirname(inputPath), false).filter(
      ({ path }) => /\.(xml|bin)$/i.test(path) && !/^taskdata\.xml$/i.test(path),
    );
    return [
      createInputFile(inputPath, name === 'taskdata' ? basename(inputPath) : 'TASKDATA.XML'),
      ...setFiles,
    ];
  }
  return [createInputFile(inputPath, basename(inputPath))];
}

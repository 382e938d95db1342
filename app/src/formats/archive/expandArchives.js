import { AppError } from '../../domain/AppError';
import { getDirectory, getFileName, hasExtension } from './filePaths';
import { openZip } from './openZip';

const BYTES_PER_MEBIBYTE = 1024 * 1024;
const MAX_ZIP_DEPTH = 3;

export const MAX_IMPORT_MB = 50;
const MAX_EXPANDED_MB = 250;

function isMacMetadata({ path }) {
  return getFileName(path).startsWith('._') || /(^|\/)__MACOSX\//i.test(path);
}

/** Whether `file` is the main file of an ISO-XML set; a repeated download is `TASKDATA (1).XML`. */
export function isTaskDataFile({ path }) {
  return /^TASKDATA( ?\(\d+\)|[ -]\d+)?\.XML$/i.test(getFileName(path));
}

function checkSize(code, sizeBytes, limitMb) {
  if (sizeBytes <= limitMb * BYTES_PER_MEBIBYTE) return;
  const sizeMb = Math.ceil(sizeBytes / BYTES_PER_MEBIBYTE);
  throw new AppError(code, `Size ${sizeMb} MB exceeds the limit of ${limitMb} MB`, {
    sizeMb,
    limitMb,
  });
}

/**
 * Lists `pickedFiles` (`{path, sizeBytes, readBytes()}`) and the contents of each zip among them, at
 * `<zip path>/<entry path>`, without macOS metadata. Rejects an import that is too large.
 */
export async function expandArchives(pickedFiles, { slicer, issueLog }) {
  checkSize(
    'import.tooLarge',
    pickedFiles.reduce((sum, file) => sum + file.sizeBytes, 0),
    MAX_IMPORT_MB,
  );
  let expandedBytes = 0;

  async function expandFiles(listedFiles, pathPrefix, depth) {
    const files = listedFiles
      .map((file) => ({
        path: pathPrefix + file.path.replace(/\\/g, '/'),
        readBytes: file.readBytes,
      }))
      .filter((file) => !isMacMetadata(file));
    const setDirectories = new Set(
      files.filter(isTaskDataFile).map(({ path }) => getDirectory(path)),
    );

    const zipFiles =
      depth < MAX_ZIP_DEPTH ? files.filter(({ path }) => hasExtension(path, '.zip')) : [];

    let expandedFiles = files;
    for (const file of zipFiles) {
      const zip = await issueLog
        .createFileLog(file.path)
        .attempt(async () => openZip(await file.readBytes(slicer), slicer));
      // A zipped set beside TASKDATA.XML is the copy that it was unpacked from.
      if (!zip || (setDirectories.has(getDirectory(file.path)) && zip.files.some(isTaskDataFile)))
        continue;
      expandedBytes += zip.expandedBytes;
      checkSize('import.expandsTooLarge', expandedBytes, MAX_EXPANDED_MB);
      expandedFiles = expandedFiles.concat(
        await expandFiles(zip.files, `${file.path}/`, depth + 1),
      );
    }
    return expandedFiles;
  }

  return expandFiles(pickedFiles, '', 0);
}

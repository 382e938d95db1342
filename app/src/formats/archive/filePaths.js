/** Returns the last segment of a slash-separated path. */
export function getFileName(path) {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns the path up to and including its last slash; empty for a file at the top level. */
export function getDirectory(path) {
  return path.slice(0, path.lastIndexOf('/') + 1);
}

/** Returns `path` without its extension. */
export function removeExtension(path) {
  return path.replace(/\.[^./]*$/, '');
}

/** Whether `path` ends in the lower-case `extension` (with its dot), whatever its letter case. */
export function hasExtension(path, extension) {
  return path.toLowerCase().endsWith(extension);
}

/** Returns `findFile(path)`, which ignores letter case and Unicode form and may return undefined. */
export function createFileFinder(files) {
  const createKey = (path) => path.normalize('NFC').toUpperCase();
  const filesByKey = new Map(files.map((file) => [createKey(file.path), file]));
  return (path) => filesByKey.get(createKey(path));
}

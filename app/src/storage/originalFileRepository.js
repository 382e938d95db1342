const ROOT_DIRECTORY = 'imports';

/** Keeps the files of each imported ISO-XML set, under upper-case names, for its export. */
export function createOriginalFileRepository(fileStore) {
  const getDirectory = (importId) => `${ROOT_DIRECTORY}/${importId}`;
  const getPath = (importId, fileName) => `${getDirectory(importId)}/${fileName.toUpperCase()}`;

  return {
    listImportIds: () => fileStore.listFiles(ROOT_DIRECTORY),
    writeFile: (importId, fileName, bytes) =>
      fileStore.writeFile(getPath(importId, fileName), bytes),
    remove: (importId) => fileStore.deletePath(getDirectory(importId)),

    /** Resolves to the set's files as `{path, readBytes()}`. */
    async listFiles(importId) {
      const fileNames = await fileStore.listFiles(getDirectory(importId));
      return fileNames.map((path) => ({
        path,
        readBytes: () => fileStore.readFile(getPath(importId, path)),
      }));
    },
  };
}

import { createMemoryFileStore, createMemoryKeyValueStore } from '@drawbar/testing/memoryAdapters';
import { createStore, del, delMany, entries, set } from 'idb-keyval';

/** AsyncStorage on IndexedDB; the package's own web version holds only about 5 MB. */
export async function createBrowserKeyValueStore(profileName) {
  const database = createStore(`drawbar-${profileName}-records`, 'entries');
  const memory = createMemoryKeyValueStore(await entries(database));
  return {
    ...memory,
    setItem: (key, value) => set(key, value, database).then(() => memory.setItem(key, value)),
    removeItem: (key) => del(key, database).then(() => memory.removeItem(key)),
    multiRemove: (keys) => delMany(keys, database).then(() => memory.multiRemove(keys)),
  };
}

/** The file adapter on IndexedDB, with object URLs in place of file URIs. */
export async function createBrowserFileStore(profileName) {
  const database = createStore(`drawbar-${profileName}-files`, 'entries');
  const memory = createMemoryFileStore(await entries(database));
  const urlsByContent = new WeakMap();
  return {
    ...memory,
    writeFile: (path, bytes) =>
      set(path, bytes, database).then(() => memory.writeFile(path, bytes)),

    async deletePath(path) {
      const previousPaths = [...memory.files.keys()];
      await memory.deletePath(path);
      await delMany(
        previousPaths.filter((filePath) => !memory.files.has(filePath)),
        database,
      );
    },

    getFileUri(path) {
      const bytes = memory.files.get(path);
      if (!bytes) return memory.getFileUri(path);
      if (!urlsByContent.has(bytes))
        urlsByContent.set(bytes, URL.createObjectURL(new Blob([bytes])));
      return urlsByContent.get(bytes);
    },
  };
}

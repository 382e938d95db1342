import { Directory, File, Paths } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';

const ROOT_URI = Paths.document.uri;

// The map asks for a URI per tile, and Paths.join parses a URL in JavaScript each time.
const getFileUri = (path) => ROOT_URI + encodeURI(path);
const openFile = (path) => new File(getFileUri(path));
const openDirectory = (path) => new Directory(getFileUri(path));

/** Files under the app's document directory, by relative path. */
export const fileStore = {
  async readFile(path) {
    const file = openFile(path);
    return file.exists ? file.bytes() : null;
  },

  /** The file appears by a move, so an interrupted write never leaves half of it. */
  async writeFile(path, bytes) {
    const destination = openFile(path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    const temporaryFile = new File(Paths.cache, 'partial-write');
    temporaryFile.create({ overwrite: true });
    temporaryFile.write(bytes);
    temporaryFile.moveSync(destination, { overwrite: true });
  },

  // `Directory.delete` is synchronous: an offline area's tiles would stall section control.
  deletePath: (path) => deleteAsync(getFileUri(path), { idempotent: true }),

  async listFiles(path) {
    const directory = openDirectory(path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  getFileUri,
  getFreeBytes: () => Paths.availableDiskSpace,
};

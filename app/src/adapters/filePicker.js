import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { AppError } from '../domain/AppError';

const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

const createAccessError = (cause) =>
  new AppError('import.accessDenied', `Cannot access the selection: ${cause.message}`);

function describeFile(file, path) {
  return {
    path,
    sizeBytes: file.size,
    readBytes: () => file.bytes().catch((cause) => Promise.reject(createAccessError(cause))),
  };
}

function listFilesRecursively(directory, directoryPath) {
  return directory.list().flatMap((entry) => {
    const path = `${directoryPath}/${entry.name}`;
    return entry instanceof Directory
      ? listFilesRecursively(entry, path)
      : describeFile(entry, path);
  });
}

/** The system's pickers. Both resolve to null when the user cancels. */
export const filePicker = {
  async pickFiles() {
    const { canceled, assets } = await getDocumentAsync({
      multiple: true,
      copyToCacheDirectory: true,
    });
    return canceled ? null : assets.map((asset) => describeFile(new File(asset.uri), asset.name));
  },

  async pickDirectory() {
    try {
      const directory = await Directory.pickDirectoryAsync();
      return listFilesRecursively(directory, directory.name);
    } catch (error) {
      if (CANCELLATION_CODES.includes(error.code)) return null;
      throw createAccessError(error);
    }
  },
};

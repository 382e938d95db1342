import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const fileSharer = {
  /** Offers `bytes` to the share sheet under `fileName`. */
  async shareFile({ fileName, mimeType, bytes }) {
    const file = new File(Paths.cache, 'shared', fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
};

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { filePicker } from './filePicker';
import { fileSharer } from './fileSharer';
import { fileStore } from './fileStore';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system/legacy', () => ({ deleteAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);

function writeCacheFile(path) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(BYTES);
  return file;
}

describe('fileStore', () => {
  test('a file is written into new directories and replaces an earlier one', async () => {
    await fileStore.writeFile('pools/a/1.iop', Uint8Array.of(9, 9, 9, 9));
    await fileStore.writeFile('pools/a/1.iop', BYTES);
    expect(await fileStore.readFile('pools/a/1.iop')).toEqual(BYTES);
  });

  test('an absent file reads as null', async () => {
    expect(await fileStore.readFile('absent')).toBeNull();
  });

  test('a directory lists the names in it', async () => {
    await fileStore.writeFile('tiles/17/1.jpg', BYTES);
    expect(await fileStore.listFiles('tiles/17')).toEqual(['1.jpg']);
  });

  test('a directory is deleted off the JavaScript thread, and may be absent', async () => {
    await fileStore.deletePath('tiles/1');
    expect(deleteAsync).toHaveBeenCalledWith(new File(Paths.document, 'tiles/1').uri, {
      idempotent: true,
    });
  });
});

describe('filePicker', () => {
  test('a picked file keeps its own name, not that of its cached copy', async () => {
    const assets = [{ name: 'Rates.shp', uri: writeCacheFile('copy-1').uri }];
    getDocumentAsync.mockResolvedValue({ canceled: false, assets });
    const [file] = await filePicker.pickFiles();
    expect([file.path, file.sizeBytes, await file.readBytes()]).toEqual(['Rates.shp', 3, BYTES]);
  });

  test('a cancelled file choice is null', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await filePicker.pickFiles()).toBeNull();
  });

  test('a picked directory is listed at every depth', async () => {
    writeCacheFile('usb/TASKDATA/TASKDATA.XML');
    jest
      .spyOn(Directory, 'pickDirectoryAsync')
      .mockResolvedValue(new Directory(Paths.cache, 'usb'));
    expect(await filePicker.pickDirectory()).toMatchObject([{ path: 'usb/TASKDATA/TASKDATA.XML' }]);
  });

  test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    'a directory choice rejected with %s is null',
    async (code) => {
      jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code });
      expect(await filePicker.pickDirectory()).toBeNull();
    },
  );

  test('any other rejection is denied access', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('No permission'));
    await expect(filePicker.pickDirectory()).rejects.toMatchObject({ code: 'import.accessDenied' });
  });
});

test('the share sheet receives a file with the given name and content', async () => {
  await fileSharer.shareFile({
    fileName: 'TASKDATA.XML',
    mimeType: 'application/xml',
    bytes: BYTES,
  });
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  const file = new File(uri);
  expect([file.name, mimeType, await file.bytes()]).toEqual([
    'TASKDATA.XML',
    'application/xml',
    BYTES,
  ]);
});

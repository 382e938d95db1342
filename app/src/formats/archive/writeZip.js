import JSZip from 'jszip';

import { concatenateChunks } from '../concatenateChunks';

const GENERATE_OPTIONS = {
  type: 'uint8array',
  compression: 'DEFLATE',
  compressionOptions: { level: 1 },
  // Otherwise JSZip emits nothing, and so cannot be paused, until a whole file is compressed.
  streamFiles: true,
};

/** JSZip continues in `setImmediate`, a microtask in React Native, so only a pause lets timers run. */
function collectChunks(stream, { slicer, onProgress }) {
  return new Promise((resolve, reject) => {
    const chunks = [];
    stream
      .on('data', (chunk, { percent }) => {
        chunks.push(chunk);
        onProgress?.(percent / 100);
        stream.pause();
        slicer.yieldIfDue().then(() => stream.resume(), reject);
      })
      .on('error', reject)
      .on('end', () => resolve(chunks))
      .resume();
  });
}

/** Compresses `[{path, bytes}]` into a zip, in slices. */
export async function writeZip(files, { slicer, modifiedAt, onProgress }) {
  const zip = new JSZip();
  for (const { path, bytes } of files)
    zip.file(path, bytes, { date: modifiedAt, createFolders: false });
  const stream = zip.generateInternalStream(GENERATE_OPTIONS);
  return concatenateChunks(await collectChunks(stream, { slicer, onProgress }), slicer);
}

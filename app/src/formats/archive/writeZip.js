import { Zip, ZipDeflate } from 'fflate';

import { concatenateChunks } from '../concatenateChunks';

const INPUT_CHUNK_BYTES = 32 * 1024;
const DEFLATE_LEVEL = 1;

/** Compresses `[{path, bytes}]` into a zip, in slices. */
export async function writeZip(files, { slicer, modifiedAt, onProgress }) {
  const totalBytes = files.reduce((sum, file) => sum + file.bytes.length, 0);
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  let writtenBytes = 0;
  for (const { path, bytes } of files) {
    const entry = new ZipDeflate(path, { level: DEFLATE_LEVEL });
    entry.mtime = modifiedAt;
    zip.add(entry);
    let offset = 0;
    do {
      const chunk = bytes.subarray(offset, offset + INPUT_CHUNK_BYTES);
      offset += chunk.length;
      entry.push(chunk, offset === bytes.length);
      writtenBytes += chunk.length;
      onProgress?.(writtenBytes / totalBytes);
      await slicer.yieldIfDue();
    } while (offset < bytes.length);
  }
  zip.end();
  return concatenateChunks(chunks, slicer);
}

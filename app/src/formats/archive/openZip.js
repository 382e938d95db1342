import { unzipSync } from 'fflate';
import JSZip from 'jszip';

import { FileFormatError } from '../createIssueLog';

function createUnreadableZipError(cause) {
  return new FileFormatError('import.unreadableZip', `Zip cannot be read: ${cause.message}`);
}

/** Reads the central directory only. JSZip does not publish these sizes. */
function sumExpandedBytes(zipBytes) {
  let expandedBytes = 0;
  unzipSync(zipBytes, {
    filter: ({ originalSize }) => {
      expandedBytes += originalSize;
      return false;
    },
  });
  return expandedBytes;
}

/** JSZip schedules its chunks as microtasks on a phone, so the stream is paused to let timers run. */
function inflateEntry(entry, maxBytes, slicer, onProgress) {
  return new Promise((resolve, reject) => {
    const chunks = [];
    let inflatedBytes = 0;
    const stream = entry.internalStream('uint8array');
    stream
      .on('data', (chunk, { percent }) => {
        stream.pause();
        inflatedBytes += chunk.length;
        if (inflatedBytes > maxBytes) {
          reject(createUnreadableZipError(new Error(`${entry.name} exceeds its declared size`)));
          return;
        }
        chunks.push(chunk);
        onProgress?.(percent / 100);
        Promise.resolve()
          .then(() => slicer.yieldIfDue())
          .then(() => stream.resume(), reject);
      })
      .on('error', (error) => reject(createUnreadableZipError(error)))
      .on('end', () => resolve(chunks))
      .resume();
  });
}

/** Joins `chunks` into one Uint8Array, in slices. */
export async function concatenateChunks(chunks, slicer) {
  if (chunks.length === 1) return chunks[0];
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
    await slicer.yieldIfDue();
  }
  return bytes;
}

/**
 * Lists a zip as `{expandedBytes, files: [{path, readBytes(slicer, onProgress)}]}`. A file is
 * inflated only when it is read, so a preview does not pay for time logs.
 */
export async function openZip(zipBytes) {
  try {
    const expandedBytes = sumExpandedBytes(zipBytes);
    const zip = await JSZip.loadAsync(zipBytes);
    const files = Object.values(zip.files)
      .filter((entry) => !entry.dir)
      .map((entry) => ({
        path: entry.name,
        readBytes: async (slicer, onProgress) =>
          concatenateChunks(await inflateEntry(entry, expandedBytes, slicer, onProgress), slicer),
      }));
    return { expandedBytes, files };
  } catch (error) {
    throw createUnreadableZipError(error);
  }
}

import { Inflate } from 'fflate';

import { FileFormatError } from '../createIssueLog';
import { readZipDirectory } from './readZipDirectory';

const Method = { STORE: 0, DEFLATE: 8 };
const MAX_DEFLATE_RATIO = 1032;
const OUTPUT_BYTES_PER_SLICE = 256 * 1024;
/** Bounds a slice where a file compresses unevenly. */
const MAX_INPUT_BYTES_PER_SLICE = 32 * 1024;

const createUnreadableZipError = (reason) =>
  new FileFormatError('import.unreadableZip', `Zip cannot be read: ${reason}`);

function checkEntry({ path, method, isEncrypted, sizeBytes, compressedBytes }) {
  if (isEncrypted || !Object.values(Method).includes(method)) {
    throw createUnreadableZipError(`${path} has method=${method}, isEncrypted=${isEncrypted}`);
  }
  if (sizeBytes > compressedBytes.length * MAX_DEFLATE_RATIO) {
    throw createUnreadableZipError(`${path} declares an impossible sizeBytes=${sizeBytes}`);
  }
}

async function inflateEntry({ path, sizeBytes, compressedBytes }, slicer, onProgress) {
  const bytes = new Uint8Array(sizeBytes);
  let length = 0;
  const inflater = new Inflate((chunk) => {
    bytes.set(chunk, length);
    length += chunk.length;
  });
  const stepBytes = Math.min(
    MAX_INPUT_BYTES_PER_SLICE,
    Math.ceil((compressedBytes.length * OUTPUT_BYTES_PER_SLICE) / sizeBytes),
  );

  for (let start = 0; start < compressedBytes.length; start += stepBytes) {
    try {
      inflater.push(
        compressedBytes.subarray(start, start + stepBytes),
        start + stepBytes >= compressedBytes.length,
      );
    } catch (error) {
      throw createUnreadableZipError(
        `${path} is damaged or exceeds sizeBytes=${sizeBytes}: ${error.message}`,
      );
    }
    onProgress?.(length / sizeBytes);
    await slicer.yieldIfDue();
  }
  return bytes.subarray(0, length);
}

async function readEntry(entry, slicer, onProgress) {
  const bytes =
    entry.method === Method.STORE
      ? entry.compressedBytes
      : await inflateEntry(entry, slicer, onProgress);
  if (bytes.length !== entry.sizeBytes)
    throw createUnreadableZipError(`${entry.path} does not have sizeBytes=${entry.sizeBytes}`);
  return bytes;
}

/**
 * Lists a zip as `{expandedBytes, files: [{path, readBytes(slicer, onProgress)}]}`. A file is
 * inflated only when it is read, so a preview does not pay for time logs.
 */
export async function openZip(zipBytes, slicer) {
  const files = [];
  let expandedBytes = 0;
  try {
    for (const entry of readZipDirectory(zipBytes)) {
      checkEntry(entry);
      expandedBytes += entry.sizeBytes;
      files.push({ path: entry.path, readBytes: (...options) => readEntry(entry, ...options) });
      if (slicer.isDue()) await slicer.yieldIfDue();
    }
  } catch (error) {
    throw error instanceof RangeError ? createUnreadableZipError(error.message) : error;
  }
  return { expandedBytes, files: files.filter(({ path }) => !/[/\\]$/.test(path)) };
}

import { buf as computeCrc32 } from 'crc-32';
import { Inflate } from 'pako';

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

/** Returns `push(input)`, which passes the content in `input` to `onChunk`. */
function createDecompressor({ path, method }, onChunk) {
  if (method === Method.STORE) return onChunk;
  const inflater = new Inflate({ raw: true });
  inflater.onData = onChunk;
  return (input) => {
    inflater.push(input);
    if (inflater.err) throw createUnreadableZipError(`${path} is damaged: ${inflater.msg}`);
  };
}

async function readEntry(entry, slicer, onProgress) {
  const { path, sizeBytes, compressedBytes } = entry;
  const bytes = new Uint8Array(sizeBytes);
  let length = 0;
  let checksum = 0;
  const push = createDecompressor(entry, (chunk) => {
    if (length + chunk.length > sizeBytes)
      throw createUnreadableZipError(`${path} exceeds sizeBytes=${sizeBytes}`);
    bytes.set(chunk, length);
    length += chunk.length;
    checksum = computeCrc32(chunk, checksum);
  });
  const stepBytes = Math.min(
    MAX_INPUT_BYTES_PER_SLICE,
    Math.ceil((compressedBytes.length * OUTPUT_BYTES_PER_SLICE) / sizeBytes),
  );

  for (let start = 0; start < compressedBytes.length; start += stepBytes) {
    push(compressedBytes.subarray(start, start + stepBytes));
    onProgress?.(length / sizeBytes);
    await slicer.yieldIfDue();
  }
  if (length !== sizeBytes || checksum !== entry.checksum)
    throw createUnreadableZipError(
      `${path} has length=${length} and checksum=${checksum}, not as declared`,
    );
  return bytes;
}

/**
 * Lists a zip as `{expandedBytes, files: [{path, readBytes(slicer, onProgress)}]}`. A file is
 * inflated and verified only when it is read, so a preview does not pay for time logs.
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

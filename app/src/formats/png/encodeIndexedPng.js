import { fromByteArray } from 'base64-js';
import { zlibSync } from 'fflate';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const COLOR_TYPE_INDEXED = 3;
const BIT_DEPTHS = [1, 2, 4, 8];
const CHUNK_OVERHEAD_BYTES = 12;
const CRC_POLYNOMIAL = 0xedb88320;
// Higher levels are about 20 times slower on Hermes, and the images never leave the device.
const COMPRESSION_OPTIONS = { level: 1, mem: 0 };

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? CRC_POLYNOMIAL ^ (crc >>> 1) : crc >>> 1;
  return crc;
});

function computeCrc(bytes, start, end) {
  const table = CRC_TABLE;
  let crc = -1;
  for (let index = start; index < end; index++) {
    crc = table[(crc ^ bytes[index]) & 0xff] ^ (crc >>> 8);
  }
  return ~crc;
}

function serializeChunks(chunks) {
  const byteCount = chunks.reduce(
    (sum, [, data]) => sum + data.length + CHUNK_OVERHEAD_BYTES,
    SIGNATURE.length,
  );
  const bytes = new Uint8Array(byteCount);
  const view = new DataView(bytes.buffer);
  bytes.set(SIGNATURE);
  let offset = SIGNATURE.length;
  for (const [type, data] of chunks) {
    const dataEnd = offset + 8 + data.length;
    view.setUint32(offset, data.length);
    for (let index = 0; index < 4; index++) bytes[offset + 4 + index] = type.charCodeAt(index);
    bytes.set(data, offset + 8);
    view.setInt32(dataEnd, computeCrc(bytes, offset + 4, dataEnd));
    offset = dataEnd + 4;
  }
  return bytes;
}

function createHeader(width, height, bitDepth) {
  const header = new Uint8Array(13);
  const view = new DataView(header.buffer);
  view.setUint32(0, width);
  view.setUint32(4, height);
  header.set([bitDepth, COLOR_TYPE_INDEXED], 8);
  return header;
}

/** Packs one byte per pixel into scanlines, each led by filter type 0. */
function packScanlines(pixels, width, height, bitDepth) {
  const stride = 1 + Math.ceil((width * bitDepth) / 8);
  const scanlines = new Uint8Array(stride * height);
  for (let row = 0; row < height; row++) {
    const rowStart = row * width;
    const offset = row * stride + 1;
    if (bitDepth === 8) {
      scanlines.set(pixels.subarray(rowStart, rowStart + width), offset);
      continue;
    }
    for (let column = 0; column < width; column++) {
      const colorIndex = pixels[rowStart + column];
      if (colorIndex === 0) continue;
      const bitOffset = column * bitDepth;
      scanlines[offset + (bitOffset >> 3)] |= colorIndex << (8 - bitDepth - (bitOffset & 7));
    }
  }
  return scanlines;
}

/**
 * Returns the data URI of an indexed PNG whose `scanlines` are already packed: each row is a zero
 * byte followed by `bitDepth` bits per pixel, most significant bit first.
 */
export function encodePackedPng({ width, height, bitDepth, scanlines, palette }) {
  const bytes = serializeChunks([
    ['IHDR', createHeader(width, height, bitDepth)],
    ['PLTE', palette.flatMap(([red, green, blue]) => [red, green, blue])],
    ['tRNS', palette.map(([, , , alpha = 255]) => alpha)],
    ['IDAT', zlibSync(scanlines, COMPRESSION_OPTIONS)],
    ['IEND', []],
  ]);
  return `data:image/png;base64,${fromByteArray(bytes)}`;
}

/**
 * Returns the data URI of an indexed PNG. `pixels` is a Uint8Array of palette indexes in row-major
 * order, top row first; `palette` holds 1 to 256 `[red, green, blue, alpha]` entries of 0 to 255.
 */
export function encodeIndexedPng({ width, height, pixels, palette }) {
  const bitDepth = BIT_DEPTHS.find((depth) => palette.length <= 2 ** depth);
  if (palette.length === 0 || bitDepth === undefined) {
    throw new RangeError(`palette.length must be 1 to 256, got ${palette.length}`);
  }
  if (width < 1 || height < 1 || pixels.length !== width * height) {
    throw new RangeError(`pixels.length ${pixels.length} does not fill ${width} x ${height}`);
  }
  const scanlines = packScanlines(pixels, width, height, bitDepth);
  return encodePackedPng({ width, height, bitDepth, scanlines, palette });
}

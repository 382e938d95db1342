export const FRAME_BYTE_COUNT = 8;
export const NOT_AVAILABLE = 0xff;

/** Returns the bytes as the data of one CAN frame, padded with 0xFF. */
export function padFrameData(bytes) {
  if (bytes.length === FRAME_BYTE_COUNT && bytes instanceof Uint8Array) return bytes;
  const data = new Uint8Array(FRAME_BYTE_COUNT);
  for (let index = 0; index < FRAME_BYTE_COUNT; index += 1) {
    data[index] = index < bytes.length ? bytes[index] : NOT_AVAILABLE;
  }
  return data;
}

/** Reads an unsigned little-endian integer of up to six bytes. */
export function readUnsigned(data, offset, byteCount) {
  let value = 0;
  for (let index = byteCount - 1; index >= 0; index -= 1)
    value = value * 256 + data[offset + index];
  return value;
}

/** Returns the little-endian two's complement bytes of an integer. */
export function encodeInteger(value, byteCount) {
  const bytes = [];
  let remainder = value;
  for (let index = 0; index < byteCount; index += 1) {
    const quotient = Math.floor(remainder / 256);
    bytes.push(remainder - quotient * 256);
    remainder = quotient;
  }
  return bytes;
}

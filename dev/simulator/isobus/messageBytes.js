const FRAME_LENGTH = 8;
export const NOT_AVAILABLE = 0xff;

/** Returns the little-endian bytes of a 16-bit value. */
export const toUint16 = (value) => [value & 0xff, (value >> 8) & 0xff];

/** Returns the little-endian bytes of a signed or unsigned 32-bit value. */
export const toUint32 = (value) => [...toUint16(value), ...toUint16(value >> 16)];

/** Reads a little-endian 16-bit value. */
export const readUint16 = (data, offset) => data[offset] | (data[offset + 1] << 8);

/** Reads a little-endian signed 32-bit value. */
export const readInt32 = (data, offset) =>
  readUint16(data, offset) | (readUint16(data, offset + 2) << 16);

/** Returns the ISO 8859-1 bytes of `text`. */
export const toLatin1 = (text) => Array.from(text, (character) => character.charCodeAt(0));

/** Joins a leading byte and `payload`, padded to at least one full frame. */
export function createMessage(firstByte, payload = []) {
  const data = new Uint8Array(Math.max(FRAME_LENGTH, 1 + payload.length)).fill(NOT_AVAILABLE);
  data[0] = firstByte;
  data.set(payload, 1);
  return data;
}

/** Returns a seven-character label that changes with `bytes` (FNV-1a). */
export function computeLabel(bytes) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < bytes.length; index += 1) {
    hash = Math.imul(hash ^ bytes[index], 0x01000193);
  }
  return toLatin1((hash >>> 0).toString(36).padStart(7, '0'));
}

/** Returns whether `data` holds `label` at `offset`. */
export const hasLabelAt = (data, offset, label) =>
  label.every((byte, index) => data[offset + index] === byte);

const BYTE_TO_HEX = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

const CHARACTER_CODE_TO_NIBBLE = [];
for (let nibble = 0; nibble < 16; nibble += 1) {
  const digit = nibble.toString(16);
  CHARACTER_CODE_TO_NIBBLE[digit.charCodeAt(0)] = nibble;
  CHARACTER_CODE_TO_NIBBLE[digit.toUpperCase().charCodeAt(0)] = nibble;
}

/** Encodes bytes as lower-case hexadecimal text. */
export function encodeHex(bytes) {
  let text = '';
  for (let index = 0; index < bytes.length; index += 1) text += BYTE_TO_HEX[bytes[index]];
  return text;
}

/** Decodes hexadecimal text. Returns null instead of throwing, because it runs once per frame. */
export function decodeHex(text) {
  if (text.length % 2 !== 0) return null;
  const byteCount = text.length / 2;
  const bytes = new Uint8Array(byteCount);
  for (let index = 0; index < byteCount; index += 1) {
    const high = CHARACTER_CODE_TO_NIBBLE[text.charCodeAt(2 * index)];
    const low = CHARACTER_CODE_TO_NIBBLE[text.charCodeAt(2 * index + 1)];
    if (high === undefined || low === undefined) return null;
    bytes[index] = (high << 4) | low;
  }
  return bytes;
}

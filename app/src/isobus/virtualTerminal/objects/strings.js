import { TextDecoder } from '@kayahr/text-encoding/no-encodings';
import '@kayahr/text-encoding/encodings/iso-8859-15';
import '@kayahr/text-encoding/encodings/iso-8859-2';
import '@kayahr/text-encoding/encodings/iso-8859-4';
import '@kayahr/text-encoding/encodings/iso-8859-5';
import '@kayahr/text-encoding/encodings/iso-8859-7';

const LATIN_1_FONT_TYPE = 0;
const ENCODING_BY_FONT_TYPE = {
  1: 'iso-8859-15',
  2: 'iso-8859-2',
  4: 'iso-8859-4',
  5: 'iso-8859-5',
  7: 'iso-8859-7',
};
const BYTE_ORDER_MARK = [0xff, 0xfe];
const SPACE = 0x20;
const QUESTION_MARK = 0x3f;
const ALL_BYTES = Uint8Array.from({ length: 256 }, (_, index) => index);

const characterTables = new Map();

/** Returns a string with the character of each byte. Unknown font types use ISO 8859-1. */
function getCharacterTable(fontType) {
  if (!characterTables.has(fontType)) {
    const encoding = ENCODING_BY_FONT_TYPE[fontType];
    characterTables.set(
      fontType,
      encoding ? new TextDecoder(encoding).decode(ALL_BYTES) : String.fromCharCode(...ALL_BYTES),
    );
  }
  return characterTables.get(fontType);
}

/** Returns whether a font type names one of the standard's 8-bit encodings. */
export function isSupportedFontType(fontType) {
  return fontType === LATIN_1_FONT_TYPE || fontType in ENCODING_BY_FONT_TYPE;
}

/** Returns whether a string value is UTF-16LE. */
export function isWideString(bytes) {
  return bytes[0] === BYTE_ORDER_MARK[0] && bytes[1] === BYTE_ORDER_MARK[1];
}

/** Returns how many characters fit into a string value of this length and encoding. */
export function getStringCapacity(bytes) {
  return isWideString(bytes) ? (bytes.length - BYTE_ORDER_MARK.length) >> 1 : bytes.length;
}

/** Decodes a string value up to its first null character. */
export function decodeString(bytes, fontType = LATIN_1_FONT_TYPE) {
  let text = '';
  if (isWideString(bytes)) {
    for (let index = BYTE_ORDER_MARK.length; index + 1 < bytes.length; index += 2) {
      const codeUnit = bytes[index] | (bytes[index + 1] << 8);
      if (codeUnit === 0) break;
      text += String.fromCharCode(codeUnit);
    }
    return text;
  }
  const characters = getCharacterTable(fontType);
  for (let index = 0; index < bytes.length && bytes[index] !== 0; index++) {
    text += characters[bytes[index]];
  }
  return text;
}

/** Encodes text as a string value. A character that the 8-bit encoding lacks becomes "?". */
export function encodeString(text, { fontType = LATIN_1_FONT_TYPE, isWide = false } = {}) {
  if (isWide) {
    const codeUnits = text.split('').map((character) => character.charCodeAt(0));
    return Uint8Array.from([...BYTE_ORDER_MARK, ...codeUnits.flatMap((unit) => [unit, unit >> 8])]);
  }
  const characters = getCharacterTable(fontType);
  return Uint8Array.from(Array.from(text), (character) => {
    const byte = characters.indexOf(character);
    return byte < 0 ? QUESTION_MARK : byte;
  });
}

/** Returns a copy of a string value, cut or padded with spaces to `byteCount` bytes. */
export function resizeString(bytes, byteCount) {
  const resized = new Uint8Array(byteCount).fill(SPACE);
  resized.set(bytes.subarray(0, byteCount));
  if (isWideString(bytes)) {
    const wholeByteCount = bytes.length - (bytes.length % 2);
    for (let index = wholeByteCount; index + 1 < byteCount; index += 2) {
      resized[index] = SPACE;
      resized[index + 1] = 0;
    }
  }
  return resized;
}

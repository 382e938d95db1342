import { decodeString, encodeString, resizeString } from './strings';

test.each([
  [0, 0xa4, '¤'],
  [1, 0xa4, '€'],
  [2, 0xa3, 'Ł'],
  [4, 0xe0, 'ā'],
  [5, 0xb6, 'Ж'],
  [7, 0xd9, 'Ω'],
])('font type %i maps byte %i to %s in both directions', (fontType, byte, character) => {
  expect(decodeString(Uint8Array.of(byte), fontType)).toBe(character);
  expect(encodeString(character, { fontType })).toEqual(Uint8Array.of(byte));
});

test('a byte order mark selects UTF-16LE, and an odd last byte is dropped', () => {
  expect(decodeString(Uint8Array.of(0xff, 0xfe, 0x16, 0x04, 0x41, 0x00, 0x42))).toBe('ЖA');
});

test('a null character ends the text', () => {
  expect(decodeString(Uint8Array.of(0x41, 0, 0x42))).toBe('A');
});

test('a character outside the encoding becomes a question mark', () => {
  expect(decodeString(encodeString('aЖ'))).toBe('a?');
});

test('a wide string is padded with wide spaces', () => {
  expect(decodeString(resizeString(encodeString('Ж', { isWide: true }), 8))).toBe('Ж  ');
});

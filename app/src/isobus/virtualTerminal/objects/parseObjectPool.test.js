import { parseHex } from '@drawbar/testing/virtualTerminalFixture';
import { createTestObjects } from '@drawbar/testing/virtualTerminalTestPool';

import { ISO_DESIGNER_LAYOUTS } from './layouts/graphicLayouts';
import { createObject, OBJECT_TABLE } from './objectTable';
import { ObjectType } from './objectType';
import { parseObjectPool } from './parseObjectPool';
import { serializeObjectPool } from './serializeObjectPool';

const parseOne = (hex) => parseObjectPool(parseHex(hex))[0];

test('the table defines 49 types', () => {
  expect(OBJECT_TABLE.map(({ defaults }) => defaults.type)).toEqual([...Array(49).keys()]);
});

test('an object of every type survives serialization and parsing', () => {
  const objects = createTestObjects();
  expect(parseObjectPool(serializeObjectPool(objects))).toEqual(objects.map(createObject));
});

test('a data mask has signed child positions', () => {
  expect(parseOne('e803 01 07 a00f 01 00 0500 fbff 0a00')).toEqual({
    id: 1000,
    type: ObjectType.DATA_MASK,
    backgroundColor: 7,
    softKeyMaskId: 4000,
    children: [{ id: 5, x: -5, y: 10 }],
    macros: [],
  });
});

test('a 16-bit macro id occupies two references', () => {
  const hex = '0100 01 00 ffff 00 03 0305 ff34 0412';
  expect(parseOne(hex).macros).toEqual([
    { event: 3, macroId: 5 },
    { event: 4, macroId: 0x1234 },
  ]);
  expect(serializeObjectPool([parseOne(hex)])).toEqual(parseHex(hex));
});

test('special controls skip the fields of a later version', () => {
  const objects = parseObjectPool(parseHex('0100 2f 0700 ffff 0900 00 aabb  0200 15 01000000'));
  expect(objects).toMatchObject([{ colorPaletteId: 9 }, { id: 2, value: 1 }]);
});

test.each([
  [
    'graphics context',
    '0100 24 0100010000000000 01000100 0000803f 05000000 06000000 0001 ffffffffffff 020201',
    { cursorX: 5, cursorY: 6 },
  ],
  [
    'colour palette',
    '0100 2d 00 01 010203ff',
    { colors: [{ blue: 1, green: 2, red: 3, alpha: 255 }] },
  ],
  ['special controls', '0100 2f ffff 0900 00', { colorPaletteId: 9 }],
])('the ISO-Designer layout of the %s loads', (_, hex, expected) => {
  expect(parseOne(hex)).toMatchObject(expected);
});

test.each([
  ['truncated', '0700 15 0100'],
  ['truncated', '0700 2e 00 ffffffff 00'],
  ['unknownType', '0700 31 00'],
])('a %s object is reported by id (%s)', (code, hex) => {
  expect(() => parseOne(hex)).toThrow(expect.objectContaining({ code, objectId: 7 }));
});

test('serialization refuses a list that exceeds its count field', () => {
  const list = { id: 1, type: ObjectType.OUTPUT_LIST, itemIds: Array(256).fill(2) };
  expect(() => serializeObjectPool([list])).toThrow('256 itemIds');
});

test('an object that is cut at any byte is truncated', () => {
  // A cut record of a type with two layouts can be a complete one in the other layout.
  for (const object of createTestObjects().filter(({ type }) => !(type in ISO_DESIGNER_LAYOUTS))) {
    const bytes = serializeObjectPool([object]);
    for (let byteCount = 1; byteCount < bytes.length; byteCount++) {
      expect(() => parseObjectPool(bytes.subarray(0, byteCount))).toThrow(
        expect.objectContaining({ code: 'truncated' }),
      );
    }
  }
});

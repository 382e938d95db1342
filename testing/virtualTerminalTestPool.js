import { ObjectType } from '@drawbar/app/src/isobus/virtualTerminal/objects/objectType';
import { encodeString } from '@drawbar/app/src/isobus/virtualTerminal/objects/strings';

/**
 * The test pool has one object of each type, whose id is its type number, so that a literal
 * command is easy to read: `a8 15 00` changes the number variable (type 21).
 */
export const Id = {
  ...ObjectType,
  SECOND_MASK: 0x40,
  SECOND_ALARM: 0x41,
  LATCHING_BUTTON: 0x42,
  SECOND_SOFT_KEY_MASK: 0x43,
};

const toChildren = (...ids) => ids.map((id, index) => ({ id, x: 10, y: 20 * index }));
const SIZE = { width: 100, height: 20 };
const TEXT = { ...SIZE, fontAttributesId: Id.FONT_ATTRIBUTES };

const ATTRIBUTES_BY_TYPE = {
  [Id.WORKING_SET]: {
    selectable: 1,
    activeMaskId: Id.DATA_MASK,
    children: toChildren(Id.OUTPUT_STRING),
    languages: ['en'],
  },
  [Id.DATA_MASK]: {
    softKeyMaskId: Id.SOFT_KEY_MASK,
    children: toChildren(
      Id.CONTAINER,
      Id.INPUT_BOOLEAN,
      Id.INPUT_STRING,
      Id.INPUT_LIST,
      Id.LATCHING_BUTTON,
      Id.OBJECT_POINTER,
    ),
  },
  [Id.ALARM_MASK]: { softKeyMaskId: Id.SOFT_KEY_MASK, priority: 1 },
  [Id.CONTAINER]: { ...SIZE, children: toChildren(Id.BUTTON, Id.INPUT_NUMBER) },
  [Id.SOFT_KEY_MASK]: { itemIds: [Id.KEY] },
  [Id.KEY]: { keyCode: 7 },
  [Id.BUTTON]: { ...SIZE, keyCode: 9 },
  [Id.INPUT_BOOLEAN]: { width: 20, enabled: 1 },
  [Id.INPUT_STRING]: { ...TEXT, value: encodeString('abcd'), enabled: 1 },
  [Id.INPUT_NUMBER]: {
    ...TEXT,
    variableId: Id.NUMBER_VARIABLE,
    minValue: 10,
    maxValue: 500,
    options2: 1,
  },
  [Id.INPUT_LIST]: { ...SIZE, options: 1, itemIds: [Id.OUTPUT_STRING, Id.OUTPUT_NUMBER] },
  [Id.OUTPUT_STRING]: { ...TEXT, value: encodeString('Drill') },
  [Id.OUTPUT_NUMBER]: { ...TEXT, offset: -5, scale: 0.5 },
  [Id.OUTPUT_POLYGON]: {
    ...SIZE,
    points: [
      { x: 0, y: 0 },
      { x: 100, y: 0 },
      { x: 50, y: 20 },
    ],
  },
  [Id.PICTURE_GRAPHIC]: {
    width: 2,
    actualWidth: 2,
    actualHeight: 1,
    format: 2,
    data: Uint8Array.of(1, 2),
  },
  [Id.NUMBER_VARIABLE]: { value: 100 },
  [Id.STRING_VARIABLE]: { value: encodeString('xyz') },
  [Id.MACRO]: { commands: Uint8Array.of(0xa8, Id.NUMBER_VARIABLE, 0, 0xff, 42, 0, 0, 0) },
  [Id.WINDOW_MASK]: { columnCount: 1, rowCount: 1, children: toChildren(Id.BUTTON) },
  [Id.GRAPHICS_CONTEXT]: {
    canvasWidth: 100,
    canvasHeight: 100,
    foregroundColor: 12,
    lineAttributesId: Id.LINE_ATTRIBUTES,
    fontAttributesId: Id.FONT_ATTRIBUTES,
  },
  [Id.EXTENDED_INPUT_ATTRIBUTES]: { codePlanes: [{ plane: 0, ranges: [{ first: 48, last: 57 }] }] },
  [Id.COLOR_MAP]: { colorIndexes: Uint8Array.of(1, 0) },
  [Id.OBJECT_LABEL_REFERENCE_LIST]: {
    labels: [{ objectId: Id.INPUT_NUMBER, stringId: 0xffff, fontType: 0, graphicId: 0xffff }],
  },
  [Id.ANIMATION]: { ...SIZE, children: toChildren(Id.OUTPUT_LINE) },
  [Id.COLOR_PALETTE]: { colors: [{ blue: 1, green: 2, red: 3, alpha: 255 }] },
  [Id.WORKING_SET_SPECIAL_CONTROLS]: { locales: [{ language: 'de', country: 'AT' }] },
};

/** Returns the test pool's object of a type, with `changes` applied. */
export const createTestObject = (type, changes) => ({
  id: type,
  type,
  ...ATTRIBUTES_BY_TYPE[type],
  ...changes,
});

/** Returns the objects of the test pool. */
export function createTestObjects() {
  return [
    ...Object.values(ObjectType).map((type) => createTestObject(type)),
    { id: Id.SECOND_MASK, type: ObjectType.DATA_MASK },
    { id: Id.SECOND_ALARM, type: ObjectType.ALARM_MASK, priority: 0 },
    { id: Id.LATCHING_BUTTON, type: ObjectType.BUTTON, keyCode: 3, options: 1 },
    { id: Id.SECOND_SOFT_KEY_MASK, type: ObjectType.SOFT_KEY_MASK },
  ];
}

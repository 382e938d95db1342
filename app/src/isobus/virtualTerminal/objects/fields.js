import { ObjectType } from './objectType';
import {
  CHILD_LIST,
  FLOAT32,
  INT16,
  INT32,
  MACRO_LIST,
  OBJECT_ID,
  UINT16,
  UINT32,
  UINT8,
} from './valueTypes';

// The constructors of the rows in the object table.

export const FieldKind = Object.freeze({
  /** One value, stored under `key`. */
  VALUE: 0,
  /** The length of the list `key`, which follows later in the record. */
  COUNT: 1,
  LIST: 2,
  /** The number of bytes left in the record; later versions may append fields. */
  RECORD_LENGTH: 3,
});

export const READ_ONLY = { isReadOnly: true };

function createField(kind, key, valueType, attributeId = null, options = {}) {
  return {
    kind,
    key,
    valueType,
    attributeId,
    defaultValue: valueType.defaultValue ?? 0,
    isReadOnly: false,
    max: valueType.max,
    referenceTypes: null,
    isDrawn: false,
    fixedBits: 0,
    ...options,
  };
}

/**
 * A value. `options` may hold `isReadOnly`, `max`, `fixedBits` (bits that Change Attribute
 * keeps), and for an object id `referenceTypes` (the types it may name)
 * or `isDrawn` (the named object is drawn inside this one).
 */
export const value = (valueType, key, attributeId, options) =>
  createField(FieldKind.VALUE, key, valueType, attributeId, options);

export const uint8 = (...row) => value(UINT8, ...row);
export const uint16 = (...row) => value(UINT16, ...row);
export const uint32 = (...row) => value(UINT32, ...row);
export const int16 = (...row) => value(INT16, ...row);
export const int32 = (...row) => value(INT32, ...row);
export const float32 = (key, attributeId) => value(FLOAT32, key, attributeId, { defaultValue: 1 });
export const objectId = (...row) => value(OBJECT_ID, ...row);
export const reference = (key, attributeId, ...referenceTypes) =>
  objectId(key, attributeId, { referenceTypes });

export const count = (key, valueType = UINT8, attributeId = null) =>
  createField(FieldKind.COUNT, key, valueType, attributeId, READ_ONLY);
export const list = (key, listType, options) =>
  createField(FieldKind.LIST, key, listType, null, options);
export const recordLength = () => createField(FieldKind.RECORD_LENGTH, null, UINT16);

export const DRAWN = { isDrawn: true };
export const CHILDREN = list('children', CHILD_LIST, DRAWN);
export const MACROS = list('macros', MACRO_LIST);
export const COUNTED_MACROS = [count('macros'), MACROS];
export const COUNTED_CHILDREN = [count('children'), CHILDREN];
export const COUNTED_CHILDREN_AND_MACROS = [count('children'), count('macros'), CHILDREN, MACROS];

/** Width and height, which have consecutive attribute ids. */
export const size = (widthAttributeId, options) => [
  uint16('width', widthAttributeId, options),
  uint16('height', widthAttributeId + 1, options),
];

const MAX_HALF_DEGREES = 180;

/** Start and end angle in units of two degrees, which have consecutive attribute ids. */
export const angles = (startAttributeId) => [
  uint8('startAngle', startAttributeId, { max: MAX_HALF_DEGREES }),
  uint8('endAngle', startAttributeId + 1, { max: MAX_HALF_DEGREES }),
];

export const background = (attributeId) => uint8('backgroundColour', attributeId);
export const fontReference = (attributeId) =>
  reference('fontAttributesId', attributeId, ObjectType.FONT_ATTRIBUTES);
export const lineReference = (attributeId) =>
  reference('lineAttributesId', attributeId, ObjectType.LINE_ATTRIBUTES);
export const fillReference = (attributeId) =>
  reference('fillAttributesId', attributeId, ObjectType.FILL_ATTRIBUTES);
export const numberVariable = (attributeId, key = 'variableId') =>
  reference(key, attributeId, ObjectType.NUMBER_VARIABLE);
export const stringVariable = (attributeId) =>
  reference('variableId', attributeId, ObjectType.STRING_VARIABLE);

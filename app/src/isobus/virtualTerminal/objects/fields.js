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
export const defineValue = (valueType, key, attributeId, options) =>
  createField(FieldKind.VALUE, key, valueType, attributeId, options);

export const defineUint8 = (...row) => defineValue(UINT8, ...row);
export const defineUint16 = (...row) => defineValue(UINT16, ...row);
export const defineUint32 = (...row) => defineValue(UINT32, ...row);
export const defineInt16 = (...row) => defineValue(INT16, ...row);
export const defineInt32 = (...row) => defineValue(INT32, ...row);
export const defineFloat32 = (key, attributeId) =>
  defineValue(FLOAT32, key, attributeId, { defaultValue: 1 });
export const defineObjectId = (...row) => defineValue(OBJECT_ID, ...row);
export const defineReference = (key, attributeId, ...referenceTypes) =>
  defineObjectId(key, attributeId, { referenceTypes });

export const defineCount = (key, valueType = UINT8, attributeId = null) =>
  createField(FieldKind.COUNT, key, valueType, attributeId, READ_ONLY);
export const defineList = (key, listType, options) =>
  createField(FieldKind.LIST, key, listType, null, options);
export const defineRecordLength = () => createField(FieldKind.RECORD_LENGTH, null, UINT16);

export const DRAWN = { isDrawn: true };
export const CHILDREN = defineList('children', CHILD_LIST, DRAWN);
export const MACROS = defineList('macros', MACRO_LIST);
export const COUNTED_MACROS = [defineCount('macros'), MACROS];
export const COUNTED_CHILDREN = [defineCount('children'), CHILDREN];
export const COUNTED_CHILDREN_AND_MACROS = [
  defineCount('children'),
  defineCount('macros'),
  CHILDREN,
  MACROS,
];

/** Width and height, which have consecutive attribute ids. */
export const defineSize = (widthAttributeId, options) => [
  defineUint16('width', widthAttributeId, options),
  defineUint16('height', widthAttributeId + 1, options),
];

const MAX_HALF_DEGREES = 180;

/** Start and end angle in units of two degrees, which have consecutive attribute ids. */
export const defineAngles = (startAttributeId) => [
  defineUint8('startAngle', startAttributeId, { max: MAX_HALF_DEGREES }),
  defineUint8('endAngle', startAttributeId + 1, { max: MAX_HALF_DEGREES }),
];

export const defineBackground = (attributeId) => defineUint8('backgroundColor', attributeId);
export const defineFontReference = (attributeId) =>
  defineReference('fontAttributesId', attributeId, ObjectType.FONT_ATTRIBUTES);
export const defineLineReference = (attributeId) =>
  defineReference('lineAttributesId', attributeId, ObjectType.LINE_ATTRIBUTES);
export const defineFillReference = (attributeId) =>
  defineReference('fillAttributesId', attributeId, ObjectType.FILL_ATTRIBUTES);
export const defineNumberVariable = (attributeId, key = 'variableId') =>
  defineReference(key, attributeId, ObjectType.NUMBER_VARIABLE);
export const defineStringVariable = (attributeId) =>
  defineReference('variableId', attributeId, ObjectType.STRING_VARIABLE);

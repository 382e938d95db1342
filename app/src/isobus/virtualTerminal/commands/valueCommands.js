import { FRAME_BYTE_COUNT, NOT_AVAILABLE } from '../../network/frameData';
import { FunctionCode } from '../functionCode';
import { readUint16, readUint32 } from '../messageBytes';
import { OBJECT_TABLE } from '../objects/objectTable';
import { MacroEvent, NULL_OBJECT_ID, ObjectType } from '../objects/objectType';
import { isSupportedFontType, resizeString } from '../objects/strings';
import { canShowChild } from '../pool/objectGraph';
import { applyChange, isValidValue, replaceItem } from './applyChange';
import { echoCommand } from './echoCommand';
import { INVALID_OBJECT, INVALID_PARAMETER, NO_ERROR } from './errorBits';

const NUMERIC_VALUE_OFFSET = 4;
export const STRING_VALUE_OFFSET = 5;
/** The largest length that every string type can store. */
const MAX_GROWN_STRING_BYTES = 255;
const StringError = { INVALID_OBJECT: 0x02, TOO_LONG: 0x04, OTHER: 0x08 };
const INVALID_LIST_ITEM = 0x04;
const LabelError = {
  INVALID_STRING: 0x02,
  INVALID_FONT_TYPE: 0x04,
  NO_LIST: 0x08,
  INVALID_GRAPHIC: 0x10,
};

function changeExternalPointer(workingSet, pointer, data) {
  const externalReferenceNameId = readUint16(data, NUMERIC_VALUE_OFFSET);
  if (!isValidValue(workingSet.pool, pointer, 'externalReferenceNameId', externalReferenceNameId))
    return INVALID_PARAMETER;
  const externalObjectId = readUint16(data, NUMERIC_VALUE_OFFSET + 2);
  return applyChange(
    workingSet,
    pointer,
    { externalReferenceNameId, externalObjectId },
    MacroEvent.CHANGE_VALUE,
  );
}

function applyNumericValue(workingSet, data) {
  const object = workingSet.pool.getObject(readUint16(data, 1));
  if (object?.type === ObjectType.EXTERNAL_OBJECT_POINTER)
    return changeExternalPointer(workingSet, object, data);
  if (typeof object?.value !== 'number') return INVALID_OBJECT;
  // Clients fill the bytes beyond the attribute's size with either 0x00 or 0xFF.
  const { valueType } = OBJECT_TABLE[object.type].fieldsByKey.value;
  const value = (readUint32(data, NUMERIC_VALUE_OFFSET) & valueType.max) >>> 0;
  if (!isValidValue(workingSet.pool, object, 'value', value)) return INVALID_PARAMETER;
  return applyChange(workingSet, object, { value }, MacroEvent.CHANGE_VALUE);
}

function changeNumericValue(workingSet, data) {
  const response = data.slice(0, FRAME_BYTE_COUNT);
  response[3] = applyNumericValue(workingSet, data);
  return response;
}

function applyStringValue(workingSet, data) {
  const object = workingSet.pool.getObject(readUint16(data, 1));
  if (!(object?.value instanceof Uint8Array)) return StringError.INVALID_OBJECT;
  const byteCount = readUint16(data, 3);
  if (STRING_VALUE_OFFSET + byteCount > data.length) return StringError.OTHER;
  // The standard fixes the length, but some clients exceed it and rely on a tolerant terminal.
  if (byteCount > Math.max(object.value.length, MAX_GROWN_STRING_BYTES))
    return StringError.TOO_LONG;
  const value = resizeString(
    data.subarray(STRING_VALUE_OFFSET, STRING_VALUE_OFFSET + byteCount),
    Math.max(byteCount, object.value.length),
  );
  const isUnchanged = value.every((byte, index) => byte === object.value[index]);
  return applyChange(workingSet, object, isUnchanged ? {} : { value }, MacroEvent.CHANGE_VALUE);
}

function changeStringValue(workingSet, data) {
  return [
    data[0],
    NOT_AVAILABLE,
    NOT_AVAILABLE,
    data[1],
    data[2],
    applyStringValue(workingSet, data),
  ];
}

function changeListItem(workingSet, data) {
  const { pool } = workingSet;
  const list = pool.getObjectOfType(
    readUint16(data, 1),
    ObjectType.INPUT_LIST,
    ObjectType.OUTPUT_LIST,
    ObjectType.ANIMATION,
    ObjectType.EXTERNAL_OBJECT_DEFINITION,
  );
  if (!list) return INVALID_OBJECT;
  const index = data[3];
  const id = readUint16(data, 4);
  if (index >= (list.itemIds ?? list.children).length) return INVALID_PARAMETER;
  const changes = list.itemIds
    ? { itemIds: replaceItem(list.itemIds, index, id) }
    : { children: replaceItem(list.children, index, { ...list.children[index], id }) };
  if (!canShowChild(pool, { ...list, ...changes }, id)) return INVALID_LIST_ITEM;
  return applyChange(workingSet, list, changes, MacroEvent.CHANGE_VALUE);
}

function changeObjectLabel({ pool }, data) {
  const list = pool.findObjectOfType(ObjectType.OBJECT_LABEL_REFERENCE_LIST);
  if (!list) return LabelError.NO_LIST;
  const label = {
    objectId: readUint16(data, 1),
    stringId: readUint16(data, 3),
    fontType: data[5],
    graphicId: readUint16(data, 6),
  };
  const index = list.labels.findIndex(({ objectId }) => objectId === label.objectId);
  if (index < 0) return INVALID_OBJECT;
  if (label.stringId !== NULL_OBJECT_ID) {
    if (!pool.getObjectOfType(label.stringId, ObjectType.STRING_VARIABLE))
      return LabelError.INVALID_STRING;
    if (!isSupportedFontType(label.fontType)) return LabelError.INVALID_FONT_TYPE;
  }
  if (label.graphicId !== NULL_OBJECT_ID && !pool.getObject(label.graphicId))
    return LabelError.INVALID_GRAPHIC;
  pool.updateObject(list.id, { labels: replaceItem(list.labels, index, label) });
  return NO_ERROR;
}

export const VALUE_COMMANDS = {
  [FunctionCode.CHANGE_NUMERIC_VALUE]: changeNumericValue,
  [FunctionCode.CHANGE_STRING_VALUE]: changeStringValue,
  [FunctionCode.CHANGE_LIST_ITEM]: echoCommand(6, changeListItem),
  [FunctionCode.CHANGE_OBJECT_LABEL]: echoCommand(1, changeObjectLabel),
};

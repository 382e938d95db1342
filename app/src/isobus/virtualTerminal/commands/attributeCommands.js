import { FRAME_BYTE_COUNT, NOT_AVAILABLE } from '../../network/frameData';
import { FunctionCode } from '../functionCode';
import { readUint16, toUint16Bytes } from '../messageBytes';
import { ByteReader } from '../objects/ByteReader';
import { ByteWriter } from '../objects/ByteWriter';
import { FieldKind } from '../objects/fields';
import { OBJECT_TABLE } from '../objects/objectTable';
import { MacroEvent, MASK_TYPES, NULL_OBJECT_ID, ObjectType } from '../objects/objectType';
import { isSupportedFontType } from '../objects/strings';
import { applyChange, hasAttribute, isValidValue } from './applyChange';
import { echoCommand } from './echoCommand';
import { INVALID_OBJECT, INVALID_PARAMETER, NO_ERROR } from './errorBits';

const TYPE_ATTRIBUTE_ID = 0;
const ATTRIBUTE_VALUE_OFFSET = 4;
const FIRST_PROPRIETARY_FONT_TYPE = 240;
const AttributeError = { INVALID_ID: 0x02, INVALID_VALUE: 0x04 };
const FontError = { INVALID_SIZE: 0x04, INVALID_TYPE: 0x08 };
const INVALID_FILL_PATTERN = 0x08;

function changeAttribute(workingSet, data, terminal) {
  const { pool } = workingSet;
  const object = pool.getObject(readUint16(data, 1));
  if (!object) return INVALID_OBJECT;
  const field = OBJECT_TABLE[object.type].fieldsByAttributeId.get(data[3]);
  if (!field || field.isReadOnly) return AttributeError.INVALID_ID;
  const { key, fixedBits } = field;
  let value = field.valueType.read(new ByteReader(data, ATTRIBUTE_VALUE_OFFSET));
  if (fixedBits !== 0) value = (value & ~fixedBits) | (object[key] & fixedBits);
  if (!isValidValue(pool, object, key, value)) return AttributeError.INVALID_VALUE;

  applyChange(workingSet, object, { [key]: value }, MacroEvent.CHANGE_ATTRIBUTE);
  if (MASK_TYPES.includes(object.type)) terminal.display.invalidate();
  if (object.type === ObjectType.WORKING_SET_SPECIAL_CONTROLS) pool.applySpecialControls();
  return NO_ERROR;
}

function getAttributeValue({ pool }, data) {
  const object = pool.getObject(readUint16(data, 1));
  const attributeId = data[3];
  const field = object && OBJECT_TABLE[object.type].fieldsByAttributeId.get(attributeId);
  if (!object || (!field && attributeId !== TYPE_ATTRIBUTE_ID)) {
    const errorBits = object ? AttributeError.INVALID_ID : INVALID_OBJECT;
    return [
      data[0],
      ...toUint16Bytes(NULL_OBJECT_ID),
      attributeId,
      data[1],
      data[2],
      errorBits,
      NOT_AVAILABLE,
    ];
  }
  const writer = new ByteWriter();
  writer.writeBytes(data.subarray(0, ATTRIBUTE_VALUE_OFFSET));
  if (!field) writer.writeUint8(object.type);
  else if (field.kind === FieldKind.COUNT) field.valueType.write(writer, object[field.key].length);
  else field.valueType.write(writer, object[field.key]);
  while (writer.length < FRAME_BYTE_COUNT) writer.writeUint8(0);
  return writer.toBytes();
}

function changeBackgroundColor(workingSet, data) {
  const object = workingSet.pool.getObject(readUint16(data, 1));
  if (!hasAttribute(object, 'backgroundColor')) return INVALID_OBJECT;
  const backgroundColor = data[3];
  const erasure =
    object.type === ObjectType.GRAPHICS_CONTEXT
      ? { canvasColor: backgroundColor, operations: [] }
      : {};
  return applyChange(
    workingSet,
    object,
    { backgroundColor, ...erasure },
    MacroEvent.CHANGE_BACKGROUND_COLOR,
  );
}

function changeFontAttributes(workingSet, data) {
  const font = workingSet.pool.getObjectOfType(readUint16(data, 1), ObjectType.FONT_ATTRIBUTES);
  if (!font) return INVALID_OBJECT;
  const [, , , color, fontSize, fontType, fontStyle] = data;
  if (!isValidValue(workingSet.pool, font, 'fontSize', fontSize)) return FontError.INVALID_SIZE;
  if (!isSupportedFontType(fontType) && fontType < FIRST_PROPRIETARY_FONT_TYPE)
    return FontError.INVALID_TYPE;
  return applyChange(
    workingSet,
    font,
    { color, fontSize, fontType, fontStyle },
    MacroEvent.CHANGE_FONT_ATTRIBUTES,
  );
}

function changeLineAttributes(workingSet, data) {
  const line = workingSet.pool.getObjectOfType(readUint16(data, 1), ObjectType.LINE_ATTRIBUTES);
  if (!line) return INVALID_OBJECT;
  const changes = { color: data[3], lineWidth: data[4], lineArt: readUint16(data, 5) };
  return applyChange(workingSet, line, changes, MacroEvent.CHANGE_LINE_ATTRIBUTES);
}

function changeFillAttributes(workingSet, data) {
  const { pool } = workingSet;
  const fill = pool.getObjectOfType(readUint16(data, 1), ObjectType.FILL_ATTRIBUTES);
  if (!fill) return INVALID_OBJECT;
  const changes = { fillType: data[3], color: data[4], patternId: readUint16(data, 5) };
  if (!isValidValue(pool, fill, 'fillType', changes.fillType)) return INVALID_PARAMETER;
  if (!isValidValue(pool, fill, 'patternId', changes.patternId)) return INVALID_FILL_PATTERN;
  return applyChange(workingSet, fill, changes, MacroEvent.CHANGE_FILL_ATTRIBUTES);
}

function selectColorMap({ pool }, data) {
  const id = readUint16(data, 1);
  const type = pool.getObject(id)?.type;
  if (id === NULL_OBJECT_ID)
    pool.updateObject(pool.workingSetId, { colorMapId: id, colorPaletteId: id });
  else if (type === ObjectType.COLOR_MAP) pool.updateObject(pool.workingSetId, { colorMapId: id });
  else if (type === ObjectType.COLOR_PALETTE)
    pool.updateObject(pool.workingSetId, { colorPaletteId: id });
  else return type === undefined ? INVALID_OBJECT : INVALID_PARAMETER;
  return NO_ERROR;
}

export const ATTRIBUTE_COMMANDS = {
  [FunctionCode.CHANGE_ATTRIBUTE]: echoCommand(4, changeAttribute),
  [FunctionCode.GET_ATTRIBUTE_VALUE]: getAttributeValue,
  [FunctionCode.CHANGE_BACKGROUND_COLOR]: echoCommand(4, changeBackgroundColor),
  [FunctionCode.CHANGE_FONT_ATTRIBUTES]: echoCommand(3, changeFontAttributes),
  [FunctionCode.CHANGE_LINE_ATTRIBUTES]: echoCommand(3, changeLineAttributes),
  [FunctionCode.CHANGE_FILL_ATTRIBUTES]: echoCommand(3, changeFillAttributes),
  [FunctionCode.SELECT_COLOR_MAP]: echoCommand(3, selectColorMap),
};

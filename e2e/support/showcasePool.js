import { FunctionCode } from '@drawbar/app/src/isobus/virtualTerminal/functionCode';
import {
  NULL_OBJECT_ID,
  ObjectType,
} from '@drawbar/app/src/isobus/virtualTerminal/objects/objectType';
import { encodeString } from '@drawbar/app/src/isobus/virtualTerminal/objects/strings';
import { createMessage, toLatin1, toUint16 } from '@drawbar/dev/simulator/isobus/messageBytes';
import { buildPool, defineNumber, defineText, FONT_ID } from '@drawbar/testing/poolImplements';

// A pool with the object types and options that the simulated implements do not use.

const [WHITE, GREEN, SILVER, BLUE, RED, YELLOW] = [1, 2, 7, 9, 12, 14];
const TRANSPARENT_COLOR = 13;
const KEY_COUNT = 15;
const objects = [];
const children = [];

function addObject(attributes) {
  const id = 100 + objects.length;
  objects.push({ ...attributes, id });
  return id;
}

const addText = (text, attributes) => addObject(defineText(0, text, attributes));
const addShape = (type, attributes) => addObject({ type, width: 60, height: 60, ...attributes });
const addRow = (y, pitch, ids) =>
  children.push(...ids.map((id, index) => ({ id, x: 10 + index * pitch, y })));

const addFont = (fontStyle) =>
  addObject({ type: ObjectType.FONT_ATTRIBUTES, fontSize: 5, fontStyle });
const addStyledText = (fontStyle) =>
  addText('Äg8', {
    fontAttributesId: addFont(fontStyle),
    width: 48,
    height: 24,
    backgroundColor: WHITE,
  });
addRow(8, 66, [0x00, 0x01, 0x02, 0x04, 0x08, 0x10, 0x20].map(addStyledText));

const solidLineId = addObject({ type: ObjectType.LINE_ATTRIBUTES, lineWidth: 2, color: BLUE });
const dashedLineId = addObject({ type: ObjectType.LINE_ATTRIBUTES, lineWidth: 2, lineArt: 0xe6e6 });
const pictureSize = { width: 8, actualWidth: 8, actualHeight: 8 };
const stripes = Uint8Array.of(0xe7, 0xcf, 0x9f, 0x3f, 0x7e, 0xfc, 0xf9, 0xf3);
const patternId = addObject({ type: ObjectType.PICTURE_GRAPHIC, ...pictureSize, data: stripes });
const patternFillId = addObject({ type: ObjectType.FILL_ATTRIBUTES, fillType: 3, patternId });
const yellowFillId = addObject({ type: ObjectType.FILL_ATTRIBUTES, fillType: 2, color: YELLOW });
const paint = { lineAttributesId: solidLineId, fillAttributesId: yellowFillId };
const arc = { startAngle: 15, endAngle: 120 };
addRow(44, 66, [
  addShape(ObjectType.OUTPUT_RECTANGLE, {
    lineAttributesId: dashedLineId,
    fillAttributesId: patternFillId,
  }),
  addShape(ObjectType.OUTPUT_RECTANGLE, { ...paint, lineSuppression: 1 }),
  addShape(ObjectType.OUTPUT_LINE, { lineAttributesId: dashedLineId, lineDirection: 1 }),
  ...[1, 2, 3].map((ellipseType) =>
    addShape(ObjectType.OUTPUT_ELLIPSE, { ...paint, ...arc, ellipseType }),
  ),
  addShape(ObjectType.SCALED_GRAPHIC, { scaleType: 4, value: patternId }),
]);

const gauge = {
  width: 108,
  height: 108,
  maxValue: 100,
  value: 65,
  targetValue: 80,
  tickCount: 6,
  color: GREEN,
  targetLineColor: RED,
  startAngle: 160,
  endAngle: 110,
};
const barGraphId = addShape(ObjectType.OUTPUT_LINEAR_BAR_GRAPH, {
  ...gauge,
  height: 36,
  options: 0x37,
});
const contextId = addObject({
  type: ObjectType.GRAPHICS_CONTEXT,
  viewportWidth: 108,
  viewportHeight: 108,
  canvasWidth: 108,
  canvasHeight: 108,
  backgroundColor: SILVER,
  fontAttributesId: FONT_ID,
  ...paint,
  options: 3,
  transparencyColor: TRANSPARENT_COLOR,
});
addRow(116, 116, [
  addShape(ObjectType.OUTPUT_METER, { ...gauge, options: 0x0f, needleColor: RED }),
  addShape(ObjectType.OUTPUT_ARCHED_BAR_GRAPH, { ...gauge, options: 0x13, barWidth: 16 }),
  barGraphId,
  contextId,
]);

const field = { width: 144, height: 44, options: 0, backgroundColor: SILVER, justification: 5 };
const pressureId = addObject(
  defineNumber(0, {
    type: ObjectType.INPUT_NUMBER,
    ...field,
    value: 125,
    maxValue: 2500,
    scale: 0.1,
    decimalCount: 1,
    options2: 1,
  }),
);
const capitalsId = addObject({
  type: ObjectType.INPUT_ATTRIBUTES,
  value: encodeString('ABCDEF0123456789 -'),
});
const itemIds = ['Hay', 'Straw', 'Silage', 'Maize stover', 'Miscanthus', 'Hemp'].map((text) =>
  addText(text, field),
);
addRow(240, 156, [
  pressureId,
  addText('BA-12     ', {
    type: ObjectType.INPUT_STRING,
    ...field,
    enabled: 1,
    inputAttributesId: capitalsId,
  }),
  addObject({ type: ObjectType.INPUT_LIST, ...field, options: 1, value: 1, itemIds }),
]);

const addButton = (text, options) =>
  addShape(ObjectType.BUTTON, {
    width: 108,
    backgroundColor: SILVER,
    options,
    children: [{ id: addText(text), x: 8, y: 18 }],
  });
addRow(300, 116, [
  addButton('Tie', 0x00),
  addButton('Latched', 0x03),
  addButton('Locked', 0x10),
  addObject({
    type: ObjectType.INPUT_BOOLEAN,
    width: 60,
    backgroundColor: WHITE,
    fontAttributesId: FONT_ID,
    value: 1,
    enabled: 1,
  }),
]);
const wrappedText = 'Wrapped text breaks at spaces and at soft hy\u00adphens, and is centred.';
addRow(380, 0, [addText(wrappedText, { ...field, width: 276, height: 88, options: 0x02 })]);

const keyIds = Array.from({ length: KEY_COUNT }, (_, index) => {
  const id = addText(`F${index + 1}`, { width: 80, height: 80, justification: 5 });
  return addObject({
    type: ObjectType.KEY,
    keyCode: index + 1,
    backgroundColor: WHITE,
    children: [{ id, x: 0, y: 0 }],
  });
});

const addWindow = (title, attributes) =>
  addObject({ type: ObjectType.WINDOW_MASK, options: 1, nameId: addText(title), ...attributes });
addWindow('Bale weight', {
  windowType: 1,
  itemIds: [addObject(defineNumber(0, { value: 412, width: 36, height: 16 })), addText('kg')],
});
addWindow('Pressure', { windowType: 5, itemIds: [pressureId] });
addWindow('Chamber', {
  columnCount: 1,
  rowCount: 1,
  backgroundColor: SILVER,
  children: [{ id: barGraphId, x: 66, y: 22 }],
});
addObject({
  type: ObjectType.KEY_GROUP,
  options: 1,
  nameId: addText('Pick-up'),
  itemIds: keyIds.slice(0, 3),
});
addWindow('Moisture', { windowType: 2, options: 0, itemIds: [NULL_OBJECT_ID] });

export const SHOWCASE_POOL = buildPool({ children, keyIds, objects });

const createDrawingCommand = (subCommand, parameters) =>
  createMessage(FunctionCode.GRAPHICS_CONTEXT, [...toUint16(contextId), subCommand, ...parameters]);
const createPointCommand = (subCommand, x, y) =>
  createDrawingCommand(subCommand, [x, y].flatMap(toUint16));
const [SET_CURSOR, SET_BACKGROUND, ERASE, LINE, ELLIPSE, TEXT] = [0, 3, 7, 9, 11, 13];

/** Draws a circle, a line and text on the graphics context, then erases a hole through them. */
export const SHOWCASE_COMMANDS = [
  createPointCommand(ELLIPSE, 70, 70),
  createPointCommand(LINE, 30, -60),
  createPointCommand(SET_CURSOR, 8, 84),
  createDrawingCommand(TEXT, [1, 6, ...toLatin1('Canvas')]),
  createDrawingCommand(SET_BACKGROUND, [TRANSPARENT_COLOR]),
  createPointCommand(SET_CURSOR, 50, 20),
  createPointCommand(ERASE, 40, 20),
];

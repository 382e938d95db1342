import { FRAME_BYTE_COUNT } from '../../network/frameData';
import { MAX_DRAWING_OPERATION_COUNT } from '../capabilities';
import { FunctionCode } from '../functionCode';
import { readUint16 } from '../messageBytes';
import { ByteReader } from '../objects/ByteReader';
import { ObjectType } from '../objects/objectType';
import { decodeString } from '../objects/strings';
import { isObjectVisible } from '../pool/objectGraph';
import { describeFont } from '../presentation/fonts';
import { isValidValue } from './applyChange';
import { echoCommand } from './echoCommand';
import { INVALID_OBJECT, NO_ERROR } from './errorBits';

const SubCommand = {
  SET_CURSOR: 0,
  MOVE_CURSOR: 1,
  SET_FOREGROUND: 2,
  SET_BACKGROUND: 3,
  SET_LINE_ATTRIBUTES: 4,
  SET_FILL_ATTRIBUTES: 5,
  SET_FONT_ATTRIBUTES: 6,
  ERASE_RECTANGLE: 7,
  DRAW_POINT: 8,
  DRAW_LINE: 9,
  DRAW_RECTANGLE: 10,
  DRAW_ELLIPSE: 11,
  DRAW_POLYGON: 12,
  DRAW_TEXT: 13,
  PAN: 14,
  ZOOM: 15,
  PAN_AND_ZOOM: 16,
  RESIZE_VIEWPORT: 17,
  DRAW_OBJECT: 18,
  COPY_CANVAS: 19,
  COPY_VIEWPORT: 20,
};
const GraphicsError = { INVALID_SUB_COMMAND: 0x02, INVALID_PARAMETER: 0x04 };
const PARAMETER_OFFSET = 4;
const USE_ATTRIBUTE_COLORS_OPTION = 2;
const MAX_ZOOM = 32;

/** Returns the length of the Graphics Context command at `offset`. */
export function getGraphicsCommandLength(bytes, offset) {
  switch (bytes[offset + 3]) {
    case SubCommand.DRAW_POLYGON:
      return PARAMETER_OFFSET + 1 + 4 * bytes[offset + PARAMETER_OFFSET];
    case SubCommand.DRAW_TEXT:
      return PARAMETER_OFFSET + 2 + bytes[offset + PARAMETER_OFFSET + 1];
    case SubCommand.PAN_AND_ZOOM:
      return PARAMETER_OFFSET + 8;
    default:
      return FRAME_BYTE_COUNT;
  }
}

/** Returns the line, fill and font to draw with. Later changes to them leave the drawing as it is. */
function getStyles(context, pool) {
  const getStyle = (id, color) => {
    const style = pool.getObject(id) ?? null;
    return style && !(context.options & USE_ATTRIBUTE_COLORS_OPTION) ? { ...style, color } : style;
  };
  return {
    line: getStyle(context.lineAttributesId, context.foregroundColor),
    fill: getStyle(context.fillAttributesId, context.backgroundColor),
    font: getStyle(context.fontAttributesId, context.foregroundColor),
  };
}

function readOffsetPoint(context, reader) {
  return { x: context.cursorX + reader.readInt16(), y: context.cursorY + reader.readInt16() };
}

function readBox(context, reader) {
  return {
    x: context.cursorX,
    y: context.cursorY,
    width: reader.readUint16(),
    height: reader.readUint16(),
  };
}

const moveCursor = ({ x, y }) => ({ cursorX: x, cursorY: y });

function appendOperation(context, operation, cursor) {
  const operations = [
    ...(context.operations ?? []).slice(1 - MAX_DRAWING_OPERATION_COUNT),
    operation,
  ];
  return { operations, ...moveCursor(cursor) };
}

const getBottomRight = ({ x, y, width, height }) => ({
  x: x + Math.max(0, width - 1),
  y: y + Math.max(0, height - 1),
});

function eraseRectangle(context, reader) {
  const box = readBox(context, reader);
  const coversCanvas =
    box.x <= 0 &&
    box.y <= 0 &&
    box.x + box.width >= context.canvasWidth &&
    box.y + box.height >= context.canvasHeight;
  if (coversCanvas) {
    return {
      operations: [],
      canvasColor: context.backgroundColor,
      ...moveCursor(getBottomRight(box)),
    };
  }
  return appendOperation(
    context,
    { kind: 'erase', ...box, color: context.backgroundColor },
    getBottomRight(box),
  );
}

function drawPoint(context, reader) {
  const point = readOffsetPoint(context, reader);
  return appendOperation(
    context,
    { kind: 'point', ...point, color: context.foregroundColor },
    point,
  );
}

function drawLine(context, reader, pool) {
  const end = readOffsetPoint(context, reader);
  const { line } = getStyles(context, pool);
  return appendOperation(
    context,
    { kind: 'line', x: context.cursorX, y: context.cursorY, endX: end.x, endY: end.y, line },
    end,
  );
}

const drawShape = (kind) => (context, reader, pool) => {
  const box = readBox(context, reader);
  const { line, fill } = getStyles(context, pool);
  return appendOperation(context, { kind, ...box, line, fill }, getBottomRight(box));
};

function drawPolygon(context, reader, pool) {
  const start = { x: context.cursorX, y: context.cursorY };
  const points = [
    start,
    ...Array.from({ length: reader.readUint8() }, () => readOffsetPoint(context, reader)),
  ];
  const end = points[points.length - 1];
  const { line, fill } = getStyles(context, pool);
  const isClosed = end.x === start.x && end.y === start.y;
  return appendOperation(context, { kind: 'polygon', points, isClosed, line, fill }, end);
}

function drawText(context, reader, pool) {
  const backgroundColor = reader.readUint8() === 0 ? context.backgroundColor : null;
  const bytes = reader.readBytes(reader.readUint8());
  const { font } = getStyles(context, pool);
  if (!font) return null;
  const text = decodeString(bytes, font.fontType);
  const { cellWidth, cellHeight } = describeFont(font);
  const position = { x: context.cursorX, y: context.cursorY };
  const cursor = getBottomRight({
    ...position,
    width: cellWidth * text.length,
    height: cellHeight,
  });
  return appendOperation(
    context,
    { kind: 'text', ...position, text, font, backgroundColor },
    cursor,
  );
}

function drawObject(context, reader, pool) {
  const object = pool.getObject(reader.readUint16());
  if (!object || isObjectVisible(pool, [object.id], context.id)) return null;
  const position = { x: context.cursorX, y: context.cursorY };
  const width = object.width ?? 0;
  const height =
    object.height ??
    (object.actualWidth ? Math.round((width * object.actualHeight) / object.actualWidth) : width);
  return appendOperation(
    context,
    { kind: 'object', ...position, objectId: object.id },
    getBottomRight({ ...position, width, height }),
  );
}

const setReference = (key) => (context, reader, pool) => {
  const id = reader.readUint16();
  return isValidValue(pool, context, key, id) ? { [key]: id } : null;
};

const panViewport = (context, reader) => ({
  viewportX: reader.readInt16(),
  viewportY: reader.readInt16(),
});

function zoomViewport(context, reader) {
  const viewportZoom = reader.readFloat32();
  return Math.abs(viewportZoom) <= MAX_ZOOM ? { viewportZoom } : null;
}

function panAndZoomViewport(context, reader) {
  const pan = panViewport(context, reader);
  const zoom = zoomViewport(context, reader);
  return zoom && { ...pan, ...zoom };
}

const copyToPicture = (isViewport) => (context, reader, pool) => {
  const picture = pool.getObjectOfType(reader.readUint16(), ObjectType.PICTURE_GRAPHIC);
  if (!picture) return null;
  pool.updateObject(picture.id, { canvasCopy: { context, isViewport } });
  return {};
};

/** Each returns the changes to the context, or null for an invalid parameter. */
const SUB_COMMANDS = {
  [SubCommand.SET_CURSOR]: (context, reader) => ({
    cursorX: reader.readInt16(),
    cursorY: reader.readInt16(),
  }),
  [SubCommand.MOVE_CURSOR]: (context, reader) => moveCursor(readOffsetPoint(context, reader)),
  [SubCommand.SET_FOREGROUND]: (context, reader) => ({ foregroundColor: reader.readUint8() }),
  [SubCommand.SET_BACKGROUND]: (context, reader) => ({
    canvasColor: context.canvasColor ?? context.backgroundColor,
    backgroundColor: reader.readUint8(),
  }),
  [SubCommand.SET_LINE_ATTRIBUTES]: setReference('lineAttributesId'),
  [SubCommand.SET_FILL_ATTRIBUTES]: setReference('fillAttributesId'),
  [SubCommand.SET_FONT_ATTRIBUTES]: setReference('fontAttributesId'),
  [SubCommand.ERASE_RECTANGLE]: eraseRectangle,
  [SubCommand.DRAW_POINT]: drawPoint,
  [SubCommand.DRAW_LINE]: drawLine,
  [SubCommand.DRAW_RECTANGLE]: drawShape('rectangle'),
  [SubCommand.DRAW_ELLIPSE]: drawShape('ellipse'),
  [SubCommand.DRAW_POLYGON]: drawPolygon,
  [SubCommand.DRAW_TEXT]: drawText,
  [SubCommand.PAN]: panViewport,
  [SubCommand.ZOOM]: zoomViewport,
  [SubCommand.PAN_AND_ZOOM]: panAndZoomViewport,
  [SubCommand.RESIZE_VIEWPORT]: (context, reader) => ({
    viewportWidth: reader.readUint16(),
    viewportHeight: reader.readUint16(),
  }),
  [SubCommand.DRAW_OBJECT]: drawObject,
  [SubCommand.COPY_CANVAS]: copyToPicture(false),
  [SubCommand.COPY_VIEWPORT]: copyToPicture(true),
};

function executeGraphicsCommand({ pool }, data) {
  const context = pool.getObjectOfType(readUint16(data, 1), ObjectType.GRAPHICS_CONTEXT);
  if (!context) return INVALID_OBJECT;
  const executeSubCommand = SUB_COMMANDS[data[3]];
  if (!executeSubCommand) return GraphicsError.INVALID_SUB_COMMAND;
  if (getGraphicsCommandLength(data, 0) > data.length) return GraphicsError.INVALID_PARAMETER;
  const changes = executeSubCommand(context, new ByteReader(data, PARAMETER_OFFSET), pool);
  if (!changes) return GraphicsError.INVALID_PARAMETER;
  pool.updateObject(context.id, changes);
  return NO_ERROR;
}

export const GRAPHICS_COMMANDS = {
  [FunctionCode.GRAPHICS_CONTEXT]: echoCommand(4, executeGraphicsCommand),
};

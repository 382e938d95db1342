import { ObjectType } from '@drawbar/app/src/isobus/virtualTerminal/objects/objectType';

import { Color, getColorIndex } from './palette';
import { rasterizePicture } from './rasterizePicture';

// Each function adds objects to `pool` and returns a child reference `{id, x, y}`.

const ICON_VIEWBOX_SIZE = 24;
const SOLID_FILL = 2;
const EIGHT_BIT_FORMAT = 2;
const TRANSPARENT_RUN_LENGTH_OPTIONS = 0x05;
const NON_CONVEX_POLYGON = 1;
const CLOSED_ELLIPSE = 0;
const HORIZONTAL_BAR_OPTIONS = 0x30;
const VERTICAL_BAR_OPTIONS = 0x20;
const CLOCKWISE_ARCH_OPTIONS = 0x10;
const CLOCKWISE_TICKS_OPTIONS = 0x0c;
/** A dial from lower left to lower right, in units of two degrees. */
const DIAL_ANGLES = { startAngle: 165, endAngle: 105 };
const GAUGE_RANGE = { minValue: 0, maxValue: 200 };

const pictureDataCache = new Map();

function addStyle(pool, { fill, stroke = fill, strokeWidth = 1 }) {
  return {
    lineAttributesId: pool.addSharedObject(ObjectType.LINE_ATTRIBUTES, {
      color: getColorIndex(stroke),
      lineWidth: strokeWidth,
    }),
    fillAttributesId: pool.addSharedObject(ObjectType.FILL_ATTRIBUTES, {
      fillType: fill === undefined ? 0 : SOLID_FILL,
      color: getColorIndex(fill ?? Color.WHITE),
    }),
  };
}

/** Adds a rectangle with a `fill` colour, a `stroke` colour or both. */
export function addRectangle(pool, { x, y, width, height, ...style }) {
  const attributes = { width, height, ...addStyle(pool, style) };
  return { id: pool.addSharedObject(ObjectType.OUTPUT_RECTANGLE, attributes), x, y };
}

/** Adds a polygon from `[x, y]` points relative to its position. */
export function addPolygon(pool, { x = 0, y = 0, points: pairs, ...style }) {
  const points = pairs.map(([pointX, pointY]) => ({
    x: Math.round(pointX),
    y: Math.round(pointY),
  }));
  const id = pool.addSharedObject(ObjectType.OUTPUT_POLYGON, {
    width: Math.max(...points.map((point) => point.x)) + 2,
    height: Math.max(...points.map((point) => point.y)) + 2,
    polygonType: NON_CONVEX_POLYGON,
    points,
    ...addStyle(pool, style),
  });
  return { id, x, y };
}

/** Adds an ellipse. */
function addEllipse(pool, { x, y, width, height = width, ...style }) {
  const attributes = { width, height, ellipseType: CLOSED_ELLIPSE, ...addStyle(pool, style) };
  return { id: pool.addSharedObject(ObjectType.OUTPUT_ELLIPSE, attributes), x, y };
}

/** Adds a container for `children`. */
export function addContainer(pool, { x = 0, y = 0, width, height, hidden, children }) {
  return {
    id: pool.addObject(ObjectType.CONTAINER, {
      width,
      height,
      hidden,
      children: children.flat(Infinity),
    }),
    x,
    y,
  };
}

/** Adds a picture drawn from `layers` (`[svgPath, colour]`); its `background` is transparent. */
export function addPicture(
  pool,
  { x, y, width, height, scale = 1, background = Color.WHITE, layers },
) {
  const drawing = { width, height, scale, background, layers };
  const key = JSON.stringify(drawing);
  if (!pictureDataCache.has(key)) pictureDataCache.set(key, rasterizePicture(drawing));
  const attributes = {
    width,
    actualWidth: width,
    actualHeight: height,
    format: EIGHT_BIT_FORMAT,
    options: TRANSPARENT_RUN_LENGTH_OPTIONS,
    transparencyColor: getColorIndex(background),
    data: pictureDataCache.get(key),
  };
  return { id: pool.addSharedObject(ObjectType.PICTURE_GRAPHIC, attributes, key), x, y };
}

/** Adds a Material Design icon `path` as a square picture. */
export function addIcon(pool, { path, size, color = Color.CHARCOAL, ...placement }) {
  const scale = size / ICON_VIEWBOX_SIZE;
  return addPicture(pool, {
    ...placement,
    width: size,
    height: size,
    scale,
    layers: [[path, color]],
  });
}

function addGaugeVariable(pool, readFraction) {
  return pool.addNumberVariable(() => Math.min(1, readFraction()) * GAUGE_RANGE.maxValue);
}

/** Adds a bar on a grey track that shows `readFraction()` along its longer side. */
export function addLevelBar(pool, { x, y, width, height, color, readFraction }) {
  const track = addRectangle(pool, { x, y, width, height, fill: Color.LIGHT_GRAY });
  const id = pool.addObject(ObjectType.OUTPUT_LINEAR_BAR_GRAPH, {
    ...GAUGE_RANGE,
    width,
    height,
    color: getColorIndex(color),
    options: width > height ? HORIZONTAL_BAR_OPTIONS : VERTICAL_BAR_OPTIONS,
    variableId: addGaugeVariable(pool, readFraction),
  });
  return [track, { id, x, y }];
}

/** Adds a dial that shows `readFraction()` as a coloured arch and a needle. */
export function addDial(pool, { x, y, size, color, readFraction }) {
  const barWidth = 16;
  const needleInset = barWidth + 5;
  const hubSize = 16;
  const scale = { ...GAUGE_RANGE, ...DIAL_ANGLES };
  const variableId = addGaugeVariable(pool, readFraction);
  const addArch = (archColor, value) =>
    pool.addObject(ObjectType.OUTPUT_ARCHED_BAR_GRAPH, {
      ...scale,
      ...value,
      width: size,
      height: size,
      barWidth,
      color: getColorIndex(archColor),
      options: CLOCKWISE_ARCH_OPTIONS,
    });
  const meterId = pool.addObject(ObjectType.OUTPUT_METER, {
    ...scale,
    variableId,
    width: size - 2 * needleInset,
    needleColor: getColorIndex(Color.BLACK),
    arcAndTickColor: getColorIndex(Color.DARK_GRAY),
    options: CLOCKWISE_TICKS_OPTIONS,
    tickCount: 9,
  });
  const hubInset = (size - hubSize) / 2;
  return [
    { id: addArch(Color.LIGHT_GRAY, { value: GAUGE_RANGE.maxValue }), x, y },
    { id: addArch(color, { variableId }), x, y },
    { id: meterId, x: x + needleInset, y: y + needleInset },
    addEllipse(pool, { x: x + hubInset, y: y + hubInset, width: hubSize, fill: Color.CHARCOAL }),
  ];
}

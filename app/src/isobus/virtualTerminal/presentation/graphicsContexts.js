import {
  createBoxPath,
  EllipseType,
  FillType,
  getFillColorIndex,
  getPenWidth,
  traceEllipse,
  tracePoints,
  traceRectangle,
} from './shapes';

const TRANSPARENT_OPTION = 0x01;
const MAX_ZOOM = 32;
const MIN_ZOOM = 1 / 1024;
const CANVAS_ORIGIN = { x: 0, y: 0 };

/** Returns the colour index that a Graphics Context leaves transparent, or null. */
export function getTransparentColorIndex(context) {
  return context.options & TRANSPARENT_OPTION ? context.transparencyColor : null;
}

/** Returns the magnification of a Graphics Context's viewport. An unusable value means none. */
export function getViewportZoom({ viewportZoom }) {
  return viewportZoom > 0 ? Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, viewportZoom)) : 1;
}

/** Joins consecutive drawing operations into `{operations}`; 'object' operations stay between. */
export function groupOperations(operations) {
  const groups = [];
  for (const operation of operations) {
    if (operation.kind === 'object') groups.push(operation);
    else if (groups.at(-1)?.operations) groups.at(-1).operations.push(operation);
    else groups.push({ operations: [operation] });
  }
  return groups;
}

/** Returns whether an operation may draw in `colorIndex`. */
export function usesColor({ color, backgroundColor, font, line, fill }, colorIndex) {
  const indexes = [color, backgroundColor, font?.color, line?.color];
  return colorIndex !== null && [...indexes, getFillColorIndex(line, fill)].includes(colorIndex);
}

function traceFilledBox({ x, y, width = 1, height = 1, color }) {
  const shape = { fillPath: createBoxPath({ x, y, width, height }) };
  return { origin: CANVAS_ORIGIN, shape, fill: { fillType: FillType.COLOR, color } };
}

function traceConnectedPoints(points, { isClosed, line, fill }) {
  const shape = tracePoints(points, isClosed);
  return { origin: CANVAS_ORIGIN, shape, line, fill };
}

/** Returns the `shape`, its `origin`, and the `line` and `fill` of any operation but text. */
export function traceOperation(operation) {
  const { kind, x, y, line, fill } = operation;
  if (kind === 'erase' || kind === 'point') return traceFilledBox(operation);
  if (kind === 'polygon') return traceConnectedPoints(operation.points, operation);
  if (kind === 'line') {
    return traceConnectedPoints(
      [
        { x, y },
        { x: operation.endX, y: operation.endY },
      ],
      operation,
    );
  }
  const shape =
    kind === 'ellipse'
      ? traceEllipse({ ...operation, ellipseType: EllipseType.CLOSED }, getPenWidth(line))
      : traceRectangle(operation, getPenWidth(line));
  return { origin: { x, y }, shape, line, fill };
}

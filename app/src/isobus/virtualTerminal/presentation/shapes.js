const FULL_TURN_DEG = 360;
const DEGREES_PER_ANGLE_UNIT = 2;
const LINE_ART_BIT_COUNT = 16;
export const SOLID_LINE_ART = 0xffff;
export const EllipseType = { CLOSED: 0, OPEN: 1, SEGMENT: 2, SECTION: 3 };
const OPEN_POLYGON_TYPE = 3;

const formatPoint = ({ x, y }) => `${Number(x.toFixed(2))} ${Number(y.toFixed(2))}`;

/** Returns the path data that joins `points` with straight lines. */
export function createPolylinePath(points) {
  return points.map((point, index) => `${index ? 'L' : 'M'}${formatPoint(point)}`).join('');
}

/** Returns the path data of an `{x, y, width, height}` box. */
export function createBoxPath({ x, y, width, height }) {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

/** Returns the ellipse that fits a `width` x `height` box, less `inset` on every side. */
export function fitEllipse(width, height, inset) {
  return {
    centerX: width / 2,
    centerY: height / 2,
    radiusX: Math.max(0, width / 2 - inset),
    radiusY: Math.max(0, height / 2 - inset),
  };
}

/** Returns where a ray from the centre, `angleDeg` anticlockwise from +x, meets the ellipse. */
export function getEllipsePoint({ centerX, centerY, radiusX, radiusY }, angleDeg) {
  const cosine = Math.cos((angleDeg * Math.PI) / 180);
  const sine = Math.sin((angleDeg * Math.PI) / 180);
  const distance = (radiusX * radiusY) / Math.hypot(radiusY * cosine, radiusX * sine) || 0;
  return { x: centerX + distance * cosine, y: centerY - distance * sine };
}

/** Returns an object's anticlockwise arc in degrees. Equal angles mean a full turn. */
export function getArcAngles({ startAngle, endAngle }) {
  const startDeg = startAngle * DEGREES_PER_ANGLE_UNIT;
  const differenceDeg = (endAngle * DEGREES_PER_ANGLE_UNIT - startDeg) % FULL_TURN_DEG;
  const sweepDeg = differenceDeg > 0 ? differenceDeg : differenceDeg + FULL_TURN_DEG;
  return { startDeg, endDeg: startDeg + sweepDeg, isFullTurn: sweepDeg === FULL_TURN_DEG };
}

/** Returns the path data of an arc. It has two halves, since one arc command cannot close. */
export function createArcPath(ellipse, fromDeg, toDeg, firstCommand = 'M') {
  const radii = formatPoint({ x: ellipse.radiusX, y: ellipse.radiusY });
  const sweepFlag = toDeg > fromDeg ? 0 : 1;
  const [start, middle, end] = [fromDeg, (fromDeg + toDeg) / 2, toDeg].map((angleDeg) =>
    formatPoint(getEllipsePoint(ellipse, angleDeg)),
  );
  return `${firstCommand}${start}A${radii} 0 0 ${sweepFlag} ${middle}A${radii} 0 0 ${sweepFlag} ${end}`;
}

/** Converts 16 bits of line art, each as long as the line is wide, to a dash array and offset. */
export function convertLineArt(lineArt, lineWidth) {
  if (lineArt === SOLID_LINE_ART || lineArt === 0) return null;
  const bits = lineArt.toString(2).padStart(LINE_ART_BIT_COUNT, '0');
  // A dash array starts with a dash and ends with a gap, so the pattern is rotated to do so.
  const rotation = (bits.at(-1) + bits).indexOf('01');
  const runs = (bits.slice(rotation) + bits.slice(0, rotation)).match(/1+|0+/g);
  return {
    dashArray: runs.map((run) => run.length * lineWidth),
    dashOffset: ((LINE_ART_BIT_COUNT - rotation) % LINE_ART_BIT_COUNT) * lineWidth,
  };
}

/** Returns the outline of an Output Line. The pen stays inside the object's box. */
export function traceLine({ width, height, lineDirection }, lineWidth) {
  const half = lineWidth / 2;
  const right = Math.max(half, width - half);
  const bottom = Math.max(half, height - half);
  const [startY, endY] = lineDirection === 0 ? [half, bottom] : [bottom, half];
  return {
    strokePath: createPolylinePath([
      { x: half, y: startY },
      { x: right, y: endY },
    ]),
  };
}

/** Returns whether the top, right, bottom and left sides of an Output Rectangle are drawn. */
export function listDrawnSides({ lineSuppression = 0 }) {
  return [0, 1, 2, 3].map((bitIndex) => (lineSuppression & (1 << bitIndex)) === 0);
}

function listCorners(width, height, inset) {
  return [
    { x: inset, y: inset },
    { x: width - inset, y: inset },
    { x: width - inset, y: height - inset },
    { x: inset, y: height - inset },
  ];
}

/** Returns the outline and interior of an Output Rectangle. */
export function traceRectangle(rectangle, lineWidth) {
  const corners = listCorners(rectangle.width, rectangle.height, lineWidth / 2);
  const sides = listDrawnSides(rectangle).map((isDrawn, index) =>
    isDrawn ? createPolylinePath([corners[index], corners[(index + 1) % corners.length]]) : '',
  );
  return {
    strokePath: sides.join(''),
    fillPath: createBoxPath({ x: 0, y: 0, width: rectangle.width, height: rectangle.height }),
  };
}

/** Returns the outline and, unless it is open, the interior of an Output Ellipse. */
export function traceEllipse(object, lineWidth) {
  const ellipse = fitEllipse(object.width, object.height, lineWidth / 2);
  const { startDeg, endDeg, isFullTurn } = getArcAngles(object);
  const isWhole = object.ellipseType === EllipseType.CLOSED || isFullTurn;
  const arc = isWhole
    ? createArcPath(ellipse, 0, FULL_TURN_DEG)
    : createArcPath(ellipse, startDeg, endDeg);
  if (object.ellipseType === EllipseType.OPEN) return { strokePath: arc };
  const hasCenter = object.ellipseType === EllipseType.SECTION && !isWhole;
  const center = formatPoint({ x: ellipse.centerX, y: ellipse.centerY });
  const path = hasCenter ? `${arc}L${center}Z` : `${arc}Z`;
  return { strokePath: path, fillPath: path };
}

/** Returns the outline through the centres of the pixels `points` and, if closed, the interior. */
export function tracePoints(points, isClosed) {
  if (points.length === 0) return {};
  const line = createPolylinePath(points.map(({ x, y }) => ({ x: x + 0.5, y: y + 0.5 })));
  return isClosed ? { strokePath: `${line}Z`, fillPath: `${line}Z` } : { strokePath: line };
}

/** Returns the outline and, unless it is open, the interior of an Output Polygon. */
export function tracePolygon({ points, polygonType }) {
  return tracePoints(points, polygonType !== OPEN_POLYGON_TYPE);
}

export const FillType = { NONE: 0, LINE_COLOR: 1, COLOR: 2, PATTERN: 3 };

/** Returns the width that Line Attributes draw with; 0 if they are missing or draw nothing. */
export function getPenWidth(line) {
  return line && line.lineArt !== 0 ? line.lineWidth : 0;
}

/** Returns the colour index of a solid fill, or null for a pattern or no fill. */
export function getFillColorIndex(line, fill) {
  if (fill?.fillType === FillType.LINE_COLOR) return line?.color ?? null;
  return fill?.fillType === FillType.COLOR ? fill.color : null;
}

import {
  FillType,
  getFillColorIndex,
  getPenWidth,
  listDrawnSides,
  SOLID_LINE_ART,
  traceEllipse,
  traceLine,
  tracePolygon,
  traceRectangle,
} from '../../../isobus/virtualTerminal/presentation/shapes';
import { scaleThickness } from '../drawing/boxStyles';
import { useCanvas } from '../drawing/canvasContext';
import { useObject } from '../drawing/poolHooks';
import { ClippedBox, FilledBox, VectorSurface } from '../drawing/primitives';
import { ShapePaths } from '../drawing/ShapePaths';

// Solid rectangles and straight lines are plain views: they are common and need no bitmap.

function usePaint(object) {
  return { line: useObject(object.lineAttributesId), fill: useObject(object.fillAttributesId) };
}

function TracedShape({ frame, box, shape, paint }) {
  return (
    <VectorSurface frame={frame} box={box}>
      <ShapePaths shape={shape} {...paint} origin={frame} />
    </VectorSurface>
  );
}

export function LineView({ object, frame }) {
  const paint = usePaint(object);
  const penWidth = getPenWidth(paint.line);
  if (penWidth === 0) return null;
  const width = Math.max(object.width, penWidth);
  const height = Math.max(object.height, penWidth);
  const box = { x: 0, y: 0, width, height };
  if (paint.line.lineArt === SOLID_LINE_ART && Math.min(width, height) === penWidth) {
    return <FilledBox frame={frame} box={box} colorIndex={paint.line.color} />;
  }
  return <TracedShape frame={frame} box={box} shape={traceLine(object, penWidth)} paint={paint} />;
}

export function RectangleView({ object, frame }) {
  const { scale, colors } = useCanvas();
  const paint = usePaint(object);
  const { line, fill } = paint;
  const { width, height } = object;
  const penWidth = getPenWidth(line);
  if (fill?.fillType === FillType.PATTERN || (penWidth > 0 && line.lineArt !== SOLID_LINE_ART)) {
    return <TracedShape frame={frame} shape={traceRectangle(object, penWidth)} paint={paint} />;
  }
  const borderWidth = scaleThickness(Math.min(penWidth, width / 2, height / 2), scale);
  const [top, right, bottom, left] = listDrawnSides(object).map((isDrawn) =>
    isDrawn ? borderWidth : 0,
  );
  const style = {
    backgroundColor: colors.styles[getFillColorIndex(line, fill)],
    borderColor: colors.styles[line?.color],
    borderTopWidth: top,
    borderRightWidth: right,
    borderBottomWidth: bottom,
    borderLeftWidth: left,
  };
  return <ClippedBox frame={frame} box={{ x: 0, y: 0, width, height }} style={style} />;
}

export function EllipseView({ object, frame }) {
  const paint = usePaint(object);
  const shape = traceEllipse(object, getPenWidth(paint.line));
  return <TracedShape frame={frame} shape={shape} paint={paint} />;
}

export function PolygonView({ object, frame }) {
  return <TracedShape frame={frame} shape={tracePolygon(object)} paint={usePaint(object)} />;
}

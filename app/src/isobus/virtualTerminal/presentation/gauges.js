import {
  createArcPath,
  createBoxPath,
  createPolylinePath,
  fitEllipse,
  getArcAngles,
  getEllipsePoint,
} from './shapes';

const MeterOption = { ARC: 0x01, BORDER: 0x02, TICKS: 0x04, CLOCKWISE: 0x08 };
const BarOption = { BORDER: 0x01, TARGET_LINE: 0x02, TICKS: 0x04, UNFILLED: 0x08 };
const LINEAR_HORIZONTAL_OPTION = 0x10;
const LINEAR_GROWS_POSITIVE_OPTION = 0x20;
const ARCHED_CLOCKWISE_OPTION = 0x10;
const MARK_WIDTH = 2;

/** Returns where `value` lies between an object's limits, from 0 to 1. */
export function computeFraction({ minValue, maxValue }, value) {
  if (maxValue <= minValue) return 0;
  return Math.min(1, Math.max(0, (value - minValue) / (maxValue - minValue)));
}

/** One tick is in the middle; two or more include both ends. */
function listTickFractions(tickCount) {
  if (tickCount === 1) return [0.5];
  return Array.from({ length: tickCount }, (_, index) => index / (tickCount - 1));
}

function createAngleScale(object, isClockwise) {
  const { startDeg, endDeg } = getArcAngles(object);
  const [fromDeg, toDeg] = isClockwise ? [endDeg, startDeg] : [startDeg, endDeg];
  return (fraction) => fromDeg + (toDeg - fromDeg) * fraction;
}

function createRadialPath(inner, outer, angleDeg) {
  return createPolylinePath([getEllipsePoint(inner, angleDeg), getEllipsePoint(outer, angleDeg)]);
}

/** Returns the parts of an Output Meter as `{path, colorIndex, strokeWidth}`, in drawing order. */
export function traceMeter(meter, value) {
  const { width, options } = meter;
  const getAngleDeg = createAngleScale(meter, options & MeterOption.CLOCKWISE);
  const strokeWidth = Math.max(1, Math.round(width / 100));
  const fitCircle = (inset) => fitEllipse(width, width, inset);
  const arcInset = strokeWidth * (options & MeterOption.BORDER ? 3 : 0.5);
  const arc = fitCircle(arcInset);
  const tickEnd = fitCircle(arcInset + Math.max(3, width / 16));
  const ticks = listTickFractions(meter.tickCount).map((fraction) =>
    createRadialPath(tickEnd, arc, getAngleDeg(fraction)),
  );
  const needleDeg = getAngleDeg(computeFraction(meter, value));
  return [
    options & MeterOption.BORDER && {
      path: createArcPath(fitCircle(strokeWidth / 2), 0, 360),
      colorIndex: meter.borderColor,
      strokeWidth,
    },
    options & MeterOption.ARC && {
      path: createArcPath(arc, getAngleDeg(0), getAngleDeg(1)),
      colorIndex: meter.arcAndTickColor,
      strokeWidth,
    },
    options & MeterOption.TICKS &&
      ticks.length > 0 && {
        path: ticks.join(''),
        colorIndex: meter.arcAndTickColor,
        strokeWidth,
      },
    {
      path: createRadialPath(
        fitCircle(width / 2),
        fitCircle(arcInset + strokeWidth * 2),
        needleDeg,
      ),
      colorIndex: meter.needleColor,
      strokeWidth: strokeWidth + 1,
    },
  ].filter(Boolean);
}

/** Returns the parts of an Output Arched Bar Graph. A part without `strokeWidth` is filled. */
export function traceArchedBarGraph(graph, value, targetValue) {
  const { width, height, options, color: colorIndex } = graph;
  const getAngleDeg = createAngleScale(graph, options & ARCHED_CLOCKWISE_OPTION);
  const outer = fitEllipse(width, height, 0.5);
  const inner = fitEllipse(width, height, Math.max(1, graph.barWidth - 0.5));
  const traceBand = (fraction) =>
    createArcPath(outer, getAngleDeg(0), getAngleDeg(fraction)) +
    `${createArcPath(inner, getAngleDeg(fraction), getAngleDeg(0), 'L')}Z`;
  const traceMark = (markedValue) => ({
    path: createRadialPath(inner, outer, getAngleDeg(computeFraction(graph, markedValue))),
    strokeWidth: MARK_WIDTH,
  });
  const fraction = computeFraction(graph, value);
  return [
    options & BarOption.UNFILLED
      ? { ...traceMark(value), colorIndex }
      : fraction > 0 && { path: traceBand(fraction), colorIndex },
    options & BarOption.BORDER && { path: traceBand(1), colorIndex, strokeWidth: 1 },
    options & BarOption.TARGET_LINE && {
      ...traceMark(targetValue),
      colorIndex: graph.targetLineColor,
    },
  ].filter(Boolean);
}

/** Returns a function that converts a span along and across a bar graph's axis to a box. */
function createBarProjection({ width, height, options }) {
  const isHorizontal = (options & LINEAR_HORIZONTAL_OPTION) !== 0;
  const growsPositive = (options & LINEAR_GROWS_POSITIVE_OPTION) !== 0;
  const [length, breadth] = isHorizontal ? [width, height] : [height, width];
  // Positive means rightwards or upwards, and screen y points down.
  const isReversed = isHorizontal !== growsPositive;
  const projectBox = (start, extent, crossStart = 0, crossExtent = breadth) => {
    const position = isReversed ? length - start - extent : start;
    return isHorizontal
      ? { x: position, y: crossStart, width: extent, height: crossExtent }
      : { x: crossStart, y: position, width: crossExtent, height: extent };
  };
  return { length, breadth, project: projectBox };
}

/** Returns the parts of an Output Linear Bar Graph as filled paths. */
export function traceLinearBarGraph(graph, value, targetValue) {
  const { options } = graph;
  const { length, breadth, project } = createBarProjection(graph);
  const locateMark = (fraction, markWidth) => Math.round(fraction * (length - markWidth));
  const projectMark = (markedValue) =>
    project(locateMark(computeFraction(graph, markedValue), MARK_WIDTH), MARK_WIDTH);
  const boxes = [
    options & BarOption.UNFILLED
      ? projectMark(value)
      : project(0, Math.round(computeFraction(graph, value) * length)),
  ];
  if (options & BarOption.BORDER) {
    boxes.push(project(0, 1), project(length - 1, 1));
    boxes.push(project(0, length, 0, 1), project(0, length, breadth - 1, 1));
  }
  if (options & BarOption.TICKS) {
    const tickLength = Math.ceil(breadth / 5);
    for (const fraction of listTickFractions(graph.tickCount)) {
      const start = locateMark(fraction, 1);
      boxes.push(project(start, 1, 0, tickLength));
      boxes.push(project(start, 1, breadth - tickLength, tickLength));
    }
  }
  const parts = [{ path: boxes.map(createBoxPath).join(''), colorIndex: graph.color }];
  if (options & BarOption.TARGET_LINE) {
    parts.push({
      path: createBoxPath(projectMark(targetValue)),
      colorIndex: graph.targetLineColor,
    });
  }
  return parts;
}

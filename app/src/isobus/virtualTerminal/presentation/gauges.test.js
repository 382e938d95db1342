import { computeFraction, traceArchedBarGraph, traceLinearBarGraph, traceMeter } from './gauges';
import { createBoxPath } from './shapes';

const LIMITS = { minValue: 100, maxValue: 200 };
const UPPER_HALF = {
  ...LIMITS,
  width: 100,
  height: 100,
  startAngle: 0,
  endAngle: 90,
  tickCount: 0,
};

test.each([
  [50, 0],
  [125, 0.25],
  [900, 1],
])('value %i is fraction %f of 100 to 200', (value, expectedFraction) => {
  expect(computeFraction(LIMITS, value)).toBe(expectedFraction);
});

test.each([
  ['anticlockwise', 0x00, 'M50 50L97.5 50'],
  ['clockwise', 0x08, 'M50 50L2.5 50'],
])('the needle of a meter that deflects %s rests at its own end', (_, options, expectedPath) => {
  expect(traceMeter({ ...UPPER_HALF, options }, 100).at(-1).path).toBe(expectedPath);
});

test.each([
  ['right', 0x30, { x: 0, y: 0, width: 25, height: 40 }],
  ['left', 0x10, { x: 75, y: 0, width: 25, height: 40 }],
  ['up', 0x20, { x: 0, y: 30, width: 100, height: 10 }],
  ['down', 0x00, { x: 0, y: 0, width: 100, height: 10 }],
])('a linear bar grows %s', (_, options, expectedBox) => {
  const [bar] = traceLinearBarGraph({ ...LIMITS, width: 100, height: 40, options }, 125, 0);
  expect(bar.path).toBe(createBoxPath(expectedBox));
});

test('the target line is drawn last, in its own colour', () => {
  const graph = { ...LIMITS, width: 100, height: 40, options: 0x33, targetLineColor: 12 };
  expect(traceLinearBarGraph(graph, 200, 150).at(-1)).toEqual({
    path: 'M49 0h2v40h-2Z',
    colorIndex: 12,
  });
});

test('a half-full clockwise arched bar spans nine to twelve o’clock', () => {
  const [bar] = traceArchedBarGraph({ ...UPPER_HALF, options: 0x10, barWidth: 10 }, 150, 0);
  expect(bar.path).toMatch(/^M0.5 50A.* 50 0.5L50 9.5A.* 9.5 50Z$/);
});

import { getViewportZoom, groupOperations, traceOperation, usesColor } from './graphicsContexts';
import { FillType } from './shapes';

test.each([0, -2, NaN])('a viewport zoom of %f means no magnification', (viewportZoom) => {
  expect(getViewportZoom({ viewportZoom })).toBe(1);
});

test('a drawn object keeps its order among the other operations', () => {
  const [point, object] = [{ kind: 'point' }, { kind: 'object' }];
  expect(groupOperations([point, point, object, point])).toEqual([
    { operations: [point, point] },
    object,
    { operations: [point] },
  ]);
});

test('a point fills one pixel', () => {
  expect(traceOperation({ kind: 'point', x: 3, y: 4, color: 9 }).shape.fillPath).toBe(
    'M3 4h1v1h-1Z',
  );
});

test.each([
  [FillType.COLOR, true],
  [FillType.NONE, false],
])('a shape with fill type %i uses its fill colour: %s', (fillType, expectedResult) => {
  expect(usesColor({ kind: 'rectangle', fill: { fillType, color: 5 } }, 5)).toBe(expectedResult);
});

import { createObject } from '../objects/objectTable';
import { ObjectType } from '../objects/objectType';
import { estimateKeySize, estimateMaskSize } from './designSizes';

const SQUARE = createObject({ id: 99, type: ObjectType.OUTPUT_RECTANGLE, width: 10, height: 10 });

/** Returns `[getObject, ids]` for one parent per corner, each with a square that ends there. */
function createParents(...corners) {
  const parents = corners.map(([x, y]) => ({
    children: [{ id: SQUARE.id, x: x - 10, y: y - 10 }],
  }));
  return [(id) => (id === SQUARE.id ? SQUARE : parents[id]), parents.map((_, index) => index)];
}

test.each([
  [
    200,
    [
      [195, 100],
      [50, 200],
    ],
  ],
  [
    240,
    [
      [195, 100],
      [50, 201],
    ],
  ],
  [
    480,
    [
      [195, 100],
      [241, 20],
    ],
  ],
  [480, []],
])('the mask size is %i for content that ends at %j', (expectedSize, corners) => {
  expect(estimateMaskSize(...createParents(...corners))).toBe(expectedSize);
});

test('keys that all fit 60 x 32 pixels were designed for that size', () => {
  expect(estimateKeySize(...createParents([58, 10], [10, 32]))).toEqual({ width: 60, height: 32 });
});

test('content that is centred on a full-size key stays where it is', () => {
  expect(estimateKeySize(...createParents([22, 22], [68, 68]))).toEqual({ width: 80, height: 80 });
});

test('one large key gives all keys the full size', () => {
  expect(estimateKeySize(...createParents([58, 20], [40, 78]))).toEqual({ width: 80, height: 80 });
});

import { computeNextAnimationValue, getAnimationFrameIndex } from './animations';

const ANIMATION = {
  enabled: 1,
  refreshIntervalMs: 100,
  value: 2,
  firstChildIndex: 1,
  lastChildIndex: 3,
  defaultChildIndex: 0,
};

function listValues(changes) {
  const values = [ANIMATION.value];
  while (values.length < 4)
    values.push(computeNextAnimationValue({ ...ANIMATION, ...changes, value: values.at(-1) }));
  return values;
}

test('a loop returns to the first child', () => {
  expect(listValues({ options: 0x01 })).toEqual([2, 3, 1, 2]);
});

test('a single shot stays on the last child', () => {
  expect(listValues({ options: 0x00 })).toEqual([2, 3, 3, 3]);
});

test('a paused animation keeps its value', () => {
  expect(listValues({ enabled: 0, options: 0x01 })).toEqual([2, 2, 2, 2]);
});

test('a disabled animation that resets returns its value to the first child', () => {
  expect(listValues({ enabled: 0, options: 0x02 })).toEqual([2, 1, 1, 1]);
});

test.each([
  ['pauses', 0x00, 2],
  ['resets', 0x02, 1],
  ['shows its default', 0x04, 0],
  ['is blank', 0x06, null],
])('a disabled animation %s', (_, options, expectedIndex) => {
  expect(getAnimationFrameIndex({ ...ANIMATION, enabled: 0, options })).toBe(expectedIndex);
});

import { getAnimationFrameIndex } from './animations';

const ANIMATION = {
  enabled: 1,
  value: 2,
  firstChildIndex: 1,
  lastChildIndex: 3,
  defaultChildIndex: 0,
};

function listFrames(options) {
  return [0, 1, 2, 3].map((step) => getAnimationFrameIndex({ ...ANIMATION, options }, step));
}

test('a loop returns to the first child', () => {
  expect(listFrames(0x01)).toEqual([2, 3, 1, 2]);
});

test('a single shot stays on the last child', () => {
  expect(listFrames(0x00)).toEqual([2, 3, 3, 3]);
});

test.each([
  ['pauses', 0x00, 3],
  ['resets', 0x02, 1],
  ['shows its default', 0x04, 0],
  ['is blank', 0x06, null],
])('a disabled animation %s', (_, options, expectedIndex) => {
  expect(getAnimationFrameIndex({ ...ANIMATION, enabled: 0, options }, 1)).toBe(expectedIndex);
});

import { TOUCH_TARGET_SIZE } from '../../theme/theme';
import { computeKeyPaging, computeTerminalLayout } from './terminalLayout';

const layOut = (width, height) =>
  computeTerminalLayout({ width, height, minBarWidth: 104, barHeight: 64 });

test('a wide phone gives the mask its whole height', () => {
  expect(layOut(752, 374)).toMatchObject({ maskSize: 374, isStacked: false });
});

test('a small phone keeps the bar and keys for gloves', () => {
  const { bar, maskSize } = layOut(575, 359);
  expect(bar.width).toBeGreaterThanOrEqual(104);
  expect(computeKeyPaging(maskSize, 12).keySize).toBeGreaterThanOrEqual(TOUCH_TARGET_SIZE);
});

test.each([
  [374, 12],
  [339, 10],
  [310, 10],
])(
  'a lane of %i dp pages 64 keys by %i and keeps them large enough for gloves',
  (laneLength, expectedPageSize) => {
    const { keySize, pageSize } = computeKeyPaging(laneLength, 64);
    expect(pageSize).toBe(expectedPageSize);
    expect(keySize).toBeGreaterThanOrEqual(TOUCH_TARGET_SIZE);
  },
);

test('a tall panel stacks the bar, the mask and the keys', () => {
  expect(layOut(480, 780)).toMatchObject({ maskSize: 480, isStacked: true, areKeysBelow: true });
});

import { TOUCH_TARGET_SIZE } from '../../theme/theme';
import { computeKeySize, computeTerminalLayout } from './terminalLayout';

const layOut = (width, height) =>
  computeTerminalLayout({ width, height, minBarWidth: 104, barHeight: 64 });

test('a wide phone gives the mask its whole height', () => {
  expect(layOut(752, 374)).toMatchObject({ maskSize: 374, isBarOnTop: false });
});

test('a small phone keeps the bar and keys for gloves', () => {
  const { bar, maskSize } = layOut(575, 359);
  expect(bar.width).toBeGreaterThanOrEqual(104);
  expect(computeKeySize(maskSize)).toBeGreaterThanOrEqual(TOUCH_TARGET_SIZE);
});

test('a tall panel has the bar above the mask and the keys below it', () => {
  expect(layOut(480, 780)).toMatchObject({ maskSize: 480, isBarOnTop: true, areKeysBelow: true });
});

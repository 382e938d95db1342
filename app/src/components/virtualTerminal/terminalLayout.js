import { PHYSICAL_SOFT_KEY_COUNT } from '../../isobus/virtualTerminal/capabilities';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme/theme';

export const PANE_GAP = spacing.sm;
/** Stop and the master switch stand side by side in a bar of at least this width. */
export const MIN_CONTROL_ROW_WIDTH = 170;
export const KEY_GAP = spacing.xs;
export const KEY_LANE_COUNT = 2;
export const KEYS_PER_LANE = PHYSICAL_SOFT_KEY_COUNT / KEY_LANE_COUNT;

/** Returns the side of a soft key when one lane of keys is `laneLength` long. */
function computeKeySize(laneLength) {
  return (laneLength - (KEYS_PER_LANE - 1) * KEY_GAP) / KEYS_PER_LANE;
}

/** A page button inside the lanes takes two positions, so that pairs of keys stay on one page. */
const PAGE_BUTTON_POSITION_COUNT = 2;

/**
 * Returns `{keySize, pageSize}` for `keyCount` keys in lanes of `laneLength`. The page button
 * follows the lanes, or replaces their last keys where that would make keys too small for gloves.
 */
export function computeKeyPaging(laneLength, keyCount) {
  const keySize = computeKeySize(laneLength);
  if (keyCount <= PHYSICAL_SOFT_KEY_COUNT) return { keySize, pageSize: PHYSICAL_SOFT_KEY_COUNT };
  const reducedKeySize = computeKeySize(laneLength - TOUCH_TARGET_SIZE - KEY_GAP);
  return reducedKeySize >= TOUCH_TARGET_SIZE
    ? { keySize: reducedKeySize, pageSize: PHYSICAL_SOFT_KEY_COUNT }
    : { keySize, pageSize: PHYSICAL_SOFT_KEY_COUNT - PAGE_BUTTON_POSITION_COUNT };
}

/** Returns the extent of the mask and both lanes of keys, across the lanes. */
function computeStageLength(maskSize) {
  return maskSize + PANE_GAP + KEY_LANE_COUNT * computeKeySize(maskSize) + KEY_GAP;
}

function fitMask(stageLength, stageBreadth) {
  const fixedLength = computeStageLength(0);
  const lengthPerMaskPoint = computeStageLength(1) - fixedLength;
  return Math.floor(Math.min(stageBreadth, (stageLength - fixedLength) / lengthPerMaskPoint));
}

/**
 * Chooses the arrangement with the largest mask. The bar is at the side (at least `minBarWidth`
 * wide) or stacked with the stage (`barHeight` high); the keys are beside the mask or below it.
 */
export function computeTerminalLayout({ width, height, minBarWidth, barHeight }) {
  const besideBar = width - minBarWidth - PANE_GAP;
  const belowBar = height - barHeight - PANE_GAP;
  const best = [
    { isStacked: false, areKeysBelow: false, maskSize: fitMask(besideBar, height) },
    { isStacked: true, areKeysBelow: false, maskSize: fitMask(width, belowBar) },
    { isStacked: true, areKeysBelow: true, maskSize: fitMask(belowBar, width) },
  ].reduce((largest, candidate) => (candidate.maskSize > largest.maskSize ? candidate : largest));
  const { isStacked, areKeysBelow, maskSize } = best;
  const stageLength = computeStageLength(maskSize);
  const stage = areKeysBelow
    ? { width: maskSize, height: stageLength }
    : { width: stageLength, height: maskSize };
  const bar = isStacked
    ? { width: stage.width, height: barHeight }
    : { width: width - stage.width - PANE_GAP, height: stage.height };
  return { ...best, stage, bar };
}

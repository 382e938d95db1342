const LOOP_OPTION = 0x01;
const DisabledBehavior = { PAUSE: 0, FIRST_FRAME: 1, DEFAULT_FRAME: 2, BLANK: 3 };
const NO_FRAME_INDEX = 255;

const getDisabledBehavior = ({ enabled, options }) => (enabled ? null : (options >> 1) & 0x03);

/** Returns the index of the child that an Animation shows, or null. */
export function getAnimationFrameIndex(animation) {
  const behavior = getDisabledBehavior(animation);
  if (behavior === DisabledBehavior.FIRST_FRAME) return animation.firstChildIndex;
  if (behavior === DisabledBehavior.DEFAULT_FRAME) return animation.defaultChildIndex;
  if (behavior === DisabledBehavior.BLANK || animation.value === NO_FRAME_INDEX) return null;
  return animation.value;
}

/** Returns an Animation's `value` after its next refresh, which is the same once it has stopped. */
export function computeNextAnimationValue(animation) {
  const { value, firstChildIndex, lastChildIndex, options } = animation;
  if (getDisabledBehavior(animation) === DisabledBehavior.FIRST_FRAME) return firstChildIndex;
  const isRunning = animation.enabled && animation.refreshIntervalMs > 0;
  if (!isRunning || value === NO_FRAME_INDEX || lastChildIndex < firstChildIndex) return value;
  if (value < lastChildIndex) return Math.max(firstChildIndex, value + 1);
  return options & LOOP_OPTION ? firstChildIndex : lastChildIndex;
}

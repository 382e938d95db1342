const LOOP_OPTION = 0x01;
const DisabledBehaviour = { PAUSE: 0, FIRST_FRAME: 1, DEFAULT_FRAME: 2, BLANK: 3 };
const NO_FRAME_INDEX = 255;

/** Returns the index of the child that an Animation shows after `stepCount` steps, or null. */
export function getAnimationFrameIndex(animation, stepCount) {
  const { value, firstChildIndex, lastChildIndex, options } = animation;
  if (!animation.enabled) {
    const behaviour = (options >> 1) & 0x03;
    if (behaviour === DisabledBehaviour.FIRST_FRAME) return firstChildIndex;
    if (behaviour === DisabledBehaviour.DEFAULT_FRAME) return animation.defaultChildIndex;
    if (behaviour === DisabledBehaviour.BLANK) return null;
  }
  if (value === NO_FRAME_INDEX) return null;
  const frameCount = lastChildIndex - firstChildIndex + 1;
  if (frameCount < 1 || (!animation.enabled && stepCount === 0)) return value;
  const position = Math.min(Math.max(0, value - firstChildIndex), frameCount - 1) + stepCount;
  const offset = options & LOOP_OPTION ? position % frameCount : Math.min(position, frameCount - 1);
  return firstChildIndex + offset;
}

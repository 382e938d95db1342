import { applyChange } from '../commands/applyChange';
import { MacroEvent, ObjectType } from '../objects/objectType';
import { computeNextAnimationValue } from '../presentation/animations';

/**
 * Advances an Animation by one refresh and runs its Change Value macros. It does nothing unless
 * the value is still `shownValue`, so an animation that is displayed twice advances once.
 */
export function advanceAnimation(workingSet, objectId, shownValue) {
  const animation = workingSet.pool.getObjectOfType(objectId, ObjectType.ANIMATION);
  if (animation?.value !== shownValue) return;
  const value = computeNextAnimationValue(animation);
  if (value !== shownValue) applyChange(workingSet, animation, { value }, MacroEvent.CHANGE_VALUE);
}

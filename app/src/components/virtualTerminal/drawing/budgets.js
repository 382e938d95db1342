import { useId, useLayoutEffect } from 'react';

/** Objects that one canvas mounts. A few containers that repeat each other can ask for millions. */
export const MAX_MOUNTED_OBJECT_COUNT = 3000;
/** Device pixels of one canvas's Svg views. On Android each is a bitmap of 4 bytes a pixel. */
export const MAX_SURFACE_AREA_PX = 32 * 1024 ** 2;

function createBudget(limit) {
  const costsByOwner = new Map();
  let total = 0;

  function release(ownerId) {
    total -= costsByOwner.get(ownerId) ?? 0;
    costsByOwner.delete(ownerId);
  }

  /** Replaces the owner's earlier claim, so a repeated render costs nothing more. */
  function claim(ownerId, cost) {
    release(ownerId);
    if (total + cost > limit) return false;
    costsByOwner.set(ownerId, cost);
    total += cost;
    return true;
  }

  return { claim, release, isExhausted: () => total >= limit };
}

/** Creates the limits on what one canvas draws. */
export function createBudgets() {
  return {
    objects: createBudget(MAX_MOUNTED_OBJECT_COUNT),
    surfaceArea: createBudget(MAX_SURFACE_AREA_PX),
  };
}

/**
 * Returns whether `budget` can afford this component. The claim is made while rendering, because
 * it has to stop the descent within that same render.
 */
export function useBudgetClaim(budget, cost) {
  const ownerId = useId();
  const isGranted = budget.claim(ownerId, cost);
  useLayoutEffect(() => {
    if (isGranted) budget.claim(ownerId, cost);
    return () => budget.release(ownerId);
  }, [budget, ownerId, cost, isGranted]);
  return isGranted;
}

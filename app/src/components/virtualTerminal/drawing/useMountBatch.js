import { useLayoutEffect, useState } from 'react';

/** Drawing shares its thread with section control, so one render mounts about this many objects. */
export const MOUNT_BATCH_SIZE = 200;

const pendingMounts = new Set();
let batchObjectCount = 0;
let timeout = null;

function addToBatch(objectCount) {
  if (batchObjectCount >= MOUNT_BATCH_SIZE) return false;
  batchObjectCount += objectCount;
  return true;
}

function startBatch() {
  timeout = null;
  for (const pendingMount of pendingMounts) {
    if (pendingMount.budget.isExhausted()) continue;
    if (!addToBatch(pendingMount.objectCount)) return;
    pendingMounts.delete(pendingMount);
    pendingMount.mount();
  }
}

function endBatch() {
  batchObjectCount = 0;
  if (pendingMounts.size > 0) {
    timeout ??= setTimeout(startBatch, 0);
  } else if (timeout !== null) {
    clearTimeout(timeout);
    timeout = null;
  }
}

/**
 * Returns whether the caller may mount its `objectCount` children yet. Once a render is full, the
 * remaining callers follow in later ones, for as long as their object `budget` lasts.
 */
export function useMountBatch(objectCount, budget) {
  const [isMounted, setIsMounted] = useState(() => addToBatch(objectCount));
  useLayoutEffect(() => {
    const pendingMount = { objectCount, budget, mount: () => setIsMounted(true) };
    if (!isMounted) pendingMounts.add(pendingMount);
    endBatch();
    return () => {
      pendingMounts.delete(pendingMount);
      endBatch();
    };
  }, [isMounted, objectCount, budget]);
  return isMounted;
}

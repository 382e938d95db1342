import { useSyncExternalStore } from 'react';

export const FLASH_PHASE_MS = 500;

const listeners = new Set();
let isAlternatePhase = false;
let interval = null;

function togglePhase() {
  isAlternatePhase = !isAlternatePhase;
  listeners.forEach((listener) => listener());
}

function subscribeToPhase(listener) {
  listeners.add(listener);
  interval ??= setInterval(togglePhase, FLASH_PHASE_MS);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearInterval(interval);
    interval = null;
    isAlternatePhase = false;
  };
}

const subscribeToNothing = () => () => {};

/** Returns true during every other phase if `isFlashing`. One timer keeps all objects in step. */
export function useFlashing(isFlashing) {
  return useSyncExternalStore(
    isFlashing ? subscribeToPhase : subscribeToNothing,
    () => isFlashing && isAlternatePhase,
  );
}

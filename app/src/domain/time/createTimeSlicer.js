import { AppError } from '../AppError';

const DEFAULT_SLICE_MS = 20;

/**
 * Splits long work into slices so that section commands and bus messages keep flowing.
 * `yieldIfDue` rejects with `common.cancelled` once `signal` is aborted. In a hot loop, guard the
 * await with `isDue()`.
 */
export function createTimeSlicer(clock, { signal, sliceMs = DEFAULT_SLICE_MS } = {}) {
  let sliceEndMs = clock.getMonotonicMs() + sliceMs;

  const isDue = () => clock.getMonotonicMs() >= sliceEndMs;

  async function yieldIfDue() {
    if (isDue()) {
      // Only a timer yields: React Native runs setImmediate as a microtask.
      await new Promise((resolve) => clock.setTimeout(resolve, 0));
      sliceEndMs = clock.getMonotonicMs() + sliceMs;
    }
    if (signal?.aborted) throw new AppError('common.cancelled', 'The operation was aborted');
  }

  return { isDue, yieldIfDue };
}

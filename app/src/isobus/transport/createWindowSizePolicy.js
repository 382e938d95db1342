import { MAX_WINDOW_SIZE } from './transportProtocol';

/** Each window costs a round trip, but some ECUs fail at 255 packets and succeed at 64. */
const DEFAULT_WINDOW_SIZES = [MAX_WINDOW_SIZE, 64, 16];

/** Creates the per-sender receive window, which takes the next size after each failed transfer. */
export function createWindowSizePolicy(windowSizes = DEFAULT_WINDOW_SIZES) {
  const failureCounts = new Map();
  const getFailureCount = (name) => failureCounts.get(name) ?? 0;

  return {
    // The sizes wrap around, so unrelated failures cannot leave a sender on the slowest for good.
    getWindowSize: (name) => windowSizes[getFailureCount(name) % windowSizes.length],
    recordFailure: (name) => failureCounts.set(name, getFailureCount(name) + 1),
  };
}

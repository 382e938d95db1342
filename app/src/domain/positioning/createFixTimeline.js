/** Lets the estimated offset follow a receiver whose clock runs slower than the phone's. */
const MAX_CLOCK_DRIFT = 0.001;

/**
 * Maps receiver timestamps to monotonic time. The smallest delay seen defines the offset, so fixes
 * that arrive late in a burst keep their true age.
 */
export function createFixTimeline() {
  let offsetMs = Infinity;
  let previousTimestampMs = -Infinity;

  return {
    getFixTimeMs(timestampMs, arrivalMs) {
      if (timestampMs === null) return arrivalMs;
      const elapsedMs = timestampMs - previousTimestampMs;
      // A timestamp that goes backwards means that the receiver's clock restarted.
      const allowedOffsetMs = elapsedMs < 0 ? Infinity : offsetMs + elapsedMs * MAX_CLOCK_DRIFT;
      offsetMs = Math.min(allowedOffsetMs, arrivalMs - timestampMs);
      previousTimestampMs = timestampMs;
      return timestampMs + offsetMs;
    },
  };
}

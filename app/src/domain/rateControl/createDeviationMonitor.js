const MAX_DEVIATION = 0.1;
const ALARM_DELAY_MS = 3000;
/** Keeps a deviation of exactly 10% from exceeding the limit through rounding. */
const DEVIATION_EPSILON = 1e-9;

/** Watches one product's actual rate against its target. */
export function createDeviationMonitor() {
  let exceededSinceMs = null;

  return {
    /**
     * Returns `deviation`, (actual − target) / target or null where it has no meaning, and
     * `isAlarm`, true once it has been beyond ±10% for 3 s without a break.
     */
    evaluate({ target, actual, isApplying, nowMs }) {
      const deviation =
        isApplying && target > 0 && actual !== null ? (actual - target) / target : null;
      const isExceeded =
        deviation !== null && Math.abs(deviation) > MAX_DEVIATION + DEVIATION_EPSILON;
      exceededSinceMs = isExceeded ? (exceededSinceMs ?? nowMs) : null;
      return { deviation, isAlarm: isExceeded && nowMs - exceededSinceMs >= ALARM_DELAY_MS };
    },
  };
}

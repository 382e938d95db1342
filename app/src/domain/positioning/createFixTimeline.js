/** Lets the estimated offset follow a receiver whose clock runs slower than the phone's. */
const MAX_CLOCK_DRIFT = 0.001;
/** After a silence this long the receiver may have been replaced, or have set its clock. */
const CLOCK_RESET_SILENCE_MS = 3000;
/** The same allowance as MAX_CLOCK_DRIFT, for the error of an estimated interval. */
const MAX_INTERVAL_ERROR = 0.005;
const INTERVAL_SAMPLE_COUNT = 50;

/**
 * Gives each fix its time on the monotonic clock, so that fixes which arrive late or in a burst
 * keep their true age. The smallest delay seen defines the time; no fix is later than its arrival.
 */
export function createFixTimeline({ maxFixAgeMs }) {
  let previous = { arrivalMs: -Infinity, timeMs: -Infinity, timestampMs: null };
  let offsetMs = Infinity;
  let meanIntervalMs = 0;
  let intervalCount = 0;

  function convertTimestamp(timestampMs, arrivalMs) {
    const elapsedMs = timestampMs - (previous.timestampMs ?? Infinity);
    const isSameClock = elapsedMs >= 0 && arrivalMs - previous.arrivalMs < CLOCK_RESET_SILENCE_MS;
    const allowedOffsetMs = isSameClock ? offsetMs + elapsedMs * MAX_CLOCK_DRIFT : Infinity;
    offsetMs = Math.min(allowedOffsetMs, arrivalMs - timestampMs);
    return timestampMs + offsetMs;
  }

  /**
   * A fix follows the previous one by the receiver's period, or by the travel time between the two
   * if that is longer, as after a dropped fix. An error in either only favours the arrival time.
   */
  function estimateTimeMs(arrivalMs, travelTimeMs) {
    const arrivalIntervalMs = arrivalMs - previous.arrivalMs;
    if (arrivalIntervalMs > maxFixAgeMs) return arrivalMs;
    intervalCount = Math.min(intervalCount + 1, INTERVAL_SAMPLE_COUNT);
    meanIntervalMs += (arrivalIntervalMs - meanIntervalMs) / intervalCount;
    const intervalMs = Math.max(meanIntervalMs, travelTimeMs) * (1 + MAX_INTERVAL_ERROR);
    return Math.min(arrivalMs, previous.timeMs + intervalMs);
  }

  return {
    /** `travelTimeMs` is the distance from the previous fix over the speed, or else Infinity. */
    addFix({ timestampMs, arrivalMs, travelTimeMs }) {
      const timeMs =
        timestampMs === null
          ? estimateTimeMs(arrivalMs, travelTimeMs)
          : convertTimestamp(timestampMs, arrivalMs);
      previous = { arrivalMs, timeMs, timestampMs };
      return timeMs;
    },
  };
}

import { computeAngleDifferenceDeg, normalizeHeadingDeg } from '../geometry/angles';

export const SMOOTHING_TIME_S = { low: 0.5, med: 1, high: 2 };

/** The tracked heading settles this many times faster than the smoothed one. */
const TRACKING_SPEED_RATIO = 5;

export const createHeadingState = (headingDeg) => ({
  smoothedDeg: headingDeg,
  trackedDeg: headingDeg,
  yawRateDegPerS: 0,
});

/**
 * Adds a measurement. `smoothedDeg` is the exponential average that is shown. It trails a turn by
 * `smoothingTimeS`, which would misplace the tips of a wide boom by metres, so the implement's
 * position uses `trackedDeg`: a critically damped alpha-beta filter, with no lag in a steady turn.
 */
export function updateHeadingState(state, measuredDeg, elapsedS, smoothingTimeS) {
  const weight = 1 - Math.exp(-elapsedS / smoothingTimeS);
  const smoothedDeg =
    state.smoothedDeg + weight * computeAngleDifferenceDeg(state.smoothedDeg, measuredDeg);

  const decay = Math.exp((-elapsedS * TRACKING_SPEED_RATIO) / smoothingTimeS);
  const predictedDeg = state.trackedDeg + state.yawRateDegPerS * elapsedS;
  const residualDeg = computeAngleDifferenceDeg(predictedDeg, measuredDeg);
  return {
    smoothedDeg: normalizeHeadingDeg(smoothedDeg),
    trackedDeg: normalizeHeadingDeg(predictedDeg + (1 - decay ** 2) * residualDeg),
    yawRateDegPerS: state.yawRateDegPerS + ((1 - decay) ** 2 * residualDeg) / elapsedS,
  };
}

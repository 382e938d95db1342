import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

const WALL_CLOCK_TOLERANCE_MS = millisecondsInHour;
/** A step of the wall clock this long may be a wrong year rather than time that has passed. */
export const YEAR_STEP_MS = 360 * millisecondsInDay;

/**
 * Creates a clock that advances by the time that passes, also while the wall clock is wrong. Only
 * the server sets it back, or the correction of a wrong year, and that never to before the error.
 * `snapshot` is an earlier `getSnapshot()` result, or null.
 */
export function createTrustedClock(clock, snapshot) {
  let wallMs = snapshot?.wallMs ?? clock.getEpochMs();
  let trustedMs = snapshot?.trustedMs ?? wallMs;
  let beforeYearStepMs = snapshot?.beforeYearStepMs ?? null;
  let monotonicMs = clock.getMonotonicMs();

  const isBehind = (epochMs) => epochMs < trustedMs - WALL_CLOCK_TOLERANCE_MS;

  function applyWallStep(stepMs, elapsedMs) {
    const isYearStep = Math.abs(stepMs) >= YEAR_STEP_MS;
    if (isYearStep && stepMs < 0 && beforeYearStepMs !== null) {
      trustedMs = Math.max(trustedMs + stepMs, beforeYearStepMs);
      // Several steps forward may take several corrections.
      if (trustedMs - beforeYearStepMs < YEAR_STEP_MS) beforeYearStepMs = null;
      return;
    }
    // The step of a slow wall clock towards the right time is not time that has passed.
    const isCatchingUp = isBehind(wallMs) && (isYearStep || !isBehind(wallMs + stepMs));
    const estimateMs = (isCatchingUp ? wallMs : trustedMs) + stepMs;
    if (estimateMs - trustedMs >= YEAR_STEP_MS) beforeYearStepMs ??= trustedMs;
    trustedMs = Math.max(estimateMs, trustedMs + elapsedMs);
  }

  function getEpochMs() {
    const nextWallMs = clock.getEpochMs();
    const nextMonotonicMs = clock.getMonotonicMs();
    applyWallStep(nextWallMs - wallMs, nextMonotonicMs - monotonicMs);
    wallMs = nextWallMs;
    monotonicMs = nextMonotonicMs;
    return trustedMs;
  }

  return {
    getEpochMs,
    getSnapshot: () => ({ trustedMs: getEpochMs(), wallMs, beforeYearStepMs }),

    synchronize(serverEpochMs) {
      getEpochMs();
      trustedMs = serverEpochMs;
      beforeYearStepMs = null;
    },
  };
}

import { millisecondsInHour } from 'date-fns/constants';

const WALL_CLOCK_TOLERANCE_MS = millisecondsInHour;

/**
 * Creates a clock that only the server can set back. It advances by the time that passes, also
 * while the wall clock is wrong. `snapshot` is an earlier `getSnapshot()` result, or null.
 */
export function createTrustedClock(clock, snapshot) {
  let wallMs = snapshot?.wallMs ?? clock.getEpochMs();
  let trustedMs = snapshot?.trustedMs ?? wallMs;
  let monotonicMs = clock.getMonotonicMs();

  const isBehind = (epochMs) => epochMs < trustedMs - WALL_CLOCK_TOLERANCE_MS;

  function getEpochMs() {
    const nextWallMs = clock.getEpochMs();
    const nextMonotonicMs = clock.getMonotonicMs();
    // The jump of a slow wall clock to the right time is not time that has passed.
    const wasCorrected = isBehind(wallMs) && !isBehind(nextWallMs);
    const wallEstimateMs = wasCorrected ? nextWallMs : trustedMs + (nextWallMs - wallMs);
    trustedMs = Math.max(wallEstimateMs, trustedMs + (nextMonotonicMs - monotonicMs));
    wallMs = nextWallMs;
    monotonicMs = nextMonotonicMs;
    return trustedMs;
  }

  return {
    getEpochMs,
    getSnapshot: () => ({ trustedMs: getEpochMs(), wallMs }),

    synchronize(serverEpochMs) {
      getEpochMs();
      trustedMs = serverEpochMs;
    },
  };
}

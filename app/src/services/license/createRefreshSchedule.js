import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { watchInternet } from '../http/watchInternet';

const REFRESH_INTERVAL_MS = 6 * millisecondsInHour;
const RETRY_INTERVAL_MS = 5 * millisecondsInMinute;

/** Calls `refreshLicenses` silently when internet appears, and then periodically while it lasts. */
export function createRefreshSchedule({ appState, auth, clock, network, refreshLicenses }) {
  let hasInternet = false;
  let refreshedAtMs = -Infinity;
  let timer = null;
  let cleanups = [];

  async function refreshNow() {
    clock.clearTimeout(timer);
    if (!hasInternet || !auth.store.getState().user) return;
    const [{ status }] = await Promise.allSettled([refreshLicenses()]);
    const hasSucceeded = status === 'fulfilled';
    if (hasSucceeded) refreshedAtMs = clock.getEpochMs();
    clock.clearTimeout(timer);
    if (!hasInternet) return;
    timer = clock.setTimeout(refreshNow, hasSucceeded ? REFRESH_INTERVAL_MS : RETRY_INTERVAL_MS);
  }

  // Timers do not count the time for which the phone sleeps.
  function refreshIfOverdue(state) {
    const isOverdue = Math.abs(clock.getEpochMs() - refreshedAtMs) >= REFRESH_INTERVAL_MS;
    if (state === 'active' && isOverdue) refreshNow();
  }

  return {
    refreshNow,

    start() {
      cleanups = [
        appState.subscribe(refreshIfOverdue),
        watchInternet(network, (value) => {
          hasInternet = value;
          refreshNow();
        }),
      ];
    },

    stop() {
      hasInternet = false;
      cleanups.forEach((cleanUp) => cleanUp());
      clock.clearTimeout(timer);
    },
  };
}

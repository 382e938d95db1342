import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { watchInternet } from '../http/watchInternet';

const REFRESH_INTERVAL_MS = 6 * millisecondsInHour;
const RETRY_INTERVAL_MS = 5 * millisecondsInMinute;

/** Calls `refreshLicenses` silently when internet appears, and then periodically while it lasts. */
export function createRefreshSchedule({ auth, clock, network, refreshLicenses }) {
  let hasInternet = false;
  let timer = null;
  let stopWatching = null;

  async function refreshNow() {
    clock.clearTimeout(timer);
    if (!hasInternet || !auth.store.getState().user) return;
    const [{ status }] = await Promise.allSettled([refreshLicenses()]);
    clock.clearTimeout(timer);
    if (!hasInternet) return;
    const delayMs = status === 'fulfilled' ? REFRESH_INTERVAL_MS : RETRY_INTERVAL_MS;
    timer = clock.setTimeout(refreshNow, delayMs);
  }

  return {
    refreshNow,

    start() {
      stopWatching = watchInternet(network, (value) => {
        hasInternet = value;
        refreshNow();
      });
    },

    stop() {
      hasInternet = false;
      stopWatching?.();
      clock.clearTimeout(timer);
    },
  };
}

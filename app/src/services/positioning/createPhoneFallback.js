const GNSS_SILENCE_MS = 3000;

/**
 * Watches the phone's own location while a screen needs a position and the gateway has sent no
 * GNSS frame for 3 s. The permission is requested at that moment, once per request.
 */
export function createPhoneFallback({ clock, location, onPosition, onAvailabilityChange }) {
  let requestCount = 0;
  let silenceTimer = null;
  let watch = null;

  async function startWatch() {
    const ownWatch = { unsubscribe: null };
    watch = ownWatch;
    const isGranted = await location.requestPermission();
    if (isGranted && watch === ownWatch) {
      ownWatch.unsubscribe = await location.watchPosition(
        (position) => watch === ownWatch && onPosition(position),
      );
      if (watch !== ownWatch) ownWatch.unsubscribe();
    }
    onAvailabilityChange(isGranted);
  }

  function restartSilenceTimer() {
    clock.clearTimeout(silenceTimer);
    watch?.unsubscribe?.();
    watch = null;
    if (requestCount === 0) return;
    // The watch rejects while location services are switched off for the whole phone.
    silenceTimer = clock.setTimeout(
      () => startWatch().catch(() => onAvailabilityChange(false)),
      GNSS_SILENCE_MS,
    );
  }

  return {
    restartSilenceTimer,

    requestPosition() {
      requestCount += 1;
      if (requestCount === 1) restartSilenceTimer();
      return function releasePosition() {
        requestCount -= 1;
        if (requestCount === 0) restartSilenceTimer();
      };
    },
  };
}

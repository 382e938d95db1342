import EventEmitter from 'eventemitter3';
import { createStore } from 'zustand/vanilla';
import {
  createPositionTracker,
  MAX_FIX_AGE_MS,
} from '../../domain/positioning/createPositionTracker';
import { SMOOTHING_TIME_S } from '../../domain/positioning/headingFilter';
import { createPhoneFallback } from './createPhoneFallback';

/**
 * Publishes the machine's position. A fix of type `none` keeps the last coordinates, which are
 * null before the first position.
 */
export function createPositioningService({ clock, location, gateway, settings }) {
  const store = createStore(() => ({
    fix: null,
    source: null,
    isStale: false,
    isLocationDenied: false,
  }));
  const events = new EventEmitter();
  const tracker = createPositionTracker();
  let staleTimer = null;

  function addFrame(frame, source) {
    const nowMs = clock.getMonotonicMs();
    const fix = tracker.addFrame(
      frame,
      nowMs,
      SMOOTHING_TIME_S[settings.store.getState().smoothing],
    );
    const remainingMs = fix.t + MAX_FIX_AGE_MS - nowMs;
    clock.clearTimeout(staleTimer);
    staleTimer = clock.setTimeout(
      () => store.setState({ isStale: true }),
      Math.max(0, remainingMs),
    );
    store.setState({ fix, source, isStale: remainingMs < 0, isLocationDenied: false });
    events.emit('fix', fix);
  }

  const fallback = createPhoneFallback({
    clock,
    location,
    onPosition: ({ lat, lon, altM, speedKmh, headingDeg }) =>
      addFrame({ fix: 'gps', lat, lon, altM, speed: speedKmh, hdg: headingDeg }, 'phone'),
    onAvailabilityChange: (isAvailable) => store.setState({ isLocationDenied: !isAvailable }),
  });

  gateway.events.on('gnss', (frame) => {
    fallback.restartSilenceTimer();
    addFrame(frame, 'gateway');
  });

  return {
    store,
    events,
    getPose: () => tracker.getPose(clock.getMonotonicMs()),
    /** Allows the fallback to the phone's location until the returned function is called. */
    requestPosition: fallback.requestPosition,
    dispose: () => clock.clearTimeout(staleTimer),
  };
}

import { createDeadline } from '../network/createDeadline';
import { ControlState } from './dataDictionary';

const MIN_SETPOINT_INTERVAL_MS = 200;
const SETPOINT_REFRESH_INTERVAL_MS = 2000;
const MAX_PROCESS_DATA_VALUE = 0x7fffffff;

/** Creates the rate setpoint of one product: at most 5 Hz, and the latest value always arrives. */
export function createRateChannel({ clock, product, sendValue }) {
  const { quantity, setpoint, actual, controlState } = product;
  const pendingDeadline = createDeadline(clock, sendSetpoint);
  let requestedValue = null;
  let sentValue = null;
  let sentAtMs = -Infinity;
  let isPrescriptionControlEnabled = false;

  function sendSetpoint() {
    // Not at activation: until a rate is known, the implement keeps the one set on its own screen.
    if (!isPrescriptionControlEnabled && controlState?.isSettable) {
      controlState.value = null;
      sendValue(controlState, ControlState.AUTOMATIC);
    }
    isPrescriptionControlEnabled = true;
    pendingDeadline.cancel();
    sentValue = requestedValue;
    sentAtMs = clock.getMonotonicMs();
    sendValue(setpoint, sentValue);
  }

  return {
    setRate(rate) {
      if (!Number.isFinite(rate) || rate < 0) return;
      requestedValue = Math.min(Math.round(rate * quantity.countsPerUnit), MAX_PROCESS_DATA_VALUE);
      const elapsedMs = clock.getMonotonicMs() - sentAtMs;
      if (requestedValue === sentValue && elapsedMs < SETPOINT_REFRESH_INTERVAL_MS) return;
      if (elapsedMs >= MIN_SETPOINT_INTERVAL_MS) sendSetpoint();
      else pendingDeadline.restart(MIN_SETPOINT_INTERVAL_MS - elapsedMs);
    },

    /** Sends a rate of 0 now: timers may not run again once the app is in the background. */
    stop() {
      requestedValue = 0;
      sendSetpoint();
    },

    getActualRate() {
      const value = actual?.value ?? null;
      return value === null || value < 0 ? null : value / quantity.countsPerUnit;
    },

    isInManualMode: () =>
      isPrescriptionControlEnabled && controlState?.value === ControlState.MANUAL,

    /** Drops a pending setpoint, and makes the next one enable prescription control again. */
    reset() {
      pendingDeadline.cancel();
      sentValue = null;
      isPrescriptionControlEnabled = false;
    },
  };
}

import { ControlWarning } from './describeStep';

const INTERRUPTION_TONE = {
  frequencyHz: 880,
  onTimeMs: 400,
  offTimeMs: 150,
  repetitionCount: 4,
  volume: 1,
};
const INTERRUPTION_VIBRATION_MS = [0, 400, 150, 400, 150, 400];
const MANUAL_TONE = {
  frequencyHz: 660,
  onTimeMs: 150,
  offTimeMs: 100,
  repetitionCount: 2,
  volume: 0.8,
};
const MANUAL_REPEAT_INTERVAL_MS = 10000;
/** Keeps a boom that weaves along the boundary from sounding at every crossing. */
const MANUAL_MIN_INTERVAL_MS = 2000;
const AUDIBLE_WARNINGS = [ControlWarning.MANUAL_NO_TASK, ControlWarning.MANUAL_OUTSIDE_FIELD];

/** Sounds interruptions once, and the warnings of Manual mode for as long as they hold. */
export function createWarningSounds({ clock, sound }) {
  let previousWarning = null;
  let lastToneMs = -Infinity;

  return {
    playInterruptionSound() {
      sound.playTone(INTERRUPTION_TONE);
      sound.vibrate(INTERRUPTION_VIBRATION_MS);
    },

    updateWarning(warning) {
      const intervalMs =
        warning === previousWarning ? MANUAL_REPEAT_INTERVAL_MS : MANUAL_MIN_INTERVAL_MS;
      if (!AUDIBLE_WARNINGS.includes(warning)) {
        previousWarning = null;
      } else if (clock.getMonotonicMs() - lastToneMs >= intervalMs) {
        previousWarning = warning;
        lastToneMs = clock.getMonotonicMs();
        sound.playTone(MANUAL_TONE);
      }
    },
  };
}

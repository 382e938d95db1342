import { FunctionCode } from '../functionCode';

const SILENT_ACOUSTIC_SIGNAL = 3;
const TERMINATED_CAUSE = 0x01;
const FIRST_VERSION_WITH_TERMINATION = 4;

/** By priority: high, medium, low. */
const ALARM_TONES = [
  { frequencyHz: 2000, onTimeMs: 200, offTimeMs: 100, repetitionCount: 9 },
  { frequencyHz: 1400, onTimeMs: 300, offTimeMs: 200, repetitionCount: 3 },
  { frequencyHz: 900, onTimeMs: 400, offTimeMs: 0, repetitionCount: 1 },
];
const ALARM_VIBRATIONS_MS = [
  [0, 500, 150, 500, 150, 500],
  [0, 400, 200, 400],
  [0, 300],
];

/** Shares the speaker between alarms and the working sets' audio signals. An alarm comes first. */
export function createAudio(terminal) {
  const { clock, sound } = terminal;
  let playback = null;

  const getPlayback = () => (playback && clock.getMonotonicMs() < playback.endMs ? playback : null);

  function playTone(source, tone) {
    const interrupted = getPlayback()?.workingSet;
    if (
      interrupted &&
      interrupted !== source.workingSet &&
      interrupted.version >= FIRST_VERSION_WITH_TERMINATION
    ) {
      terminal.sendToWorkingSet(interrupted, [
        FunctionCode.VT_AUDIO_SIGNAL_TERMINATION,
        TERMINATED_CAUSE,
      ]);
    }
    const durationMs = tone.repetitionCount * (tone.onTimeMs + tone.offTimeMs);
    playback = { ...source, endMs: clock.getMonotonicMs() + durationMs };
    sound.playTone(tone);
  }

  function stopTone() {
    playback = null;
    sound.stopTone();
  }

  function stopSignalOf(workingSet) {
    if (getPlayback()?.workingSet === workingSet) stopTone();
  }

  return {
    stopSignalOf,

    /** Returns false while an alarm sounds. A repetition count of 0 stops the signal. */
    playSignal(workingSet, tone) {
      if (getPlayback()?.alarm) return false;
      if (tone.repetitionCount === 0) stopSignalOf(workingSet);
      else playTone({ workingSet }, { ...tone, volume: workingSet.volume });
      return true;
    },

    /** `level` is a valid priority: 0 high, 1 medium or 2 low. */
    playAlarm(alarm, { level, acousticSignal }) {
      sound.vibrate(ALARM_VIBRATIONS_MS[level]);
      if (acousticSignal !== SILENT_ACOUSTIC_SIGNAL)
        playTone({ alarm }, { ...ALARM_TONES[level], volume: 1 });
    },

    stopAlarmUnlessIn(alarms) {
      const alarm = getPlayback()?.alarm;
      if (alarm && !alarms.includes(alarm)) stopTone();
    },
  };
}

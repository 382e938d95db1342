import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Vibration } from 'react-native';
import { encodeToneWave } from './encodeToneWave';

/** Bounds the time spent encoding; an implement may request phases of up to 65 s. */
const MAX_PHASE_MS = 3000;

function writeToneFile(tone) {
  const file = new File(
    Paths.cache,
    `tone-${tone.frequencyHz}-${tone.onTimeMs}-${tone.offTimeMs}.wav`,
  );
  if (!file.exists) {
    file.create();
    file.write(encodeToneWave(tone));
  }
  return file;
}

/** Plays one tone pattern at a time, also while the phone is switched to silent. */
export function createSound() {
  const player = createAudioPlayer(null);
  let stopTimer = null;
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });

  function stopTone() {
    clearTimeout(stopTimer);
    player.pause();
  }

  return {
    stopTone,

    playTone({ frequencyHz, onTimeMs, offTimeMs, repetitionCount, volume = 1 }) {
      // Pausing here would make iOS deactivate the audio session while the new tone is loading.
      clearTimeout(stopTimer);
      const tone = {
        frequencyHz,
        onTimeMs: Math.min(onTimeMs, MAX_PHASE_MS),
        offTimeMs: Math.min(offTimeMs, MAX_PHASE_MS),
      };
      player.replace({ uri: writeToneFile(tone).uri });
      player.volume = volume;
      player.loop = repetitionCount > 1;
      player.play();
      if (repetitionCount > 1)
        stopTimer = setTimeout(stopTone, repetitionCount * (tone.onTimeMs + tone.offTimeMs));
    },

    vibrate: (patternMs) => Vibration.vibrate(patternMs),
  };
}

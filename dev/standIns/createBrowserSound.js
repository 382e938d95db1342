const MAX_GAIN = 0.15;
const MAX_REPETITION_COUNT = 255;

/** Plays tones with Web Audio, once the user has interacted with the page as browsers require. */
export function createBrowserSound() {
  let context = null;
  let oscillator = null;

  function stopTone() {
    oscillator?.stop();
    oscillator = null;
  }

  function playTone({ frequencyHz, onTimeMs, offTimeMs, repetitionCount, volume = 1 }) {
    stopTone();
    if (!navigator.userActivation.hasBeenActive || navigator.webdriver) return;
    context ??= new AudioContext();
    const gainNode = new GainNode(context, { gain: 0 });
    let startS = context.currentTime;
    for (let index = 0; index < Math.min(repetitionCount, MAX_REPETITION_COUNT); index += 1) {
      gainNode.gain
        .setValueAtTime(volume * MAX_GAIN, startS)
        .setValueAtTime(0, startS + onTimeMs / 1000);
      startS += (onTimeMs + offTimeMs) / 1000;
    }
    oscillator = new OscillatorNode(context, { frequency: frequencyHz });
    oscillator.connect(gainNode).connect(context.destination);
    oscillator.start();
    oscillator.stop(startS);
  }

  return { playTone, stopTone, vibrate: () => undefined };
}

import { millisecondsInSecond } from 'date-fns/constants';
import { strToU8 } from 'fflate';

const SAMPLE_RATE_HZ = 16_000;
const HEADER_LENGTH = 44;
const SILENCE_LEVEL = 128;
const AMPLITUDE = 120;

const countSamples = (durationMs) =>
  Math.round((durationMs * SAMPLE_RATE_HZ) / millisecondsInSecond);

/** Encodes one beep and the pause after it as an 8-bit mono PCM WAV file. */
export function encodeToneWave({ frequencyHz, onTimeMs, offTimeMs }) {
  const sampleCount = countSamples(onTimeMs + offTimeMs);
  const bytes = new Uint8Array(HEADER_LENGTH + sampleCount).fill(SILENCE_LEVEL, HEADER_LENGTH);
  const view = new DataView(bytes.buffer);
  bytes.set(strToU8('RIFF'), 0);
  view.setUint32(4, bytes.length - 8, true);
  bytes.set(strToU8('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Format chunk length
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ, true); // Bytes per second
  view.setUint16(32, 1, true); // Bytes per sample
  view.setUint16(34, 8, true); // Bits per sample
  bytes.set(strToU8('data'), 36);
  view.setUint32(40, sampleCount, true);

  const phaseStep = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  const toneSampleCount = countSamples(onTimeMs);
  for (let index = 0; index < toneSampleCount; index += 1) {
    bytes[HEADER_LENGTH + index] = SILENCE_LEVEL + AMPLITUDE * Math.sin(index * phaseStep);
  }
  return bytes;
}

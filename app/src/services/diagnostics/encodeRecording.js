import { concatBytes } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';

import { createTimeSlicer } from '../../domain/time/createTimeSlicer';
import { encodeFrame } from '../gateway/frameCodec';

const LINES_PER_CHUNK = 200;
/** Just below the capacity of a 250 kbit/s bus. */
const CONNECTION_FRAME_INTERVAL_MS = 0.6;

function encodeLine(frame, timeMs, isOutgoing) {
  const t = Math.round(timeMs * 10) / 10;
  return `{"t":${t},${isOutgoing ? '"isOutgoing":true,' : ''}${encodeFrame(frame).slice(1)}\n`;
}

function* generateLines(connectionFrames, firstEntry, readEntry) {
  let startMs = 0;
  for (const frame of connectionFrames) {
    yield encodeLine(frame, startMs, frame.isOutgoing);
    startMs += CONNECTION_FRAME_INTERVAL_MS;
  }
  for (let entry = firstEntry; entry !== null; entry = readEntry())
    yield encodeLine(entry.frame, startMs + entry.timeMs - firstEntry.timeMs, entry.isOutgoing);
}

/**
 * Encodes `connectionFrames` and then the entries of `readEntry` as JSON lines, in time slices.
 * Returns null without entries.
 */
export async function encodeRecording({ clock, connectionFrames, readEntry }) {
  const slicer = createTimeSlicer(clock);
  const firstEntry = readEntry();
  if (firstEntry === null) return null;
  const chunks = [];
  const lines = [];
  const flushLines = () => chunks.push(strToU8(lines.splice(0).join('')));
  for (const line of generateLines(connectionFrames, firstEntry, readEntry)) {
    lines.push(line);
    if (lines.length < LINES_PER_CHUNK) continue;
    flushLines();
    await slicer.yieldIfDue();
  }
  flushLines();
  return concatBytes(...chunks);
}

import { concatBytes } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';

import { createTimeSlicer } from '../../domain/time/createTimeSlicer';
import { convertNameToBytes } from '../../isobus/network/isoName';
import { GLOBAL_ADDRESS, Pgn } from '../../isobus/network/pgn';
import { encodeFrame } from '../gateway/frameCodec';

const LINES_PER_CHUNK = 200;

function encodeLine({ timeMs, isOutgoing, frame }, firstMs) {
  const t = Math.round((timeMs - firstMs) * 10) / 10;
  return `{"t":${t},${isOutgoing ? '"isOutgoing":true,' : ''}${encodeFrame(frame).slice(1)}\n`;
}

/** The devices usually claimed their addresses before the recording starts. */
function listClaimEntries(devices, timeMs) {
  return devices.map(({ name, address, isLocal }) => ({
    timeMs,
    isOutgoing: isLocal,
    frame: {
      pgn: Pgn.ADDRESS_CLAIM,
      src: address,
      dst: GLOBAL_ADDRESS,
      data: convertNameToBytes(name),
    },
  }));
}

/** Encodes the entries of `readEntry` as JSON lines, in time slices. Returns null without entries. */
export async function encodeRecording({ clock, readEntry, devices }) {
  const slicer = createTimeSlicer(clock);
  let entry = readEntry();
  if (entry === null) return null;
  const firstMs = entry.timeMs;
  const chunks = [];
  let lines = listClaimEntries(devices, firstMs).map((claim) => encodeLine(claim, firstMs));
  while (entry !== null) {
    lines.push(encodeLine(entry, firstMs));
    entry = readEntry();
    if (entry !== null && lines.length < LINES_PER_CHUNK) continue;
    chunks.push(strToU8(lines.join('')));
    lines = [];
    await slicer.yieldIfDue();
  }
  return concatBytes(...chunks);
}

import { FRAME_BYTE_COUNT } from '../../isobus/network/frameData';

/** 6 MB: over two minutes of a saturated bus, and the whole recording period of a normal one. */
const DEFAULT_CAN_CAPACITY = 2 ** 18;
const GNSS_CAPACITY = 2 ** 13;
const LENGTH_MASK = 0x0f;
const OUTGOING_FLAG = 0x80;

function createCanBuffers(capacity) {
  return {
    timesMs: new Float64Array(capacity),
    pgns: new Uint32Array(capacity),
    sources: new Uint8Array(capacity),
    destinations: new Uint8Array(capacity),
    priorities: new Uint8Array(capacity),
    flags: new Uint8Array(capacity),
    data: new Uint8Array(capacity * FRAME_BYTE_COUNT),
  };
}

function readCanEntry({ timesMs, pgns, sources, destinations, priorities, flags, data }, slot) {
  const offset = slot * FRAME_BYTE_COUNT;
  return {
    timeMs: timesMs[slot],
    isOutgoing: (flags[slot] & OUTGOING_FLAG) !== 0,
    frame: {
      pgn: pgns[slot],
      src: sources[slot],
      dst: destinations[slot],
      priority: priorities[slot],
      data: data.subarray(offset, offset + (flags[slot] & LENGTH_MASK)),
    },
  };
}

/** Creates ring buffers of the latest frames. Recording a CAN frame allocates nothing. */
export function createFrameRecorder({ clock, canCapacity = DEFAULT_CAN_CAPACITY }) {
  const buffers = createCanBuffers(canCapacity);
  const { timesMs, pgns, sources, destinations, priorities, flags, data } = buffers;
  const gnssEntries = [];
  let canFrameCount = 0;
  let gnssFrameCount = 0;

  function recordCanFrame(frame, isOutgoing) {
    const slot = canFrameCount % canCapacity;
    canFrameCount += 1;
    timesMs[slot] = clock.getMonotonicMs();
    pgns[slot] = frame.pgn;
    sources[slot] = frame.src;
    destinations[slot] = frame.dst;
    priorities[slot] = frame.priority;
    flags[slot] = frame.data.length | (isOutgoing ? OUTGOING_FLAG : 0);
    data.set(frame.data, slot * FRAME_BYTE_COUNT);
  }

  function recordGnssFrame(frame) {
    gnssEntries[gnssFrameCount % GNSS_CAPACITY] = {
      timeMs: clock.getMonotonicMs(),
      isOutgoing: false,
      frame,
    };
    gnssFrameCount += 1;
  }

  /**
   * Returns a function that gives the `{timeMs, isOutgoing, frame}` entries since `startMs` in
   * order, then null. It reads a copy, so recording continues meanwhile.
   */
  function createReader(startMs) {
    const copy = Object.fromEntries(
      Object.entries(buffers).map(([key, buffer]) => [key, buffer.slice()]),
    );
    const endIndex = canFrameCount;
    let canIndex = Math.max(0, endIndex - canCapacity);
    const getCanTimeMs = () =>
      canIndex < endIndex ? copy.timesMs[canIndex % canCapacity] : Infinity;
    const firstMs = canIndex > 0 ? Math.max(startMs, getCanTimeMs()) : startMs;
    while (getCanTimeMs() < firstMs) canIndex += 1;

    const oldestSlot = gnssFrameCount % GNSS_CAPACITY;
    const pendingGnss = [...gnssEntries.slice(oldestSlot), ...gnssEntries.slice(0, oldestSlot)]
      .filter(({ timeMs }) => timeMs >= firstMs)
      .reverse();

    return function readEntry() {
      if (pendingGnss[pendingGnss.length - 1]?.timeMs <= getCanTimeMs()) return pendingGnss.pop();
      if (canIndex === endIndex) return null;
      canIndex += 1;
      return readCanEntry(copy, (canIndex - 1) % canCapacity);
    };
  }

  return { recordCanFrame, recordGnssFrame, createReader };
}

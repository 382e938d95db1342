import { DEFAULT_PRIORITY } from '@drawbar/app/src/isobus/network/pgn';

const BIT_RATE = 250_000;
/** Identifier, control, CRC, inter-frame space and typical stuffing of an extended frame. */
const FRAME_OVERHEAD_BITS = 71;
/** Bounds the memory of a client that sends faster than the bus for a long time. */
const MAX_QUEUED_FRAMES = 20_000;
const TIMER_TOLERANCE_MS = 1e-6;

function computeDurationMs(frame) {
  return ((FRAME_OVERHEAD_BITS + 8 * frame.data.length) * 1000) / BIT_RATE;
}

function winsArbitration(port, otherPort) {
  const difference = port.queue[0].priority - otherPort.queue[0].priority;
  return difference === 0 ? port.lastSentAtMs < otherPort.lastSentAtMs : difference < 0;
}

/**
 * Creates a 250 kbit/s CAN bus. Each port transmits its frames in order, and a frame reaches
 * every port except its sender. The higher priority wins arbitration. Ports of equal priority take
 * turns, as real ECUs do by pausing between their frames.
 */
export function createCanBus({ clock }) {
  let ports = [];
  let timer = null;
  let transmission = null;
  let isDelivering = false;
  let idleSinceMs = 0;
  const statistics = { frameCount: 0, droppedFrameCount: 0, busyTimeMs: 0 };

  function selectPort() {
    let winner = null;
    for (const port of ports) {
      if (port.queue.length === 0) continue;
      if (!winner || winsArbitration(port, winner)) winner = port;
    }
    return winner;
  }

  function startTransmission() {
    const sender = selectPort();
    if (!sender) return null;
    const { frame, queuedAtMs } = sender.queue.shift();
    const durationMs = computeDurationMs(frame);
    idleSinceMs = Math.max(idleSinceMs, queuedAtMs) + durationMs;
    sender.lastSentAtMs = idleSinceMs;
    statistics.busyTimeMs += durationMs;
    return { sender, frame };
  }

  function scheduleDelivery() {
    if (timer !== null || isDelivering) return;
    transmission ??= startTransmission();
    if (!transmission) return;
    timer = clock.setTimeout(deliverDueFrames, Math.max(0, idleSinceMs - clock.getMonotonicMs()));
  }

  // Real timers are coarser than one frame, so one callback delivers every frame that is due.
  function deliverDueFrames() {
    timer = null;
    isDelivering = true;
    const nowMs = clock.getMonotonicMs() + TIMER_TOLERANCE_MS;
    try {
      while (transmission && idleSinceMs <= nowMs) {
        const { sender, frame } = transmission;
        transmission = null;
        statistics.frameCount += 1;
        for (const port of ports) if (port !== sender) port.onFrame(frame);
        transmission = startTransmission();
      }
    } finally {
      isDelivering = false;
      scheduleDelivery();
    }
  }

  function addPort(onFrame) {
    const port = { onFrame, queue: [], lastSentAtMs: 0 };
    ports = [...ports, port];
    return {
      sendFrame(frame) {
        if (port.queue.length >= MAX_QUEUED_FRAMES) {
          statistics.droppedFrameCount += 1;
          return;
        }
        const { priority = DEFAULT_PRIORITY } = frame;
        port.queue.push({ frame, priority, queuedAtMs: clock.getMonotonicMs() });
        scheduleDelivery();
      },
      /** Stops reception; frames that are already queued are still transmitted. */
      close() {
        port.onFrame = () => {};
        port.isClosed = true;
        ports = ports.filter((candidate) => !candidate.isClosed || candidate.queue.length > 0);
      },
    };
  }

  return {
    addPort,
    getStatistics: () => ({ ...statistics }),
    dispose() {
      clock.clearTimeout(timer);
      ports = [];
      transmission = null;
    },
  };
}

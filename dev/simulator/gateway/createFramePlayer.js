import {
  FunctionCode,
  convertBytesToName,
  getGenericFunctionCode,
} from '@drawbar/app/src/isobus/network/isoName';
import { Pgn } from '@drawbar/app/src/isobus/network/pgn';
import { decodeFrame } from '@drawbar/app/src/services/gateway/frameCodec';

const SERVER_FUNCTION_CODES = [FunctionCode.VIRTUAL_TERMINAL, FunctionCode.TASK_CONTROLLER];

function parseLine(line, lineIndex) {
  const frame = decodeFrame(line);
  const { t: timeMs, isOutgoing } = frame ? JSON.parse(line) : {};
  if (!Number.isFinite(timeMs)) {
    throw new RangeError(`Line ${lineIndex + 1} is not a gateway frame with a numeric "t"`);
  }
  return { timeMs, isOutgoing, frame };
}

function isServerClaim({ pgn, data }) {
  return (
    pgn === Pgn.ADDRESS_CLAIM &&
    SERVER_FUNCTION_CODES.includes(getGenericFunctionCode(convertBytesToName(data)))
  );
}

/** Returns the recorded frames without those of the recorded terminal, whose part the app plays. */
function parseRecording(text) {
  const entries = text
    .split('\n')
    .flatMap((line, index) => (line.trim() ? parseLine(line, index) : []));
  const serverAddresses = entries
    .filter(({ frame }) => isServerClaim(frame))
    .map(({ frame }) => frame.src);
  return entries.filter(
    ({ frame, isOutgoing }) =>
      ['can', 'gnss'].includes(frame.type) && !isOutgoing && !serverAddresses.includes(frame.src),
  );
}

/** Replays a recording at its own pace: `can` frames onto `bus`, `gnss` frames to `sendGnssFrame`. */
export function createFramePlayer({ clock, bus, sendGnssFrame }) {
  const port = bus.addPort(() => {});
  let entries = [];
  let nextIndex = 0;
  let hasGnssFrames = false;
  let timer = null;

  function playDueEntries(offsetMs, recordingTimeMs) {
    while (nextIndex < entries.length && entries[nextIndex].timeMs <= recordingTimeMs) {
      const { frame } = entries[nextIndex++];
      if (frame.type === 'can') port.sendFrame(frame);
      else sendGnssFrame(frame);
    }
    if (nextIndex === entries.length) return;
    const { timeMs } = entries[nextIndex];
    const getRecordingTimeMs = () => clock.getMonotonicMs() - offsetMs;
    timer = clock.setTimeout(
      () => playDueEntries(offsetMs, Math.max(timeMs, getRecordingTimeMs())),
      Math.max(0, timeMs - getRecordingTimeMs()),
    );
  }

  function stop() {
    clock.clearTimeout(timer);
    entries = [];
    nextIndex = 0;
  }

  return {
    stop,
    start(text) {
      const nextEntries = parseRecording(text);
      if (nextEntries.length === 0) throw new RangeError('The recording holds no frame to replay');
      stop();
      entries = nextEntries;
      hasGnssFrames = entries.some(({ frame }) => frame.type === 'gnss');
      playDueEntries(clock.getMonotonicMs() - entries[0].timeMs, entries[0].timeMs);
    },
    isProvidingPosition: () => hasGnssFrames && nextIndex < entries.length,
    getState: () => ({
      isPlaying: nextIndex < entries.length,
      playedFrameCount: nextIndex,
      frameCount: entries.length,
    }),
  };
}

import { encodeFrame } from '@drawbar/app/src/services/gateway/frameCodec';

/** About nine minutes of a saturated bus. */
const MAX_LINE_COUNT = 1_000_000;

/** Records frames as JSON lines: a gateway frame with `t`, the milliseconds since the start. */
export function createFrameRecorder({ clock }) {
  let lines = [];
  let startedAtMs = null;

  return {
    start() {
      lines = [];
      startedAtMs = clock.getMonotonicMs();
    },
    stop() {
      startedAtMs = null;
    },
    recordFrame(frame) {
      if (startedAtMs === null || lines.length >= MAX_LINE_COUNT) return;
      const elapsedMs = (clock.getMonotonicMs() - startedAtMs).toFixed(1);
      lines.push(`{"t":${elapsedMs},${encodeFrame(frame).slice(1)}\n`);
    },
    getText: () => lines.join(''),
    getState: () => ({ isRecording: startedAtMs !== null, frameCount: lines.length }),
  };
}

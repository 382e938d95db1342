import { openGatewaySocket } from './openGatewaySocket';

const CONCURRENT_PROBE_COUNT = 16;
const PROBE_TIMEOUT_MS = 1000;

/** Creates one scan that probes candidates a few at a time and reports those that send `hello`. */
export function createGatewayScan({ clock, createWebSocket, onGatewayFound }) {
  const probeFinishCallbacks = new Set();
  let isCanceled = false;

  function probeCandidate({ host, port }) {
    return new Promise((resolve) => {
      const socket = openGatewaySocket({
        createWebSocket,
        host,
        port,
        onClose: finishProbe,
        onFrame(frame) {
          if (frame?.type !== 'hello') return;
          finishProbe();
          onGatewayFound({ host, port }, frame);
        },
      });
      const timer = clock.setTimeout(finishProbe, PROBE_TIMEOUT_MS);
      probeFinishCallbacks.add(finishProbe);

      function finishProbe() {
        clock.clearTimeout(timer);
        probeFinishCallbacks.delete(finishProbe);
        socket.close();
        resolve();
      }
    });
  }

  async function probeCandidates(candidates) {
    const uniqueCandidates = new Map(
      candidates.map((entry) => [`${entry.host}:${entry.port}`, entry]),
    );
    const queue = Array.from(uniqueCandidates.values());
    async function drainQueue() {
      while (queue.length > 0 && !isCanceled) await probeCandidate(queue.shift());
    }
    await Promise.all(Array.from({ length: CONCURRENT_PROBE_COUNT }, drainQueue));
  }

  function cancel() {
    isCanceled = true;
    Array.from(probeFinishCallbacks).forEach((finishProbe) => finishProbe());
  }

  return { probeCandidates, cancel };
}

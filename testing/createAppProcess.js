/** Creates the clock and sockets of one run of the app, which a test can stall or kill. */
export function createAppProcess({ clock, simulator }) {
  const intervals = new Set();
  const sockets = [];
  let isAlive = true;
  /** During a stall: the timer and message callbacks that wait, by timer or message. */
  let backlog = null;

  function dispatchCallback(key, callback) {
    if (backlog !== null) backlog.set(key, callback);
    else if (isAlive) callback();
  }

  function cancelTimer(timer) {
    backlog?.delete(timer);
    intervals.delete(timer);
    clock.clearTimeout(timer);
  }

  const processClock = {
    ...clock,
    setTimeout(callback, delayMs) {
      const timer = clock.setTimeout(() => dispatchCallback(timer, callback), delayMs);
      return timer;
    },
    setInterval(callback, intervalMs) {
      const timer = clock.setInterval(() => dispatchCallback(timer, callback), intervalMs);
      intervals.add(timer);
      return timer;
    },
    clearTimeout: cancelTimer,
    clearInterval: cancelTimer,
  };

  function createWebSocket(url) {
    sockets.push(simulator.createWebSocket(url));
    return sockets[sockets.length - 1];
  }

  return {
    adapters: { clock: processClock, createWebSocket },

    /** Ends the process without letting it save or send anything. */
    kill() {
      isAlive = false;
      intervals.forEach(cancelTimer);
      for (const socket of sockets) {
        Object.assign(socket, { onopen: null, onmessage: null, onerror: null, onclose: null });
        socket.close();
      }
    },

    /** Blocks the JavaScript thread for `durationMs`, and then runs what has queued up. */
    stall(durationMs) {
      const socket = sockets[sockets.length - 1];
      const { onmessage } = socket;
      socket.onmessage = (event) => dispatchCallback(event, () => socket.onmessage?.(event));
      backlog = new Map();
      clock.advance(durationMs);
      socket.onmessage = onmessage;
      backlog.forEach((callback) => callback());
      backlog = null;
    },
  };
}

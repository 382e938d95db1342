const DEFAULT_EPOCH_MS = Date.UTC(2027, 3, 12, 7, 0, 0);
const MICROTASK_ROUND_COUNT = 50;
const MAX_SETTLE_TIME_MS = 600_000;

async function flushMicrotasks() {
  for (let round = 0; round < MICROTASK_ROUND_COUNT; round += 1) await undefined;
}

/** Creates a clock whose time moves only when the caller advances it. */
export function createSimulatedClock({ epochMs = DEFAULT_EPOCH_MS } = {}) {
  let nowMs = 0;
  let epochOffsetMs = epochMs;
  /** Pending timers, the next one last. */
  const timers = [];

  function scheduleTimer(timer, delayMs) {
    timer.dueMs = nowMs + delayMs;
    let index = timers.length;
    while (index > 0 && timers[index - 1].dueMs <= timer.dueMs) index -= 1;
    timers.splice(index, 0, timer);
    return timer;
  }

  function cancelTimer(timer) {
    const index = timers.lastIndexOf(timer);
    if (index >= 0) timers.splice(index, 1);
  }

  function runNextTimer(endMs) {
    if (timers.length === 0 || timers[timers.length - 1].dueMs > endMs) return false;
    const timer = timers.pop();
    nowMs = timer.dueMs;
    if (timer.intervalMs !== null) scheduleTimer(timer, timer.intervalMs);
    timer.callback();
    return true;
  }

  return {
    getMonotonicMs: () => nowMs,
    getEpochMs: () => Math.round(epochOffsetMs + nowMs),
    setTimeout: (callback, delayMs = 0) =>
      scheduleTimer({ callback, intervalMs: null }, Math.max(0, delayMs)),
    setInterval: (callback, intervalMs) => scheduleTimer({ callback, intervalMs }, intervalMs),
    clearTimeout: cancelTimer,
    clearInterval: cancelTimer,

    /** Sets the wall clock, as a user can; monotonic time is unaffected. */
    setEpochMs(value) {
      epochOffsetMs = value - nowMs;
    },

    /** Runs every timer due within `durationMs`; promise callbacks do not run in between. */
    advance(durationMs) {
      const endMs = nowMs + durationMs;
      while (runNextTimer(endMs));
      nowMs = endMs;
    },

    /** Advances in steps of `stepMs` and runs promise callbacks between the steps. */
    async advanceAsync(durationMs, stepMs = 10) {
      const endMs = nowMs + durationMs;
      await flushMicrotasks();
      do {
        this.advance(Math.min(stepMs, endMs - nowMs));
        await flushMicrotasks();
      } while (nowMs < endMs);
    },

    /** Advances until `predicate()` is true, and throws after `timeoutMs` of simulated time. */
    async advanceUntil(predicate, timeoutMs = 60_000) {
      const endMs = nowMs + timeoutMs;
      await flushMicrotasks();
      while (!predicate()) {
        if (nowMs >= endMs) throw new Error(`Predicate still false after timeoutMs=${timeoutMs}`);
        await this.advanceAsync(10);
      }
    },

    /** Advances until `promise` settles, and returns it. */
    async advanceUntilSettled(promise) {
      let isSettled = false;
      const markSettled = () => {
        isSettled = true;
      };
      promise.then(markSettled, markSettled);
      await this.advanceUntil(() => isSettled, MAX_SETTLE_TIME_MS);
      return promise;
    },
  };
}

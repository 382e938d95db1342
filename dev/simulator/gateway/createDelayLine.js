/** Creates a queue that delivers values after `getDelayMs()`, in order even when the delay changes. */
export function createDelayLine({ clock, getDelayMs, deliver }) {
  let entries = [];
  let timer = null;

  function scheduleNextEntry() {
    if (timer !== null || entries.length === 0) return;
    const { dueAtMs } = entries[0];
    timer = clock.setTimeout(
      () => deliverEntries(Math.max(dueAtMs, clock.getMonotonicMs())),
      Math.max(0, dueAtMs - clock.getMonotonicMs()),
    );
  }

  function deliverEntries(nowMs) {
    timer = null;
    while (entries.length > 0 && entries[0].dueAtMs <= nowMs) deliver(entries.shift().value);
    scheduleNextEntry();
  }

  return {
    push(value) {
      const delayMs = getDelayMs(value);
      if (delayMs === 0 && entries.length === 0) {
        deliver(value);
        return;
      }
      entries.push({ value, dueAtMs: clock.getMonotonicMs() + delayMs });
      scheduleNextEntry();
    },
    clear() {
      clock.clearTimeout(timer);
      timer = null;
      entries = [];
    },
  };
}

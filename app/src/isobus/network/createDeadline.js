/**
 * Creates a timeout that is cheap to restart on every frame: a restart only moves the deadline,
 * and the one platform timer re-arms itself when it fires early.
 */
export function createDeadline(clock, onExpired) {
  let deadlineMs = 0;
  let timerDueMs = 0;
  let timer = null;

  function armTimer(nowMs) {
    timerDueMs = deadlineMs;
    timer = clock.setTimeout(handleTimer, deadlineMs - nowMs);
  }

  function handleTimer() {
    timer = null;
    if (deadlineMs > timerDueMs && deadlineMs > clock.getMonotonicMs()) {
      armTimer(clock.getMonotonicMs());
    } else {
      onExpired();
    }
  }

  function cancel() {
    if (timer !== null) clock.clearTimeout(timer);
    timer = null;
  }

  function restart(timeoutMs) {
    const nowMs = clock.getMonotonicMs();
    deadlineMs = nowMs + timeoutMs;
    if (timer !== null && timerDueMs <= deadlineMs) return;
    cancel();
    armTimer(nowMs);
  }

  return { restart, cancel };
}

import { createDeadline } from '../../network/createDeadline';

const MAX_QUEUE_LENGTH = 4096;
/** The share of the thread that one working set's messages get over time. */
const MAX_THREAD_SHARE = 0.2;
/** Work that may run at once, before the share applies. */
const BURST_DURATION_MS = 20;
/** A client waits 1.5 s for a response. */
const MAX_PAUSE_MS = 1000;

/**
 * Passes one working set's messages to `handleMessage` in order. They wait while `isBlocked()`, and
 * after expensive ones, so that a flood of macros cannot starve section control or other clients.
 */
export function createMessageQueue(
  { clock, runAction, display, macroBudget },
  { handleMessage, isBlocked },
) {
  const pauseDeadline = createDeadline(clock, processMessages);
  const creditMs = BURST_DURATION_MS / MAX_THREAD_SHARE;
  let messages = [];
  /** The time by which the work done so far is within the share. */
  let balancedAtMs = -Infinity;

  function handleNextMessage() {
    macroBudget.reset();
    handleMessage(messages.shift());
    // Show and hide macros run here, and count as this message's work.
    display.refresh();
  }

  function processMessages() {
    while (messages.length > 0 && !isBlocked()) {
      const startMs = clock.getMonotonicMs();
      const pauseMs = balancedAtMs - creditMs - startMs;
      if (pauseMs > 0) {
        pauseDeadline.restart(pauseMs);
        return;
      }
      runAction(handleNextMessage);
      const endMs = clock.getMonotonicMs();
      balancedAtMs = Math.min(
        Math.max(balancedAtMs, startMs) + (endMs - startMs) / MAX_THREAD_SHARE,
        endMs + creditMs + MAX_PAUSE_MS,
      );
    }
  }

  return {
    /** Goes on after `isBlocked()` has become false. */
    processMessages,

    addMessage(message) {
      if (messages.length < MAX_QUEUE_LENGTH) messages.push(message);
      processMessages();
    },

    dropMessages() {
      pauseDeadline.cancel();
      messages = [];
    },
  };
}

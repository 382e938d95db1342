import { withTimeout } from '../../domain/time/withTimeout';

/** Runs `sendRequest(signal)`; after `timeoutMs` it aborts the signal and rejects. */
export function runAbortable(clock, timeoutMs, sendRequest) {
  const controller = new AbortController();
  return withTimeout(clock, sendRequest(controller.signal), timeoutMs, () => {
    controller.abort();
    return new Error(`No response within timeoutMs=${timeoutMs}`);
  });
}

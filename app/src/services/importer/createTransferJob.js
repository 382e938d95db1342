import { createTimeSlicer } from '../../domain/time/createTimeSlicer';

/** Nothing is being switched while a transfer runs, and on a phone each yield costs a frame. */
const SLICE_MS = 80;

/**
 * Creates the `{slicer, cancel}` of one import or export. Its slicer also waits for as long as the
 * master switch is on, and reports that through `onWaitingChange(isWaiting)`.
 */
export function createTransferJob({ clock, control, onWaitingChange }) {
  const controller = new AbortController();
  const { signal } = controller;
  const timeSlicer = createTimeSlicer(clock, { signal, sliceMs: SLICE_MS });
  const mustWait = () => control.store.getState().isMasterOn && !signal.aborted;

  function waitForMasterOff() {
    return new Promise((resolve) => {
      const unsubscribe = control.store.subscribe(resumeIfAllowed);
      signal.addEventListener('abort', resumeIfAllowed);
      function resumeIfAllowed() {
        if (mustWait()) return;
        unsubscribe();
        signal.removeEventListener('abort', resumeIfAllowed);
        resolve();
      }
    });
  }

  async function yieldIfDue() {
    if (mustWait()) {
      onWaitingChange(true);
      await waitForMasterOff();
      onWaitingChange(false);
    }
    await timeSlicer.yieldIfDue();
  }

  return {
    slicer: { isDue: timeSlicer.isDue, yieldIfDue },
    /** For an open transaction, which must not wait because other saves queue behind it. */
    uninterruptedSlicer: timeSlicer,
    cancel: () => controller.abort(),
  };
}

import { createTimeSlicer } from '../../domain/time/createTimeSlicer';
import { waitForMasterOff } from '../control/waitForMasterOff';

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

  async function yieldIfDue() {
    if (mustWait()) {
      onWaitingChange(true);
      await waitForMasterOff(control, signal);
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

import { createDeadline } from '../../network/createDeadline';
import { NOT_AVAILABLE } from '../../network/frameData';
import { GLOBAL_ADDRESS } from '../../network/pgn';
import { FunctionCode } from '../functionCode';
import { toUint16Bytes } from '../messageBytes';

const STATUS_INTERVAL_MS = 1000;
const MIN_STATUS_INTERVAL_MS = 200;
const NOT_BUSY = { busyBits: 0, functionCode: NOT_AVAILABLE };

/** Broadcasts VT Status every second and on a change, at most five times a second. */
export function createStatusBroadcast(terminal) {
  const { clock, network } = terminal;
  const deadline = createDeadline(clock, sendStatus);
  let lastSent = null;

  function createStatus() {
    const { workingSet, maskId, softKeyMaskId } = terminal.display.getDisplayed();
    const { busyBits, functionCode } =
      terminal.workingSets.list().find(({ operation }) => operation)?.operation ?? NOT_BUSY;
    const address = (workingSet && network.getAddress(workingSet.name)) ?? GLOBAL_ADDRESS;
    return [
      FunctionCode.VT_STATUS,
      address,
      ...toUint16Bytes(maskId),
      ...toUint16Bytes(softKeyMaskId),
      busyBits,
      functionCode,
    ];
  }

  function sendStatus() {
    lastSent = { status: createStatus(), timeMs: clock.getMonotonicMs() };
    deadline.restart(STATUS_INTERVAL_MS);
    terminal.sendMessage(GLOBAL_ADDRESS, lastSent.status);
  }

  return {
    start: sendStatus,

    stop() {
      deadline.cancel();
      lastSent = null;
    },

    sendIfChanged() {
      if (!lastSent || createStatus().every((byte, index) => byte === lastSent.status[index]))
        return;
      const delayMs = lastSent.timeMs + MIN_STATUS_INTERVAL_MS - clock.getMonotonicMs();
      if (delayMs > 0) deadline.restart(delayMs);
      else sendStatus();
    },
  };
}

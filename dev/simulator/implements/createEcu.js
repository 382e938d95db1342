import { createNetwork } from '@drawbar/app/src/isobus/network/createNetwork';
import { Pgn } from '@drawbar/app/src/isobus/network/pgn';

import { createTaskControllerClient } from '../isobus/createTaskControllerClient';
import { createVirtualTerminalClient } from '../isobus/createVirtualTerminalClient';

const RESTART_DURATION_MS = 1000;
const MAX_LOG_LENGTH = 500;
const STOP_STATE_MASK = 0b11;
const STOP_STATE = 0;

function appendToLog(log, entry) {
  log.push(entry);
  if (log.length > MAX_LOG_LENGTH) log.shift();
}

/**
 * Creates an implement's control unit: one control function with a VT client if `poolParts` is
 * given and a TC client if `descriptor` is. It starts switched off.
 */
export function createEcu({ clock, bus, name, preferredAddress, poolParts, descriptor, handlers }) {
  const eventLog = [];
  const protocolErrors = [];
  let session = null;
  let restartTimer = null;

  function handleEvent(event) {
    appendToLog(eventLog, { timeMs: clock.getMonotonicMs(), ...event });
    handlers.onOperatorEvent?.(event);
  }

  function powerOn() {
    const port = bus.addPort((frame) => network.receiveFrame(frame));
    const network = createNetwork({
      clock,
      sendFrame: port.sendFrame,
      onProtocolError: (error) => appendToLog(protocolErrors, error),
    });
    network.addFrameListener(Pgn.SHORTCUT_BUTTON, ({ data }) =>
      handlers.onStopChange?.((data[7] & STOP_STATE_MASK) === STOP_STATE),
    );
    const controlFunction = network.addControlFunction({ name, preferredAddress });
    const dependencies = { clock, controlFunction };
    session = {
      port,
      network,
      controlFunction,
      virtualTerminal:
        poolParts &&
        createVirtualTerminalClient({ ...dependencies, poolParts, onEvent: handleEvent }),
      taskController:
        descriptor && createTaskControllerClient({ ...dependencies, ...handlers, descriptor }),
    };
    network.start();
  }

  function powerOff() {
    clock.clearTimeout(restartTimer);
    session?.virtualTerminal?.dispose();
    session?.taskController?.dispose();
    session?.network.stop();
    session?.port.close();
    session = null;
    handlers.onPowerOff?.();
  }

  return {
    powerOn,
    powerOff,
    /** Switches off, and on again after `offDurationMs`. */
    restart(offDurationMs = RESTART_DURATION_MS) {
      powerOff();
      restartTimer = clock.setTimeout(powerOn, offDurationMs);
    },
    /** Queues any VT command, given as its bytes, behind the implement's own. */
    sendVirtualTerminalCommand(bytes) {
      if (!session?.virtualTerminal) throw new RangeError(`ECU ${name} has no running VT client`);
      session.virtualTerminal.sendCommand(Uint8Array.from(bytes));
    },
    getVirtualTerminalClient: () => session?.virtualTerminal ?? null,
    reportMeasurements: () => session?.taskController?.reportMeasurements(),
    listVirtualTerminalEvents: () => [...eventLog],
    listProtocolErrors: () => [...protocolErrors],
    getState: () => ({
      name,
      isPowered: session !== null,
      address: session?.controlFunction.getAddress() ?? null,
      virtualTerminal: session?.virtualTerminal?.getState() ?? null,
      taskController: session?.taskController?.getState() ?? null,
    }),
  };
}

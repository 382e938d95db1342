import { createDeadline } from '../network/createDeadline';
import { NOT_AVAILABLE } from '../network/frameData';
import { FunctionCode } from '../network/isoName';
import { GLOBAL_ADDRESS, Pgn } from '../network/pgn';
import { ClientState, createClientConnection } from './createClientConnection';
import { MessageCode } from './processDataMessages';

const PREFERRED_ADDRESS = 247;
const STATUS_INTERVAL_MS = 2000;
const MIN_STATUS_INTERVAL_MS = 200;
const STATUS_PRIORITY = 3;
const TASK_ACTIVE_BIT = 0x01;

/**
 * Creates the ISO 11783-10 task controller server. `onChange` is called when a client's state,
 * profile or manual mode may have changed.
 */
export function createTaskControllerServer(options) {
  const { clock, network } = options;
  const controlFunction = network.addTerminalFunction({
    functionCode: FunctionCode.TASK_CONTROLLER,
    preferredAddress: PREFERRED_ADDRESS,
  });
  const clients = new Map();
  const statusDeadline = createDeadline(clock, sendStatus);
  let isTaskActive = false;
  let wasTaskActiveInStatus = false;
  let statusSentAtMs = -Infinity;

  function sendStatus() {
    const header = [MessageCode.STATUS, NOT_AVAILABLE, NOT_AVAILABLE, NOT_AVAILABLE];
    // Bytes 6 and 7 are zero when idle: some clients take any other value for a busy server.
    const data = [...header, isTaskActive ? TASK_ACTIVE_BIT : 0, 0, 0];
    controlFunction.sendMessage({
      pgn: Pgn.PROCESS_DATA,
      dst: GLOBAL_ADDRESS,
      priority: STATUS_PRIORITY,
      data,
    });
    statusSentAtMs = clock.getMonotonicMs();
    statusDeadline.restart(STATUS_INTERVAL_MS);
    if (isTaskActive === wasTaskActiveInStatus) return;

    // Clients discard their subscriptions when the task-active bit changes.
    wasTaskActiveInStatus = isTaskActive;
    for (const { state, session } of clients.values()) {
      if (state !== ClientState.READY) continue;
      if (isTaskActive) session.enableAutomaticControl();
      session.resubscribe();
    }
  }

  function receiveMessage({ pgn, dst, sourceName, data }) {
    if (pgn !== Pgn.PROCESS_DATA || dst === GLOBAL_ADDRESS) return;
    if (!clients.has(sourceName)) {
      clients.set(
        sourceName,
        createClientConnection({ ...options, controlFunction, name: sourceName }),
      );
    }
    clients.get(sourceName).receiveData(data);
  }

  function suspend() {
    statusDeadline.cancel();
    clients.forEach((client) => client.suspend());
  }

  controlFunction.events.on('message', receiveMessage);
  controlFunction.events.on('transferProgress', ({ sourceName }) =>
    clients.get(sourceName)?.recordActivity(),
  );
  controlFunction.events.on('released', suspend);
  controlFunction.events.on('claimed', () => {
    clients.forEach((client) => client.resume());
    sendStatus();
  });

  return {
    controlFunction,
    dispose: suspend,
    listClients: () => Array.from(clients.values()),

    removeClient(name) {
      clients.get(name)?.suspend();
      clients.delete(name);
    },

    setTaskActive(isActive) {
      if (isActive === isTaskActive) return;
      isTaskActive = isActive;
      if (controlFunction.getAddress() === null) return;
      const remainingMs = statusSentAtMs + MIN_STATUS_INTERVAL_MS - clock.getMonotonicMs();
      if (remainingMs > 0) statusDeadline.restart(remainingMs);
      else sendStatus();
    },
  };
}

import { encodeHex } from '@drawbar/app/src/isobus/network/hex';
import { Pgn } from '@drawbar/app/src/isobus/network/pgn';
import { FunctionCode } from '@drawbar/app/src/isobus/virtualTerminal/functionCode';

import { createServerLink } from './createServerLink';
import {
  NOT_AVAILABLE,
  computeLabel,
  createMessage,
  hasLabelAt,
  readUint16,
  toUint32,
} from './messageBytes';
import { createEventResponse, decodeOperatorEvent } from './virtualTerminalMessages';

const CLIENT_VERSION = 5;
const STATUS_TIMEOUT_MS = 3000;
const MAINTENANCE_INTERVAL_MS = 1000;
const COMMAND_TIMEOUT_MS = 1500;
const VERSION_ERROR_OFFSET = 5;

function createRequest(functionCode, payload, responseCode = functionCode) {
  return { data: createMessage(functionCode, payload), responseCode };
}

function hasVersionLabel(response, label) {
  const offsets = Array.from({ length: response[1] }, (_, index) => 2 + index * label.length);
  return offsets.some((offset) => hasLabelAt(response, offset, label));
}

/**
 * Creates a version 5 VT client. It loads its stored pool, or uploads `poolParts` (one transfer
 * each) and stores them, and then sends one command at a time.
 */
export function createVirtualTerminalClient({ clock, controlFunction, poolParts, onEvent }) {
  const label = computeLabel(poolParts.flatMap(computeLabel));
  const status = { connection: 'waiting', poolSource: null, poolError: null };
  /** By key: the commands that the VT has not been sent yet, and the last one sent as hex. */
  const pendingCommands = new Map();
  const sentCommands = new Map();
  let activeCommand = null;
  let commandTimer = null;

  function* loadStoredPool() {
    const versions = yield createRequest(
      FunctionCode.GET_VERSIONS,
      [],
      FunctionCode.GET_VERSIONS_RESPONSE,
    );
    if (!hasVersionLabel(versions, label)) return false;
    const response = yield createRequest(FunctionCode.LOAD_VERSION, label);
    return response[VERSION_ERROR_OFFSET] === 0;
  }

  function* uploadPool() {
    for (const part of poolParts) {
      link.sendMessage(createMessage(FunctionCode.OBJECT_POOL_TRANSFER, part), {
        onComplete: (isSent) => isSent || link.close(),
      });
    }
    const response = yield createRequest(FunctionCode.END_OF_OBJECT_POOL);
    if (response[1] !== 0) {
      status.poolError = { parentId: readUint16(response, 2), objectId: readUint16(response, 4) };
      return;
    }
    yield createRequest(FunctionCode.STORE_VERSION, label);
  }

  function* connect() {
    Object.assign(status, { connection: 'connecting', poolError: null });
    const byteCount = poolParts.reduce((sum, part) => sum + part.length, 0);
    const memory = yield createRequest(FunctionCode.GET_MEMORY, [
      NOT_AVAILABLE,
      ...toUint32(byteCount),
    ]);
    if (memory[2] !== 0) {
      status.connection = 'failed';
      return;
    }
    yield createRequest(FunctionCode.GET_NUMBER_OF_SOFT_KEYS);
    yield createRequest(FunctionCode.GET_TEXT_FONT_DATA);
    yield createRequest(FunctionCode.GET_HARDWARE);
    status.poolSource = (yield* loadStoredPool()) ? 'stored' : 'uploaded';
    if (status.poolSource === 'uploaded') yield* uploadPool();
    status.connection = status.poolError ? 'failed' : 'connected';
    sendNextCommand();
  }

  function finishCommand() {
    clock.clearTimeout(commandTimer);
    activeCommand = null;
    sendNextCommand();
  }

  function sendNextCommand() {
    if (activeCommand || pendingCommands.size === 0 || status.connection !== 'connected') return;
    const [key, data] = pendingCommands.entries().next().value;
    pendingCommands.delete(key);
    if (typeof key !== 'symbol') sentCommands.set(key, encodeHex(data));
    activeCommand = data;
    commandTimer = clock.setTimeout(() => {
      sentCommands.delete(key);
      finishCommand();
    }, COMMAND_TIMEOUT_MS);
    link.sendMessage(data);
  }

  function handleMessage(data) {
    if (data[0] === activeCommand?.[0]) {
      finishCommand();
      return;
    }
    const event = decodeOperatorEvent(data);
    if (!event) return;
    link.sendMessage(createEventResponse(data));
    onEvent(event);
  }

  const link = createServerLink({
    clock,
    controlFunction,
    serverPgn: Pgn.VT_TO_ECU,
    clientPgn: Pgn.ECU_TO_VT,
    statusTimeoutMs: STATUS_TIMEOUT_MS,
    heartbeatIntervalMs: MAINTENANCE_INTERVAL_MS,
    createHeartbeat: ({ isFirst }) =>
      createMessage(FunctionCode.WORKING_SET_MAINTENANCE, [Number(isFirst), CLIENT_VERSION]),
    connect,
    onMessage: handleMessage,
    onClose() {
      status.connection = 'waiting';
      sentCommands.clear();
      finishCommand();
    },
  });

  return {
    /** Queues `data` unless it repeats the last command sent under `key`, which it supersedes. */
    setCommand(key, data) {
      if (sentCommands.get(key) === encodeHex(data)) pendingCommands.delete(key);
      else pendingCommands.set(key, data);
      sendNextCommand();
    },
    sendCommand(data) {
      pendingCommands.set(Symbol('one-off command'), data);
      sendNextCommand();
    },
    /** Makes the next command under `key` be sent even when it repeats the last one. */
    invalidateCommand: (key) => sentCommands.delete(key),
    isConnected: () => status.connection === 'connected',
    getState: () => ({ ...status }),
    dispose: link.dispose,
  };
}

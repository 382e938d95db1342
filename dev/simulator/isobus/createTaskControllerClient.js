import { Pgn } from '@drawbar/app/src/isobus/network/pgn';

import { createProcessDataServer } from './createProcessDataServer';
import { createServerLink } from './createServerLink';
import { NOT_AVAILABLE, createMessage, hasLabelAt, toUint32 } from './messageBytes';

const STATUS_TIMEOUT_MS = 6000;
const CLIENT_TASK_INTERVAL_MS = 2000;
const TASK_ACTIVE_OFFSET = 4;
/** Documentation, TC-GEO with position-based control, and section control. */
const CLIENT_OPTIONS = 0x15;

const Message = {
  REQUEST_VERSION: 0x00,
  VERSION: 0x10,
  REQUEST_STRUCTURE_LABEL: 0x01,
  REQUEST_LOCALIZATION_LABEL: 0x21,
  REQUEST_TRANSFER: 0x41,
  TRANSFER: 0x61,
  ACTIVATE: 0x81,
  DELETE: 0xa1,
  STATUS: 0xfe,
  CLIENT_TASK: 0xff,
};
/** Every response's first byte is its request's plus this. */
const RESPONSE_OFFSET = 0x10;

function createRequest(code, payload) {
  return { data: createMessage(code, payload), responseCode: code + RESPONSE_OFFSET };
}

/**
 * Creates a TC client. `descriptor` is `{bytes, version, structureLabel, localizationLabel,
 * boomCount, sectionCount, channelCount, variables}`. Like AgIsoStack++, the client drops its
 * subscriptions whenever the task-active bit changes.
 */
export function createTaskControllerClient({
  clock,
  controlFunction,
  descriptor,
  getDistanceM,
  onDisconnect,
}) {
  const status = { connection: 'waiting', poolSource: null, isTaskActive: false };
  const processData = createProcessDataServer({
    clock,
    variables: descriptor.variables,
    getDistanceM,
    sendMessage: (data) => link.sendMessage(data),
  });

  function* checkStoredDescriptor() {
    const structure = yield createRequest(Message.REQUEST_STRUCTURE_LABEL);
    if (hasLabelAt(structure, 1, descriptor.structureLabel)) {
      const localization = yield createRequest(Message.REQUEST_LOCALIZATION_LABEL);
      return hasLabelAt(localization, 1, descriptor.localizationLabel);
    }
    if (structure.subarray(1).some((byte) => byte !== NOT_AVAILABLE)) {
      yield createRequest(Message.DELETE);
    }
    return false;
  }

  function* uploadDescriptor() {
    const { bytes } = descriptor;
    const permission = yield createRequest(Message.REQUEST_TRANSFER, toUint32(bytes.length));
    if (permission[1] !== 0) return false;
    const response = yield createRequest(Message.TRANSFER, bytes);
    return response[1] === 0;
  }

  function* connect() {
    status.connection = 'connecting';
    yield createRequest(Message.REQUEST_VERSION);
    const isStored = yield* checkStoredDescriptor();
    status.poolSource = isStored ? 'stored' : 'uploaded';
    const isTransferred = isStored || (yield* uploadDescriptor());
    const isActive = isTransferred && (yield createRequest(Message.ACTIVATE))[1] === 0;
    status.connection = isActive ? 'connected' : 'failed';
  }

  function sendVersion() {
    const { version, boomCount, sectionCount, channelCount } = descriptor;
    const capabilities = [CLIENT_OPTIONS, 0, boomCount, sectionCount, channelCount];
    link.sendMessage(createMessage(Message.VERSION, [version, NOT_AVAILABLE, ...capabilities]));
  }

  function setTaskActive(isTaskActive) {
    if (isTaskActive === status.isTaskActive) return;
    status.isTaskActive = isTaskActive;
    processData.clearSubscriptions();
  }

  function handleMessage(data) {
    if (data[0] === Message.STATUS) setTaskActive((data[TASK_ACTIVE_OFFSET] & 1) === 1);
    else if (data[0] === Message.REQUEST_VERSION) sendVersion();
    else if (status.connection === 'connected') processData.handleMessage(data);
  }

  const link = createServerLink({
    clock,
    controlFunction,
    serverPgn: Pgn.PROCESS_DATA,
    clientPgn: Pgn.PROCESS_DATA,
    statusTimeoutMs: STATUS_TIMEOUT_MS,
    heartbeatIntervalMs: CLIENT_TASK_INTERVAL_MS,
    createHeartbeat: () =>
      createMessage(Message.CLIENT_TASK, [
        ...[NOT_AVAILABLE, NOT_AVAILABLE, NOT_AVAILABLE],
        ...toUint32(Number(status.isTaskActive)),
      ]),
    connect,
    onMessage: handleMessage,
    onClose() {
      status.connection = 'waiting';
      processData.clearSubscriptions();
      setTaskActive(false);
      onDisconnect();
    },
  });

  return {
    reportMeasurements: processData.reportMeasurements,
    getState: () => ({ ...status, subscriptionCount: processData.getSubscriptionCount() }),
    dispose: link.dispose,
  };
}

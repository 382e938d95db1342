import { Ddi, Property, Trigger } from './dataDictionary';
import {
  NOT_AVAILABLE,
  createMessage,
  readInt32,
  readUint16,
  toUint16,
  toUint32,
} from './messageBytes';

const Command = {
  REQUEST: 2,
  VALUE: 3,
  TIME_INTERVAL: 4,
  DISTANCE_INTERVAL: 5,
  MINIMUM_THRESHOLD: 6,
  MAXIMUM_THRESHOLD: 7,
  CHANGE_THRESHOLD: 8,
  SET_AND_ACKNOWLEDGE: 10,
  ACKNOWLEDGE: 13,
};
const ErrorBit = { NONE: 0, UNSUPPORTED_DDI: 0x04, UNSUPPORTED_TRIGGER: 0x08, NOT_SETTABLE: 0x10 };
const MEASUREMENTS = {
  [Command.TIME_INTERVAL]: { trigger: Trigger.TIME, key: 'intervalMs' },
  [Command.DISTANCE_INTERVAL]: { trigger: Trigger.DISTANCE, key: 'intervalMm' },
  [Command.MINIMUM_THRESHOLD]: { trigger: Trigger.THRESHOLD, key: 'minValue' },
  [Command.MAXIMUM_THRESHOLD]: { trigger: Trigger.THRESHOLD, key: 'maxValue' },
  [Command.CHANGE_THRESHOLD]: { trigger: Trigger.CHANGE, key: 'changeThreshold' },
};

const getKey = ({ elementNumber, ddi }) => elementNumber * 0x10000 + ddi;

function encodeProcessData(command, { elementNumber, ddi }, payload) {
  return createMessage(command | ((elementNumber & 0x0f) << 4), [
    elementNumber >> 4,
    ...toUint16(ddi),
    ...payload,
  ]);
}

function isReportDue(subscription, sample) {
  const { intervalMs, intervalMm, changeThreshold, minValue, maxValue, lastSample } = subscription;
  if (sample.value < minValue || sample.value > maxValue) return false;
  return (
    !lastSample ||
    (intervalMs > 0 && sample.timeMs - lastSample.timeMs >= intervalMs) ||
    (intervalMm > 0 && sample.distanceMm - lastSample.distanceMm >= intervalMm) ||
    (changeThreshold > 0 && Math.abs(sample.value - lastSample.value) >= changeThreshold)
  );
}

/**
 * Answers a TC's requests, value commands and measurement commands. Each of `variables` is
 * `{elementNumber, ddi, properties, triggers, readValue(), writeValue(value)}`.
 */
export function createProcessDataServer({ clock, variables, getDistanceM, sendMessage }) {
  const variablesByKey = new Map(variables.map((variable) => [getKey(variable), variable]));
  const subscriptions = new Map();

  const readValue = (variable) => Math.round(variable.readValue()) | 0;

  function sendValue(variable, value = readValue(variable)) {
    sendMessage(encodeProcessData(Command.VALUE, variable, toUint32(value)));
  }

  function sendAcknowledgement(address, command, errorBits) {
    sendMessage(
      encodeProcessData(Command.ACKNOWLEDGE, address, [errorBits, (NOT_AVAILABLE << 4) | command]),
    );
  }

  function reportMeasurements() {
    const timeMs = clock.getMonotonicMs();
    const distanceMm = getDistanceM() * 1000;
    subscriptions.forEach((subscription, variable) => {
      const sample = { value: readValue(variable), timeMs, distanceMm };
      if (!isReportDue(subscription, sample)) return;
      subscription.lastSample = sample;
      sendValue(variable, sample.value);
    });
  }

  function writeValue(variable, command, value) {
    const isSettable = (variable.properties & Property.SETTABLE) !== 0;
    if (isSettable) variable.writeValue(value);
    if (isSettable && command === Command.VALUE) return;
    sendAcknowledgement(variable, command, isSettable ? ErrorBit.NONE : ErrorBit.NOT_SETTABLE);
  }

  function subscribe(variable, command, value) {
    const { trigger, key } = MEASUREMENTS[command];
    if (!(variable.triggers & trigger)) {
      sendAcknowledgement(variable, command, ErrorBit.UNSUPPORTED_TRIGGER);
      return;
    }
    subscriptions.set(variable, { ...subscriptions.get(variable), [key]: value, lastSample: null });
    sendAcknowledgement(variable, command, ErrorBit.NONE);
  }

  function handleMessage(data) {
    const command = data[0] & 0x0f;
    if (command < Command.REQUEST || command > Command.SET_AND_ACKNOWLEDGE) return;
    const address = { elementNumber: (data[0] >> 4) | (data[1] << 4), ddi: readUint16(data, 2) };
    const variable = variablesByKey.get(getKey(address));
    if (!variable) {
      sendAcknowledgement(address, command, ErrorBit.UNSUPPORTED_DDI);
    } else if (address.ddi === Ddi.REQUEST_DEFAULT_PROCESS_DATA) {
      const defaultSet = variables.filter(({ properties }) => properties & Property.DEFAULT_SET);
      defaultSet.forEach((member) => sendValue(member));
    } else if (command === Command.REQUEST) {
      sendValue(variable);
    } else if (MEASUREMENTS[command]) {
      subscribe(variable, command, readInt32(data, 4));
    } else if (command === Command.VALUE || command === Command.SET_AND_ACKNOWLEDGE) {
      writeValue(variable, command, readInt32(data, 4));
    }
  }

  return {
    handleMessage,
    reportMeasurements,
    clearSubscriptions: () => subscriptions.clear(),
    getSubscriptionCount: () => subscriptions.size,
  };
}

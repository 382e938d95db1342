/** The low nibble of byte 1 of a process data message. */
export const Command = Object.freeze({
  REQUEST_VALUE: 2,
  VALUE: 3,
  MEASURE_BY_TIME: 4,
  MEASURE_ON_CHANGE: 8,
  VALUE_WITH_ACKNOWLEDGEMENT: 10,
  ACKNOWLEDGEMENT: 13,
});
export const COMMAND_MASK = 0x0f;

/** The whole of byte 1, for the messages that have no element number. */
export const MessageCode = Object.freeze({
  REQUEST_VERSION: 0x00,
  VERSION: 0x10,
  REQUEST_STRUCTURE_LABEL: 0x01,
  STRUCTURE_LABEL: 0x11,
  REQUEST_LOCALIZATION_LABEL: 0x21,
  LOCALIZATION_LABEL: 0x31,
  REQUEST_TRANSFER: 0x41,
  REQUEST_TRANSFER_RESPONSE: 0x51,
  TRANSFER: 0x61,
  TRANSFER_RESPONSE: 0x71,
  ACTIVATE: 0x81,
  ACTIVATE_RESPONSE: 0x91,
  DELETE: 0xa1,
  DELETE_RESPONSE: 0xb1,
  CHANGE_DESIGNATOR: 0xc1,
  CHANGE_DESIGNATOR_RESPONSE: 0xd1,
  STATUS: 0xfe,
  CLIENT_TASK: 0xff,
});

export const AcknowledgementError = Object.freeze({ NONE: 0, COMMAND_NOT_SUPPORTED: 0x01 });

/** Encodes a process data message for a variable's element number and DDI. */
export function encodeProcessData(command, { elementNumber, ddi }, value) {
  const data = new Uint8Array(8);
  data[0] = (elementNumber << 4) | command;
  data[1] = elementNumber >> 4;
  data[2] = ddi;
  data[3] = ddi >> 8;
  for (let index = 0; index < 4; index += 1) data[4 + index] = value >> (8 * index);
  return data;
}

/** Decodes a process data message. The value is signed. */
export function decodeProcessData(data) {
  return {
    command: data[0] & COMMAND_MASK,
    elementNumber: (data[0] >> 4) | (data[1] << 4),
    ddi: data[2] | (data[3] << 8),
    value: data[4] | (data[5] << 8) | (data[6] << 16) | (data[7] << 24),
  };
}

/** Encodes the acknowledgement of a decoded process data message. */
export function encodeAcknowledgement(message, errorBits) {
  return encodeProcessData(
    Command.ACKNOWLEDGEMENT,
    message,
    0xfffff000 | (message.command << 8) | errorBits,
  );
}

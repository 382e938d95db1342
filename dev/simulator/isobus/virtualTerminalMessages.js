import { encodeHex } from '@drawbar/app/src/isobus/network/hex';
import { FunctionCode } from '@drawbar/app/src/isobus/virtualTerminal/functionCode';

import {
  NOT_AVAILABLE,
  createMessage,
  readInt32,
  readUint16,
  toLatin1,
  toUint16,
  toUint32,
} from './messageBytes';

const STRING_EVENT_OFFSET = 4;

const decodeActivation = (type) => (data) => ({
  type,
  activationCode: data[1],
  objectId: readUint16(data, 2),
  parentId: readUint16(data, 4),
  keyCode: data[6],
});

const EVENT_DECODERS = {
  [FunctionCode.SOFT_KEY_ACTIVATION]: decodeActivation('softKey'),
  [FunctionCode.BUTTON_ACTIVATION]: decodeActivation('button'),
  [FunctionCode.POINTING_EVENT]: (data) => ({
    type: 'pointing',
    x: readUint16(data, 1),
    y: readUint16(data, 3),
    touchState: data[5],
  }),
  [FunctionCode.VT_SELECT_INPUT_OBJECT]: (data) => ({
    type: 'selectInput',
    objectId: readUint16(data, 1),
    isSelected: data[3] === 1,
    isOpen: (data[4] & 1) === 1,
  }),
  [FunctionCode.VT_ESCAPE]: (data) => ({ type: 'escape', objectId: readUint16(data, 1) }),
  [FunctionCode.VT_CHANGE_NUMERIC_VALUE]: (data) => ({
    type: 'numericValue',
    objectId: readUint16(data, 1),
    value: readInt32(data, 4) >>> 0,
  }),
  [FunctionCode.VT_CHANGE_STRING_VALUE]: (data) => ({
    type: 'stringValue',
    objectId: readUint16(data, 1),
    value: String.fromCharCode(...data.slice(STRING_EVENT_OFFSET, STRING_EVENT_OFFSET + data[3])),
  }),
};

/** Decodes an operator event from the VT, with its bytes as `hex`; null for other messages. */
export function decodeOperatorEvent(data) {
  const decode = EVENT_DECODERS[data[0]];
  return decode ? { ...decode(data), hex: encodeHex(data) } : null;
}

/** Returns the client's response to an operator event: an echo, except for a string value. */
export function createEventResponse(data) {
  if (data[0] !== FunctionCode.VT_CHANGE_STRING_VALUE) return data;
  return createMessage(data[0], [NOT_AVAILABLE, NOT_AVAILABLE, data[1], data[2]]);
}

/** Encodes Change Numeric Value. */
export const encodeChangeNumericValue = (objectId, value) =>
  createMessage(FunctionCode.CHANGE_NUMERIC_VALUE, [
    ...toUint16(objectId),
    NOT_AVAILABLE,
    ...toUint32(Math.max(0, Math.round(value))),
  ]);

/** Encodes Change String Value. */
export const encodeChangeStringValue = (objectId, text) =>
  createMessage(FunctionCode.CHANGE_STRING_VALUE, [
    ...toUint16(objectId),
    ...toUint16(text.length),
    ...toLatin1(text),
  ]);

/** Encodes Hide/Show Object. */
export const encodeHideShow = (objectId, isShown) =>
  createMessage(FunctionCode.HIDE_SHOW_OBJECT, [...toUint16(objectId), Number(isShown)]);

/** Encodes Change Child Position. */
export const encodeChangeChildPosition = (parentId, objectId, { x, y }) =>
  createMessage(FunctionCode.CHANGE_CHILD_POSITION, [parentId, objectId, x, y].flatMap(toUint16));

/** Encodes Change Active Mask. */
export const encodeChangeActiveMask = (workingSetId, maskId) =>
  createMessage(FunctionCode.CHANGE_ACTIVE_MASK, [workingSetId, maskId].flatMap(toUint16));

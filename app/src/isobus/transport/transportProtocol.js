import { encodeInteger, FRAME_BYTE_COUNT, NOT_AVAILABLE } from '../network/frameData';
import { Pgn } from '../network/pgn';

export const PACKET_BYTE_COUNT = 7;
export const MAX_TP_BYTE_COUNT = 1785;
export const MAX_WINDOW_SIZE = 255;
export const TRANSPORT_PRIORITY = 7;

export const ControlByte = Object.freeze({
  TP_REQUEST_TO_SEND: 16,
  TP_CLEAR_TO_SEND: 17,
  TP_END_OF_MESSAGE: 19,
  ETP_REQUEST_TO_SEND: 20,
  ETP_CLEAR_TO_SEND: 21,
  ETP_DATA_PACKET_OFFSET: 22,
  ETP_END_OF_MESSAGE: 23,
  BROADCAST_ANNOUNCE: 32,
  ABORT: 255,
});

export const AbortReason = Object.freeze({
  NO_RESOURCES: 2,
  TIMEOUT: 3,
  UNEXPECTED_DATA_PACKET: 6,
  BAD_SEQUENCE_NUMBER: 7,
  DUPLICATE_SEQUENCE_NUMBER: 8,
  UNEXPECTED_OFFSET: 9,
  OFFSET_EXCEEDS_WINDOW: 11,
  BAD_OFFSET: 12,
  OTHER: 250,
});

export const TimeoutMs = Object.freeze({
  BETWEEN_PACKETS: 750,
  AFTER_CLEAR_TO_SEND: 1250,
  AFTER_WINDOW: 1250,
  AFTER_HOLD: 1050,
});

/** Returns the number of data packets that carry `byteCount` bytes. */
export const countPackets = (byteCount) => Math.ceil(byteCount / PACKET_BYTE_COUNT);

/** Returns the PGN of a session's connection management messages. */
export const getControlPgn = (session) => (session.isExtended ? Pgn.ETP_CONTROL : Pgn.TP_CONTROL);

/** Returns connection management data: five bytes followed by the transferred PGN. */
export function encodeControlData(bytes, pgn) {
  return Uint8Array.from([...bytes, ...encodeInteger(pgn, 3)]);
}

/** Returns the data of a connection abort. */
export function encodeAbort(reason, pgn) {
  const reserved = [NOT_AVAILABLE, NOT_AVAILABLE, NOT_AVAILABLE];
  return encodeControlData([ControlByte.ABORT, reason, ...reserved], pgn);
}

/** Returns bytes 2 to 5 of the messages that state a transfer's size. */
export function encodeTransferSize({ isExtended, data }) {
  if (isExtended) return encodeInteger(data.length, 4);
  return [...encodeInteger(data.length, 2), countPackets(data.length), NOT_AVAILABLE];
}

/** Returns the data packet that carries the seven bytes of `data` at `packetIndex`. */
export function encodePacket(data, packetIndex, sequenceNumber) {
  const packet = new Uint8Array(FRAME_BYTE_COUNT);
  const offset = packetIndex * PACKET_BYTE_COUNT;
  packet[0] = sequenceNumber;
  for (let index = 0; index < PACKET_BYTE_COUNT; index += 1) {
    packet[index + 1] = offset + index < data.length ? data[offset + index] : NOT_AVAILABLE;
  }
  return packet;
}

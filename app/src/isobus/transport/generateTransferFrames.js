import { encodeInteger } from '../network/frameData';
import { Pgn } from '../network/pgn';
import {
  ControlByte,
  countPackets,
  encodeControlData,
  encodePacket,
  encodeTransferSize,
  getControlPgn,
  MAX_TP_BYTE_COUNT,
  MAX_WINDOW_SIZE,
} from './transportProtocol';

/** Generates the sender's frames of a TP or ETP transfer whose receiver grants full windows. */
export function* generateTransferFrames({ pgn, src, dst, data }) {
  const isExtended = data.length > MAX_TP_BYTE_COUNT;
  const packetCount = countPackets(data.length);
  const dataPgn = isExtended ? Pgn.ETP_DATA : Pgn.TP_DATA;
  const createControlFrame = (bytes) => ({
    pgn: getControlPgn({ isExtended }),
    src,
    dst,
    data: encodeControlData(bytes, pgn),
  });

  const request = isExtended ? ControlByte.ETP_REQUEST_TO_SEND : ControlByte.TP_REQUEST_TO_SEND;
  yield createControlFrame([request, ...encodeTransferSize({ isExtended, data })]);
  for (let index = 0; index < packetCount; index += 1) {
    const indexInWindow = index % MAX_WINDOW_SIZE;
    if (isExtended && indexInWindow === 0) {
      const windowSize = Math.min(MAX_WINDOW_SIZE, packetCount - index);
      const offsetBytes = encodeInteger(index, 3);
      yield createControlFrame([ControlByte.ETP_DATA_PACKET_OFFSET, windowSize, ...offsetBytes]);
    }
    yield { pgn: dataPgn, src, dst, data: encodePacket(data, index, indexInWindow + 1) };
  }
}

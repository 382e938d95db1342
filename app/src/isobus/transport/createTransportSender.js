import { createDeadline } from '../network/createDeadline';
import { encodeInteger, FRAME_BYTE_COUNT, readUnsigned } from '../network/frameData';
import { GLOBAL_ADDRESS, Pgn } from '../network/pgn';
import {
  AbortReason,
  ControlByte,
  countPackets,
  encodeAbort,
  encodeControlData,
  encodePacket,
  encodeTransferSize,
  getControlPgn,
  MAX_TP_BYTE_COUNT,
  TimeoutMs,
} from './transportProtocol';

const BROADCAST_INTERVAL_MS = 50;
/** A window is handed over at once, and then waits for its turn on a bus that may be busy. */
const QUEUEING_ALLOWANCE_MS_PER_PACKET = 5;
const MAX_QUEUE_LENGTH = 1024;

/** Creates the sending side of TP, BAM and ETP. Messages to one destination keep their order. */
export function createTransportSender({ clock, sendSingleFrame, sendTransportFrame, onAbort }) {
  /** Destination address → its open transfer, which holds the messages queued behind it. */
  const sessions = new Map();

  function sendControl(session, bytes) {
    sendTransportFrame(getControlPgn(session), session.dst, encodeControlData(bytes, session.pgn));
  }

  function closeSession(session, isSent) {
    session.deadline.cancel();
    sessions.delete(session.dst);
    session.queue.forEach(sendMessage);
    session.onComplete?.(isSent);
  }

  function failSession(session, reason) {
    onAbort({ pgn: session.pgn, dst: session.dst, reason });
    closeSession(session, false);
  }

  function abortSession(session, reason) {
    sendTransportFrame(getControlPgn(session), session.dst, encodeAbort(reason, session.pgn));
    failSession(session, reason);
  }

  function sendBroadcastPacket(session) {
    const { data, packetIndex } = session;
    session.packetIndex += 1;
    sendTransportFrame(Pgn.TP_DATA, session.dst, encodePacket(data, packetIndex, packetIndex + 1));
    if (session.packetIndex === countPackets(data.length)) closeSession(session, true);
    else session.deadline.restart(BROADCAST_INTERVAL_MS);
  }

  function openSession({ pgn, dst, data, onComplete }) {
    const isExtended = data.length > MAX_TP_BYTE_COUNT;
    const isBroadcast = dst === GLOBAL_ADDRESS;
    const session = { pgn, dst, data, onComplete, isExtended, packetIndex: 0, queue: [] };
    session.deadline = createDeadline(clock, () =>
      isBroadcast ? sendBroadcastPacket(session) : abortSession(session, AbortReason.TIMEOUT),
    );
    sessions.set(dst, session);
    session.deadline.restart(isBroadcast ? BROADCAST_INTERVAL_MS : TimeoutMs.AFTER_WINDOW);
    const request = isExtended ? ControlByte.ETP_REQUEST_TO_SEND : ControlByte.TP_REQUEST_TO_SEND;
    const control = isBroadcast ? ControlByte.BROADCAST_ANNOUNCE : request;
    sendControl(session, [control, ...encodeTransferSize(session)]);
  }

  function sendWindow(session, clearToSend) {
    const { isExtended, data, dst } = session;
    if (clearToSend[1] === 0) {
      session.deadline.restart(TimeoutMs.AFTER_HOLD);
      return;
    }
    const firstIndex = readUnsigned(clearToSend, 2, isExtended ? 3 : 1) - 1;
    const windowSize = Math.min(clearToSend[1], countPackets(data.length) - firstIndex);
    if (firstIndex < 0 || windowSize <= 0) {
      abortSession(session, AbortReason.BAD_SEQUENCE_NUMBER);
      return;
    }
    session.deadline.restart(
      TimeoutMs.AFTER_WINDOW + windowSize * QUEUEING_ALLOWANCE_MS_PER_PACKET,
    );
    if (isExtended) {
      const offsetBytes = encodeInteger(firstIndex, 3);
      sendControl(session, [ControlByte.ETP_DATA_PACKET_OFFSET, windowSize, ...offsetBytes]);
    }
    const dataPgn = isExtended ? Pgn.ETP_DATA : Pgn.TP_DATA;
    const packetOffset = isExtended ? firstIndex : 0;
    for (let index = firstIndex; index < firstIndex + windowSize; index += 1) {
      sendTransportFrame(dataPgn, dst, encodePacket(data, index, index + 1 - packetOffset));
    }
  }

  function sendMessage(message) {
    const { dst, data, isUrgent, onComplete } = message;
    const isSingleFrame = data.length <= FRAME_BYTE_COUNT;
    const session = sessions.get(dst);
    if (isSingleFrame && (session === undefined || isUrgent || dst === GLOBAL_ADDRESS)) {
      sendSingleFrame(message);
      onComplete?.(true);
    } else if (dst === GLOBAL_ADDRESS && data.length > MAX_TP_BYTE_COUNT) {
      throw new RangeError(
        `A broadcast of ${data.length} bytes exceeds ${MAX_TP_BYTE_COUNT} bytes`,
      );
    } else if (session === undefined) {
      openSession(message);
    } else if (session.queue.length < MAX_QUEUE_LENGTH) {
      session.queue.push(message);
    } else {
      onComplete?.(false);
    }
  }

  function receiveControlFrame({ pgn, src, dst, data }) {
    const session = sessions.get(src);
    if (session === undefined || dst === GLOBAL_ADDRESS) return;
    if (pgn !== getControlPgn(session) || readUnsigned(data, 5, 3) !== session.pgn) return;
    switch (data[0]) {
      case ControlByte.TP_CLEAR_TO_SEND:
      case ControlByte.ETP_CLEAR_TO_SEND:
        sendWindow(session, data);
        break;
      case ControlByte.TP_END_OF_MESSAGE:
      case ControlByte.ETP_END_OF_MESSAGE:
        closeSession(session, true);
        break;
      case ControlByte.ABORT:
        failSession(session, data[1]);
        break;
    }
  }

  /** Drops the open and queued transfers, to one destination or to all, without a frame. */
  function dropSessions(dst) {
    for (const session of Array.from(sessions.values())) {
      if (dst !== undefined && session.dst !== dst) continue;
      const queuedMessages = session.queue.splice(0);
      closeSession(session, false);
      queuedMessages.forEach((message) => message.onComplete?.(false));
    }
  }

  return { sendMessage, receiveControlFrame, dropSessions };
}

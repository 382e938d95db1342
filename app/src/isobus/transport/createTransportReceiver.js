import { createDeadline } from '../network/createDeadline';
import { encodeInteger, FRAME_BYTE_COUNT, NOT_AVAILABLE, readUnsigned } from '../network/frameData';
import { GLOBAL_ADDRESS, Pgn } from '../network/pgn';
import {
  AbortReason,
  ControlByte,
  countPackets,
  encodeAbort,
  encodeControlData,
  encodeTransferSize,
  getControlPgn,
  MAX_TP_BYTE_COUNT,
  MAX_WINDOW_SIZE,
  PACKET_BYTE_COUNT,
  TimeoutMs,
} from './transportProtocol';

/** The largest transfer accepted, and the most that concurrent transfers may allocate. */
const MAX_TRANSFER_BYTE_COUNT = 16 * 1024 * 1024;
const MAX_BUFFERED_BYTE_COUNT = 4 * MAX_TRANSFER_BYTE_COUNT;

/** One sender may have a BAM, a TP and an ETP transfer open at the same time. */
function getSessionKey({ pgn, src, dst }) {
  if (dst === GLOBAL_ADDRESS) return src;
  return (pgn === Pgn.ETP_DATA || pgn === Pgn.ETP_CONTROL ? 512 : 256) + src;
}

/** Creates the receiving side of TP, BAM and ETP for one control function. */
export function createTransportReceiver(options) {
  const { clock, sendTransportFrame, windowSizePolicy, onMessage, onProgress, onAbort } = options;
  const sessions = new Map();

  function sendControl(session, bytes) {
    sendTransportFrame(getControlPgn(session), session.src, encodeControlData(bytes, session.pgn));
  }

  function closeSession(session) {
    session.deadline.cancel();
    sessions.delete(session.key);
  }

  function failSession(session, reason) {
    closeSession(session);
    if (!session.isBroadcast) windowSizePolicy.recordFailure(session.sourceName);
    onAbort({ pgn: session.pgn, sourceName: session.sourceName, reason });
  }

  function abortSession(session, reason) {
    failSession(session, reason);
    if (session.isBroadcast) return;
    sendTransportFrame(getControlPgn(session), session.src, encodeAbort(reason, session.pgn));
  }

  function requestWindow(session) {
    const { isExtended, packetIndex, packetCount } = session;
    const windowSize = Math.min(session.maxWindowSize, packetCount - packetIndex);
    session.grantedPacketCount = windowSize;
    // An ETP window opens with the sender's data packet offset, which may announce fewer packets.
    session.windowEndIndex = isExtended ? packetIndex : packetIndex + windowSize;
    session.deadline.restart(TimeoutMs.AFTER_CLEAR_TO_SEND);
    sendControl(
      session,
      isExtended
        ? [ControlByte.ETP_CLEAR_TO_SEND, windowSize, ...encodeInteger(packetIndex + 1, 3)]
        : [ControlByte.TP_CLEAR_TO_SEND, windowSize, packetIndex + 1, NOT_AVAILABLE, NOT_AVAILABLE],
    );
  }

  function findRefusalReason(data, isExtended, byteCount) {
    if (byteCount <= FRAME_BYTE_COUNT) return AbortReason.OTHER;
    if (!isExtended) {
      const isConsistent = byteCount <= MAX_TP_BYTE_COUNT && data[3] === countPackets(byteCount);
      return isConsistent ? null : AbortReason.OTHER;
    }
    let bufferedByteCount = byteCount;
    sessions.forEach((session) => (bufferedByteCount += session.data.length));
    const fits =
      byteCount <= MAX_TRANSFER_BYTE_COUNT && bufferedByteCount <= MAX_BUFFERED_BYTE_COUNT;
    return fits ? null : AbortReason.NO_RESOURCES;
  }

  function openSession(frame, sourceName, pgn) {
    const { src, dst, data } = frame;
    const key = getSessionKey(frame);
    const isExtended = frame.pgn === Pgn.ETP_CONTROL;
    const isBroadcast = dst === GLOBAL_ADDRESS;
    // A sender that opens a new transfer has given up on its previous one.
    if (sessions.has(key)) failSession(sessions.get(key), AbortReason.OTHER);

    const session = { key, pgn, src, dst, sourceName, isExtended, isBroadcast };
    session.deadline = createDeadline(clock, () => abortSession(session, AbortReason.TIMEOUT));
    const byteCount = readUnsigned(data, 1, isExtended ? 4 : 2);
    const refusalReason = findRefusalReason(data, isExtended, byteCount);
    if (refusalReason !== null) {
      abortSession(session, refusalReason);
      return;
    }
    const senderLimit = isExtended ? MAX_WINDOW_SIZE : data[4] || MAX_WINDOW_SIZE;
    session.data = new Uint8Array(byteCount);
    session.packetCount = countPackets(byteCount);
    session.packetIndex = 0;
    session.packetOffset = 0;
    session.windowEndIndex = session.packetCount;
    session.maxWindowSize = Math.min(senderLimit, windowSizePolicy.getWindowSize(sourceName));
    sessions.set(key, session);
    if (isBroadcast) {
      session.deadline.restart(TimeoutMs.BETWEEN_PACKETS);
    } else {
      reportProgress(session);
      requestWindow(session);
    }
  }

  function reportProgress({ pgn, sourceName, packetIndex, data }) {
    const receivedBytes = Math.min(packetIndex * PACKET_BYTE_COUNT, data.length);
    onProgress({ pgn, sourceName, receivedBytes, totalBytes: data.length });
  }

  function receivePacketOffset(session, data) {
    const windowSize = data[1];
    if (session.windowEndIndex !== session.packetIndex) {
      abortSession(session, AbortReason.UNEXPECTED_OFFSET);
    } else if (windowSize === 0 || windowSize > session.grantedPacketCount) {
      abortSession(session, AbortReason.OFFSET_EXCEEDS_WINDOW);
    } else if (readUnsigned(data, 2, 3) !== session.packetIndex) {
      abortSession(session, AbortReason.BAD_OFFSET);
    } else {
      session.packetOffset = session.packetIndex;
      session.windowEndIndex = session.packetIndex + windowSize;
      session.deadline.restart(TimeoutMs.BETWEEN_PACKETS);
    }
  }

  function completeSession(session) {
    closeSession(session);
    const { pgn, src, dst, sourceName, data, isExtended } = session;
    if (!session.isBroadcast) {
      const control = isExtended ? ControlByte.ETP_END_OF_MESSAGE : ControlByte.TP_END_OF_MESSAGE;
      sendControl(session, [control, ...encodeTransferSize(session)]);
      reportProgress(session);
    }
    onMessage({ pgn, src, dst, sourceName, data });
  }

  function findPacketError(session, sequenceNumber) {
    if (session.packetIndex === session.windowEndIndex) return AbortReason.UNEXPECTED_DATA_PACKET;
    const previousNumber = session.packetIndex - session.packetOffset;
    if (sequenceNumber === previousNumber + 1) return null;
    return sequenceNumber === previousNumber
      ? AbortReason.DUPLICATE_SEQUENCE_NUMBER
      : AbortReason.BAD_SEQUENCE_NUMBER;
  }

  function receiveDataFrame(frame) {
    const session = sessions.get(getSessionKey(frame));
    if (session === undefined) return;
    const packet = frame.data;
    const { data } = session;
    const offset = session.packetIndex * PACKET_BYTE_COUNT;
    const byteCount = Math.min(PACKET_BYTE_COUNT, data.length - offset);
    const error =
      packet.length > byteCount ? findPacketError(session, packet[0]) : AbortReason.OTHER;
    if (error !== null) {
      abortSession(session, error);
      return;
    }
    for (let index = 0; index < byteCount; index += 1) data[offset + index] = packet[index + 1];
    session.packetIndex += 1;

    if (session.packetIndex === session.packetCount) {
      completeSession(session);
    } else if (session.packetIndex === session.windowEndIndex) {
      requestWindow(session);
      reportProgress(session);
    } else {
      session.deadline.restart(TimeoutMs.BETWEEN_PACKETS);
    }
  }

  function getOpeningControlByte({ pgn, dst }) {
    const isExtended = pgn === Pgn.ETP_CONTROL;
    if (dst === GLOBAL_ADDRESS) return isExtended ? null : ControlByte.BROADCAST_ANNOUNCE;
    return isExtended ? ControlByte.ETP_REQUEST_TO_SEND : ControlByte.TP_REQUEST_TO_SEND;
  }

  function receiveControlFrame(frame, sourceName) {
    const { data } = frame;
    const pgn = readUnsigned(data, 5, 3);
    if (data[0] === getOpeningControlByte(frame)) {
      openSession(frame, sourceName, pgn);
      return;
    }
    const session = sessions.get(getSessionKey(frame));
    if (session?.pgn !== pgn) return;
    if (data[0] === ControlByte.ABORT) {
      failSession(session, data[1]);
    } else if (data[0] === ControlByte.ETP_DATA_PACKET_OFFSET && session.isExtended) {
      receivePacketOffset(session, data);
    }
  }

  /** Drops the open transfers, of one source address or of all, without a frame. */
  function dropSessions(src) {
    for (const session of Array.from(sessions.values())) {
      if (src !== undefined && session.src !== src) continue;
      closeSession(session);
      onAbort({ pgn: session.pgn, sourceName: session.sourceName, reason: AbortReason.OTHER });
    }
  }

  return { receiveControlFrame, receiveDataFrame, dropSessions };
}

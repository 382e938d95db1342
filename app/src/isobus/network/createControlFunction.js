import EventEmitter from 'eventemitter3';

import { createTransportReceiver } from '../transport/createTransportReceiver';
import { createTransportSender } from '../transport/createTransportSender';
import { AbortReason, TRANSPORT_PRIORITY } from '../transport/transportProtocol';
import { createAddressClaimer } from './createAddressClaimer';
import {
  encodeInteger,
  FRAME_BYTE_COUNT,
  NOT_AVAILABLE,
  padFrameData,
  readUnsigned,
} from './frameData';
import { DEFAULT_PRIORITY, GLOBAL_ADDRESS, Pgn } from './pgn';

const NEGATIVE_ACKNOWLEDGEMENT = 1;
const REQUEST_BYTE_COUNT = 3;

/**
 * Creates a local control function. `controlFunction` is its public interface; the other members
 * are for the network. Its events are claimed, released, message, transferProgress and
 * transferAborted.
 */
export function createControlFunction(options) {
  const { clock, getName, preferredAddress, deviceTable, windowSizePolicy } = options;
  const { sendFrame, reportProtocolError } = options;
  const events = new EventEmitter();
  const requestHandlers = new Map();

  const claimer = createAddressClaimer({
    clock,
    getName,
    preferredAddress,
    deviceTable,
    sendFrame,
    onClaimed: (address) => events.emit('claimed', address),
    onReleased() {
      dropTransfers();
      events.emit('released');
    },
    onCannotClaim() {
      const name = getName();
      const message = `No address is available for NAME ${name}`;
      reportProtocolError({ code: 'cannotClaimAddress', sourceName: name, message });
    },
  });

  const receiver = createTransportReceiver({
    clock,
    sendTransportFrame,
    windowSizePolicy,
    onMessage: (message) => events.emit('message', message),
    onProgress: (progress) => events.emit('transferProgress', progress),
    onAbort(abort) {
      reportAbort('Receiving', abort.sourceName, abort);
      events.emit('transferAborted', abort);
    },
  });

  const sender = createTransportSender({
    clock,
    sendTransportFrame,
    sendSingleFrame({ pgn, dst, priority = DEFAULT_PRIORITY, data }) {
      const frameData = pgn === Pgn.REQUEST ? Uint8Array.from(data) : padFrameData(data);
      sendFrame({ pgn, src: claimer.getAddress(), dst, priority, data: frameData });
    },
    onAbort: (abort) => reportAbort('Sending', deviceTable.getName(abort.dst), abort),
  });

  function reportAbort(direction, sourceName, { pgn, reason }) {
    const reasonName = Object.keys(AbortReason).find((key) => AbortReason[key] === reason);
    const message = `${direction} PGN ${pgn} was aborted with reason ${reasonName ?? reason}`;
    reportProtocolError({ code: 'transferAborted', sourceName, message });
  }

  function sendTransportFrame(pgn, dst, data) {
    sendFrame({ pgn, src: claimer.getAddress(), dst, priority: TRANSPORT_PRIORITY, data });
  }

  function dropTransfers(address) {
    receiver.dropSessions(address);
    sender.dropSessions(address);
  }

  /**
   * Sends a message of any length, padded to 8 bytes. A single frame with `isUrgent` overtakes a
   * transfer to the same destination. Without an address nothing is sent: `onComplete(false)`.
   */
  function sendMessage(message) {
    if (claimer.getAddress() === null || message.dst === null) message.onComplete?.(false);
    else if (message.dst === undefined) sender.sendMessage({ ...message, dst: GLOBAL_ADDRESS });
    else sender.sendMessage(message);
  }

  /** Refuses `pgn` from `dst`. A global NACK would disturb other clients, so it is addressed. */
  function sendNegativeAcknowledgement({ pgn, dst }) {
    const header = [NEGATIVE_ACKNOWLEDGEMENT, NOT_AVAILABLE, NOT_AVAILABLE, NOT_AVAILABLE, dst];
    const data = [...header, ...encodeInteger(pgn, 3)];
    sendMessage({ pgn: Pgn.ACKNOWLEDGEMENT, dst, data, isUrgent: true });
  }

  function receiveRequest({ src, dst, data }, sourceName) {
    if (data.length < REQUEST_BYTE_COUNT) return;
    const pgn = readUnsigned(data, 0, REQUEST_BYTE_COUNT);
    const handleRequest = requestHandlers.get(pgn);
    if (handleRequest) handleRequest({ pgn, src, dst, sourceName });
    else if (dst !== GLOBAL_ADDRESS) sendNegativeAcknowledgement({ pgn, dst: src });
  }

  function receiveFrame(frame, sourceName) {
    const { pgn, src, dst, data } = frame;
    if (pgn === Pgn.ETP_DATA || pgn === Pgn.TP_DATA) {
      receiver.receiveDataFrame(frame);
    } else if (pgn === Pgn.ETP_CONTROL || pgn === Pgn.TP_CONTROL) {
      if (data.length < FRAME_BYTE_COUNT) return;
      receiver.receiveControlFrame(frame, sourceName);
      sender.receiveControlFrame(frame);
    } else if (pgn === Pgn.REQUEST) {
      receiveRequest(frame, sourceName);
    } else if (data.length > 0) {
      events.emit('message', { pgn, src, dst, sourceName, data: padFrameData(data) });
    }
  }

  const controlFunction = {
    get name() {
      return getName();
    },
    events,
    getAddress: claimer.getAddress,
    sendMessage,
    sendNegativeAcknowledgement,
    /** Calls `handler({pgn, src, dst, sourceName})` for each request for `pgn`. */
    addRequestHandler: (pgn, handler) => requestHandlers.set(pgn, handler),
  };

  return { controlFunction, claimer, receiveFrame, dropTransfers };
}

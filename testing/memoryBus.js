import { createNetwork } from '@drawbar/app/src/isobus/network/createNetwork';
import { decodeHex, encodeHex } from '@drawbar/app/src/isobus/network/hex';

export const CLAIM_DURATION_MS = 600;

/** Creates a CAN bus in memory. Frames reach the other participants when the clock advances. */
export function createMemoryBus(clock) {
  const receivers = [];
  const frames = [];
  const protocolErrors = [];

  /** Joins the bus, and returns the function that sends a frame to everybody else. */
  function addParticipant(receiveFrame) {
    receivers.push(receiveFrame);
    return (frame) => {
      frames.push(frame);
      clock.setTimeout(() => {
        receivers.forEach((receiver) => receiver !== receiveFrame && receiver(frame));
      }, 0);
    };
  }

  const sendFrame = addParticipant(() => undefined);

  return {
    frames,
    protocolErrors,
    addParticipant,

    /** Adds a started network layer. */
    addNetwork(options) {
      const network = createNetwork({
        clock,
        sendFrame: addParticipant((frame) => network.receiveFrame(frame)),
        onProtocolError: (error) => protocolErrors.push(error),
        ...options,
      });
      network.start();
      return network;
    },

    /** Sends literal bytes, which may contain spaces, and delivers the immediate responses. */
    sendHex(pgn, src, dst, hex) {
      sendFrame({ pgn, src, dst, priority: 6, data: decodeHex(hex.replaceAll(' ', '')) });
      clock.advance(0);
    },

    /** Returns the data of the frames whose fields equal those of `filter`. */
    listHex(filter) {
      return frames
        .filter((frame) => Object.entries(filter).every(([field, value]) => frame[field] === value))
        .map((frame) => encodeHex(frame.data));
    },

    clearFrames: () => frames.splice(0),
  };
}

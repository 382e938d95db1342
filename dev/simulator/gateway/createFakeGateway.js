import {
  PROTOCOL_VERSION,
  decodeFrame,
  encodeFrame,
} from '@drawbar/app/src/services/gateway/frameCodec';

import { DEMO_GATEWAY_SERIAL } from '../../firebase/testLogins';
import { createDelayLine } from './createDelayLine';

const DEFAULT_HELLO = {
  serial: DEMO_GATEWAY_SERIAL,
  firmware: '2.3.1',
  protocolVersion: PROTOCOL_VERSION,
  rssiDbm: -54,
};

/**
 * Creates the gateway. Each client has its own port on `bus`, so its frames reach the implements
 * and every other client. `latencyMs` delays each direction.
 */
export function createFakeGateway({ clock, bus, latencyMs: initialLatencyMs = 0 }) {
  const clients = new Set();
  const settings = { latencyMs: initialLatencyMs, isPaused: false, isReachable: true };
  let hello = DEFAULT_HELLO;
  let malformedFrameCount = 0;

  const createLinkDelay = (deliver) =>
    createDelayLine({ clock, getDelayMs: () => settings.latencyMs, deliver });
  const encodeHello = () => encodeFrame({ type: 'hello', ...hello });
  const sendRawText = (text) => clients.forEach((client) => client.sendText(text));

  function acceptConnection(transport) {
    const downlink = createLinkDelay(transport.sendText);
    const sendText = (text) => settings.isPaused || downlink.push(text);
    const port = bus.addPort((frame) => sendText(encodeFrame(frame)));
    const uplink = createLinkDelay(port.sendFrame);
    const client = { sendText, close: transport.close };
    clients.add(client);
    return {
      sendHello: () => hello && sendText(encodeHello()),
      receiveText(text) {
        const frame = decodeFrame(text);
        if (frame === null) malformedFrameCount += 1;
        else if (frame.type === 'can' && !settings.isPaused) uplink.push(frame);
      },
      close() {
        clients.delete(client);
        downlink.clear();
        uplink.clear();
        port.close();
      },
    };
  }

  const dropConnections = () => [...clients].forEach((client) => client.close());

  return {
    acceptConnection,
    dropConnections,
    /** Sends `text` to every client as it is, malformed or not. */
    sendRawText,
    broadcastFrame: (frame) => clients.size > 0 && sendRawText(encodeFrame(frame)),

    /** While paused the sockets stay open and frames are lost in both directions. */
    setPaused(isPaused) {
      settings.isPaused = isPaused;
    },

    setLatency(latencyMs) {
      settings.latencyMs = latencyMs;
    },

    /** An unreachable gateway drops its clients and refuses new ones. */
    setReachable(isReachable) {
      settings.isReachable = isReachable;
      if (!isReachable) dropConnections();
    },

    /** Overrides values of the `hello` frame and announces them; null means no `hello` at all. */
    setHello(overrides) {
      hello = overrides && { ...DEFAULT_HELLO, ...overrides };
      if (hello) sendRawText(encodeHello());
    },

    getState: () => ({ ...settings, hello, clientCount: clients.size, malformedFrameCount }),
  };
}

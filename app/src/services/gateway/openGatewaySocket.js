import { decodeFrame } from './frameCodec';

const OPEN_STATE = 1;

/**
 * Opens a WebSocket to a gateway. `onFrame` receives each decoded frame, or null for a malformed
 * one. `onClose` is called at most once, and no callback is called after `close()`.
 */
export function openGatewaySocket({ createWebSocket, host, port, onFrame, onClose }) {
  const socket = createWebSocket(`ws://${host.includes(':') ? `[${host}]` : host}:${port}/`);
  let isClosed = false;

  function close() {
    if (isClosed) return;
    isClosed = true;
    socket.close();
  }

  function handleFailure() {
    if (isClosed) return;
    close();
    onClose();
  }

  socket.onmessage = (event) => {
    if (!isClosed) onFrame(decodeFrame(event.data));
  };
  socket.onerror = handleFailure;
  socket.onclose = handleFailure;

  /** Sends one message, and returns whether the socket took it. */
  function sendText(text) {
    if (isClosed || socket.readyState !== OPEN_STATE) return false;
    socket.send(text);
    return true;
  }

  return { sendText, close };
}

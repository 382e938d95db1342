import EventEmitter from 'eventemitter3';

const ReadyState = { CONNECTING: 0, OPEN: 1, CLOSED: 3 };

/** Returns a WebSocket-like client that is connected to `gateway` without a network. */
export function createMemoryWebSocket({ clock, gateway, url }) {
  const events = new EventEmitter();
  let connection = null;

  const socket = {
    url,
    readyState: ReadyState.CONNECTING,
    bufferedAmount: 0,
    addEventListener: (type, listener) => events.on(type, listener),
    removeEventListener: (type, listener) => events.off(type, listener),
    send(text) {
      if (socket.readyState === ReadyState.CONNECTING) {
        throw new Error(`send() was called while the socket to ${url} was connecting`);
      }
      if (socket.readyState === ReadyState.OPEN) connection.receiveText(text);
    },
    close() {
      if (socket.readyState === ReadyState.CLOSED) return;
      socket.readyState = ReadyState.CLOSED;
      connection?.close();
      clock.setTimeout(() => dispatchEvent({ type: 'close' }), 0);
    },
  };

  function dispatchEvent(event) {
    socket[`on${event.type}`]?.(event);
    events.emit(event.type, event);
  }

  function openSocket() {
    if (socket.readyState !== ReadyState.CONNECTING) return;
    if (!gateway.getState().isReachable) {
      dispatchEvent({ type: 'error' });
      socket.close();
      return;
    }
    connection = gateway.acceptConnection({
      sendText: (data) => dispatchEvent({ type: 'message', data }),
      close: socket.close,
    });
    socket.readyState = ReadyState.OPEN;
    dispatchEvent({ type: 'open' });
    connection.sendHello();
  }

  clock.setTimeout(openSocket, 0);
  return socket;
}

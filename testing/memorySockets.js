/** Creates a `createWebSocket` adapter whose sockets the test drives from the server's side. */
export function createMemorySockets() {
  const sockets = [];

  function createWebSocket(url) {
    const socket = {
      url,
      readyState: 1,
      sentTexts: [],
      send: (text) => socket.sentTexts.push(text),
      close() {
        socket.readyState = 3;
      },
      receiveText: (text) => socket.onmessage({ data: text }),
      receiveJson: (json) => socket.receiveText(JSON.stringify(json)),
    };
    sockets.push(socket);
    return socket;
  }

  return { sockets, createWebSocket, getLastSocket: () => sockets[sockets.length - 1] };
}

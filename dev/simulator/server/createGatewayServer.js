import { createServer } from 'node:http';
import { WebSocketServer } from 'ws';

const UPGRADE_REQUIRED = 426;

/** Creates the HTTP server that accepts WebSocket clients for `gateway`. */
export function createGatewayServer(gateway) {
  const webSocketServer = new WebSocketServer({ noServer: true });

  function acceptSocket(socket) {
    const connection = gateway.acceptConnection({
      sendText: (text) => socket.send(text),
      close: () => socket.terminate(),
    });
    socket.on('message', (data) => connection.receiveText(data.toString()));
    socket.on('close', connection.close);
    socket.on('error', () => socket.terminate());
    connection.sendHello();
  }

  return createServer((request, response) =>
    response
      .writeHead(UPGRADE_REQUIRED)
      .end('This is a Drawbar gateway. Connect with a WebSocket.'),
  ).on('upgrade', (request, socket, head) => {
    if (gateway.getState().isReachable)
      webSocketServer.handleUpgrade(request, socket, head, acceptSocket);
    else socket.destroy();
  });
}

import { AppError } from '../../domain/AppError';
import { createDeadline } from '../../isobus/network/createDeadline';
import { isGatewayCompatible } from './gatewayCompatibility';
import { openGatewaySocket } from './openGatewaySocket';

const LINK_TIMEOUT_MS = 2000;
const FIRST_FRAME_TIMEOUT_MS = 5000;

/**
 * Opens one connection to a gateway. It is up from its first `can` or `gnss` frame until the
 * watchdog expires. `onFailure(error)` runs before the socket closes, so its caller can still send.
 */
export function createGatewayLink(options) {
  const { clock, createWebSocket, appVersion, host, port } = options;
  const { onHello, onUp, onFrame, onMalformedFrame, onFailure } = options;
  const watchdog = createDeadline(clock, () => failAsNotFound('sent no can or gnss frame in time'));
  let isUp = false;

  function close() {
    watchdog.cancel();
    socket.close();
  }

  function failLink(error) {
    onFailure(error);
    close();
  }

  function failAsNotFound(cause) {
    failLink(new AppError('connect.notFound', `Gateway ${host}:${port} ${cause}`, { host, port }));
  }

  function receiveHello(hello) {
    if (isGatewayCompatible(hello, appVersion)) {
      onHello(hello);
      return;
    }
    const { protocolVersion, minAppVersion, firmware } = hello;
    const details = { host, port, protocolVersion, minAppVersion, firmware, appVersion };
    const message = `Gateway protocolVersion ${protocolVersion} and minAppVersion ${minAppVersion} exclude appVersion ${appVersion}`;
    failLink(new AppError('connect.versionMismatch', message, details));
  }

  function receiveFrame(frame) {
    if (frame === null) {
      onMalformedFrame();
    } else if (frame.type === 'can' || frame.type === 'gnss') {
      watchdog.restart(LINK_TIMEOUT_MS);
      if (!isUp) {
        isUp = true;
        onUp();
      }
      onFrame(frame);
    } else if (frame.type === 'hello') {
      receiveHello(frame);
    }
  }

  const socket = openGatewaySocket({
    createWebSocket,
    host,
    port,
    onFrame: receiveFrame,
    onClose: () => failAsNotFound('refused or closed the connection'),
  });
  watchdog.restart(FIRST_FRAME_TIMEOUT_MS);

  return { sendText: socket.sendText, close };
}

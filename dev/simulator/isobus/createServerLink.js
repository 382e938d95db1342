import { GLOBAL_ADDRESS, Pgn } from '@drawbar/app/src/isobus/network/pgn';

import { createMessage, readUint16 } from './messageBytes';

const SERVER_STATUS = 0xfe;
const NEGATIVE_ACKNOWLEDGEMENT = 1;
const RESPONSE_TIMEOUT_MS = 6000;
const CLIENT_PRIORITY = 5;

/**
 * Creates the connection logic that the VT client and the TC client share. The link opens on the
 * server's status message, and closes on a status timeout, a NACK or an unanswered request.
 *
 * `connect` is a generator. It yields `{data, responseCode}` and resumes with the response.
 */
export function createServerLink({
  clock,
  controlFunction,
  serverPgn,
  clientPgn,
  statusTimeoutMs,
  heartbeatIntervalMs,
  createHeartbeat,
  connect,
  onMessage,
  onClose,
}) {
  let serverAddress = null;
  let sequence = null;
  let request = null;
  let statusTimer = null;
  let heartbeatTimer = null;
  let responseTimer = null;

  function sendMessage(data, options) {
    if (serverAddress === null) return;
    const message = { pgn: clientPgn, dst: serverAddress, priority: CLIENT_PRIORITY, data };
    controlFunction.sendMessage({ ...message, ...options });
  }

  function closeLink() {
    if (serverAddress === null) return;
    clock.clearTimeout(statusTimer);
    clock.clearTimeout(responseTimer);
    clock.clearInterval(heartbeatTimer);
    serverAddress = null;
    request = null;
    onClose();
  }

  function resumeSequence(response) {
    clock.clearTimeout(responseTimer);
    const { value: nextRequest = null } = sequence.next(response);
    request = nextRequest;
    if (!nextRequest) return;
    const onComplete = (isSent) => {
      if (request !== nextRequest) return;
      if (!isSent) closeLink();
      else responseTimer = clock.setTimeout(closeLink, RESPONSE_TIMEOUT_MS);
    };
    sendMessage(nextRequest.data, { onComplete });
  }

  function openLink(address) {
    serverAddress = address;
    const memberCount = 1;
    controlFunction.sendMessage({
      pgn: Pgn.WORKING_SET_MASTER,
      dst: GLOBAL_ADDRESS,
      priority: CLIENT_PRIORITY,
      data: createMessage(memberCount),
    });
    sendMessage(createHeartbeat({ isFirst: true }));
    heartbeatTimer = clock.setInterval(
      () => sendMessage(createHeartbeat({ isFirst: false }), { isUrgent: true }),
      heartbeatIntervalMs,
    );
    sequence = connect();
    resumeSequence();
  }

  function handleServerMessage({ src, data }) {
    const isStatus = data[0] === SERVER_STATUS;
    if (isStatus && serverAddress === null && controlFunction.getAddress() !== null) openLink(src);
    if (src !== serverAddress) return;
    if (isStatus) {
      clock.clearTimeout(statusTimer);
      statusTimer = clock.setTimeout(closeLink, statusTimeoutMs);
    }
    if (data[0] === request?.responseCode) resumeSequence(data);
    else onMessage(data);
  }

  function isRefusal({ pgn, src, data }) {
    return (
      pgn === Pgn.ACKNOWLEDGEMENT &&
      src === serverAddress &&
      data[0] === NEGATIVE_ACKNOWLEDGEMENT &&
      data[4] === controlFunction.getAddress() &&
      readUint16(data, 5) === clientPgn
    );
  }

  function handleMessage(message) {
    if (message.pgn === serverPgn) handleServerMessage(message);
    else if (isRefusal(message)) closeLink();
  }

  controlFunction.events.on('message', handleMessage);

  return {
    sendMessage,
    close: closeLink,
    dispose() {
      controlFunction.events.off('message', handleMessage);
      closeLink();
    },
  };
}

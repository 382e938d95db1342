import { createDeadline } from '../network/createDeadline';
import { NOT_AVAILABLE } from '../network/frameData';
import { Pgn } from '../network/pgn';
import { analyzeDevice } from './analyzeDevice';
import { createDescriptorExchange, MAX_SECTION_COUNT } from './createDescriptorExchange';
import { createDeviceSession } from './createDeviceSession';
import { createSectionChannel } from './createSectionChannel';
import { parseDeviceDescriptor } from './parseDeviceDescriptor';
import {
  AcknowledgementError,
  Command,
  COMMAND_MASK,
  decodeProcessData,
  encodeAcknowledgement,
  encodeProcessData,
  MessageCode,
} from './processDataMessages';

export const ClientState = Object.freeze({
  /** Heard from, but it has not begun the handshake. */
  UNKNOWN: 'unknown',
  CONNECTING: 'connecting',
  /** Activated; its geometry is being requested. */
  CONFIGURING: 'configuring',
  READY: 'ready',
  /** Activated before the TC lost its address or link; it may still consider itself connected. */
  SUSPENDED: 'suspended',
  LOST: 'lost',
  ERROR: 'error',
});

const SERVER_VERSION = 4;
const ASSUMED_CLIENT_VERSION = 3;
const CLIENT_TIMEOUT_MS = 6000;
const VALUE_PRIORITY = 3;
const MESSAGE_PRIORITY = 5;
/** Documentation (TC-BAS), TC-GEO without and with position-based control, section control. */
const SERVER_OPTIONS = 0x01 | 0x02 | 0x04 | 0x10;
const MAX_BOOM_COUNT = 16;
const MAX_CHANNEL_COUNT = 16;
const VERSION_MESSAGE = [
  ...[MessageCode.VERSION, SERVER_VERSION, NOT_AVAILABLE, SERVER_OPTIONS, 0],
  ...[MAX_BOOM_COUNT, MAX_SECTION_COUNT, MAX_CHANNEL_COUNT],
];
const HANDSHAKE_CODES = [
  MessageCode.REQUEST_STRUCTURE_LABEL,
  MessageCode.REQUEST_TRANSFER,
  MessageCode.DELETE,
];

/** Creates the TC's connection to the client with the NAME `name`. */
export function createClientConnection(options) {
  const { clock, network, controlFunction, descriptorStore, name } = options;
  const { onChange, onActualSectionStates } = options;
  const client = {
    name,
    state: ClientState.UNKNOWN,
    session: null,
    structureLabel: null,
    errorCode: null,
  };
  const timeout = createDeadline(clock, handleTimeout);
  let version = ASSUMED_CLIENT_VERSION;
  let clientTaskCount = 0;

  const isActive = () =>
    client.state === ClientState.READY || client.state === ClientState.CONFIGURING;
  const isResumable = () =>
    client.session !== null &&
    (client.state === ClientState.SUSPENDED || client.state === ClientState.LOST);

  function setState(state, errorCode = null) {
    if (state !== ClientState.CONFIGURING && state !== ClientState.READY) client.session?.stop();
    clientTaskCount = 0;
    Object.assign(client, { state, errorCode });
    onChange();
  }

  function sendData(data, priority = MESSAGE_PRIORITY) {
    const dst = network.getAddress(name);
    const isUrgent = priority === VALUE_PRIORITY;
    controlFunction.sendMessage({ pgn: Pgn.PROCESS_DATA, dst, priority, data, isUrgent });
  }

  function sendCommand(command, variable, value) {
    const priority = command === Command.VALUE ? VALUE_PRIORITY : MESSAGE_PRIORITY;
    sendData(encodeProcessData(command, variable, value), priority);
  }

  function reportError(code, message) {
    network.reportProtocolError({ code, sourceName: name, message });
  }

  function startSession() {
    setState(ClientState.CONFIGURING);
    client.session.start();
  }

  function beginHandshake() {
    if (isActive()) client.session.commandAllSectionsOff();
    setState(ClientState.CONNECTING);
    client.session = null;
  }

  function activateDevice(device, structureLabel) {
    beginHandshake();
    client.structureLabel = structureLabel;
    // A tractor stays connected without a session, so nothing is commanded or listed for it.
    if (!device.isImplement) return;
    client.session = createDeviceSession({
      clock,
      device,
      sendCommand,
      onChange,
      onActualSectionStates: () => onActualSectionStates(client),
      onDescribed: () => setState(ClientState.READY),
    });
    startSession();
  }

  const descriptorHandlers = createDescriptorExchange({
    clientName: name,
    descriptorStore,
    sendData,
    getVersion: () => version,
    onActivated: activateDevice,
    onDeactivated() {
      beginHandshake();
      setState(ClientState.LOST);
    },
    onRefused(error) {
      beginHandshake();
      reportError('descriptorRefused', error.message);
      setState(ClientState.ERROR, error.code);
    },
  });

  function handleTimeout() {
    if (client.state === ClientState.ERROR || client.state === ClientState.LOST) return;
    if (isActive()) {
      client.session.commandAllSectionsOff();
      reportError('clientTimeout', `No Client Task message for ${CLIENT_TIMEOUT_MS} ms`);
    }
    setState(ClientState.LOST);
  }

  /** An implement holds its last command, so "off" goes out before it is known to be connected. */
  function probeSession() {
    if (!isResumable()) return;
    client.session.commandAllSectionsOff();
    client.session.probe();
  }

  /**
   * Makes a client that an earlier run of the app activated connect again. It is commanded off
   * first, because the TC's status messages keep it from timing out.
   */
  function refuseClient() {
    const storedDescriptor = descriptorStore.findDescriptor(name, null);
    if (storedDescriptor !== null) {
      createSectionChannel({
        device: analyzeDevice(parseDeviceDescriptor(storedDescriptor.bytes)),
        sendValue: (variable, value) => sendCommand(Command.VALUE, variable, value),
      }).commandAllOff();
    }
    const dst = network.getAddress(name);
    controlFunction.sendNegativeAcknowledgement({ pgn: Pgn.PROCESS_DATA, dst });
  }

  /** A client that starts afresh begins the handshake right after its first Client Task. */
  function receiveClientTask() {
    if (isActive() || client.state === ClientState.CONNECTING || client.state === ClientState.ERROR)
      return;
    clientTaskCount += 1;
    if (clientTaskCount === 1) probeSession();
    else if (isResumable()) startSession();
    else refuseClient();
  }

  function receiveProcessData(message) {
    const { command, elementNumber, ddi, value } = message;
    if (command === Command.VALUE || command === Command.VALUE_WITH_ACKNOWLEDGEMENT) {
      if (command !== Command.VALUE)
        sendData(encodeAcknowledgement(message, AcknowledgementError.NONE));
      if (isResumable()) startSession();
      if (isActive()) client.session.receiveValue(message);
    } else if (command !== Command.ACKNOWLEDGEMENT) {
      sendData(encodeAcknowledgement(message, AcknowledgementError.COMMAND_NOT_SUPPORTED));
    } else if ((value & 0xff) !== AcknowledgementError.NONE) {
      reportError(
        'processDataRefused',
        `Element ${elementNumber} refused DDI ${ddi} with error ${value & 0xff}`,
      );
      if (isActive()) client.session.receiveRefusal(message);
    }
  }

  function dispatchData(data) {
    const code = data[0];
    timeout.restart(CLIENT_TIMEOUT_MS);
    if (code === MessageCode.CLIENT_TASK) {
      receiveClientTask();
    } else if (code === MessageCode.REQUEST_VERSION) {
      sendData(VERSION_MESSAGE);
      if (isActive()) return;
      beginHandshake();
      sendData([MessageCode.REQUEST_VERSION]);
    } else if (code === MessageCode.VERSION) {
      version = Math.min(data[1], SERVER_VERSION);
    } else if (descriptorHandlers[code]) {
      if (HANDSHAKE_CODES.includes(code)) beginHandshake();
      descriptorHandlers[code](data);
    } else if (
      (code & COMMAND_MASK) >= Command.REQUEST_VALUE &&
      (code & COMMAND_MASK) <= Command.ACKNOWLEDGEMENT
    ) {
      receiveProcessData(decodeProcessData(data));
    }
  }

  /** After an exception the session's state cannot be trusted, so the implement counts as lost. */
  function receiveData(data) {
    try {
      dispatchData(data);
    } catch (error) {
      client.session?.commandAllSectionsOff();
      setState(ClientState.LOST);
      throw error;
    }
  }

  return Object.assign(client, {
    receiveData,
    recordActivity: () => timeout.restart(CLIENT_TIMEOUT_MS),

    suspend() {
      timeout.cancel();
      if (isActive()) setState(ClientState.SUSPENDED);
      // The next link may be to another tractor, where the refused implement is not attached.
      else if (client.state === ClientState.ERROR) setState(ClientState.UNKNOWN);
    },

    resume() {
      if (client.state !== ClientState.UNKNOWN) timeout.restart(CLIENT_TIMEOUT_MS);
      probeSession();
    },
  });
}

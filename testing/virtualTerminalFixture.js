import { decodeHex, encodeHex } from '@drawbar/app/src/isobus/network/hex';
import { encodeName } from '@drawbar/app/src/isobus/network/isoName';
import { Pgn } from '@drawbar/app/src/isobus/network/pgn';
import { FunctionCode } from '@drawbar/app/src/isobus/virtualTerminal/functionCode';
import { serializeObjectPool } from '@drawbar/app/src/isobus/virtualTerminal/objects/serializeObjectPool';
import { createNoticeService } from '@drawbar/app/src/services/notices/createNoticeService';
import { createVirtualTerminalService } from '@drawbar/app/src/services/virtualTerminal/createVirtualTerminalService';
import EventEmitter from 'eventemitter3';

import { createMemoryAdapters } from './memoryAdapters';
import { CLAIM_DURATION_MS, createMemoryBus } from './memoryBus';
import { createTestObjects } from './virtualTerminalTestPool';

const VT_ADDRESS = 38;
const FIRST_CLIENT_ADDRESS = 128;
const MAINTENANCE_INTERVAL_MS = 1000;

export const parseHex = (hex) => decodeHex(hex.replaceAll(' ', ''));

/** Formats a message as spaced hex, without the padding at its end. */
export const formatMessage = (data) =>
  encodeHex(data)
    .replace(/(ff)+$/, '')
    .replace(/(..)(?!$)/g, '$1 ');

function createClient({ clock, memoryBus, terminal, terminalEvents }, index, version) {
  const name = encodeName({ identityNumber: index + 1 });
  const controlFunction = memoryBus
    .addNetwork()
    .addControlFunction({ name, preferredAddress: FIRST_CLIENT_ADDRESS + index });
  const messages = [];
  let maintenanceTimer = null;
  controlFunction.events.on('message', ({ pgn, dst, data }) => {
    if (pgn === Pgn.VT_TO_ECU && dst === controlFunction.getAddress())
      messages.push(formatMessage(data));
  });
  clock.advance(CLAIM_DURATION_MS);

  const sendBytes = (data, isUrgent = false) =>
    controlFunction.sendMessage({ pgn: Pgn.ECU_TO_VT, dst: VT_ADDRESS, data, isUrgent });

  function sendMaintenance(isInitiating) {
    const fields = version === 2 ? [] : [Number(isInitiating), version];
    sendBytes([FunctionCode.WORKING_SET_MAINTENANCE, ...fields], true);
  }

  const client = {
    name,
    sendBytes,
    sendMaintenance,
    stopMaintenance: () => clock.clearInterval(maintenanceTimer),
    getObject: (id) => terminal.getPool(name).getObject(id),
    getSummary: () =>
      terminal.store.getState().workingSets.find((summary) => summary.name === name),

    /** Returns the messages received since the last call. */
    drainMessages() {
      clock.advance(0);
      return messages.splice(0);
    },

    /** Sends a command and returns the first message received after it. */
    send(hex) {
      client.drainMessages();
      sendBytes(parseHex(hex));
      clock.advance(0);
      return messages.shift();
    },

    /** Like `send`, for a message whose response takes time. */
    async request(hex) {
      client.drainMessages();
      sendBytes(parseHex(hex));
      await clock.advanceUntil(() => messages.length > 0);
      return messages.shift();
    },

    /** Hands the VT a message that would take millions of frames. */
    deliverWithoutTransport(data) {
      const src = controlFunction.getAddress();
      terminalEvents.emit('message', {
        pgn: Pgn.ECU_TO_VT,
        src,
        dst: VT_ADDRESS,
        sourceName: name,
        data,
      });
    },

    connect() {
      client.stopMaintenance();
      sendMaintenance(true);
      maintenanceTimer = clock.setInterval(() => sendMaintenance(false), MAINTENANCE_INTERVAL_MS);
      clock.advance(0);
    },

    /** Takes objects or the bytes of a pool. */
    transfer(pool) {
      const bytes = pool instanceof Uint8Array ? pool : serializeObjectPool(pool);
      const data = new Uint8Array(bytes.length + 1);
      data[0] = FunctionCode.OBJECT_POOL_TRANSFER;
      data.set(bytes, 1);
      sendBytes(data);
    },

    /** Returns the End of Object Pool response. */
    upload(pool) {
      client.transfer(pool);
      return client.request('12');
    },
  };
  return client;
}

/** Starts the VT service on a bus in memory, with clients that speak literal bytes. */
export function createTerminalFixture(adapterOverrides) {
  const adapters = createMemoryAdapters(adapterOverrides);
  const { clock } = adapters;
  const memoryBus = createMemoryBus(clock);
  const network = memoryBus.addNetwork();
  const gateway = { events: new EventEmitter() };
  const notices = createNoticeService();
  let terminalEvents;
  const attachLanguageCommand = ({ events }) => {
    terminalEvents = events;
  };
  const bus = { network, attachLanguageCommand, events: new EventEmitter() };
  const terminal = createVirtualTerminalService({ ...adapters, bus, gateway, notices });
  clock.advance(CLAIM_DURATION_MS);
  let clientCount = 0;

  const fixture = {
    ...adapters,
    memoryBus,
    network,
    bus,
    gateway,
    notices,
    terminal,
    terminalEvents,
    getState: terminal.store.getState,
    addClient: ({ version = 5 } = {}) => createClient(fixture, clientCount++, version),

    /** Adds a client and uploads the test pool, in which `objects` replace or add objects. */
    async addReadyClient({ objects = [], version } = {}) {
      const client = fixture.addClient({ version });
      client.connect();
      const response = await client.upload([...createTestObjects(), ...objects]);
      if (client.getSummary().state !== 'ready')
        throw new Error(`The test pool was refused: ${response}`);
      return client;
    },
  };
  return fixture;
}

import { encodeInteger } from '@drawbar/app/src/isobus/network/frameData';
import { decodeHex } from '@drawbar/app/src/isobus/network/hex';
import { Pgn } from '@drawbar/app/src/isobus/network/pgn';
import { createBusService } from '@drawbar/app/src/services/bus/createBusService';
import { createImplementRegistryService } from '@drawbar/app/src/services/implementRegistry/createImplementRegistryService';
import EventEmitter from 'eventemitter3';
import { createStore } from 'zustand/vanilla';

import { createMemoryRecordStore } from './memoryAdapters';
import { CLAIM_DURATION_MS, createMemoryBus } from './memoryBus';
import { createSimulatedClock } from './simulatedClock';

export const TC_ADDRESS = 247;
export const CLIENT_NAME = 'A0088000AFE00002';

/** Creates the bus service on a memory bus, behind a gateway whose link the test switches. */
export function createBusFixture({ keyValueStore } = {}) {
  const clock = createSimulatedClock();
  const recordStore = createMemoryRecordStore({ keyValueStore, clock });
  const memoryBus = createMemoryBus(clock);
  const gateway = {
    store: createStore(() => ({ status: 'disconnected' })),
    events: new EventEmitter(),
  };
  const isConnected = () => gateway.store.getState().status === 'connected';
  const sendFrame = memoryBus.addParticipant(
    (frame) => isConnected() && gateway.events.emit('can', frame),
  );
  gateway.sendCanFrame = (frame) => isConnected() && sendFrame(frame);
  const settings = {
    store: createStore(() => ({ language: 'en', units: 'metric', lookAheadS: 0.5 })),
  };
  const bus = createBusService({ clock, createId: () => 'id', recordStore, gateway, settings });
  bus.events.on('protocolError', (error) => memoryBus.protocolErrors.push(error));

  return {
    clock,
    memoryBus,
    gateway,
    settings,
    recordStore,
    bus,
    connectLink() {
      gateway.store.setState({ status: 'connected' });
      gateway.events.emit('linkUp');
      clock.advance(CLAIM_DURATION_MS);
    },
    dropLink() {
      gateway.store.setState({ status: 'lost' });
      gateway.events.emit('linkDown');
      gateway.events.emit('linkClosed');
    },
  };
}

/** Adds a TC client that sends literal bytes, and Client Task every 2 s once it has connected. */
function addClient({ clock, memoryBus }, { name = CLIENT_NAME, address = 128 } = {}) {
  const network = memoryBus.addNetwork();
  const controlFunction = network.addControlFunction({ name, preferredAddress: address });
  clock.advance(CLAIM_DURATION_MS);
  let clientTaskTimer = null;

  function sendBytes(data) {
    controlFunction.sendMessage({ pgn: Pgn.PROCESS_DATA, dst: TC_ADDRESS, data });
    clock.advance(0);
  }
  const sendHex = (...messages) =>
    messages.forEach((hex) => sendBytes(decodeHex(hex.replaceAll(' ', ''))));
  const stopClientTask = () => clock.clearInterval(clientTaskTimer);

  function beginHandshake(version = 3) {
    const clientTask = {
      pgn: Pgn.PROCESS_DATA,
      dst: TC_ADDRESS,
      data: decodeHex('ffffffff00000000'),
    };
    stopClientTask();
    clientTaskTimer = clock.setInterval(() => controlFunction.sendMessage(clientTask), 2000);
    sendHex('ffffffff00000000', '00', `100${version}ff170001ffff`, '01');
  }

  function transferDescriptor(bytes) {
    sendBytes([0x41, ...encodeInteger(bytes.length, 4)]);
    sendBytes(Uint8Array.from([0x61, ...bytes]));
  }

  return {
    network,
    sendHex,
    beginHandshake,
    transferDescriptor,
    stopClientTask,
    listReceived: () => memoryBus.listHex({ pgn: Pgn.PROCESS_DATA, src: TC_ADDRESS, dst: address }),
    connect(descriptorBytes, version) {
      beginHandshake(version);
      transferDescriptor(descriptorBytes);
      sendHex('81');
    },
  };
}

/** Creates the implement registry with its link up. Pass `keyValueStore` to simulate a restart. */
export async function createTaskControllerFixture({ keyValueStore } = {}) {
  const fixture = createBusFixture({ keyValueStore });
  const virtualTerminal = {
    store: createStore(() => ({ workingSets: [] })),
    dismissWorkingSet: () => virtualTerminal.store.setState({ workingSets: [] }),
    setLabelLookup: () => undefined,
  };
  const registry = createImplementRegistryService({ ...fixture, virtualTerminal });
  await registry.load();
  fixture.connectLink();
  return {
    ...fixture,
    virtualTerminal,
    registry,
    addClient: (options) => addClient(fixture, options),
  };
}

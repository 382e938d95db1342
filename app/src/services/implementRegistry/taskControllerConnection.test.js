import {
  createBoom,
  createProcessData,
  createProperty,
  createSetpoint,
  encodeDescriptor,
} from '@drawbar/testing/encodeDescriptor';
import {
  CLIENT_NAME,
  createTaskControllerFixture,
  TC_ADDRESS,
} from '@drawbar/testing/taskControllerFixture';

import { Pgn } from '../../isobus/network/pgn';

const ROOT = { children: [createBoom({ data: [createSetpoint(290), createProcessData(161)] })] };
const DESCRIPTOR = encodeDescriptor({ root: ROOT });
const CLIENT_CLAIM = '0200e0af008008a0';
const ALL_OFF = '23002201c0ffffff';

async function connectClient(descriptor = DESCRIPTOR, version = 3) {
  const fixture = await createTaskControllerFixture();
  const client = fixture.addClient();
  client.connect(descriptor, version);
  return { ...fixture, client, getState: () => fixture.registry.getImplement(CLIENT_NAME)?.state };
}

async function restartApp({ clock, recordStore }) {
  await clock.advanceAsync(100);
  const fixture = await createTaskControllerFixture({ keyValueStore: recordStore.keyValueStore });
  return { ...fixture, client: fixture.addClient() };
}

const listStatuses = (memoryBus) =>
  memoryBus.listHex({ pgn: Pgn.PROCESS_DATA, src: TC_ADDRESS, dst: 255 });

describe('status', () => {
  test('is broadcast every 2 s with bytes 6 and 7 zero when idle', async () => {
    const { clock, memoryBus } = await createTaskControllerFixture();
    clock.advance(2000);
    expect(listStatuses(memoryBus)).toEqual(['feffffff000000ff', 'feffffff000000ff']);
  });

  test('reports a task change no sooner than 200 ms after the previous status', async () => {
    const { clock, memoryBus, registry } = await createTaskControllerFixture();
    registry.setTaskActive(true);
    clock.advance(99);
    expect(listStatuses(memoryBus)).toHaveLength(1);
    clock.advance(1);
    expect(listStatuses(memoryBus)[1]).toBe('feffffff010000ff');
  });
});

describe('handshake', () => {
  test('answers each step and requests the version of the client', async () => {
    const { client, getState } = await connectClient();
    expect(DESCRIPTOR).toHaveLength(0xb9);
    expect(client.listReceived().slice(0, 6)).toEqual([
      '1004ff1700104010',
      '00ffffffffffffff',
      '11ffffffffffffff',
      '5100ffffffffffff',
      '7100b9000000ffff',
      '9100ffffffff00ff',
    ]);
    expect(getState()).toBe('ready');
  });

  test.each([
    ['a version 3 layout from a version 3 client', undefined, 3],
    ['a version 4 layout from a version 4 client', '0102', 4],
    ['a version 3 layout from a version 4 client', undefined, 4],
  ])('activates %s', async (_, extendedLabel, version) => {
    const { registry } = await connectClient(
      encodeDescriptor({ root: ROOT, extendedLabel }),
      version,
    );
    expect(registry.getImplement(CLIENT_NAME)).toMatchObject({ state: 'ready', sectionCount: 3 });
  });

  test('joins a descriptor that arrives in several transfers', async () => {
    const { addClient, registry } = await createTaskControllerFixture();
    const client = addClient();
    client.beginHandshake();
    client.transferDescriptor(DESCRIPTOR.subarray(0, 60));
    client.transferDescriptor(DESCRIPTOR.subarray(60));
    client.sendHex('81');
    expect(registry.getImplement(CLIENT_NAME).sectionCount).toBe(3);
  });

  test('refuses a truncated descriptor', async () => {
    const { client, getState } = await connectClient(DESCRIPTOR.subarray(0, 100));
    expect(client.listReceived()).toContain('9101ffffffff04ff');
    expect(getState()).toBe('error');
  });

  test('refuses more than 64 sections', async () => {
    const { registry } = await connectClient(
      encodeDescriptor({ root: { children: [createBoom({ sectionCount: 65 })] } }),
    );
    expect(registry.getImplement(CLIENT_NAME).errorCode).toBe('implements.tooManySections');
  });

  test('refuses a transfer request above the memory limit', async () => {
    const { client } = await connectClient();
    client.sendHex('41 00001000');
    expect(client.listReceived().pop()).toBe('5101ffffffffffff');
  });

  test('does not list a tractor, whose descriptor has no sections and no rate', async () => {
    const root = {
      data: [createProcessData(141)],
      children: [{ type: 6, number: 1, data: [createProperty(157, 3)] }],
    };
    const { client, registry } = await connectClient(encodeDescriptor({ root }));
    expect(client.listReceived().pop()).toBe('9100ffffffff00ff');
    expect(registry.store.getState().implementList).toEqual([]);
  });
});

describe('stored descriptors', () => {
  test('activates without an upload after a restart of the app', async () => {
    const { client, registry } = await restartApp(await connectClient());
    client.beginHandshake();
    client.sendHex('21', '81');
    expect(client.listReceived().slice(2, 5)).toEqual([
      '1141424344454647',
      '31656e50000000ff',
      '9100ffffffff00ff',
    ]);
    expect(registry.getImplement(CLIENT_NAME).state).toBe('ready');
  });

  test('keeps control characters of a label out of the storage key', async () => {
    const fixture = await connectClient(
      encodeDescriptor({ root: ROOT, structureLabel: '032f00ff414243' }),
    );
    const { client } = await restartApp(fixture);
    client.beginHandshake();
    expect(client.listReceived().pop()).toBe('11032f00ff414243');
    expect([...fixture.recordStore.keyValueStore.entries.keys()].join()).toContain(
      `${CLIENT_NAME}/032f00ff414243`,
    );
  });

  test('answers a request for another structure label with no label', async () => {
    const { client } = await connectClient();
    client.sendHex('01 5a5a5a5a5a5a5a');
    expect(client.listReceived().pop()).toBe('11ffffffffffffff');
  });

  test('forgets a deleted descriptor', async () => {
    const { client } = await connectClient();
    client.sendHex('a1', '01');
    expect(client.listReceived().slice(-2)).toEqual(['b100ffffffffffff', '11ffffffffffffff']);
  });

  test('applies a partial transfer to the stored descriptor', async () => {
    const { client, registry } = await connectClient();
    client.beginHandshake();
    const deviceObjectByteCount = 40;
    client.transferDescriptor(
      encodeDescriptor({ designator: 'Semis', root: {} }).subarray(0, deviceObjectByteCount),
    );
    client.sendHex('81');
    expect(registry.getImplement(CLIENT_NAME)).toMatchObject({ label: 'Semis', sectionCount: 3 });
  });

  test('provides the descriptor of an offline implement', async () => {
    const { registry } = await restartApp(await connectClient());
    expect(registry.getImplement(CLIENT_NAME).state).toBe('offline');
    expect((await registry.loadDeviceDescriptor(CLIENT_NAME)).device.designator).toBe('Drill');
  });
});

describe('interruptions', () => {
  test('announces an implement that is silent for 6 s and commands it off', async () => {
    const { clock, client, registry, getState } = await connectClient();
    const onLost = jest.fn();
    registry.events.on('implementLost', onLost);
    registry.setSectionStates(CLIENT_NAME, [1, 1, 1]);
    client.stopClientTask();
    clock.advance(5999);
    expect(getState()).toBe('ready');
    clock.advance(500);
    expect(onLost.mock.calls).toEqual([[CLIENT_NAME]]);
    expect(client.listReceived().pop()).toBe(ALL_OFF);
  });

  test('accepts a lost implement that connects again', async () => {
    const { clock, client, getState } = await connectClient();
    client.stopClientTask();
    clock.advance(7000);
    client.connect(DESCRIPTOR);
    expect(getState()).toBe('ready');
  });

  test('announces an implement that restarts before its timeout', async () => {
    const { client, registry } = await connectClient();
    const onLost = jest.fn();
    registry.events.on('implementLost', onLost);
    client.beginHandshake();
    expect(onLost).toHaveBeenCalledTimes(1);
  });

  test('commands off first when the link returns', async () => {
    const { memoryBus, client, registry, dropLink, connectLink } = await connectClient();
    registry.setSectionStates(CLIENT_NAME, [1, 1, 1]);
    dropLink();
    memoryBus.clearFrames();
    connectLink();
    expect(client.listReceived()[0]).toBe(ALL_OFF);
  });

  test('commands off at its first message if its address claim was missed', async () => {
    const { memoryBus, client, registry, dropLink, connectLink } = await connectClient();
    registry.setSectionStates(CLIENT_NAME, [1, 1, 1]);
    dropLink();
    client.network.stop();
    connectLink();
    memoryBus.sendHex(Pgn.ADDRESS_CLAIM, 128, 255, CLIENT_CLAIM);
    memoryBus.clearFrames();
    memoryBus.sendHex(Pgn.PROCESS_DATA, 128, TC_ADDRESS, 'ffffffff00000000');
    expect(client.listReceived()[0]).toBe(ALL_OFF);
  });

  test('follows an implement that moves to another address', async () => {
    const { clock, memoryBus, registry, getState } = await connectClient();
    memoryBus.sendHex(Pgn.ADDRESS_CLAIM, 128, 255, '01000000000000a0');
    clock.advance(300);
    memoryBus.clearFrames();
    registry.setSectionStates(CLIENT_NAME, [1, 1, 1]);
    expect(memoryBus.frames).toMatchObject([{ pgn: Pgn.PROCESS_DATA, dst: 129 }]);
    expect(getState()).toBe('ready');
  });

  test('commands off and announces an implement that deactivates its descriptor', async () => {
    const { client, registry } = await connectClient();
    const onLost = jest.fn();
    registry.events.on('implementLost', onLost);
    registry.setSectionStates(CLIENT_NAME, [1, 1, 1]);
    client.sendHex('8100');
    expect(client.listReceived().pop()).toBe(ALL_OFF);
    expect(onLost.mock.calls).toEqual([[CLIENT_NAME]]);
  });

  test('starts a replacement descriptor with its own sections off', async () => {
    const { client, registry } = await connectClient();
    registry.setSectionStates(CLIENT_NAME, [1, 1, 1]);
    const root = { children: [createBoom({ sectionCount: 4, data: [createSetpoint(290)] })] };
    client.sendHex('8100', 'a1');
    client.transferDescriptor(encodeDescriptor({ root, structureLabel: '5a5a5a5a5a5a5a' }));
    client.sendHex('81');
    expect(registry.getImplement(CLIENT_NAME)).toMatchObject({ state: 'ready', sectionCount: 4 });
    expect(client.listReceived().pop()).toBe('2300220100ffffff');
  });

  test('commands off and drops a client whose message cannot be handled', async () => {
    const { client, registry, getState } = await connectClient();
    registry.setSectionStates(CLIENT_NAME, [1, 1, 1]);
    registry.events.once('actualSectionStates', () => {
      throw new TypeError('listener failed');
    });
    client.sendHex('2300a100 d5ffffff');
    expect(client.listReceived().pop()).toBe(ALL_OFF);
    expect(getState()).toBe('lost');
  });

  test('forgets a refused descriptor when the link closes', async () => {
    const { dropLink, connectLink, getState } = await connectClient(DESCRIPTOR.subarray(0, 100));
    dropLink();
    connectLink();
    expect(getState()).toBeUndefined();
  });

  test('commands off a client that an earlier run of the app activated', async () => {
    const { client } = await restartApp(await connectClient());
    client.sendHex('ffffffff00000000', 'ffffffff00000000');
    expect(client.listReceived()).toEqual([ALL_OFF]);
  });

  test('resumes without a handshake after a short link loss', async () => {
    const { client, dropLink, connectLink, getState } = await connectClient();
    dropLink();
    expect(getState()).toBe('offline');
    connectLink();
    client.sendHex('2300a100c0ffffff');
    expect(getState()).toBe('ready');
  });

  test('refuses a client that an earlier run of the app activated', async () => {
    const { memoryBus, addClient } = await createTaskControllerFixture();
    addClient().sendHex('ffffffff00000000', 'ffffffff00000000');
    expect(memoryBus.listHex({ pgn: Pgn.ACKNOWLEDGEMENT, dst: 128 })).toEqual(['01ffffff8000cb00']);
  });
});

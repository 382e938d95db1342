import { createMemoryAdapters, createMemoryRecordStore } from '@drawbar/testing/memoryAdapters';
import { createMemorySockets } from '@drawbar/testing/memorySockets';

import { createGatewayService } from './createGatewayService';

const ADDRESS = { host: '127.0.0.1', port: 11783 };
const HELLO = { type: 'hello', serial: 'DB-1', firmware: '2.1', protocolVersion: 1 };
const GNSS = { type: 'gnss', fix: 'none' };
const FRAME = { pgn: 51968, src: 247, dst: 128, priority: 3, data: Uint8Array.of(1) };

function createFixture(overrides) {
  const { createWebSocket, ...sockets } = createMemorySockets();
  const adapters = createMemoryAdapters({ createWebSocket, ...overrides });
  const dependencies = { ...adapters, recordStore: createMemoryRecordStore() };
  const gateway = createGatewayService(dependencies);
  const getStatus = () => gateway.store.getState().status;

  function connect(...frames) {
    const connection = gateway.connect(ADDRESS);
    frames.forEach(sockets.getLastSocket().receiveJson);
    return connection;
  }
  return { ...adapters, ...sockets, dependencies, gateway, getStatus, connect };
}

async function createConnectedFixture() {
  const fixture = createFixture();
  await fixture.connect(HELLO, GNSS);
  return fixture;
}

describe('connecting', () => {
  test('resolves with the serial at the first frame', async () => {
    await expect(createFixture().connect(HELLO, GNSS)).resolves.toMatchObject({
      ...ADDRESS,
      serial: 'DB-1',
    });
  });

  test('joins a gateway that sends no hello', async () => {
    await expect(createFixture().connect(GNSS)).resolves.toMatchObject({ serial: null });
  });

  test.each([{ protocolVersion: 2 }, { minAppVersion: '1.0.1' }, { minAppVersion: '10.0' }])(
    'refuses a hello with %j',
    async (changes) => {
      const connection = createFixture().connect({ ...HELLO, ...changes }, GNSS);
      await expect(connection).rejects.toMatchObject({ code: 'connect.versionMismatch' });
    },
  );

  test('gives up after 5 s without a frame and does not retry', async () => {
    const { clock, connect, sockets, getStatus } = createFixture();
    const connection = connect(HELLO);
    clock.advance(20_000);
    await expect(connection).rejects.toMatchObject({ code: 'connect.notFound' });
    expect([getStatus(), sockets.length]).toEqual(['disconnected', 1]);
  });

  test('is cancelled by disconnect', async () => {
    const { connect, gateway } = createFixture();
    const connection = connect();
    gateway.disconnect();
    await expect(connection).rejects.toMatchObject({ code: 'common.cancelled' });
  });

  test('remembers the gateway across a restart', async () => {
    const { dependencies } = await createConnectedFixture();
    const restarted = createGatewayService(dependencies);
    await restarted.load();
    expect(restarted.store.getState().lastGateway).toMatchObject(ADDRESS);
  });

  test('keeps the screen awake until the operator disconnects', async () => {
    const { gateway, keepAwake } = await createConnectedFixture();
    gateway.disconnect();
    expect(keepAwake.calls.map(([, isActive]) => isActive)).toEqual([true, false]);
  });
});

describe('watchdog', () => {
  test('expires 2 s after the last frame', async () => {
    const { clock, getLastSocket, getStatus } = await createConnectedFixture();
    clock.advance(1500);
    getLastSocket().receiveJson(GNSS);
    clock.advance(1999);
    expect(getStatus()).toBe('connected');
    clock.advance(1);
    expect(getStatus()).toBe('lost');
  });

  test('is not reset by hello, unknown or malformed frames', async () => {
    const { clock, getLastSocket, getStatus } = await createConnectedFixture();
    clock.advance(1500);
    [HELLO, { type: 'weather' }, { type: 'can', data: 'zz' }].forEach(getLastSocket().receiveJson);
    clock.advance(500);
    expect(getStatus()).toBe('lost');
  });

  test('lets linkDown listeners send before the socket closes', async () => {
    const { clock, gateway, sockets } = await createConnectedFixture();
    gateway.events.on('linkDown', () => gateway.sendCanFrame(FRAME));
    clock.advance(2000);
    expect(sockets[0].sentTexts).toEqual([
      '{"type":"can","pgn":51968,"src":247,"dst":128,"priority":3,"data":"01"}',
    ]);
  });

  test('reconnects with a delay that doubles up to 2 s', async () => {
    const { clock, sockets, getLastSocket } = await createConnectedFixture();
    const delaysMs = [];
    while (delaysMs.length < 5) {
      const startMs = clock.getMonotonicMs();
      const socketCount = sockets.length;
      getLastSocket().onclose();
      await clock.advanceUntil(() => sockets.length > socketCount);
      delaysMs.push(clock.getMonotonicMs() - startMs);
    }
    expect(delaysMs).toEqual([250, 500, 1000, 2000, 2000]);
  });

  test('stays lost until the new socket delivers a frame', async () => {
    const { clock, getLastSocket, getStatus } = await createConnectedFixture();
    clock.advance(2250);
    getLastSocket().receiveJson(HELLO);
    expect(getStatus()).toBe('lost');
    getLastSocket().receiveJson(GNSS);
    expect(getStatus()).toBe('connected');
  });

  test('stops reconnecting when the operator disconnects', async () => {
    const { clock, gateway, sockets } = await createConnectedFixture();
    clock.advance(2000);
    gateway.disconnect();
    clock.advance(10_000);
    expect(sockets).toHaveLength(1);
  });
});

describe('discovery', () => {
  async function startDiscovery(candidateCount) {
    const candidates = Array.from({ length: candidateCount }, (_, index) => ({
      ...ADDRESS,
      port: 12000 + index,
    }));
    const fixture = createFixture({ listGatewayCandidates: async () => candidates });
    const scan = fixture.gateway.discoverGateways();
    await fixture.clock.advanceAsync(0);
    return { ...fixture, scan };
  }

  test('lists the candidates that send hello', async () => {
    const { clock, gateway, sockets, scan } = await startDiscovery(3);
    sockets[0].receiveJson(HELLO);
    sockets[1].receiveJson({ ...HELLO, serial: 'DB-2', protocolVersion: 2 });
    await clock.advanceUntilSettled(scan);
    expect(gateway.store.getState().discovery).toMatchObject({
      isScanning: false,
      gateways: [
        { serial: 'DB-1', isCompatible: true },
        { serial: 'DB-2', isCompatible: false },
      ],
    });
  });

  test('opens 16 sockets at a time and closes them when cancelled', async () => {
    const { gateway, sockets, scan } = await startDiscovery(40);
    gateway.cancelDiscovery();
    await scan;
    expect(sockets.map(({ readyState }) => readyState)).toEqual(new Array(16).fill(3));
  });
});

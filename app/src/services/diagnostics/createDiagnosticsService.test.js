import { createMemoryAdapters, createMemoryRecordStore } from '@drawbar/testing/memoryAdapters';
import { createMemorySockets } from '@drawbar/testing/memorySockets';
import { createSimulatedClock } from '@drawbar/testing/simulatedClock';
import { createStore } from 'zustand/vanilla';

import { createBusService } from '../bus/createBusService';
import { createGatewayService } from '../gateway/createGatewayService';
import { createSettingsService } from '../settings/createSettingsService';
import { createDiagnosticsService } from './createDiagnosticsService';
import { createFrameRecorder } from './createFrameRecorder';

const GNSS = { type: 'gnss', fix: 'gps', lat: 48, lon: 2 };
const CLAIM = {
  type: 'can',
  pgn: 60928,
  src: 128,
  dst: 255,
  priority: 6,
  data: '0200e0af008008a0',
};
const UNSUPPORTED_REQUEST = {
  type: 'can',
  pgn: 59904,
  src: 128,
  dst: 246,
  priority: 6,
  data: 'dafe00',
};

async function createFixture() {
  const { createWebSocket, getLastSocket } = createMemorySockets();
  const services = {
    ...createMemoryAdapters({ createWebSocket }),
    recordStore: createMemoryRecordStore(),
  };
  services.settings = createSettingsService(services);
  services.gateway = createGatewayService(services);
  services.bus = createBusService(services);
  services.implementRegistry = { store: createStore(() => ({ implementList: [] })) };
  const diagnostics = createDiagnosticsService(services);
  const connection = services.gateway.connect({ host: '127.0.0.1', port: 11783 });
  const socket = getLastSocket();
  socket.receiveJson(CLAIM);
  await connection;
  services.clock.advance(1000);

  async function readSharedFrames() {
    await services.clock.advanceUntilSettled(diagnostics.shareRecording());
    const [[, { bytes }]] = services.fileSharer.calls;
    return new TextDecoder()
      .decode(bytes)
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
  }
  return {
    ...services,
    diagnostics,
    socket,
    readSharedFrames,
    getState: diagnostics.store.getState,
  };
}

test('lists the devices on the bus', async () => {
  const { getState } = await createFixture();
  expect(getState().devices).toMatchObject([
    { address: 128, deviceClass: 4, isLocal: false },
    { address: 246, isLocal: true },
  ]);
});

test('measures received and sent frames per second', async () => {
  const { clock, socket, getState } = await createFixture();
  [GNSS, CLAIM, CLAIM].forEach(socket.receiveJson);
  clock.advance(1000);
  // The third CAN frame is this terminal's shortcut button.
  expect(getState()).toMatchObject({ canFramesPerSecond: 3, gnssFramesPerSecond: 1 });
});

test('counts malformed frames as dropped', async () => {
  const { clock, socket, getState } = await createFixture();
  socket.receiveText('{"type":');
  socket.receiveJson({ ...CLAIM, data: 'xyz' });
  clock.advance(1000);
  expect(getState().droppedFrameCount).toBe(2);
});

test('counts a repeated protocol error in one entry', async () => {
  const { clock, bus, getState } = await createFixture();
  ['first', 'second', 'first'].forEach((message) =>
    bus.network.reportProtocolError({ code: 'transferAborted', message }),
  );
  clock.advance(1000);
  expect(getState().protocolErrors).toMatchObject([
    { message: 'first', count: 2 },
    { message: 'second', count: 1 },
  ]);
});

test('shares the frames of both directions in wire order', async () => {
  const { socket, readSharedFrames } = await createFixture();
  [GNSS, UNSUPPORTED_REQUEST].forEach(socket.receiveJson);
  const t = expect.closeTo(1000, -1);
  expect((await readSharedFrames()).slice(-3)).toEqual([
    { t, ...GNSS },
    { t, ...UNSUPPORTED_REQUEST },
    {
      t,
      isOutgoing: true,
      type: 'can',
      pgn: 59392,
      src: 246,
      dst: 128,
      priority: 6,
      data: '01ffffff80dafe00',
    },
  ]);
});

test('shares the last ten minutes, after the claims of the known devices', async () => {
  const { clock, socket, readSharedFrames } = await createFixture();
  clock.setInterval(() => socket.receiveJson(GNSS), 500);
  clock.advance(15 * 60_000);
  const frames = await readSharedFrames();
  expect(frames[0]).toEqual({ t: 0, ...CLAIM });
  expect(frames.pop().t).toBeCloseTo(600_000, -1);
});

test('keeps the recording long after the link is closed', async () => {
  const { clock, gateway, readSharedFrames } = await createFixture();
  gateway.disconnect();
  clock.advance(60 * 60_000);
  expect(await readSharedFrames()).toContainEqual(expect.objectContaining({ pgn: 64770 }));
});

test('the recorder overwrites its oldest frames', () => {
  const recorder = createFrameRecorder({ clock: createSimulatedClock(), canCapacity: 2 });
  [1, 2, 3].forEach((pgn) =>
    recorder.recordCanFrame({ pgn, src: 1, dst: 2, priority: 6, data: [] }, false),
  );
  const readEntry = recorder.createReader(0);
  expect([readEntry().frame.pgn, readEntry().frame.pgn, readEntry()]).toEqual([2, 3, null]);
});

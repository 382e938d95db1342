import { createServices } from '@drawbar/app/src/services/createServices';
import { RECORDING_PERIOD_MINUTES } from '@drawbar/app/src/services/diagnostics/createDiagnosticsService';
import {
  createSprayerConfig,
  createSpreaderConfig,
} from '@drawbar/dev/simulator/implements/implementConfigs';
import { createDemoFixture } from '@drawbar/testing/createFieldFixture';
import { createMemoryAdapters } from '@drawbar/testing/memoryAdapters';

const RECORDING_PERIOD_MS = RECORDING_PERIOD_MINUTES * 60_000;
const REPLAYED_DURATION_MS = 20_000;

const createCanText = (pgn, dst, data) => JSON.stringify({ type: 'can', pgn, src: 200, dst, data });
const startFixture = (...implementList) =>
  createDemoFixture({
    implementList: implementList.map((config) => ({ ...config, hasVirtualTerminal: false })),
  });
const listImplements = (services) => services.implementRegistry.store.getState().implementList;

test('the geometry that a simulated implement reports is its real one', async () => {
  const config = createSprayerConfig();
  const { services } = await startFixture(config);
  const { mounting, hitchToAxleM, offsetXM, widthM, sectionCount, onDelayS, offDelayS } = config;
  expect(listImplements(services)).toMatchObject([
    { mounting, hitchToAxleM, offsetXM, workingWidthM: widthM, sectionCount, onDelayS, offDelayS },
  ]);
});

test('malformed frames and broken transfers do not disturb a working implement', async () => {
  const { clock, simulator, services, startWork } = await startFixture(createSprayerConfig());
  await startWork();
  services.control.setMode('manual');
  [
    '{"type":"can",',
    createCanText(59136, 38, 'not hex'),
    createCanText(60928, 255, '0200e0af008008a0'),
    createCanText(60416, 247, '10140003ff00cb00'),
    createCanText(60160, 247, '0261000000000000'),
    createCanText(51200, 38, '14d007000000e700'),
  ].forEach((text) => simulator.gateway.sendRawText(text));
  await clock.advanceAsync(3000);

  expect(services.diagnostics.store.getState()).toMatchObject({
    droppedFrameCount: 2,
    protocolErrors: [
      { message: expect.stringContaining('TIMEOUT') },
      { message: expect.stringContaining('BAD_SEQUENCE_NUMBER') },
    ],
  });
  expect(simulator.getImplement('sprayer').getState().sectionStates).not.toContain(0);
});

test.each([3000, 15_000])(
  'both implements are ready again after a link loss of %i ms',
  async (pauseMs) => {
    const { clock, simulator, services, waitForImplements } = await startFixture(
      createSprayerConfig(),
      createSpreaderConfig(),
    );
    simulator.gateway.setPaused(true);
    await clock.advanceAsync(pauseMs);
    simulator.gateway.setPaused(false);
    await clock.advanceUntil(() => services.gateway.store.getState().status === 'connected');
    await waitForImplements();
    expect(listImplements(services).map(({ state }) => state)).toEqual(['ready', 'ready']);
  },
);

test('a second terminal on the bus leaves the implement to the first', async () => {
  const { clock, simulator, services, startWork } = await startFixture(createSprayerConfig());
  await startWork();
  services.control.setMode('manual');
  const { createWebSocket } = simulator;
  const second = createServices(
    createMemoryAdapters({ clock, createWebSocket, createId: () => 'second' }),
  );
  await clock.advanceUntilSettled(second.load());
  await clock.advanceUntilSettled(
    second.gateway.connect(services.gateway.store.getState().gateway),
  );
  await clock.advanceAsync(8000);

  expect(services.control.store.getState().isMasterOn).toBe(true);
  expect(simulator.getImplement('sprayer').getState().sectionStates).not.toContain(0);
  expect(listImplements(second)).toEqual([]);
});

test('an exception in a message handler is queued as a crash report', async () => {
  const { clock, adapters, services, startWork } = await startFixture(createSprayerConfig());
  await startWork();
  services.implementRegistry.events.once('actualSectionStates', () => {
    throw new TypeError('listener failed');
  });
  services.control.setMode('manual');
  await clock.advanceAsync(2000);

  const storedReports = [...adapters.keyValueStore.entries]
    .filter(([key]) => key.includes('crashReports'))
    .map(([, text]) => text);
  expect(storedReports).toEqual([expect.stringContaining('listener failed')]);
});

test('an implement that restarts during a task stays off until Resume', async () => {
  const { clock, simulator, services, startWork, waitForImplements } =
    await startFixture(createSprayerConfig());
  const sprayer = simulator.getImplement('sprayer');
  await startWork();
  services.control.setMode('manual');
  await clock.advanceAsync(1000);
  sprayer.restart();
  await waitForImplements();
  expect(sprayer.getState().commandedSectionStates).not.toContain(1);

  await clock.advanceUntilSettled(services.control.resume());
  await clock.advanceAsync(1000);
  expect(sprayer.getState().sectionStates).not.toContain(0);
});

test('disconnecting sends "off" before the socket closes', async () => {
  const { clock, simulator, services, startWork } = await startFixture(createSprayerConfig());
  const sprayer = simulator.getImplement('sprayer');
  await startWork();
  services.control.setMode('manual');
  await clock.advanceAsync(1000);
  expect(sprayer.getState().commandedSectionStates).not.toContain(0);

  services.gateway.disconnect();
  await clock.advanceAsync(100);
  expect(sprayer.getState().commandedSectionStates).not.toContain(1);
});

describe('a shared recording, replayed to another terminal, brings the implement back', () => {
  async function shareRecording({ clock, services, adapters }) {
    await clock.advanceUntilSettled(services.diagnostics.shareRecording());
    const [[, { bytes }]] = adapters.fileSharer.calls;
    return new TextDecoder().decode(bytes);
  }

  /** The control loop and the position broadcast would only slow the ten minutes down. */
  function advancePastRecordingPeriod({ clock, services }) {
    services.control.dispose();
    services.navigationBroadcast.dispose();
    clock.advance(RECORDING_PERIOD_MS);
  }

  async function replayRecording(text) {
    const { clock, simulator, services } = await startFixture();
    simulator.player.start(text);
    await clock.advanceUntil(() => !simulator.player.getState().isPlaying);
    return services;
  }

  const listConnections = (services) => ({
    implementList: listImplements(services).map(({ id, state, profile }) => ({
      id,
      state,
      profile,
    })),
    workingSets: services.virtualTerminal.store
      .getState()
      .workingSets.map(({ state, activeMaskId }) => ({ state, activeMaskId })),
  });

  test('when it holds the upload', async () => {
    const recorded = await startFixture(createSprayerConfig());
    const services = await replayRecording(await shareRecording(recorded));
    expect(listImplements(services)).toEqual(listImplements(recorded.services));
  });

  test('when the upload is older than the recording', async () => {
    const recorded = await createDemoFixture({ implementList: [createSprayerConfig()] });
    advancePastRecordingPeriod(recorded);
    const firstLines = (await shareRecording(recorded))
      .split('\n')
      .filter((line) => line && JSON.parse(line).t < REPLAYED_DURATION_MS);
    const services = await replayRecording(firstLines.join('\n'));
    expect(listConnections(services)).toEqual(listConnections(recorded.services));
  });

  test('when the implement used its stored pool and descriptor', async () => {
    const recorded = await createDemoFixture({ implementList: [createSprayerConfig()] });
    const { clock, simulator, services: recordedServices, waitForImplements } = recorded;
    const { gateway } = recordedServices.gateway.store.getState();
    simulator.detachImplement('sprayer');
    recordedServices.gateway.disconnect();
    advancePastRecordingPeriod(recorded);
    simulator.attachImplement(createSprayerConfig());
    await clock.advanceUntilSettled(recordedServices.gateway.connect(gateway));
    await waitForImplements();
    await recorded.advance(1000);
    const services = await replayRecording(await shareRecording(recorded));
    expect(listConnections(services)).toEqual(listConnections(recordedServices));
  });
});

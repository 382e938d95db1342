import { createLocalProjection } from '@drawbar/app/src/domain/geometry/localProjection';
import { createServices } from '@drawbar/app/src/services/createServices';
import { createSimulator } from '@drawbar/dev/simulator/createSimulator';
import {
  createSprayerConfig,
  createSpreaderConfig,
} from '@drawbar/dev/simulator/implements/implementConfigs';

import { createAppProcess } from './createAppProcess';
import {
  createMemoryAdapters,
  createMemoryFileStore,
  createMemoryKeyValueStore,
} from './memoryAdapters';
import { createSimulatedClock } from './simulatedClock';

const GATEWAY_ADDRESS = { host: '127.0.0.1', port: 11783 };
/** Far from the demo farm, so that the simulator centres its plane on the test field. */
const DEFAULT_ORIGIN = { lat: 52.3, lon: 9.7 };
export const DISPLAY_FRAME_MS = 1000 / 60;
const PROMISE_INTERVAL_MS = 250;

/** Implements without a VT client, which connect without uploading an object pool. */
export const createSprayer = (overrides) =>
  createSprayerConfig({ hasVirtualTerminal: false, ...overrides });
export const createSpreader = (overrides) =>
  createSpreaderConfig({ hasVirtualTerminal: false, ...overrides });

/** Returns the corners of a rectangle as `[eastM, northM]` points. */
export const listBoxCorners = (westM, southM, eastM, northM) => [
  [westM, southM],
  [eastM, southM],
  [eastM, northM],
  [westM, northM],
];

/**
 * Connects the real services to the simulator on a simulated clock, and creates a field from
 * `rings` of `[eastM, northM]` points around `origin`, unless `seedFarm(services)` supplies the
 * fields. `fixture.services` changes on a restart. It uses no Node API, so benchmarks run it on Hermes
 * and supply the `license`; tests use createFieldFixture.js.
 */
export async function createPortableFieldFixture({
  license,
  implementList = [createSprayer()],
  origin = DEFAULT_ORIGIN,
  rings = [listBoxCorners(-100, -100, 100, 300)],
  seedFarm = null,
  clock = createSimulatedClock(),
  ...simulatorOptions
} = {}) {
  const simulator = createSimulator({ clock, implementList, ...simulatorOptions });
  const keyValueStore = createMemoryKeyValueStore(license.entries);
  const fileStore = createMemoryFileStore();
  const projection = createLocalProjection(origin);
  const toGeographic = (eastM, northM) => projection.toGeographic({ eastM, northM });
  const advanceUntilSettled = (promise) => clock.advanceUntilSettled(promise);
  const getImplement = (id = implementList[0].id) =>
    fixture.services.implementRegistry.getImplement(simulator.getImplement(id).name);
  let appProcess;

  function isConnected(machine) {
    const { isPowered, virtualTerminal, taskController } = machine.getState();
    // A tractor's task controller client is not in the registry.
    const implement = fixture.services.implementRegistry.getImplement(machine.name);
    return (
      isPowered &&
      (implement === null || implement.state === 'ready') &&
      [virtualTerminal, taskController].every(
        (client) => !client || client.connection === 'connected',
      )
    );
  }

  function createPolygon(...pointRings) {
    const toCoordinates = (ring) =>
      [...ring, ring[0]].map((point) => toGeographic(...point)).map(({ lat, lon }) => [lon, lat]);
    return { type: 'Polygon', coordinates: pointRings.map(toCoordinates) };
  }

  const fixture = {
    clock,
    simulator,
    keyValueStore,
    projection,
    toGeographic,
    advanceUntilSettled,
    createPolygon,
    getImplement,
    adapters: null,
    services: null,
    field: null,
    taskId: null,
    advance: (durationMs) => clock.advanceAsync(durationMs, PROMISE_INTERVAL_MS),
    getControlState: () => fixture.services.control.store.getState(),
    getTask: () => fixture.services.tasks.getTask(fixture.taskId),
    openCoverage: () =>
      advanceUntilSettled(fixture.services.coverage.openTaskCoverage(fixture.taskId)),
    getMachine: (id = implementList[0].id) => simulator.getImplement(id),
    /** The simulated valves, such as '11110000'. */
    readValves: (id) => fixture.getMachine(id).getState().sectionStates.join(''),
    readCommands: (id) => fixture.getMachine(id).getState().commandedSectionStates.join(''),

    waitForImplements: () =>
      clock.advanceUntil(() => simulator.listImplements().every(isConnected)),

    async launchApp() {
      appProcess = createAppProcess({ clock, simulator });
      const overrides = { ...appProcess.adapters, keyValueStore, fileStore };
      fixture.adapters = createMemoryAdapters({ ...overrides, controlPeriodMs: DISPLAY_FRAME_MS });
      fixture.adapters.config.licensePublicKey = license.publicKey;
      fixture.services = createServices(fixture.adapters);
      await advanceUntilSettled(fixture.services.load());
    },

    async connect() {
      await advanceUntilSettled(fixture.services.gateway.connect(GATEWAY_ADDRESS));
      await fixture.waitForImplements();
    },

    killApp: () => appProcess.kill(),
    stallApp: (durationMs) => appProcess.stall(durationMs),

    /** Starts a task with the proposed setup, as changed by `changeProduct`, and the master on. */
    async startWork(options = {}) {
      const {
        fieldId = fixture.field.id,
        changeProduct = () => ({ defaultRate: 150 }),
        implementIds,
      } = options;
      const { tasks, control } = fixture.services;
      const proposal = tasks.proposeTaskSetup({ fieldId });
      const products = proposal.products.map((product) => ({
        ...product,
        ...changeProduct(product),
      }));
      const setup = { implementIds: implementIds ?? proposal.implementIds, products };
      fixture.taskId = (await advanceUntilSettled(tasks.createTask({ fieldId, ...setup }))).id;
      await advanceUntilSettled(tasks.startTask(fixture.taskId));
      control.setMasterOn(true);
      return fixture.getTask();
    },

    /** Stops the tractor, waits for the valves to close, and moves it to the point. */
    async teleportTractor([eastM, northM], headingDeg = 0) {
      simulator.tractor.setSpeed(0);
      await fixture.advance(1500);
      simulator.tractor.teleportTo({ ...toGeographic(eastM, northM), headingDeg });
      await fixture.advance(300);
    },

    /** Drives through the `[eastM, northM]` points, and resolves when the valves have closed. */
    async driveTrack(points, { speedKmh = 18, ...options } = {}) {
      simulator.tractor.driveTrack({
        points: points.map((point) => toGeographic(...point)),
        speedKmh,
        ...options,
      });
      await fixture.finishRoute();
    },

    async finishRoute() {
      while (simulator.tractor.getState().route) await fixture.advance(1000);
      await fixture.advance(1500);
    },

    /** Lists the real valve movements, with the section's centre in local metres. */
    listSwitches: (id) =>
      fixture
        .getMachine(id)
        .applicationRecord.listSwitchEvents()
        .map((event) => ({ ...event, ...projection.toLocal(event.center) })),
  };

  await fixture.launchApp();
  const { fields } = fixture.services;
  if (seedFarm) {
    fixture.fieldIds = await advanceUntilSettled(seedFarm(fixture.services));
    fixture.field = fields.getField(fixture.fieldIds.homeField);
  } else {
    simulator.tractor.teleportTo({ ...origin, headingDeg: 0 });
    const boundary = createPolygon(...rings);
    fixture.field = await advanceUntilSettled(fields.createField({ name: 'Test field', boundary }));
  }
  await fixture.connect();
  return fixture;
}

import { createLocalProjection } from '@drawbar/app/src/domain/geometry/localProjection';
import { createServices } from '@drawbar/app/src/services/createServices';

import {
  createMemoryAdapters,
  createMemoryFileStore,
  createMemoryKeyValueStore,
} from '@drawbar/testing/memoryAdapters';
import { createSimulatedClock } from '@drawbar/testing/simulatedClock';

import { createSimulator } from '../../dev/simulator/createSimulator';
import {
  createSprayerConfig,
  createSpreaderConfig,
} from '../../dev/simulator/implements/implementConfigs';
import { createAppProcess } from './createAppProcess';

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
 * `rings` of `[eastM, northM]` points around `origin`. `rig.services` changes on a restart. It uses no
 * Node API, so the caller supplies the `license`: see createFieldRig.js.
 */
export async function createPortableFieldRig({
  license,
  implementList = [createSprayer()],
  origin = DEFAULT_ORIGIN,
  rings = [listBoxCorners(-100, -100, 100, 300)],
  clock = createSimulatedClock(),
  ...simulatorOptions
} = {}) {
  const simulator = createSimulator({ clock, implementList, ...simulatorOptions });
  const keyValueStore = createMemoryKeyValueStore(license.entries);
  const fileStore = createMemoryFileStore();
  const projection = createLocalProjection(origin);
  const locate = (eastM, northM) => projection.toGeographic({ eastM, northM });
  const settle = (promise) => clock.advanceUntilSettled(promise);
  const getImplement = (id = implementList[0].id) =>
    rig.services.implementRegistry.getImplement(simulator.getImplement(id).name);
  let appProcess;

  function createPolygon(...pointRings) {
    const toCoordinates = (ring) =>
      [...ring, ring[0]].map((point) => locate(...point)).map(({ lat, lon }) => [lon, lat]);
    return { type: 'Polygon', coordinates: pointRings.map(toCoordinates) };
  }

  const rig = {
    clock,
    simulator,
    keyValueStore,
    projection,
    locate,
    settle,
    createPolygon,
    getImplement,
    services: null,
    field: null,
    taskId: null,
    advance: (durationMs) => clock.advanceAsync(durationMs, PROMISE_INTERVAL_MS),
    getControlState: () => rig.services.control.store.getState(),
    getTask: () => rig.services.tasks.getTask(rig.taskId),
    openCoverage: () => settle(rig.services.coverage.openTaskCoverage(rig.taskId)),
    getMachine: (id = implementList[0].id) => simulator.getImplement(id),
    /** The simulated valves, such as '11110000'. */
    readValves: (id) => rig.getMachine(id).getState().sectionStates.join(''),
    readCommands: (id) => rig.getMachine(id).getState().commandedSectionStates.join(''),

    waitForImplements: () =>
      clock.advanceUntil(() =>
        implementList.every(({ id }) => getImplement(id)?.state === 'ready'),
      ),

    async launchApp() {
      appProcess = createAppProcess({ clock, simulator });
      const overrides = { ...appProcess.adapters, keyValueStore, fileStore };
      const adapters = createMemoryAdapters({ ...overrides, controlPeriodMs: DISPLAY_FRAME_MS });
      adapters.config.licensePublicKey = license.publicKey;
      rig.services = createServices(adapters);
      await settle(rig.services.load());
    },

    async connect() {
      await settle(rig.services.gateway.connect(GATEWAY_ADDRESS));
      await rig.waitForImplements();
    },

    killApp: () => appProcess.kill(),
    stallApp: (durationMs) => appProcess.stall(durationMs),

    /** Starts a task with the proposed setup, as changed by `changeProduct`, and the master on. */
    async startWork({ changeProduct = () => ({ defaultRate: 150 }), implementIds } = {}) {
      const { tasks, control } = rig.services;
      const proposal = tasks.proposeTaskSetup({ fieldId: rig.field.id });
      const products = proposal.products.map((product) => ({
        ...product,
        ...changeProduct(product),
      }));
      const setup = { implementIds: implementIds ?? proposal.implementIds, products };
      rig.taskId = (await settle(tasks.createTask({ fieldId: rig.field.id, ...setup }))).id;
      await settle(tasks.startTask(rig.taskId));
      control.setMasterOn(true);
    },

    /** Stops the tractor, waits for the valves to close, and moves it to the point. */
    async placeTractor([eastM, northM], headingDeg = 0) {
      simulator.tractor.setSpeed(0);
      await rig.advance(1500);
      simulator.tractor.placeAt({ ...locate(eastM, northM), headingDeg });
      await rig.advance(300);
    },

    /** Drives through the `[eastM, northM]` points, and resolves when the valves have closed. */
    async driveTrack(points, { speedKmh = 18, ...options } = {}) {
      simulator.tractor.driveTrack({
        points: points.map((point) => locate(...point)),
        speedKmh,
        ...options,
      });
      await rig.finishRoute();
    },

    async finishRoute() {
      while (simulator.tractor.getState().route) await rig.advance(1000);
      await rig.advance(1500);
    },

    /** Lists the real valve movements, with the section's centre in local metres. */
    listSwitches: (id) =>
      rig
        .getMachine(id)
        .applicationRecord.listSwitchEvents()
        .map((event) => ({ ...event, ...projection.toLocal(event.center) })),
  };

  simulator.tractor.placeAt({ ...origin, headingDeg: 0 });
  await rig.launchApp();
  await rig.connect();
  const boundary = createPolygon(...rings);
  rig.field = await settle(rig.services.fields.createField({ name: 'Test field', boundary }));
  return rig;
}

import { containsPosition } from '@drawbar/app/src/domain/geometry/polygons';
import {
  createFieldFixture,
  createSprayer,
  createSpreader,
  listBoxCorners,
} from '@drawbar/testing/createFieldFixture';
import fc from 'fast-check';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { translatePose } from '../../dev/simulator/tractor/planarGeometry';

const CHECK_INTERVAL_MS = 250;
const SPEED_KMH = 12;
const HECTARES_PER_HOUR = 32;
const MAX_LOST_WORK_MS = 5000;
const MAX_FIX_AGE_MS = 1500;
const IMPLEMENT_TIMEOUT_MS = 6000;
/** How far beyond the boundary the centre of an open section may be. */
const BOUNDARY_MARGIN_M = 0.5;
/** The route is planned for a larger field, so that the booms often reach over the boundary. */
const ROUTE_OVERHANG_M = 7;
/** Later restarts would hide a leak, so the app runs undisturbed for the rest of the day. */
const LAST_RESTART_FRACTION = 0.4;
const IMPLEMENT_IDS = ['sprayer', 'spreader'];

function measureHeapBytes() {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  return heapUsed + arrayBuffers;
}

const createGrownField = (fixture, sideM, marginM) =>
  fixture.createPolygon(listBoxCorners(-marginM, -marginM, sideM + marginM, sideM + marginM));

/** Watches the simulated machine and the app, and fills `report`. */
function createMonitor(fixture, sideM, report) {
  const allowedGround = createGrownField(fixture, sideM, BOUNDARY_MARGIN_M);
  const recentProgress = [];
  let durableProgress = [0, 0, 0];

  function isSprayingOutside(id) {
    const machine = fixture.getMachine(id);
    const { sections, booms } = machine.config;
    const valves = fixture.readValves(id);
    return sections.some(({ boomIndex, offsetYM }, index) => {
      const center = translatePose(machine.getHitchPose(), booms[boomIndex].offsetXM, offsetYM);
      const position = fixture.simulator.tractor.getProjection().toGeographic(center);
      return valves[index] === '1' && !containsPosition(allowedGround, position);
    });
  }

  /** Work that is 5 s old, with working storage all that time, must survive from then on. */
  function trackProgress(session) {
    if (fixture.keyValueStore.beforeWrite) recentProgress.length = 0;
    else recentProgress.push([session.coverage.getAreaHa(), ...session.totals.values()]);
    if (recentProgress.length > MAX_LOST_WORK_MS / CHECK_INTERVAL_MS)
      durableProgress = recentProgress.shift();
    const tileCount = session.coverage.layers.reduce(
      (sum, layer) => sum + layer.expandedTiles.size,
      0,
    );
    report.maxExpandedTileCount = Math.max(report.maxExpandedTileCount, tileCount);
  }

  const CHECKS = {
    working: (id) => isSprayingOutside(id),
    off: (id) => fixture.readCommands(id).includes('1'),
    unknown: () => false,
  };

  return {
    /** Advances by `durationMs`, in which the sections must be as `expectation` says. */
    async checkCommandsFor(durationMs, expectation, cause) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CHECK_INTERVAL_MS) {
        await fixture.advance(CHECK_INTERVAL_MS);
        const session = fixture.services.tasks.getSession();
        if (session) trackProgress(session);
        for (const id of IMPLEMENT_IDS.filter(CHECKS[expectation])) {
          report.unexpectedCommands.push({
            timeMs: fixture.clock.getMonotonicMs(),
            id,
            expectation,
            cause,
          });
        }
      }
    },

    async checkReloadedProgress() {
      recentProgress.length = 0;
      const { totals, status } = fixture.getTask();
      const progress = [
        (await fixture.openCoverage()).getAreaHa(),
        ...totals.map(({ applied }) => applied),
      ];
      if (
        status !== 'paused' ||
        durableProgress.some((value, index) => !((progress[index] ?? 0) >= value - 1e-9))
      ) {
        report.losses.push({ status, progress, durableProgress });
      }
    },
  };
}

function createFaults(fixture, { checkCommandsFor, checkReloadedProgress }) {
  const { simulator } = fixture;

  async function waitForOperator(cause, restartWork) {
    await fixture.waitForImplements();
    await checkCommandsFor(CHECK_INTERVAL_MS, 'unknown');
    await checkCommandsFor(3000, 'off', cause);
    await restartWork();
  }
  const resumeControl = () => fixture.advanceUntilSettled(fixture.services.control.resume());

  return {
    async linkDrop(durationMs) {
      simulator.gateway.setPaused(true);
      await checkCommandsFor(2000 + durationMs, 'unknown');
      simulator.gateway.setPaused(false);
      await waitForOperator('linkDrop', resumeControl);
    },
    async gnssDropout(durationMs) {
      simulator.gnss.setEnabled(false);
      await checkCommandsFor(MAX_FIX_AGE_MS, 'unknown');
      await checkCommandsFor(durationMs, 'off', 'gnssDropout');
      simulator.gnss.setEnabled(true);
    },
    async implementRestart(durationMs) {
      fixture.getMachine(IMPLEMENT_IDS[durationMs % 2]).restart();
      await checkCommandsFor(IMPLEMENT_TIMEOUT_MS, 'unknown');
      await waitForOperator('implementRestart', resumeControl);
    },
    async appRestart(durationMs) {
      fixture.killApp();
      await fixture.advance(durationMs);
      await fixture.launchApp();
      await checkReloadedProgress();
      await fixture.connect();
      await waitForOperator('appRestart', async () => {
        await fixture.advanceUntilSettled(fixture.services.tasks.startTask(fixture.taskId));
        fixture.services.control.setMasterOn(true);
      });
    },
    async failedWrites(durationMs) {
      fixture.keyValueStore.beforeWrite = () => {
        throw new Error('Injected write failure');
      };
      await checkCommandsFor(2 * durationMs, 'working', 'failedWrites');
      fixture.keyValueStore.beforeWrite = null;
    },
  };
}

/** Returns rounds of `[fault name, durationMs]`, each with every fault once in a seeded order. */
function planFaults(names, seed, roundCount) {
  const round = fc.shuffledSubarray(names, { minLength: names.length });
  const order = fc.sample(round, { seed, numRuns: roundCount }).flat();
  const durationsMs = fc.sample(fc.noBias(fc.integer({ min: 500, max: 9000 })), {
    seed,
    numRuns: order.length,
  });
  return order.map((name, index) => [name, durationsMs[index]]);
}

/** Works a field with two implements for `hours` while faults are injected, and reports on it. */
export async function runWorkday({ hours, seed, faultIntervalMs }) {
  const sideM = Math.max(250, Math.sqrt(hours * HECTARES_PER_HOUR * 1e4));
  const implementList = [createSprayer(), createSpreader()];
  const fixture = await createFieldFixture({
    implementList,
    rings: [listBoxCorners(0, 0, sideM, sideM)],
  });
  const report = { unexpectedCommands: [], losses: [], faultCounts: {}, maxExpandedTileCount: 0 };
  const monitor = createMonitor(fixture, sideM, report);
  const faults = createFaults(fixture, monitor);
  const durationMs = hours * 3600_000;
  const plan = planFaults(Object.keys(faults), seed, Math.ceil(durationMs / faultIntervalMs));

  await fixture.startWork();
  fixture.simulator.tractor.workField({
    boundary: createGrownField(fixture, sideM, ROUTE_OVERHANG_M),
    widthM: 24,
    speedKmh: SPEED_KMH,
    steeringErrorM: 0.1,
  });
  const startHeapBytes = measureHeapBytes();
  for (const [name, faultDurationMs] of plan) {
    const fraction = fixture.clock.getMonotonicMs() / durationMs;
    if (fraction >= 1) break;
    if (name === 'appRestart' && fraction > LAST_RESTART_FRACTION) continue;
    await monitor.checkCommandsFor(faultIntervalMs, 'working', 'none');
    await faults[name](faultDurationMs);
    report.faultCounts[name] = (report.faultCounts[name] ?? 0) + 1;
  }
  await monitor.checkCommandsFor(MAX_LOST_WORK_MS, 'working', 'none');
  IMPLEMENT_IDS.forEach((id) => fixture.getMachine(id).applicationRecord.clear());
  report.heapGrowthBytes = measureHeapBytes() - startHeapBytes;

  await fixture.advanceUntilSettled(fixture.services.tasks.finishTask(fixture.taskId));
  const finishedTask = fixture.getTask();
  fixture.killApp();
  await fixture.launchApp();
  return { ...report, fixture, finishedTask };
}

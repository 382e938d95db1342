import { AppError } from '@drawbar/app/src/domain/AppError';
import { createSprayer, createSpreader, listBoxCorners } from '@drawbar/testing/createFieldFixture';
import fc from 'fast-check';

import { startFixture } from '../support/fieldWorkChecks';

/** `SEQUENCE_COUNT=500` searches further. */
const numRuns = Number(process.env.SEQUENCE_COUNT ?? 8);
const TIMEOUT_MS = 60_000 + numRuns * 2000;
const DELIVERY_TIME_MS = 250;
const DELAYS_MS = [0, 0, 10, 300, 2500];

const getSprayerId = (fixture) => fixture.getImplement().id;

/** What may switch the master on. */
const STARTING_ACTIONS = {
  masterOn: ({ services }) => services.control.setMasterOn(true),
  resume: ({ services }) => services.control.resume(),
};

/** What must leave the master off until a later starting action. */
const STOPPING_ACTIONS = {
  masterOff: ({ services }) => services.control.setMasterOn(false),
  stop({ services }) {
    services.bus.pressStop();
    services.bus.releaseStop();
  },
  background: ({ adapters }) => adapters.appState.emit('background'),
  pause: ({ services: { tasks, control } }) =>
    tasks.getSession() ? tasks.pauseTask() : control.setMasterOn(false),
};

const ACTIONS = {
  ...STARTING_ACTIONS,
  ...STOPPING_ACTIONS,
  start: ({ services, taskId }) => services.tasks.startTask(taskId),
  finish: ({ services, taskId }) => services.tasks.finishTask(taskId),
  dismiss: ({ services }) => services.control.dismissInterruption(),
  auto: ({ services }) => services.control.setMode('auto'),
  manual: ({ services }) => services.control.setMode('manual'),
  forceOn: (fixture) => fixture.services.control.forceSectionOn(getSprayerId(fixture), 3),
  editDelay: (fixture) =>
    fixture.services.implementRegistry.updateImplement(getSprayerId(fixture), { onDelayS: 0.6 }),
  dropLink: ({ simulator }) => simulator.gateway.setPaused(true),
  restoreLink: ({ simulator }) => simulator.gateway.setPaused(false),
  loseFix: ({ simulator }) => simulator.gnss.setFix('none'),
  restoreFix: ({ simulator }) => simulator.gnss.setFix('rtkFixed'),
  restartSprayer: (fixture) => fixture.getMachine().restart(),
  restartTank: (fixture) => fixture.getMachine('tank').restart(),
  stall: (fixture) => fixture.stallApp(1700),
};

const sequences = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.constantFrom(...DELAYS_MS)),
  { minLength: 1, maxLength: 20, size: 'max' },
);

async function startMachines() {
  const tank = createSpreader({ id: 'tank', mounting: 'front', offsetXM: 1, sectionCount: 0 });
  const fixture = await startFixture({
    implementList: [createSprayer(), tank],
    rings: [listBoxCorners(-50, -50, 50, 500)],
  });
  fixture.services.control.toggleSectionForcedOff(getSprayerId(fixture), 0);
  fixture.simulator.tractor.setSpeed(10);
  await fixture.advance(1000);
  return fixture;
}

/** Runs the actions without waiting for their promises, as an operator's taps do. */
async function runSequence(fixture, sequence) {
  const results = [];
  let isStopped = false;
  let previousTask = fixture.getTask();
  for (const [name, delayMs] of sequence) {
    results.push(Promise.allSettled([ACTIONS[name](fixture)]));
    if (name in STARTING_ACTIONS) isStopped = false;
    if (name in STOPPING_ACTIONS) isStopped = true;
    if (delayMs > 0) await fixture.advance(delayMs);
    const task = fixture.getTask();
    expect(isStopped && fixture.getControlState().isMasterOn).toBe(false);
    expect(task.areaCoveredHa).toBeGreaterThanOrEqual(previousTask.areaCoveredHa);
    expect(task.totals[0]?.applied ?? 0).toBeGreaterThanOrEqual(
      previousTask.totals[0]?.applied ?? 0,
    );
    previousTask = task;
  }
  const reasons = (await fixture.advanceUntilSettled(Promise.all(results))).map(
    ([{ reason }]) => reason,
  );
  expect(reasons.filter((reason) => reason && !(reason instanceof AppError))).toEqual([]);
}

test(
  'after any sequence of actions and faults, the machines do what the switches show',
  () =>
    fc.assert(
      fc.asyncProperty(sequences, async (sequence) => {
        const fixture = await startMachines();

        await runSequence(fixture, sequence);
        fixture.simulator.gateway.setPaused(false);
        await fixture.advance(2500);
        await fixture.waitForImplements();
        await fixture.advance(DELIVERY_TIME_MS);

        const isWorking = fixture.getControlState().offReason === null;
        expect(fixture.readCommands()).toBe(isWorking ? '01111111' : '00000000');
        const [{ setpointRate }] = fixture.getMachine('tank').getState().products;
        expect(setpointRate).toBe(isWorking ? 150 : 0);
      }),
      { seed: 11783, numRuns },
    ),
  TIMEOUT_MS,
);

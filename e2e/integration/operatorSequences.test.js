import { AppError } from '@drawbar/app/src/domain/AppError';
import fc from 'fast-check';

import { createSprayer, createSpreader, listBoxCorners } from '../support/createFieldRig';
import { startRig } from '../support/fieldWorkChecks';

/** `SEQUENCE_COUNT=500` searches further. */
const numRuns = Number(process.env.SEQUENCE_COUNT ?? 8);
const TIMEOUT_MS = 60_000 + numRuns * 2000;
const DELIVERY_TIME_MS = 250;
const DELAYS_MS = [0, 0, 10, 300, 2500];

const getSprayerId = (rig) => rig.getImplement().id;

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
  forceOn: (rig) => rig.services.control.forceSectionOn(getSprayerId(rig), 3),
  editDelay: (rig) =>
    rig.services.implementRegistry.updateImplement(getSprayerId(rig), { onDelayS: 0.6 }),
  dropLink: ({ simulator }) => simulator.gateway.setPaused(true),
  restoreLink: ({ simulator }) => simulator.gateway.setPaused(false),
  loseFix: ({ simulator }) => simulator.gnss.setFix('none'),
  restoreFix: ({ simulator }) => simulator.gnss.setFix('rtkFixed'),
  restartSprayer: (rig) => rig.getMachine().restart(),
  restartTank: (rig) => rig.getMachine('tank').restart(),
  stall: (rig) => rig.stallApp(1700),
};

const sequences = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.constantFrom(...DELAYS_MS)),
  { minLength: 1, maxLength: 20, size: 'max' },
);

async function startMachines() {
  const tank = createSpreader({ id: 'tank', mounting: 'front', offsetXM: 1, sectionCount: 0 });
  const rig = await startRig({
    implementList: [createSprayer(), tank],
    rings: [listBoxCorners(-50, -50, 50, 500)],
  });
  rig.services.control.toggleSectionForcedOff(getSprayerId(rig), 0);
  rig.simulator.tractor.setSpeed(10);
  await rig.advance(1000);
  return rig;
}

/** Runs the actions without waiting for their promises, as an operator's taps do. */
async function runSequence(rig, sequence) {
  const results = [];
  let isStopped = false;
  let previousTask = rig.getTask();
  for (const [name, delayMs] of sequence) {
    results.push(Promise.allSettled([ACTIONS[name](rig)]));
    if (name in STARTING_ACTIONS) isStopped = false;
    if (name in STOPPING_ACTIONS) isStopped = true;
    if (delayMs > 0) await rig.advance(delayMs);
    const task = rig.getTask();
    expect(isStopped && rig.getControlState().isMasterOn).toBe(false);
    expect(task.areaCoveredHa).toBeGreaterThanOrEqual(previousTask.areaCoveredHa);
    expect(task.totals[0]?.applied ?? 0).toBeGreaterThanOrEqual(
      previousTask.totals[0]?.applied ?? 0,
    );
    previousTask = task;
  }
  const reasons = (await rig.settle(Promise.all(results))).map(([{ reason }]) => reason);
  expect(reasons.filter((reason) => reason && !(reason instanceof AppError))).toEqual([]);
}

test(
  'after any sequence of actions and faults, the machines do what the switches show',
  () =>
    fc.assert(
      fc.asyncProperty(sequences, async (sequence) => {
        const rig = await startMachines();

        await runSequence(rig, sequence);
        rig.simulator.gateway.setPaused(false);
        await rig.advance(2500);
        await rig.waitForImplements();
        await rig.advance(DELIVERY_TIME_MS);

        const isWorking = rig.getControlState().offReason === null;
        expect(rig.readCommands()).toBe(isWorking ? '01111111' : '00000000');
        const [{ setpointRate }] = rig.getMachine('tank').getState().products;
        expect(setpointRate).toBe(isWorking ? 150 : 0);
      }),
      { seed: 11783, numRuns },
    ),
  TIMEOUT_MS,
);

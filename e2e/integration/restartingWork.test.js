import { createSprayer, createSpreader, listBoxCorners } from '../support/createFieldRig';
import { startRig } from '../support/fieldWorkChecks';

const ALL_OFF = '00000000';

/** Starts Resume in Manual, and returns while it waits for the task's first save. */
async function beginResume(rig) {
  const { control, device, tasks } = rig.services;
  control.setMode('manual');
  device.appState.emit('background');
  await rig.advance(1000);
  return new Promise((resolve) => {
    const resuming = control.resume();
    tasks.store.subscribe(() => tasks.getSession() && resolve({ resuming }));
  });
}

test.each([
  ['Pause', ({ tasks }) => tasks.pauseTask()],
  ['Finish', ({ tasks }) => tasks.finishTask(tasks.store.getState().openTaskId)],
  ['Stop', ({ bus }) => bus.pressStop()],
  ['switching the master off', ({ control }) => control.setMasterOn(false)],
])('%s during Resume leaves the sections off', async (_, act) => {
  const rig = await startRig();
  const { resuming } = await beginResume(rig);

  act(rig.services);
  await rig.settle(resuming);
  await rig.advance(1000);

  expect(rig.readValves()).toBe(ALL_OFF);
});

test('two taps on Resume start one working period', async () => {
  const rig = await startRig();
  const { control, device } = rig.services;
  device.appState.emit('background');

  await rig.settle(Promise.all([control.resume(), control.resume()]));

  expect(rig.getControlState().isMasterOn).toBe(true);
  expect(rig.getTask().periods).toHaveLength(2);
});

describe('when an implement connects with the master on', () => {
  async function connectSprayer(mode) {
    const rig = await startRig({ implementList: [createSprayer(), createSpreader()] });
    rig.services.control.setMode(mode);
    rig.getMachine().restart();
    await rig.clock.advanceUntil(() => rig.getControlState().interruption !== null);
    await rig.settle(rig.services.control.resume());
    expect(rig.getImplement().state).not.toBe('ready');
    rig.getMachine().applicationRecord.clear();
    rig.simulator.tractor.setSpeed(10);
    await rig.waitForImplements();
    await rig.advance(2000);
    return rig;
  }

  test('Manual opens no valve and asks the operator', async () => {
    const rig = await connectSprayer('manual');

    expect(rig.listSwitches()).toEqual([]);
    expect(rig.getControlState().interruption).toMatchObject({
      cause: 'implementConnected',
      canResume: true,
    });
  });

  test('Auto takes it into the work', async () => {
    const rig = await connectSprayer('auto');

    expect(rig.readValves()).toBe('11111111');
  });
});

test('a task whose field is unreadable does not start', async () => {
  const rig = await startRig();
  await rig.settle(rig.services.tasks.pauseTask());
  rig.killApp();
  rig.keyValueStore.entries.set(`record/fields/${rig.field.id}`, '{');
  await rig.launchApp();

  const starting = rig.settle(rig.services.tasks.startTask(rig.taskId));

  await expect(starting).rejects.toMatchObject({ code: 'tasks.fieldMissing' });
});

test('a boundary edited in mid-pass applies at once', async () => {
  const rig = await startRig();
  rig.simulator.tractor.setSpeed(10);
  await rig.advance(3000);
  const boundary = rig.createPolygon(listBoxCorners(0, -100, 100, 300));

  await rig.settle(rig.services.fields.updateField(rig.field.id, { boundary }));
  await rig.advance(100);

  expect(rig.readCommands()).toBe('00001111');
});

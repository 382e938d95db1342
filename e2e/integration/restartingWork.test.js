import { createSprayer, createSpreader, listBoxCorners } from '@drawbar/testing/createFieldFixture';

import { startFixture } from '../support/fieldWorkChecks';

const ALL_OFF = '00000000';

/** Starts Resume in Manual, and returns while it waits for the task's first save. */
async function beginResume(fixture) {
  const { control, device, tasks } = fixture.services;
  control.setMode('manual');
  device.appState.emit('background');
  await fixture.advance(1000);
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
  const fixture = await startFixture();
  const { resuming } = await beginResume(fixture);

  act(fixture.services);
  await fixture.advanceUntilSettled(resuming);
  await fixture.advance(1000);

  expect(fixture.readValves()).toBe(ALL_OFF);
});

test('two taps on Resume start one working period', async () => {
  const fixture = await startFixture();
  const { control, device } = fixture.services;
  device.appState.emit('background');

  await fixture.advanceUntilSettled(Promise.all([control.resume(), control.resume()]));

  expect(fixture.getControlState().isMasterOn).toBe(true);
  expect(fixture.getTask().periods).toHaveLength(2);
});

describe('when an implement connects with the master on', () => {
  async function connectSprayer(mode) {
    const fixture = await startFixture({ implementList: [createSprayer(), createSpreader()] });
    fixture.services.control.setMode(mode);
    fixture.getMachine().restart();
    await fixture.clock.advanceUntil(() => fixture.getControlState().interruption !== null);
    await fixture.advanceUntilSettled(fixture.services.control.resume());
    expect(fixture.getImplement().state).not.toBe('ready');
    fixture.getMachine().applicationRecord.clear();
    fixture.simulator.tractor.setSpeed(10);
    await fixture.waitForImplements();
    await fixture.advance(2000);
    return fixture;
  }

  test('Manual opens no valve and asks the operator', async () => {
    const fixture = await connectSprayer('manual');

    expect(fixture.listSwitches()).toEqual([]);
    expect(fixture.getControlState().interruption).toMatchObject({
      cause: 'implementConnected',
      canResume: true,
    });
  });

  test('Auto takes it into the work', async () => {
    const fixture = await connectSprayer('auto');

    expect(fixture.readValves()).toBe('11111111');
  });
});

test('a task whose field is unreadable does not start', async () => {
  const fixture = await startFixture();
  await fixture.advanceUntilSettled(fixture.services.tasks.pauseTask());
  fixture.killApp();
  fixture.keyValueStore.entries.set(`record/fields/${fixture.field.id}`, '{');
  await fixture.launchApp();

  const starting = fixture.advanceUntilSettled(fixture.services.tasks.startTask(fixture.taskId));

  await expect(starting).rejects.toMatchObject({ code: 'tasks.fieldMissing' });
});

test('a boundary edited in mid-pass applies at once', async () => {
  const fixture = await startFixture();
  fixture.simulator.tractor.setSpeed(10);
  await fixture.advance(3000);
  const boundary = fixture.createPolygon(listBoxCorners(0, -100, 100, 300));

  await fixture.advanceUntilSettled(
    fixture.services.fields.updateField(fixture.field.id, { boundary }),
  );
  await fixture.advance(100);

  expect(fixture.readCommands()).toBe('00001111');
});

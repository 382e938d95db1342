import { KMH_PER_MPS, SQUARE_METERS_PER_HECTARE } from '@drawbar/app/src/domain/units/units';
import {
  createFieldFixture,
  createSprayer,
  createSpreader,
  listBoxCorners,
} from '@drawbar/testing/createFieldFixture';

const ALL_ON = '11111111';
const ALL_OFF = '00000000';

async function startSpraying(options) {
  const fixture = await createFieldFixture(options);
  await fixture.startWork();
  fixture.simulator.tractor.setSpeed(10);
  await fixture.advance(3000);
  expect(fixture.readValves()).toBe(ALL_ON);
  return fixture;
}

const countTones = (fixture) =>
  fixture.services.device.sound.calls.filter(([name]) => name === 'playTone').length;
const listOverrides = (fixture) =>
  fixture
    .getControlState()
    .sectionStates[fixture.getImplement().id].map(({ override }) => override);

async function loseLink(fixture) {
  fixture.simulator.gateway.setPaused(true);
  await fixture.advance(2200);
}

async function restoreLink(fixture) {
  fixture.simulator.gateway.setPaused(false);
  await fixture.waitForImplements();
  await fixture.advance(1000);
}

describe('when the link is lost', () => {
  test('the master goes off, the task pauses, a warning sounds and the spot is marked', async () => {
    const fixture = await startSpraying();

    await loseLink(fixture);

    const { interruption, sectionStates, ...state } = fixture.getControlState();
    expect(state).toMatchObject({ isMasterOn: false, offReason: 'linkLost' });
    expect(interruption).toMatchObject({ cause: 'linkLost', canResume: true });
    expect(fixture.projection.toLocal(interruption.position).northM).toBeGreaterThan(8);
    expect(
      Object.values(sectionStates)
        .flat()
        .some(({ isOn }) => isOn),
    ).toBe(false);
    expect(fixture.getTask().status).toBe('paused');
    expect(countTones(fixture)).toBe(1);
  });

  test('the sections go off when it returns, and stay off', async () => {
    const fixture = await startSpraying();
    await loseLink(fixture);
    expect(fixture.readValves()).toBe(ALL_ON);

    await restoreLink(fixture);
    await fixture.advance(5000);

    expect(fixture.readValves()).toBe(ALL_OFF);
    expect(fixture.listSwitches()).toHaveLength(16);
  });

  test('Resume restarts the task and the sections', async () => {
    const fixture = await startSpraying();
    await loseLink(fixture);
    await restoreLink(fixture);

    await fixture.advanceUntilSettled(fixture.services.control.resume());
    await fixture.advance(1000);

    expect(fixture.readValves()).toBe(ALL_ON);
    expect(fixture.getControlState().interruption).toBeNull();
    expect(fixture.getTask().status).toBe('running');
  });

  test('neither Resume nor the master switch works until it returns', async () => {
    const fixture = await startSpraying();
    await loseLink(fixture);

    await expect(fixture.services.control.resume()).rejects.toMatchObject({
      code: 'tasks.gatewayDisconnected',
    });
    expect(fixture.services.control.setMasterOn(true)).toBe(false);
  });

  test('forced-on overrides are cleared and forced-off ones stay', async () => {
    const fixture = await startSpraying();
    fixture.services.control.forceSectionOn(fixture.getImplement().id, 0);
    fixture.services.control.toggleSectionForcedOff(fixture.getImplement().id, 1);
    expect(listOverrides(fixture).slice(0, 3)).toEqual(['on', 'off', null]);

    await loseLink(fixture);
    await restoreLink(fixture);

    expect(listOverrides(fixture).slice(0, 3)).toEqual([null, 'off', null]);
  });

  test('with no work under way the warning ends when it returns', async () => {
    const fixture = await createFieldFixture();
    await loseLink(fixture);
    expect(fixture.getControlState().interruption).toMatchObject({ canResume: false });

    await restoreLink(fixture);

    expect(fixture.getControlState().interruption).toBeNull();
  });
});

test.each([
  ['going to the background', ({ device }) => device.appState.emit('background'), 'paused'],
  ['Pause', ({ tasks }) => tasks.pauseTask(), 'paused'],
  ['Finish', ({ tasks }) => tasks.finishTask(tasks.store.getState().openTaskId), 'done'],
  ['Stop', ({ bus }) => bus.pressStop(), 'running'],
  ['disconnecting', ({ gateway }) => gateway.disconnect(), 'paused'],
  ['a fatal error', ({ control }) => control.shutDown(), 'paused'],
])(
  '%s commands the sections off at once and switches the master off',
  async (_, act, expectedStatus) => {
    const fixture = await startSpraying();

    act(fixture.services);
    await fixture.advance(10);

    expect(fixture.readCommands()).toBe(ALL_OFF);
    expect(fixture.getControlState().isMasterOn).toBe(false);
    expect(fixture.getTask().status).toBe(expectedStatus);
  },
);

test("iOS's inactive state does not interrupt the work", async () => {
  const fixture = await startSpraying();

  fixture.services.device.appState.emit('inactive');
  await fixture.advance(1000);

  expect(fixture.readValves()).toBe(ALL_ON);
});

test('releasing Stop restarts nothing', async () => {
  const fixture = await startSpraying();
  fixture.services.bus.pressStop();
  const isOnDuringStop = fixture.services.control.setMasterOn(true);
  await fixture.advance(500);

  fixture.services.bus.releaseStop();
  await fixture.advance(2000);

  expect(isOnDuringStop).toBe(false);
  expect(fixture.readValves()).toBe(ALL_OFF);
});

test('going to the background during Resume leaves everything off', async () => {
  const fixture = await startSpraying();
  const { control, device } = fixture.services;
  device.appState.emit('background');

  const resuming = control.resume();
  device.appState.emit('background');

  await expect(fixture.advanceUntilSettled(resuming)).rejects.toMatchObject({
    code: 'tasks.startInterrupted',
  });
  expect(fixture.getControlState().isMasterOn).toBe(false);
  expect(fixture.getTask().status).toBe('paused');
});

test('losing one implement of the task stops the other', async () => {
  const fixture = await startSpraying({ implementList: [createSprayer(), createSpreader()] });
  const implementId = fixture.getImplement('spreader').id;

  fixture.simulator.detachImplement('spreader');
  await fixture.advance(7500);

  expect(fixture.readValves('sprayer')).toBe(ALL_OFF);
  expect(fixture.getControlState().interruption).toMatchObject({
    cause: 'implementLost',
    implementId,
  });
  expect(fixture.getTask().status).toBe('paused');
});

test('resuming without the lost implement warns that it is missing', async () => {
  const fixture = await startSpraying({ implementList: [createSprayer(), createSpreader()] });
  fixture.simulator.detachImplement('spreader');
  await fixture.advance(7500);

  await fixture.advanceUntilSettled(fixture.services.control.resume());

  expect(fixture.getControlState()).toMatchObject({
    isMasterOn: true,
    warning: 'implementMissing',
  });
});

test('an implement outside the task stays off, and losing it interrupts nothing', async () => {
  const fixture = await createFieldFixture({ implementList: [createSprayer(), createSpreader()] });
  await fixture.startWork({ implementIds: [fixture.getImplement('sprayer').id] });
  fixture.services.control.setMode('manual');
  await fixture.advance(2000);
  expect(fixture.readValves('spreader')).toBe('000000');

  fixture.simulator.detachImplement('spreader');
  await fixture.advance(7500);

  expect(fixture.readValves('sprayer')).toBe(ALL_ON);
});

test('Manual works without a task, with a warning sound', async () => {
  const fixture = await createFieldFixture();
  fixture.services.control.setMode('manual');

  fixture.services.control.setMasterOn(true);
  await fixture.advance(1000);

  expect(fixture.readValves()).toBe(ALL_ON);
  expect(fixture.getControlState().warning).toBe('manualNoTask');
  expect(countTones(fixture)).toBe(1);
});

test('Manual sounds a warning outside the boundary', async () => {
  const fixture = await startSpraying({ rings: [listBoxCorners(-50, -20, 50, 10)] });
  fixture.services.control.setMode('manual');
  expect(countTones(fixture)).toBe(0);

  await fixture.advance(5000);

  expect(fixture.readValves()).toBe(ALL_ON);
  expect(fixture.getControlState().warning).toBe('manualOutsideField');
  expect(countTones(fixture)).toBe(1);
});

test('killing the app loses less than 5 s of work, and the task reopens paused', async () => {
  const fixture = await startSpraying();
  await fixture.advance(10900);
  const { areaCoveredHa } = fixture.getControlState();

  fixture.killApp();
  await fixture.launchApp();

  const minAreaHa = areaCoveredHa - (24 * 5 * 10) / KMH_PER_MPS / SQUARE_METERS_PER_HECTARE;
  expect(fixture.services.tasks.store.getState().openTaskId).toBe(fixture.taskId);
  expect(fixture.getTask().status).toBe('paused');
  expect(fixture.getTask().totals[0].applied).toBeGreaterThan(minAreaHa * 150);
  expect((await fixture.openCoverage()).getAreaHa()).toBeGreaterThan(minAreaHa);
  expect(fixture.getControlState().isMasterOn).toBe(false);
});

test('work done while writes fail is shown as unsaved, and saved afterwards', async () => {
  const fixture = await startSpraying();
  fixture.keyValueStore.beforeWrite = () => {
    throw new Error('Disk full');
  };
  await fixture.advance(8000);
  await fixture.advanceUntilSettled(fixture.services.tasks.pauseTask());
  const task = fixture.getTask();
  expect(fixture.services.notices.store.getState().notices).toMatchObject([
    { code: 'common.writeFailed' },
  ]);

  fixture.keyValueStore.beforeWrite = null;
  await fixture.advance(3000);
  fixture.killApp();
  await fixture.launchApp();

  expect(fixture.getTask()).toEqual(task);
  expect((await fixture.openCoverage()).getAreaHa()).toBeCloseTo(task.areaCoveredHa, 9);
});

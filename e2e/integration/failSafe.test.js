import {
  createFieldRig,
  createSprayer,
  createSpreader,
  listBoxCorners,
} from '../support/createFieldRig';

const ALL_ON = '11111111';
const ALL_OFF = '00000000';

async function startSpraying(options) {
  const rig = await createFieldRig(options);
  await rig.startWork();
  rig.simulator.tractor.setSpeed(10);
  await rig.advance(3000);
  expect(rig.readValves()).toBe(ALL_ON);
  return rig;
}

const countTones = (rig) =>
  rig.services.device.sound.calls.filter(([name]) => name === 'playTone').length;
const listOverrides = (rig) =>
  rig.getControlState().sectionStates[rig.getImplement().id].map(({ override }) => override);

async function loseLink(rig) {
  rig.simulator.gateway.setPaused(true);
  await rig.advance(2200);
}

async function restoreLink(rig) {
  rig.simulator.gateway.setPaused(false);
  await rig.waitForImplements();
  await rig.advance(1000);
}

describe('when the link is lost', () => {
  test('the master goes off, the task pauses, a warning sounds and the spot is marked', async () => {
    const rig = await startSpraying();

    await loseLink(rig);

    const { interruption, sectionStates, ...state } = rig.getControlState();
    expect(state).toMatchObject({ isMasterOn: false, offReason: 'linkLost' });
    expect(interruption).toMatchObject({ cause: 'linkLost', canResume: true });
    expect(rig.projection.toLocal(interruption.position).northM).toBeGreaterThan(8);
    expect(
      Object.values(sectionStates)
        .flat()
        .some(({ isOn }) => isOn),
    ).toBe(false);
    expect(rig.getTask().status).toBe('paused');
    expect(countTones(rig)).toBe(1);
  });

  test('the sections go off when it returns, and stay off', async () => {
    const rig = await startSpraying();
    await loseLink(rig);
    expect(rig.readValves()).toBe(ALL_ON);

    await restoreLink(rig);
    await rig.advance(5000);

    expect(rig.readValves()).toBe(ALL_OFF);
    expect(rig.listSwitches()).toHaveLength(16);
  });

  test('Resume restarts the task and the sections', async () => {
    const rig = await startSpraying();
    await loseLink(rig);
    await restoreLink(rig);

    await rig.settle(rig.services.control.resume());
    await rig.advance(1000);

    expect(rig.readValves()).toBe(ALL_ON);
    expect(rig.getControlState().interruption).toBeNull();
    expect(rig.getTask().status).toBe('running');
  });

  test('neither Resume nor the master switch works until it returns', async () => {
    const rig = await startSpraying();
    await loseLink(rig);

    await expect(rig.services.control.resume()).rejects.toMatchObject({
      code: 'tasks.gatewayDisconnected',
    });
    expect(rig.services.control.setMasterOn(true)).toBe(false);
  });

  test('forced-on overrides are cleared and forced-off ones stay', async () => {
    const rig = await startSpraying();
    rig.services.control.forceSectionOn(rig.getImplement().id, 0);
    rig.services.control.toggleSectionForcedOff(rig.getImplement().id, 1);
    expect(listOverrides(rig).slice(0, 3)).toEqual(['on', 'off', null]);

    await loseLink(rig);
    await restoreLink(rig);

    expect(listOverrides(rig).slice(0, 3)).toEqual([null, 'off', null]);
  });

  test('with no work under way the warning ends when it returns', async () => {
    const rig = await createFieldRig();
    await loseLink(rig);
    expect(rig.getControlState().interruption).toMatchObject({ canResume: false });

    await restoreLink(rig);

    expect(rig.getControlState().interruption).toBeNull();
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
    const rig = await startSpraying();

    act(rig.services);
    await rig.advance(10);

    expect(rig.readCommands()).toBe(ALL_OFF);
    expect(rig.getControlState().isMasterOn).toBe(false);
    expect(rig.getTask().status).toBe(expectedStatus);
  },
);

test("iOS's inactive state does not interrupt the work", async () => {
  const rig = await startSpraying();

  rig.services.device.appState.emit('inactive');
  await rig.advance(1000);

  expect(rig.readValves()).toBe(ALL_ON);
});

test('releasing Stop restarts nothing', async () => {
  const rig = await startSpraying();
  rig.services.bus.pressStop();
  const isOnDuringStop = rig.services.control.setMasterOn(true);
  await rig.advance(500);

  rig.services.bus.releaseStop();
  await rig.advance(2000);

  expect(isOnDuringStop).toBe(false);
  expect(rig.readValves()).toBe(ALL_OFF);
});

test('going to the background during Resume leaves everything off', async () => {
  const rig = await startSpraying();
  const { control, device } = rig.services;
  device.appState.emit('background');

  const resuming = control.resume();
  device.appState.emit('background');

  await expect(rig.settle(resuming)).rejects.toMatchObject({ code: 'tasks.startInterrupted' });
  expect(rig.getControlState().isMasterOn).toBe(false);
  expect(rig.getTask().status).toBe('paused');
});

test('losing one implement of the task stops the other', async () => {
  const rig = await startSpraying({ implementList: [createSprayer(), createSpreader()] });
  const implementId = rig.getImplement('spreader').id;

  rig.simulator.detachImplement('spreader');
  await rig.advance(7500);

  expect(rig.readValves('sprayer')).toBe(ALL_OFF);
  expect(rig.getControlState().interruption).toMatchObject({ cause: 'implementLost', implementId });
  expect(rig.getTask().status).toBe('paused');
});

test('resuming without the lost implement warns that it is missing', async () => {
  const rig = await startSpraying({ implementList: [createSprayer(), createSpreader()] });
  rig.simulator.detachImplement('spreader');
  await rig.advance(7500);

  await rig.settle(rig.services.control.resume());

  expect(rig.getControlState()).toMatchObject({ isMasterOn: true, warning: 'implementMissing' });
});

test('an implement outside the task stays off, and losing it interrupts nothing', async () => {
  const rig = await createFieldRig({ implementList: [createSprayer(), createSpreader()] });
  await rig.startWork({ implementIds: [rig.getImplement('sprayer').id] });
  rig.services.control.setMode('manual');
  await rig.advance(2000);
  expect(rig.readValves('spreader')).toBe('000000');

  rig.simulator.detachImplement('spreader');
  await rig.advance(7500);

  expect(rig.readValves('sprayer')).toBe(ALL_ON);
});

test('Manual works without a task, with a warning sound', async () => {
  const rig = await createFieldRig();
  rig.services.control.setMode('manual');

  rig.services.control.setMasterOn(true);
  await rig.advance(1000);

  expect(rig.readValves()).toBe(ALL_ON);
  expect(rig.getControlState().warning).toBe('manualNoTask');
  expect(countTones(rig)).toBe(1);
});

test('Manual sounds a warning outside the boundary', async () => {
  const rig = await startSpraying({ rings: [listBoxCorners(-50, -20, 50, 10)] });
  rig.services.control.setMode('manual');
  expect(countTones(rig)).toBe(0);

  await rig.advance(5000);

  expect(rig.readValves()).toBe(ALL_ON);
  expect(rig.getControlState().warning).toBe('manualOutsideField');
  expect(countTones(rig)).toBe(1);
});

test('killing the app loses less than 5 s of work, and the task reopens paused', async () => {
  const rig = await startSpraying();
  await rig.advance(10900);
  const { areaCoveredHa } = rig.getControlState();

  rig.killApp();
  await rig.launchApp();

  const minAreaHa = areaCoveredHa - (24 * 5 * 10) / 3.6 / 1e4;
  expect(rig.services.tasks.store.getState().openTaskId).toBe(rig.taskId);
  expect(rig.getTask().status).toBe('paused');
  expect(rig.getTask().totals[0].applied).toBeGreaterThan(minAreaHa * 150);
  expect((await rig.openCoverage()).getAreaHa()).toBeGreaterThan(minAreaHa);
  expect(rig.getControlState().isMasterOn).toBe(false);
});

test('work done while writes fail is shown as unsaved, and saved afterwards', async () => {
  const rig = await startSpraying();
  rig.keyValueStore.beforeWrite = () => {
    throw new Error('Disk full');
  };
  await rig.advance(8000);
  await rig.settle(rig.services.tasks.pauseTask());
  const task = rig.getTask();
  expect(rig.services.notices.store.getState().notices).toMatchObject([
    { code: 'common.writeFailed' },
  ]);

  rig.keyValueStore.beforeWrite = null;
  await rig.advance(3000);
  rig.killApp();
  await rig.launchApp();

  expect(rig.getTask()).toEqual(task);
  expect((await rig.openCoverage()).getAreaHa()).toBeCloseTo(task.areaCoveredHa, 9);
});

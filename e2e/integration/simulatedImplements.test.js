import { ObjectType } from '@drawbar/app/src/isobus/virtualTerminal/objects/objectType';
import { HOME_FIELD } from '@drawbar/dev/demoFarm/demoFields';
import { measureApplication } from '@drawbar/dev/simulator/application/measureApplication';
import { createSprayerConfig } from '@drawbar/dev/simulator/implements/implementConfigs';
import { createDemoFixture } from '@drawbar/testing/createFieldFixture';

const ALL_ON = Array(8).fill(1);
const ALL_OFF = Array(8).fill(0);
const WorkKey = { MODE: 0, SETTINGS: 5, RAISE_BOOM: 7, FOLD: 9 };

async function startSprayerFixture(overrides) {
  const fixture = await createDemoFixture({
    implementList: [createSprayerConfig(overrides)],
    startsWithTask: true,
  });
  return { ...fixture, sprayer: fixture.simulator.getImplement('sprayer') };
}

describe('the TC client', () => {
  async function startSpraying() {
    const fixture = await startSprayerFixture({ hasVirtualTerminal: false });
    await fixture.startWork();
    await fixture.clock.advanceAsync(3000);
    return fixture;
  }

  test('covers the demo field, switching off over covered ground and at the boundary', async () => {
    const { clock, simulator, sprayer } = await startSpraying();
    simulator.tractor.setSpeed(25);
    while (simulator.tractor.getState().route) await clock.advanceAsync(10_000, 1000);

    const areas = measureApplication({
      record: sprayer.applicationRecord,
      boundary: HOME_FIELD.boundary,
      cellSizeM: 0.25,
    });
    expect(areas.appliedM2 / areas.fieldM2).toBeGreaterThan(0.985);
    expect(areas.overlapM2 / areas.fieldM2).toBeLessThan(0.005);
    expect(areas.outsideM2 / areas.fieldM2).toBeLessThan(0.0005);
  });

  test('the tractor stops when the task is paused', async () => {
    const { clock, simulator, services } = await startSpraying();
    expect(simulator.tractor.getState().speedKmh).toBe(12);
    await clock.advanceUntilSettled(services.tasks.pauseTask());
    await clock.advanceAsync(1000);
    expect(simulator.tractor.getState().speedKmh).toBe(0);
  });

  test('holds its sections until the TC timeout', async () => {
    const { clock, simulator, sprayer } = await startSpraying();
    simulator.gateway.setPaused(true);
    await clock.advanceAsync(3900);
    expect(sprayer.getState().sectionStates).toEqual(ALL_ON);
    await clock.advanceAsync(2500);
    expect(sprayer.getState().sectionStates).toEqual(ALL_OFF);
  });

  test('drops its subscriptions when the task-active bit changes', async () => {
    const { clock, services, sprayer } = await startSprayerFixture({ hasVirtualTerminal: false });
    expect(sprayer.getState().taskController.subscriptionCount).toBeGreaterThan(0);
    services.implementRegistry.setTaskActive(true);
    for (let step = 0; step < 5000 && !sprayer.getState().taskController.isTaskActive; step += 1)
      clock.advance(0.1);
    expect(sprayer.getState().taskController).toMatchObject({
      isTaskActive: true,
      subscriptionCount: 0,
    });
  });
});

describe('the VT client', () => {
  async function openPanel() {
    const fixture = await startSprayerFixture();
    const { clock, sprayer } = fixture;
    const { virtualTerminal } = fixture.services;
    const getWorkingSet = () => virtualTerminal.store.getState().workingSets[0];
    const getObject = (id) => virtualTerminal.getPool(sprayer.name).getObject(id);

    async function pressKey(index, durationMs = 50) {
      const keyId = getObject(getWorkingSet().softKeyMaskId).itemIds[index];
      virtualTerminal.pressKey(sprayer.name, keyId);
      await clock.advanceAsync(durationMs);
      virtualTerminal.releaseKey(sprayer.name, keyId);
      await clock.advanceAsync(500);
    }
    const listInputs = (type) =>
      getObject(getWorkingSet().activeMaskId)
        .children.map(({ id }) => getObject(id))
        .filter((object) => object.type === type);

    return { ...fixture, virtualTerminal, getObject, pressKey, listInputs };
  }

  test('loads its stored pools after a restart', async () => {
    const { sprayer, waitForImplements } = await openPanel();
    expect(sprayer.getState().virtualTerminal.poolSource).toBe('uploaded');
    sprayer.restart();
    await waitForImplements();
    expect(sprayer.getState()).toMatchObject({
      virtualTerminal: { poolSource: 'stored' },
      taskController: { poolSource: 'stored' },
    });
  });

  test('an entered rate becomes the setpoint', async () => {
    const { clock, sprayer, virtualTerminal, pressKey, listInputs } = await openPanel();
    await pressKey(WorkKey.SETTINGS);
    virtualTerminal.openInput(sprayer.name, listInputs(ObjectType.INPUT_NUMBER)[0].id);
    virtualTerminal.commitNumericValue(200);
    await clock.advanceAsync(100);
    expect(sprayer.getState().products[0].setpointRate).toBe(200);
  });

  test('an entered name becomes the product name', async () => {
    const { clock, sprayer, virtualTerminal, pressKey, listInputs } = await openPanel();
    await pressKey(WorkKey.SETTINGS);
    virtualTerminal.openInput(sprayer.name, listInputs(ObjectType.INPUT_STRING)[0].id);
    virtualTerminal.commitStringValue('Fungicide');
    await clock.advanceAsync(100);
    expect(sprayer.getState().products[0].name).toBe('Fungicide');
  });

  test('a held key raises the boom once for each repeat', async () => {
    const { getObject, pressKey, listInputs } = await openPanel();
    await pressKey(WorkKey.RAISE_BOOM, 700);
    await pressKey(WorkKey.SETTINGS);
    expect(getObject(listInputs(ObjectType.INPUT_NUMBER)[1].variableId).value).toBe(70);
  });

  test('the mode key reports manual mode to the TC', async () => {
    const { services, sprayer, pressKey } = await openPanel();
    await pressKey(WorkKey.MODE);
    expect(services.implementRegistry.getImplement(sprayer.name).isInManualMode).toBe(true);
  });

  test('folding while driving raises an alarm, which acknowledgement clears', async () => {
    const { clock, simulator, sprayer, virtualTerminal, pressKey } = await openPanel();
    simulator.tractor.setSpeed(5);
    await pressKey(WorkKey.FOLD);
    expect(virtualTerminal.store.getState().alarm).toMatchObject({
      name: sprayer.name,
      priority: 2,
    });
    virtualTerminal.acknowledgeAlarm();
    await clock.advanceAsync(500);
    expect(sprayer.getState().panel.alarmPriority).toBeNull();
  });
});

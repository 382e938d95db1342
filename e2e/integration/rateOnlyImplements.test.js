import { createFieldRig, createSpreader, listBoxCorners } from '../support/createFieldRig';
import { startRig } from '../support/fieldWorkChecks';

const FIELD_END_M = 40;
const createTank = () =>
  createSpreader({ id: 'tank', mounting: 'front', offsetXM: 1, sectionCount: 0 });
const createDrill = () => createSpreader({ id: 'drill', widthM: 6, sectionCount: 2 });
const getSetpoint = (rig) => rig.getMachine('tank').getState().products[0].setpointRate;

async function startMetering(implementList = [createTank()]) {
  const rig = await startRig({ implementList, rings: [listBoxCorners(-50, -50, 50, FIELD_END_M)] });
  rig.simulator.tractor.setSpeed(10);
  await rig.advance(2100);
  expect(getSetpoint(rig)).toBe(150);
  return rig;
}

test.each([
  ['switching the master off', ({ control }) => control.setMasterOn(false)],
  ['Pause', ({ tasks }) => tasks.pauseTask()],
  ['Stop', ({ bus }) => bus.pressStop()],
  ['disconnecting', ({ gateway }) => gateway.disconnect()],
  ['going to the background', ({ device }) => device.appState.emit('background')],
])('%s sends a rate of 0 at once', async (_, act) => {
  const rig = await startMetering();

  act(rig.services);
  await rig.advance(10);

  expect(getSetpoint(rig)).toBe(0);
});

test('the rate is 0 when a lost link returns', async () => {
  const rig = await startMetering();
  rig.simulator.gateway.setPaused(true);
  await rig.advance(2200);

  rig.simulator.gateway.setPaused(false);
  await rig.waitForImplements();
  await rig.advance(300);

  expect(getSetpoint(rig)).toBe(0);
});

test('the rate is 0 when the app has been killed and started again', async () => {
  const rig = await startMetering();
  rig.killApp();

  await rig.launchApp();
  await rig.connect();
  await rig.advance(300);

  expect(getSetpoint(rig)).toBe(0);
});

test('the rate is 0 without a fix, and returns with it', async () => {
  const rig = await startMetering();

  rig.simulator.gnss.setFix('none');
  await rig.advance(500);
  const earlierSetpoint = getSetpoint(rig);
  rig.simulator.gnss.setFix('rtkFixed');
  await rig.advance(700);

  expect([earlierSetpoint, getSetpoint(rig)]).toEqual([0, 150]);
});

test('the rate stays at a standstill, so that metering is ready to drive off', async () => {
  const rig = await startMetering();

  rig.simulator.tractor.setSpeed(0);
  await rig.advance(3000);

  expect(getSetpoint(rig)).toBe(150);
});

test('the rate is 0 outside the field', async () => {
  const rig = await startMetering();

  await rig.advance(13000);

  expect(getSetpoint(rig)).toBe(0);
  expect(rig.getControlState().offReason).toBe('outsideField');
});

test('a front tank meters until the drill behind it has left the field', async () => {
  const rig = await startMetering([createTank(), createDrill()]);

  await rig.clock.advanceUntil(() => getSetpoint(rig) === 0);

  expect(rig.readCommands('drill')).toBe('00');
});

test('an implement that the app has never controlled keeps its own rate', async () => {
  const rig = await createFieldRig({ implementList: [createTank()] });
  const ownSetpoint = getSetpoint(rig);

  rig.services.bus.pressStop();
  await rig.advance(3000);

  expect([ownSetpoint, getSetpoint(rig)]).toEqual([150, 150]);
});

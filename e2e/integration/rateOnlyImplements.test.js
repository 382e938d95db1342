import {
  createFieldFixture,
  createSpreader,
  listBoxCorners,
} from '@drawbar/testing/createFieldFixture';

import { startFixture } from '../support/fieldWorkChecks';

const FIELD_END_M = 40;
const createTank = () =>
  createSpreader({ id: 'tank', mounting: 'front', offsetXM: 1, sectionCount: 0 });
const createDrill = () => createSpreader({ id: 'drill', widthM: 6, sectionCount: 2 });
const getSetpoint = (fixture) => fixture.getMachine('tank').getState().products[0].setpointRate;

async function startMetering(implementList = [createTank()]) {
  const fixture = await startFixture({
    implementList,
    rings: [listBoxCorners(-50, -50, 50, FIELD_END_M)],
  });
  fixture.simulator.tractor.setSpeed(10);
  await fixture.advance(2100);
  expect(getSetpoint(fixture)).toBe(150);
  return fixture;
}

test.each([
  ['switching the master off', ({ control }) => control.setMasterOn(false)],
  ['Pause', ({ tasks }) => tasks.pauseTask()],
  ['Stop', ({ bus }) => bus.pressStop()],
  ['disconnecting', ({ gateway }) => gateway.disconnect()],
  ['going to the background', ({ device }) => device.appState.emit('background')],
])('%s sends a rate of 0 at once', async (_, act) => {
  const fixture = await startMetering();

  act(fixture.services);
  await fixture.advance(10);

  expect(getSetpoint(fixture)).toBe(0);
});

test('the rate is 0 when a lost link returns', async () => {
  const fixture = await startMetering();
  fixture.simulator.gateway.setPaused(true);
  await fixture.advance(2200);

  fixture.simulator.gateway.setPaused(false);
  await fixture.waitForImplements();
  await fixture.advance(300);

  expect(getSetpoint(fixture)).toBe(0);
});

test('the rate is 0 when the app has been killed and started again', async () => {
  const fixture = await startMetering();
  fixture.killApp();

  await fixture.launchApp();
  await fixture.connect();
  await fixture.advance(300);

  expect(getSetpoint(fixture)).toBe(0);
});

test('the rate is 0 without a fix, and returns with it', async () => {
  const fixture = await startMetering();

  fixture.simulator.gnss.setFix('none');
  await fixture.advance(500);
  const earlierSetpoint = getSetpoint(fixture);
  fixture.simulator.gnss.setFix('rtkFixed');
  await fixture.advance(700);

  expect([earlierSetpoint, getSetpoint(fixture)]).toEqual([0, 150]);
});

test('the rate stays at a standstill, so that metering is ready to drive off', async () => {
  const fixture = await startMetering();

  fixture.simulator.tractor.setSpeed(0);
  await fixture.advance(3000);

  expect(getSetpoint(fixture)).toBe(150);
});

test('the rate is 0 outside the field', async () => {
  const fixture = await startMetering();

  await fixture.advance(13000);

  expect(getSetpoint(fixture)).toBe(0);
  expect(fixture.getControlState().offReason).toBe('outsideField');
});

test('a front tank meters until the drill behind it has left the field', async () => {
  const fixture = await startMetering([createTank(), createDrill()]);

  await fixture.clock.advanceUntil(() => getSetpoint(fixture) === 0);

  expect(fixture.readCommands('drill')).toBe('00');
});

test('an implement that the app has never controlled keeps its own rate', async () => {
  const fixture = await createFieldFixture({ implementList: [createTank()] });
  const ownSetpoint = getSetpoint(fixture);

  fixture.services.bus.pressStop();
  await fixture.advance(3000);

  expect([ownSetpoint, getSetpoint(fixture)]).toEqual([150, 150]);
});

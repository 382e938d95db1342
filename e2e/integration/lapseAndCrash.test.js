import { createFieldFixture } from '@drawbar/testing/createFieldFixture';
import { millisecondsInDay } from 'date-fns/constants';

const getLicenseState = (fixture) => fixture.services.license.store.getState();

async function startSpraying() {
  const fixture = await createFieldFixture();
  await fixture.startWork();
  fixture.simulator.tractor.setSpeed(10);
  await fixture.advance(4000);
  return fixture;
}

async function exceedOfflineLimit(fixture) {
  fixture.clock.setEpochMs(fixture.clock.getEpochMs() + 31 * millisecondsInDay);
  fixture.services.device.appState.emit('active');
  await fixture.advance(2000);
}

test('a lapse in mid-pass warns and leaves the sections on', async () => {
  const fixture = await startSpraying();
  await exceedOfflineLimit(fixture);
  expect(getLicenseState(fixture)).toMatchObject({
    access: { canUseRun: true },
    warning: { reason: 'lapsed' },
  });
  expect(fixture.readValves()).toMatch(/^1+$/);
});

test('pausing after a lapse locks Run and leaves the VT open', async () => {
  const fixture = await startSpraying();
  await exceedOfflineLimit(fixture);
  await fixture.advanceUntilSettled(fixture.services.tasks.pauseTask());
  expect(getLicenseState(fixture).access).toEqual({
    canUseApp: false,
    canUseRun: false,
    canUseVirtualTerminal: true,
  });
});

test('a fatal error in mid-pass closes the valves', async () => {
  const fixture = await startSpraying();
  expect(fixture.readValves()).toMatch(/^1+$/);
  const error = new TypeError('undefined is not a function');
  fixture.services.device.errorSource.emit({ error, kind: 'exception', isFatal: true });
  await fixture.advance(1500);
  expect(fixture.readValves()).toMatch(/^0+$/);
});

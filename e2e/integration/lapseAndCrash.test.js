import { millisecondsInDay } from 'date-fns/constants';
import { createFieldRig } from '../support/createFieldRig';

const getLicenseState = (rig) => rig.services.license.store.getState();

async function startSpraying() {
  const rig = await createFieldRig();
  await rig.startWork();
  rig.simulator.tractor.setSpeed(10);
  await rig.advance(4000);
  return rig;
}

async function passOfflineLimit(rig) {
  rig.clock.setEpochMs(rig.clock.getEpochMs() + 31 * millisecondsInDay);
  rig.services.device.appState.emit('active');
  await rig.advance(2000);
}

test('a lapse in mid-pass warns and leaves the sections on', async () => {
  const rig = await startSpraying();
  await passOfflineLimit(rig);
  expect(getLicenseState(rig)).toMatchObject({
    access: { canUseRun: true },
    warning: { reason: 'lapsed' },
  });
  expect(rig.readValves()).toMatch(/^1+$/);
});

test('pausing after a lapse locks Run and leaves the VT open', async () => {
  const rig = await startSpraying();
  await passOfflineLimit(rig);
  await rig.settle(rig.services.tasks.pauseTask());
  expect(getLicenseState(rig).access).toEqual({
    canUseApp: false,
    canUseRun: false,
    canUseVirtualTerminal: true,
  });
});

test('a fatal error in mid-pass closes the valves', async () => {
  const rig = await startSpraying();
  expect(rig.readValves()).toMatch(/^1+$/);
  const error = new TypeError('undefined is not a function');
  rig.services.device.errorSource.emit({ error, kind: 'exception', isFatal: true });
  await rig.advance(1500);
  expect(rig.readValves()).toMatch(/^0+$/);
});

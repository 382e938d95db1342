import { createLicenseHarness, GATEWAY_ADDRESS } from '@drawbar/testing/licenseHarness';
import { REJOIN_INTERVAL_MS } from './createGatewayRejoin';

const getGatewayStatus = ({ services }) => services.gateway.store.getState().status;

describe('admission', () => {
  test('a gateway with no license is disconnected', async () => {
    const harness = await createLicenseHarness();
    await expect(harness.joinGateway({ serial: 'DB-OTHER' })).rejects.toMatchObject({
      code: 'connect.notLicensed',
      details: { serial: 'DB-OTHER' },
    });
    expect(getGatewayStatus(harness)).toBe('disconnected');
  });

  test('a serial matches in any letter case', async () => {
    const harness = await createLicenseHarness();
    await harness.joinGateway({ serial: 'db-demo-0001' });
    expect(getGatewayStatus(harness)).toBe('connected');
  });

  test('any active license applies to a gateway that sends no hello', async () => {
    const harness = await createLicenseHarness();
    await harness.joinGateway(null);
    expect(getGatewayStatus(harness)).toBe('connected');
  });

  test('a gateway that names an unlicensed serial later is disconnected', async () => {
    const harness = await createLicenseHarness();
    await harness.joinGateway(null);
    harness.answerAsGateway({ serial: 'DB-OTHER' });
    await harness.settle();
    expect(getGatewayStatus(harness)).toBe('disconnected');
  });
});

describe('rejoin', () => {
  async function createRestartedHarness() {
    const harness = await createLicenseHarness();
    await harness.joinGateway();
    await harness.restartApp();
    return harness;
  }

  test('the last gateway is rejoined at start-up', async () => {
    const harness = await createRestartedHarness();
    harness.answerAsGateway();
    expect(harness.services.gateway.store.getState()).toMatchObject({
      status: 'connected',
      gateway: GATEWAY_ADDRESS,
    });
  });

  test('a gateway that is switched on later is rejoined', async () => {
    const harness = await createRestartedHarness();
    harness.sockets.at(-1).onclose();
    await harness.clock.advanceAsync(REJOIN_INTERVAL_MS + 100, 100);
    harness.answerAsGateway();
    expect(getGatewayStatus(harness)).toBe('connected');
  });

  test('an unlicensed gateway at the same address is refused with a notice', async () => {
    const harness = await createRestartedHarness();
    harness.answerAsGateway({ serial: 'DB-OTHER' });
    await harness.settle();
    expect(getGatewayStatus(harness)).toBe('disconnected');
    expect(harness.services.notices.store.getState().notices).toMatchObject([
      { code: 'connect.notLicensed', error: { details: { serial: 'DB-OTHER' } } },
    ]);
  });

  test('a deliberate disconnect is not undone', async () => {
    const harness = await createRestartedHarness();
    harness.answerAsGateway();
    harness.services.gateway.disconnect();
    await harness.clock.advanceAsync(2 * 60_000, 1000);
    expect(harness.sockets).toHaveLength(2);
  });

  test('a locked app does not rejoin', async () => {
    const harness = await createLicenseHarness();
    await harness.joinGateway();
    await harness.services.license.signOut();
    await harness.restartApp();
    expect(harness.sockets).toHaveLength(1);
  });
});

describe('a lapse while connected', () => {
  test('the VT locks when the gateway disconnects', async () => {
    const { getState, joinGateway, services, shiftWallClock } = await createLicenseHarness();
    await joinGateway();
    await shiftWallClock(31);
    services.gateway.disconnect();
    expect(getState().access.canUseVirtualTerminal).toBe(false);
  });

  test('the master switch cannot be switched on once Run is locked', async () => {
    const { getState, joinGateway, services, shiftWallClock } = await createLicenseHarness();
    await joinGateway();
    await shiftWallClock(31);
    services.control.setMasterOn(true);
    expect(services.control.store.getState().isMasterOn).toBe(false);
    expect(getState().access.canUseRun).toBe(false);
  });
});

import { createLicenseFixture, GATEWAY_ADDRESS } from '@drawbar/testing/createLicenseFixture';
import { REJOIN_INTERVAL_MS } from './createGatewayRejoin';

const getGatewayStatus = ({ services }) => services.gateway.store.getState().status;

describe('admission', () => {
  test('a gateway with no license is disconnected', async () => {
    const fixture = await createLicenseFixture();
    await expect(fixture.joinGateway({ serial: 'DB-OTHER' })).rejects.toMatchObject({
      code: 'connect.notLicensed',
      details: { serial: 'DB-OTHER' },
    });
    expect(getGatewayStatus(fixture)).toBe('disconnected');
  });

  test('a serial matches in any letter case', async () => {
    const fixture = await createLicenseFixture();
    await fixture.joinGateway({ serial: 'db-demo-0001' });
    expect(getGatewayStatus(fixture)).toBe('connected');
  });

  test('any active license applies to a gateway that sends no hello', async () => {
    const fixture = await createLicenseFixture();
    await fixture.joinGateway(null);
    expect(getGatewayStatus(fixture)).toBe('connected');
  });

  test('a gateway that names an unlicensed serial later is disconnected', async () => {
    const fixture = await createLicenseFixture();
    await fixture.joinGateway(null);
    fixture.answerAsGateway({ serial: 'DB-OTHER' });
    await fixture.flushPendingWork();
    expect(getGatewayStatus(fixture)).toBe('disconnected');
  });
});

describe('rejoin', () => {
  async function createRestartedFixture() {
    const fixture = await createLicenseFixture();
    await fixture.joinGateway();
    await fixture.restartApp();
    return fixture;
  }

  test('the last gateway is rejoined at start-up', async () => {
    const fixture = await createRestartedFixture();
    fixture.answerAsGateway();
    expect(fixture.services.gateway.store.getState()).toMatchObject({
      status: 'connected',
      gateway: GATEWAY_ADDRESS,
    });
  });

  test('a gateway that is switched on later is rejoined', async () => {
    const fixture = await createRestartedFixture();
    fixture.sockets.at(-1).onclose();
    await fixture.clock.advanceAsync(REJOIN_INTERVAL_MS + 100, 100);
    fixture.answerAsGateway();
    expect(getGatewayStatus(fixture)).toBe('connected');
  });

  test('an unlicensed gateway at the same address is refused with a notice', async () => {
    const fixture = await createRestartedFixture();
    fixture.answerAsGateway({ serial: 'DB-OTHER' });
    await fixture.flushPendingWork();
    expect(getGatewayStatus(fixture)).toBe('disconnected');
    expect(fixture.services.notices.store.getState().notices).toMatchObject([
      { code: 'connect.notLicensed', error: { details: { serial: 'DB-OTHER' } } },
    ]);
  });

  test('a deliberate disconnect is not undone', async () => {
    const fixture = await createRestartedFixture();
    fixture.answerAsGateway();
    fixture.services.gateway.disconnect();
    await fixture.clock.advanceAsync(2 * 60_000, 1000);
    expect(fixture.sockets).toHaveLength(2);
  });

  test('a locked app does not rejoin', async () => {
    const fixture = await createLicenseFixture();
    await fixture.joinGateway();
    await fixture.services.license.signOut();
    await fixture.restartApp();
    expect(fixture.sockets).toHaveLength(1);
  });
});

describe('a lapse while connected', () => {
  test('the VT locks when the gateway disconnects', async () => {
    const { getState, joinGateway, services, shiftWallClock } = await createLicenseFixture();
    await joinGateway();
    await shiftWallClock(31);
    services.gateway.disconnect();
    expect(getState().access.canUseVirtualTerminal).toBe(false);
  });

  test('the master switch cannot be switched on once Run is locked', async () => {
    const { getState, joinGateway, services, shiftWallClock } = await createLicenseFixture();
    await joinGateway();
    await shiftWallClock(31);
    services.control.setMasterOn(true);
    expect(services.control.store.getState().isMasterOn).toBe(false);
    expect(getState().access.canUseRun).toBe(false);
  });
});

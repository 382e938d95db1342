import {
  createLicenseFixture,
  GATEWAY_ADDRESS,
  TEST_SERIAL,
} from '@drawbar/testing/createLicenseFixture';
import { renderWithServices } from '@drawbar/testing/renderWithServices';
import { pressButton, typeText } from '@drawbar/testing/userActions';
import { act, screen } from '@testing-library/react-native';
import { ConnectScreen } from './ConnectScreen';
import { WIFI_POLL_INTERVAL_MS } from './useWifiConnection';

const ONE_CANDIDATE = { listGatewayCandidates: async () => [GATEWAY_ADDRESS] };

async function renderConnect(fixture) {
  const { navigation } = renderWithServices(ConnectScreen, {
    services: fixture.services,
    routeName: 'Connect',
  });
  await act(fixture.flushPendingWork);
  const answerAsGateway = (hello) =>
    act(async () => {
      fixture.answerAsGateway(hello);
      await fixture.flushPendingWork();
    });
  return { ...fixture, navigation, answerAsGateway };
}

async function chooseGateway(hello) {
  const context = await renderConnect(await createLicenseFixture(ONE_CANDIDATE));
  await context.answerAsGateway(hello);
  await pressButton(/^Connect to DB-/);
  await context.answerAsGateway(hello);
  return context;
}

test('lists a discovered gateway with its serial and signal', async () => {
  const { answerAsGateway } = await renderConnect(await createLicenseFixture(ONE_CANDIDATE));
  await answerAsGateway({ rssiDbm: -82 });
  expect(screen.getByText(TEST_SERIAL)).toBeOnTheScreen();
  expect(screen.getByText('Weak signal')).toBeOnTheScreen();
});

test('choosing a gateway opens Run', async () => {
  const { navigation } = await chooseGateway();
  expect(navigation.getCurrentRoute().name).toBe('Run');
});

test('explains a version mismatch', async () => {
  await chooseGateway({ protocolVersion: 2 });
  expect(screen.getByText('Version mismatch')).toBeOnTheScreen();
});

test('offers activation for a gateway with no license', async () => {
  const { navigation } = await chooseGateway({ serial: 'DB-OTHER' });
  await pressButton('Activate a license');
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'License',
    params: { gatewaySerial: 'DB-OTHER' },
  });
});

test('says when there is no Wi-Fi, and searches once there is', async () => {
  const fixture = await createLicenseFixture(ONE_CANDIDATE);
  fixture.adapters.network.setState({ isWifiConnected: false });
  await renderConnect(fixture);
  expect(screen.getByText('No Wi-Fi')).toBeOnTheScreen();
  await act(async () => fixture.adapters.network.setState({ isWifiConnected: true }));
  expect(fixture.sockets).toHaveLength(1);
});

test('notices a Wi-Fi that is joined without a network event', async () => {
  const fixture = await createLicenseFixture(ONE_CANDIDATE);
  fixture.adapters.network.setState({ isWifiConnected: false });
  await renderConnect(fixture);
  fixture.adapters.network.getState = async () => ({ isWifiConnected: true });
  await act(() => fixture.clock.advanceAsync(WIFI_POLL_INTERVAL_MS, 500));
  expect(fixture.sockets).toHaveLength(1);
});

test('searches again on returning from the permission prompt', async () => {
  const { adapters, sockets } = await renderConnect(await createLicenseFixture(ONE_CANDIDATE));
  await act(async () => adapters.appState.emit('active'));
  expect(sockets).toHaveLength(2);
});

test('names mobile data as a cause on Android when nothing is found', async () => {
  await renderConnect(await createLicenseFixture({ config: { platform: 'android' } }));
  expect(screen.getByText('No gateway found')).toBeOnTheScreen();
  expect(screen.getByText('Is mobile data on?')).toBeOnTheScreen();
});

test('offers Settings for local network access on iOS when nothing is found', async () => {
  const { adapters } = await renderConnect(
    await createLicenseFixture({ config: { platform: 'ios' } }),
  );
  await pressButton('Open Settings');
  expect(adapters.systemSettings.calls).toEqual([['open']]);
});

test('refuses an invalid host and port without connecting', async () => {
  const { sockets } = await renderConnect(await createLicenseFixture());
  await typeText('Host', 'not a host');
  await typeText('Port', '70000');
  await pressButton('Connect to this address');
  expect(screen.getByText(/^Enter an IP address/)).toBeOnTheScreen();
  expect(screen.getByText('1 to 65535')).toBeOnTheScreen();
  expect(sockets).toEqual([]);
});

test('names a typed address that does not answer', async () => {
  const { clock } = await renderConnect(await createLicenseFixture());
  await typeText('Host', '127.0.0.1');
  await pressButton('Connect to this address');
  await act(() => clock.advanceAsync(6000, 1000));
  expect(screen.getByText(/^Nothing answered at 127\.0\.0\.1:11783/)).toBeOnTheScreen();
});

test.each([
  [TEST_SERIAL, 'Run'],
  ['DB-OTHER', 'Connect'],
])('a rejoin that %s answers leads to %s', async (serial, expectedRouteName) => {
  const fixture = await createLicenseFixture();
  await fixture.joinGateway();
  await fixture.restartApp();
  const rejoinSocket = fixture.sockets.at(-1);
  const { navigation } = await renderConnect(fixture);
  expect(screen.getByText(`Waiting for ${TEST_SERIAL}`)).toBeOnTheScreen();
  await act(async () => {
    rejoinSocket.receiveJson({ type: 'hello', serial, firmware: '2.4.0', protocolVersion: 1 });
    rejoinSocket.receiveJson({ type: 'gnss', fix: 'none' });
    await fixture.flushPendingWork();
  });
  expect(navigation.getCurrentRoute().name).toBe(expectedRouteName);
});

import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { network } from './network';

const WIFI_DETAILS = { ipAddress: '192.0.2.7', subnet: '255.255.255.0' };

let phone = { activeType: 'none', hasInternet: false, wifiDetails: {} };

/** Answers as NetInfo's native modules do, whose flags describe the requested interface. */
function readNativeState(type = phone.activeType) {
  const isActive = type === phone.activeType && type !== 'none';
  const details = type === 'wifi' ? phone.wifiDetails : {};
  if (Platform.OS === 'ios') return { type, details, isConnected: isActive };
  const isInternetReachable = isActive && phone.hasInternet;
  return { type, details, isConnected: phone.activeType !== 'none', isInternetReachable };
}

// NetInfo's JavaScript runs unmocked, because the adapter must cope with the state that it keeps.
NativeModules.RNCNetInfo.getCurrentState.mockImplementation(async (type) => readNativeState(type));

/** Changes the connection and returns the states that a subscriber receives within 2 s. */
async function switchConnection(nextPhone) {
  phone = nextPhone;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', readNativeState());
  const states = [];
  const unsubscribe = network.subscribe((state) => states.push(state));
  await jest.advanceTimersByTimeAsync(2000);
  unsubscribe();
  return states;
}

beforeAll(() => {
  jest.useFakeTimers();
  // On iOS, NetInfo probes for internet with a request.
  globalThis.fetch = async () => {
    await new Promise((resolve) => setTimeout(resolve, 50));
    if (!phone.hasInternet) throw new TypeError('Network request failed');
    return { status: 204 };
  };
});

test('mobile data counts as internet', async () => {
  await switchConnection({ activeType: 'cellular', hasInternet: true, wifiDetails: {} });
  expect((await network.getState()).isInternetReachable).toBe(true);
});

test('Wi-Fi counts as connected while mobile data is the active connection', async () => {
  await switchConnection({ activeType: 'cellular', hasInternet: true, wifiDetails: WIFI_DETAILS });
  expect(await network.getState()).toMatchObject({ isWifiConnected: true, ...WIFI_DETAILS });
});

test.each([{}, { ipAddress: '0.0.0.0' }])(
  'Wi-Fi with the details %j is not connected',
  async (wifiDetails) => {
    await switchConnection({ activeType: 'cellular', hasInternet: true, wifiDetails });
    expect((await network.getState()).isWifiConnected).toBe(false);
  },
);

test("a gateway's Wi-Fi settles as offline, without repeated events", async () => {
  const states = await switchConnection({
    activeType: 'wifi',
    hasInternet: false,
    wifiDetails: WIFI_DETAILS,
  });
  expect(states.at(-1)).toMatchObject({ isWifiConnected: true, isInternetReachable: false });
  expect(states.length).toBeLessThanOrEqual(2);
});

test('no connection is offline', async () => {
  const states = await switchConnection({
    activeType: 'none',
    hasInternet: false,
    wifiDetails: {},
  });
  expect(states.at(-1)).toMatchObject({ isWifiConnected: false, isInternetReachable: false });
});

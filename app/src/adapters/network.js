import NetInfo from '@react-native-community/netinfo';

async function getState() {
  // Android's active connection is mobile data while the gateway's Wi-Fi has no internet, so the
  // Wi-Fi interface is queried by name.
  const [active, wifi] = await Promise.all([NetInfo.fetch(), NetInfo.fetch('wifi')]);
  const ipAddress = wifi.details?.ipAddress ?? null;
  const hasAddress = ipAddress !== null && ipAddress !== '0.0.0.0';
  return {
    isWifiConnected: hasAddress,
    isInternetReachable: active.isConnected === true && active.isInternetReachable !== false,
    ipAddress: hasAddress ? ipAddress : null,
    subnet: hasAddress ? wifi.details.subnet : null,
  };
}

export const network = {
  getState,
  subscribe: (listener) => NetInfo.addEventListener(() => getState().then(listener)),
};

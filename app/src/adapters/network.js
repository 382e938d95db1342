import NetInfo from '@react-native-community/netinfo';

const isWifi = (connection) => connection.type === 'wifi';

// Querying Wi-Fi by name overwrites NetInfo's reachability with that of the Wi-Fi interface, so
// the value is meaningful only while Wi-Fi is the active connection.
function hasInternet(connection) {
  if (connection.isConnected !== true) return false;
  return !isWifi(connection) || connection.isInternetReachable !== false;
}

async function describeConnection(connection) {
  // The active connection can be mobile data while the gateway's Wi-Fi has no internet.
  const wifi = isWifi(connection) ? connection : await NetInfo.fetch('wifi');
  const ipAddress = wifi.details?.ipAddress ?? null;
  const hasAddress = ipAddress !== null && ipAddress !== '0.0.0.0';
  return {
    isWifiConnected: hasAddress,
    isInternetReachable: hasInternet(connection),
    ipAddress: hasAddress ? ipAddress : null,
    subnet: hasAddress ? wifi.details.subnet : null,
  };
}

export const network = {
  getState: async () => describeConnection(await NetInfo.fetch()),

  subscribe(listener) {
    let latestKey = null;
    return NetInfo.addEventListener(async (connection) => {
      // The Wi-Fi query itself emits events, which must not cause further queries.
      const key = [connection.type, connection.details?.ipAddress, hasInternet(connection)].join();
      if (key === latestKey) return;
      latestKey = key;
      const state = await describeConnection(connection);
      if (key === latestKey) listener(state);
    });
  },
};

import { useEffect, useState } from 'react';
import { useServices } from '../../stores/servicesContext';

export const WIFI_POLL_INTERVAL_MS = 2000;

/** Returns `{isWifiConnected, ipAddress}`, or null until the network state is known. */
export function useWifiConnection() {
  const { clock, network } = useServices().device;
  const [state, setState] = useState(null);
  const hasNoWifi = state?.isWifiConnected === false;

  useEffect(() => {
    network.getState().then(setState);
    return network.subscribe(setState);
  }, [network]);

  // Joining a Wi-Fi without internet emits no event while mobile data stays the active connection.
  useEffect(() => {
    if (!hasNoWifi) return undefined;
    const timer = clock.setInterval(() => network.getState().then(setState), WIFI_POLL_INTERVAL_MS);
    return () => clock.clearInterval(timer);
  }, [clock, network, hasNoWifi]);

  return state;
}

import { useEffect, useState } from 'react';
import { useServices } from '../../stores/servicesContext';

/** Returns `{isWifiConnected, ipAddress}`, or null until the network state is known. */
export function useWifiConnection() {
  const { network } = useServices().device;
  const [state, setState] = useState(null);

  useEffect(() => {
    network.getState().then(setState);
    return network.subscribe(setState);
  }, [network]);

  return state;
}

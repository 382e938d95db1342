import { useEffect, useState } from 'react';
import { useServices } from './servicesContext';

/** Returns the rate map of a prescription, or null while it loads or without an id. */
export function useRateMap(prescriptionId) {
  const { prescriptions, notices } = useServices();
  const [loaded, setLoaded] = useState(null);
  useEffect(() => {
    if (!prescriptionId) return undefined;
    let isCurrent = true;
    prescriptions
      .loadRateMap(prescriptionId)
      .then((rateMap) => isCurrent && setLoaded({ prescriptionId, rateMap }), notices.showError);
    return () => {
      isCurrent = false;
    };
  }, [notices, prescriptionId, prescriptions]);
  return loaded && loaded.prescriptionId === prescriptionId ? loaded.rateMap : null;
}

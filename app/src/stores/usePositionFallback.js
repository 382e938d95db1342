import { useEffect } from 'react';
import { useServices } from './servicesContext';

/** While `isNeeded`, lets the phone's location stand in when the gateway sends no GNSS frames. */
export function usePositionFallback(isNeeded = true) {
  const { positioning } = useServices();
  useEffect(() => (isNeeded ? positioning.requestPosition() : undefined), [isNeeded, positioning]);
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServiceState } from '../../stores/servicesContext';
import { isRouteLocked, openDestination } from './routes';

/** Renders a screen only while the license allows it, and otherwise opens License. */
export function LicenseGate({ route, navigation, children }) {
  const isLocked = useServiceState('license', (state) => isRouteLocked(route.name, state.access));
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isLocked && isFocused) openDestination(navigation, 'License', { isLicenseRequired: true });
  }, [isLocked, isFocused, navigation]);
  return isLocked ? null : children;
}

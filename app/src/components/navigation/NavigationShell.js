import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices, useServiceState } from '../../stores/servicesContext';
import { useLayout } from '../../theme/useLayout';
import { CoverableView } from '../dialogs/DialogHost';
import { MenuContext } from './menuContext';
import { NavigationDrawer } from './NavigationDrawer';
import { NavigationMenu } from './NavigationMenu';
import { NavigationRail } from './NavigationRail';
import { getDestination, openDestination, ROUTES } from './routes';
import { useBackButton } from './useBackButton';

function chooseMenuKind({ routeName, canUseApp, isLandscape, isTablet }) {
  if (ROUTES[routeName].isInCab) return 'rail';
  if (!isLandscape || (routeName === 'License' && !canUseApp)) return 'drawer';
  return isTablet ? 'sidebar' : 'rail';
}

/** Surrounds the navigator with the rail, the sidebar or the drawer, and sets the orientation. */
export function NavigationShell({ state, navigation, children }) {
  const { device, gateway } = useServices();
  const insets = useSafeAreaInsets();
  const canUseApp = useServiceState('license', (license) => license.access.canUseApp);
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const openDrawer = useCallback(() => setIsDrawerOpen(true), []);

  const routeName = state.routes[state.index].name;
  const destination = getDestination(routeName);
  const isInCab = Boolean(ROUTES[routeName].isInCab);
  const menuKind = chooseMenuKind({ routeName, canUseApp, ...useLayout() });
  const contentInsets = useMemo(
    () => (menuKind === 'drawer' ? insets : { ...insets, left: 0 }),
    [insets, menuKind],
  );

  function navigateTo(name) {
    setIsDrawerOpen(false);
    if (name !== routeName) openDestination(navigation, name);
  }

  useEffect(() => {
    if (isInCab) device.orientation.lockLandscape();
    else device.orientation.unlock();
  }, [device, isInCab]);

  // Leaving the app stops the work, so while a machine is connected Back leads to Run instead.
  useBackButton(() => {
    if (state.index > 0 || gateway.store.getState().status === 'disconnected') return false;
    navigateTo('Run');
    return true;
  });

  return (
    <View style={styles.shell}>
      <StatusBar style="light" hidden={isInCab} />
      <CoverableView isCovered={isDrawerOpen} style={styles.shell}>
        {menuKind === 'rail' && (
          <NavigationRail
            destination={destination}
            onNavigate={navigateTo}
            onOpenMenu={openDrawer}
          />
        )}
        {menuKind === 'sidebar' && (
          <NavigationMenu destination={destination} onNavigate={navigateTo} />
        )}
        <View style={styles.content}>
          <MenuContext value={menuKind === 'drawer' ? openDrawer : null}>
            <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
          </MenuContext>
        </View>
      </CoverableView>
      {isDrawerOpen && (
        <NavigationDrawer
          destination={destination}
          onNavigate={navigateTo}
          onClose={() => setIsDrawerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  content: { flex: 1, overflow: 'hidden' },
});

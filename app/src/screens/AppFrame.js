import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { Portal } from 'react-native-paper';
import { InterruptionBanner } from '../components/machineControls/InterruptionBanner';
import { ROUTES } from '../components/navigation/routes';
import { NoticeHost } from '../components/NoticeHost';
import { AlarmOverlay } from '../components/virtualTerminal/AlarmOverlay';
import { useAppTheme } from '../theme/theme';
import { RootNavigator } from './RootNavigator';

const LINKING = {
  prefixes: ['drawbar://'],
  config: {
    screens: Object.fromEntries(Object.entries(ROUTES).map(([name, { path }]) => [name, path])),
  },
};

/** The navigator and, above it and its dialogs, what must reach the operator on every screen. */
export function AppFrame({ initialState }) {
  const { dark, colors } = useAppTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = dark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  }, [dark, colors]);

  return (
    <NavigationContainer
      initialState={initialState}
      linking={initialState ? undefined : LINKING}
      theme={navigationTheme}
    >
      <Portal.Host>
        <RootNavigator />
      </Portal.Host>
      <AlarmOverlay />
      <InterruptionBanner />
      <NoticeHost />
    </NavigationContainer>
  );
}

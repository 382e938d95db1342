import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoverableView, DialogHost } from '../components/dialogs/DialogHost';
import { AdditionalTouchHost } from '../components/machineControls/AdditionalTouchHost';
import { InterruptionBanner } from '../components/machineControls/InterruptionBanner';
import { ROUTES } from '../components/navigation/routes';
import { NoticeHost } from '../components/NoticeHost';
import { AlarmOverlay } from '../components/virtualTerminal/AlarmOverlay';
import { useServiceState } from '../stores/servicesContext';
import { useAppTheme } from '../theme/theme';
import { RootNavigator } from './RootNavigator';

const LINKING = {
  prefixes: ['drawbar://'],
  config: {
    screens: Object.fromEntries(Object.entries(ROUTES).map(([name, { path }]) => [name, path])),
  },
};

/** The common parent limits the alarm's `aria-modal` to the screens, and spares the banners. */
function AlarmHost({ children }) {
  const hasAlarm = useServiceState('virtualTerminal', (state) => state.alarm !== null);
  return (
    <View collapsable={false} style={styles.fill}>
      <CoverableView isCovered={hasAlarm}>{children}</CoverableView>
      <AlarmOverlay />
    </View>
  );
}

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
      <AdditionalTouchHost>
        <AlarmHost>
          <DialogHost>
            <RootNavigator />
          </DialogHost>
        </AlarmHost>
      </AdditionalTouchHost>
      <InterruptionBanner />
      <NoticeHost />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

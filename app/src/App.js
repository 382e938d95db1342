import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppProviders } from './components/AppProviders';
import { AppFrame } from './screens/AppFrame';
import { ErrorBoundary } from './screens/recovery/ErrorBoundary';
import { FONT_ASSETS } from './theme/fonts';

SplashScreen.preventAutoHideAsync();

function StartupFailure({ error }) {
  throw error;
}

/** Keeps the splash screen until the fonts and the stored data are loaded. */
export function App({ services }) {
  const [startup, setStartup] = useState(null);
  const isLoading = startup === null;

  useEffect(() => {
    if (!isLoading) return;
    Promise.all([services.load(), loadFonts({ ...FONT_ASSETS, ...MaterialCommunityIcons.font })])
      .then(
        () => setStartup({ error: null }),
        (error) => setStartup({ error }),
      )
      .then(SplashScreen.hideAsync);
  }, [isLoading, services]);

  if (isLoading) return null;
  return (
    <AppProviders services={services}>
      <ErrorBoundary onReopen={() => startup.error && setStartup(null)}>
        {startup.error ? <StartupFailure error={startup.error} /> : <AppFrame />}
      </ErrorBoundary>
    </AppProviders>
  );
}

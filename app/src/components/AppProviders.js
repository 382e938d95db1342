import { useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { createFormatters } from '../i18n/createFormatters';
import { createI18n } from '../i18n/createI18n';
import { FormattersContext } from '../i18n/useFormatters';
import { ServicesContext } from '../stores/servicesContext';
import { dayTheme, nightTheme } from '../theme/theme';
import { Icon } from './Icon';

const PAPER_SETTINGS = {
  icon: ({ name, size, color }) => <Icon name={name} size={size} color={color} />,
};

/** Supplies the services, and the theme, language and units that the settings select. */
export function AppProviders({ services, children }) {
  const { language, units, theme } = useStore(services.settings.store);
  const systemScheme = useColorScheme();
  const isNight = theme === 'system' ? systemScheme === 'dark' : theme === 'night';
  const [i18n] = useState(() => createI18n(language));
  const formatters = useMemo(
    () => createFormatters({ language, unitSystem: units, t: i18n.getFixedT(language) }),
    [i18n, language, units],
  );

  useEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <FormattersContext value={formatters}>
          <SafeAreaProvider>
            <PaperProvider theme={isNight ? nightTheme : dayTheme} settings={PAPER_SETTINGS}>
              {children}
            </PaperProvider>
          </SafeAreaProvider>
        </FormattersContext>
      </I18nextProvider>
    </ServicesContext>
  );
}

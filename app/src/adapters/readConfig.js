import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

/** Combines the build configuration of app.config.js with the phone's locale. */
export function readConfig() {
  const { version, extra } = Constants.expoConfig;
  const [locale] = getLocales();
  return {
    appVersion: version,
    platform: Platform.OS,
    deviceLanguage: locale.languageCode,
    deviceUnits: locale.measurementSystem === 'us' ? 'imperial' : 'metric',
    firebase: extra.firebase,
    functionsUrl: extra.functionsUrl,
    licensePublicKey: extra.licensePublicKey,
    tileSource: extra.tileSources?.[Platform.OS] ?? null,
  };
}

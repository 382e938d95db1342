// Hermes has no Intl.PluralRules, which i18next needs for plurals.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import * as de from './locales/de';
import * as en from './locales/en';
import * as fr from './locales/fr';

export const TRANSLATIONS = { de: { ...de }, en: { ...en }, fr: { ...fr } };

/** Creates an i18next instance that is ready at once. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: TRANSLATIONS,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}

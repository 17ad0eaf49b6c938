// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { dateFnsLocales, DEFAULT_LANGUAGE, resources, selectLocale } from './locales';

/** `i18n.language` is the locale, such as "es-MX", and `i18n.resolvedLanguage` its language. */
export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: selectLocale(getLocales()),
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  resources,
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});

export function getDateFnsLocale() {
  return dateFnsLocales[i18n.resolvedLanguage];
}

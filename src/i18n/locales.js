import { enUS as englishDateFnsLocale } from 'date-fns/locale/en-US';
import { es as spanishDateFnsLocale } from 'date-fns/locale/es';

import * as en from './en';
import * as es from './es';

export const DEFAULT_LANGUAGE = 'en';

/** The translations, by language code and namespace. */
export const resources = { en, es };

/** Hermes has neither Intl.RelativeTimeFormat nor Intl.DurationFormat, so date-fns words those. */
export const dateFnsLocales = { en: englishDateFnsLocale, es: spanishDateFnsLocale };

/**
 * Returns the app's locale, such as "es-MX": the first of `phoneLocales` that has translations, or
 * else the default language with the phone's region, which decides the date and number formats.
 *
 * @param {import('expo-localization').Locale[]} phoneLocales In order of preference.
 */
export function selectLocale(phoneLocales) {
  const translatedLocale = phoneLocales.find(({ languageCode }) => languageCode in resources);
  const language = translatedLocale?.languageCode ?? DEFAULT_LANGUAGE;
  const { regionCode } = translatedLocale ?? phoneLocales[0];
  return regionCode ? `${language}-${regionCode}` : language;
}

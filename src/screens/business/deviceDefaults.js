import { getCalendars, getLocales } from 'expo-localization';

function findOptionValue(options, value) {
  return options.find((option) => option.value === value)?.value;
}

/** Returns the phone's language, time zone and currency, or the business's if one is not listed. */
export function getDeviceDefaults(business, { languages, timeZones, currencies }) {
  const [{ languageCode, currencyCode }] = getLocales();
  const [{ timeZone }] = getCalendars();

  return {
    language: findOptionValue(languages, languageCode) ?? business.language,
    timeZone: findOptionValue(timeZones, timeZone) ?? business.timeZone,
    currency: findOptionValue(currencies, currencyCode) ?? business.currency,
  };
}

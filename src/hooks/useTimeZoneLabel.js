import { useCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { useGetBusinessQuery, useGetLocaleOptionsQuery } from '../api/generated/endpoints';

/** Returns a label such as "New York time", or null if the phone is in the business's zone. */
export function useTimeZoneLabel() {
  const { t } = useTranslation('formats');
  const timeZone = useGetBusinessQuery().data?.timeZone;
  const [{ timeZone: phoneTimeZone }] = useCalendars();
  const needsLabel = timeZone !== undefined && timeZone !== phoneTimeZone;
  const { data: localeOptions } = useGetLocaleOptionsQuery(undefined, {
    skip: !needsLabel,
    refetchOnFocus: false,
  });

  if (!needsLabel) {
    return null;
  }
  const translatedCity = localeOptions?.timeZones.find(({ value }) => value === timeZone)?.label;
  return t('timeZone', { city: translatedCity ?? timeZone.split('/').at(-1).replaceAll('_', ' ') });
}

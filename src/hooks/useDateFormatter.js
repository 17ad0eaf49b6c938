import { useCalendars } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetBusinessQuery } from '../api/generated/endpoints';
import { createDateFormatter } from '../utils/dates';

function useTimeZoneFormatter(timeZone) {
  const locale = useTranslation().i18n.language;
  const [{ uses24hourClock }] = useCalendars();

  return useMemo(
    () => createDateFormatter({ locale, timeZone, uses24HourClock: uses24hourClock }),
    [locale, timeZone, uses24hourClock],
  );
}

/** Formats timestamps in the business's time zone, or the phone's until the business is loaded. */
export function useDateFormatter() {
  const { timeZone } = useGetBusinessQuery(undefined, {
    selectFromResult: ({ data }) => ({ timeZone: data?.timeZone }),
  });
  return useTimeZoneFormatter(timeZone);
}

/** Returns a function that formats "HH:mm" as the phone's clock setting requires. */
export function useFormatClockTime() {
  const { formatTime } = useTimeZoneFormatter('UTC');
  return (clockTime) => formatTime(`2001-01-01T${clockTime}:00Z`);
}

import { useCalendars } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetBusinessQuery } from '../api/generated/endpoints';
import { createDateFormatter } from '../utils/dates';
import { convertToDay, formatDate, getRelativeDayKey } from '../utils/days';
import { useCurrentTime } from './useCurrentTime';
import { useDateFormatter } from './useDateFormatter';

/** Extends useDateFormatter with the current time and with days in the business's time zone. */
export function useBusinessClock() {
  const { t } = useTranslation('agenda');
  const dateFormatter = useDateFormatter();
  const currentTime = useCurrentTime();

  return useMemo(() => {
    const getDay = (timestamp) => convertToDay(dateFormatter.getCalendarDay(timestamp));
    const today = getDay(currentTime);

    /** "today at 9:44", "on Fri, Jan 8 at 9:44". */
    function formatDayAndTime(timestamp) {
      const day = getDay(timestamp);
      return t(`dayAndTime.${getRelativeDayKey(day, today) ?? 'date'}`, {
        date: formatDate(day, today),
        time: dateFormatter.formatTime(timestamp),
      });
    }

    /** "Fri, Jan 8, 9:44". */
    function formatSlot(timestamp) {
      const date = formatDate(getDay(timestamp), today);
      return t('slot', { date, time: dateFormatter.formatTime(timestamp) });
    }

    return { ...dateFormatter, currentTime, today, getDay, formatDayAndTime, formatSlot };
  }, [currentTime, dateFormatter, t]);
}

/** Returns a function that formats "HH:mm" as the phone's clock setting requires. */
export function useFormatClockTime() {
  const [{ uses24hourClock }] = useCalendars();

  return useMemo(() => {
    const formatter = createDateFormatter({ timeZone: 'UTC', uses24HourClock: uses24hourClock });
    return (clockTime) => formatter.formatTime(`2001-01-01T${clockTime}:00Z`);
  }, [uses24hourClock]);
}

/** Returns a label such as "New York time", or null if the phone is in the business's zone. */
export function useTimeZoneLabel() {
  const { t } = useTranslation('agenda');
  const { data: business } = useGetBusinessQuery();
  const [{ timeZone: phoneTimeZone }] = useCalendars();

  if (!business || business.timeZone === phoneTimeZone) {
    return null;
  }
  return t('timeZone', { city: business.timeZone.split('/').at(-1).replaceAll('_', ' ') });
}

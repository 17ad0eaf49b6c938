import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, getRelativeDayKey } from '../utils/dayFormats';
import { useCurrentTime } from './useCurrentTime';
import { useDateFormatter } from './useDateFormatter';

/** Extends useDateFormatter with the current time and day, and the formats that depend on them. */
export function useBusinessClock() {
  const { t } = useTranslation('formats');
  const dateFormatter = useDateFormatter();
  const currentTime = useCurrentTime();

  return useMemo(() => {
    const { getDay, formatTime } = dateFormatter;
    const today = getDay(currentTime);

    /** "today at 9:44", "on Fri, Jan 8 at 9:44". */
    function formatDayAndTime(timestamp) {
      const day = getDay(timestamp);
      const time = formatTime(timestamp);
      return t(`dayAndTime.${getRelativeDayKey(day, today) ?? 'date'}`, {
        date: formatDate(day, today),
        // The Spanish article agrees with the displayed hour: "a la 1:30", "a las 13:30".
        atTime: t('atTime', { time, count: Number.parseInt(time, 10) }),
      });
    }

    /** "Fri, Jan 8, 9:44". */
    function formatSlot(timestamp) {
      return t('slot', { date: formatDate(getDay(timestamp), today), time: formatTime(timestamp) });
    }

    return { ...dateFormatter, currentTime, today, formatDayAndTime, formatSlot };
  }, [currentTime, dateFormatter, t]);
}

import { minutesInDay, minutesInHour, secondsInMinute } from 'date-fns/constants';
import { formatDuration } from 'date-fns/formatDuration';

import { getDateFnsLocale } from '../i18n';

/** "30 minutes", "1 hour", "1 day 2 hours". */
export function formatMinutes(totalMinutes) {
  const duration = {
    days: Math.floor(totalMinutes / minutesInDay),
    hours: Math.floor((totalMinutes % minutesInDay) / minutesInHour),
    minutes: totalMinutes % minutesInHour,
  };
  return formatDuration(duration, { locale: getDateFnsLocale() });
}

/** "0:07", "12:30". */
export function formatPlaybackTime(seconds) {
  const wholeSeconds = Math.round(seconds);
  const minutes = Math.floor(wholeSeconds / secondsInMinute);
  return `${minutes}:${String(wholeSeconds % secondsInMinute).padStart(2, '0')}`;
}

import { daysInWeek } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';

import { getDateFnsLocale, i18n } from '../i18n';
import { DAY_FORMATS, formatDate, formatDay } from './dayFormats';
import { convertToDay, countDaysBetween } from './days';
import { capitalizeText } from './text';

/** "just now", "2 minutes ago", "3 days ago". */
export function formatRelativeTime(timestamp) {
  if (Math.abs(differenceInMinutes(Date.now(), timestamp)) < 1) {
    return i18n.t('formats:justNow');
  }
  return formatDistanceToNowStrict(timestamp, {
    addSuffix: true,
    roundingMethod: 'floor',
    locale: getDateFnsLocale(),
  });
}

/** An old phone's time zone database can lack a zone that the server has. */
function isTimeZoneSupported(timeZone) {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/**
 * Creates functions that format an ISO 8601 timestamp in `timeZone`, or else the phone's.
 *
 * @param {object} options
 * @param {boolean | null} options.uses24HourClock With null, `locale` decides.
 */
export function createDateFormatter({ locale, timeZone, uses24HourClock }) {
  const supportedTimeZone = isTimeZoneSupported(timeZone) ? timeZone : undefined;
  // The locale is fixed because getDay parses the output, which is never displayed.
  const numericDateFormat = new Intl.DateTimeFormat('en-US', {
    timeZone: supportedTimeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  });
  const timeFormat = new Intl.DateTimeFormat(locale, {
    timeZone: supportedTimeZone,
    hour: 'numeric',
    minute: '2-digit',
    ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
  });

  function getDay(timestamp) {
    const [month, day, year] = numericDateFormat.format(new Date(timestamp)).split('/').map(Number);
    return convertToDay(new Date(year, month - 1, day));
  }

  function formatRecentDay(timestamp, weekdayFormat) {
    const today = getDay(Date.now());
    const day = getDay(timestamp);
    const ageInDays = countDaysBetween(day, today);
    if (ageInDays === 0) {
      return i18n.t('formats:days.today');
    }
    if (ageInDays === 1) {
      return i18n.t('formats:days.yesterday');
    }
    if (ageInDays > 1 && ageInDays < daysInWeek) {
      return capitalizeText(formatDay(day, weekdayFormat));
    }
    return formatDate(day, today, DAY_FORMATS.monthAndDay);
  }

  const isSameDay = (first, second) => getDay(first) === getDay(second);
  // No-break spaces keep "9:41 AM" on one line.
  const formatTime = (timestamp) => timeFormat.format(new Date(timestamp)).replace(/ /g, '\u00a0');

  return {
    /** "2027-01-08". */
    getDay,
    isSameDay,
    /** "9:41 AM" or "09:41", following the phone's clock setting. */
    formatTime,
    /** "Today", "Yesterday", "Tuesday", "Jan 3". */
    formatDayLabel: (timestamp) => formatRecentDay(timestamp, DAY_FORMATS.weekday),
    /** "9:41 AM", "Yesterday", "Tue", "Jan 3". */
    formatListTime: (timestamp) =>
      isSameDay(timestamp, Date.now())
        ? formatTime(timestamp)
        : formatRecentDay(timestamp, DAY_FORMATS.shortWeekday),
  };
}

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { isSameYear } from 'date-fns/isSameYear';

import { i18n } from '../i18n';

const DAYS_PER_WEEK = 7;

/** "just now", "2 minutes ago", "3 days ago". */
export function formatRelativeTime(timestamp) {
  if (Math.abs(differenceInMinutes(Date.now(), timestamp)) < 1) {
    return i18n.t('dates.justNow');
  }
  return formatDistanceToNowStrict(timestamp, { addSuffix: true, roundingMethod: 'floor' });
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

/** Creates functions that format an ISO 8601 timestamp in `timeZone`, or else the phone's. */
export function createDateFormatter({ timeZone, uses24HourClock }) {
  const supportedTimeZone = isTimeZoneSupported(timeZone) ? timeZone : undefined;
  const dayFormat = new Intl.DateTimeFormat('en-US', {
    timeZone: supportedTimeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  });
  const timeFormat = new Intl.DateTimeFormat(i18n.language, {
    timeZone: supportedTimeZone,
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });

  /** Returns the date in `timeZone` as a local Date, which is what date-fns operates on. */
  function getCalendarDay(timestamp) {
    const [month, day, year] = dayFormat.format(new Date(timestamp)).split('/').map(Number);
    return new Date(year, month - 1, day);
  }

  function formatDay(timestamp, weekdayPattern) {
    const today = getCalendarDay(Date.now());
    const day = getCalendarDay(timestamp);
    const ageInDays = differenceInCalendarDays(today, day);
    if (ageInDays === 0) {
      return i18n.t('dates.today');
    }
    if (ageInDays === 1) {
      return i18n.t('dates.yesterday');
    }
    if (ageInDays > 1 && ageInDays < DAYS_PER_WEEK) {
      return format(day, weekdayPattern);
    }
    return format(day, isSameYear(day, today) ? 'MMM d' : 'MMM d, yyyy');
  }

  const isSameDay = (first, second) =>
    getCalendarDay(first).getTime() === getCalendarDay(second).getTime();
  const formatTime = (timestamp) => timeFormat.format(new Date(timestamp));

  return {
    getCalendarDay,
    isSameDay,
    /** "9:41 AM" or "09:41", following the phone's clock setting. */
    formatTime,
    /** "Today", "Yesterday", "Tuesday", "Jan 3". */
    formatDayLabel: (timestamp) => formatDay(timestamp, 'EEEE'),
    /** "9:41 AM", "Yesterday", "Tue", "Jan 3". */
    formatListTime: (timestamp) =>
      isSameDay(timestamp, Date.now()) ? formatTime(timestamp) : formatDay(timestamp, 'EEE'),
  };
}

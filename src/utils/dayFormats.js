// Text for the "yyyy-MM-dd" days of days.js, in the app's language.

import { weakMapMemoize } from '@reduxjs/toolkit';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '../i18n';
import { countDaysBetween, shiftDay } from './days';
import { capitalizeText } from './text';

const RELATIVE_DAY_KEYS = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };
const REFERENCE_MONDAY = '2024-01-01';

/** Intl.DateTimeFormat options. The locale decides the order and punctuation; these are en-US. */
export const DAY_FORMATS = {
  /** "8" */
  dayOfMonth: { day: 'numeric' },
  /** "Friday" */
  weekday: { weekday: 'long' },
  /** "Fri" */
  shortWeekday: { weekday: 'short' },
  /** "Jan" */
  shortMonth: { month: 'short' },
  /** "January 2027" */
  monthAndYear: { month: 'long', year: 'numeric' },
  /** "Jan 8" */
  monthAndDay: { month: 'short', day: 'numeric' },
  /** "Fri, Jan 8" */
  short: { weekday: 'short', month: 'short', day: 'numeric' },
  /** "Friday, Jan 8" */
  medium: { weekday: 'long', month: 'short', day: 'numeric' },
  /** "Friday, January 8" */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
};

// Constructing a formatter costs far more than using one, and lists format a date in every row.
const getDateTimeFormat = weakMapMemoize(
  (locale, dayFormat, hasYear) =>
    new Intl.DateTimeFormat(locale, {
      ...dayFormat,
      ...(hasYear && { year: 'numeric' }),
      timeZone: 'UTC',
    }),
);

/** @param {Intl.DateTimeFormatOptions} dayFormat One of DAY_FORMATS. */
export function formatDay(day, dayFormat, { hasYear = false } = {}) {
  return getDateTimeFormat(i18n.language, dayFormat, hasYear).format(new Date(day));
}

/** "Fri, Jan 8" by default, with the year unless it is that of `today`. */
export function formatDate(day, today, dayFormat = DAY_FORMATS.short) {
  return formatDay(day, dayFormat, { hasYear: !isSameYear(parseISO(day), parseISO(today)) });
}

/** "Friday", capitalized in every language. `weekday` is one of WEEKDAYS. */
export function formatWeekday(weekday, dayFormat = DAY_FORMATS.weekday) {
  return capitalizeText(formatDay(shiftDay(REFERENCE_MONDAY, weekday), dayFormat));
}

/** @returns {'yesterday' | 'today' | 'tomorrow' | undefined} */
export function getRelativeDayKey(day, today) {
  return RELATIVE_DAY_KEYS[countDaysBetween(today, day)];
}

/** "Today", "Tomorrow", "Friday, Jan 8". */
export function formatDayHeading(day, today) {
  const key = getRelativeDayKey(day, today);
  return key
    ? i18n.t(`formats:days.${key}`)
    : capitalizeText(formatDate(day, today, DAY_FORMATS.medium));
}

/** "January 2027". */
export function formatMonthHeading(day) {
  return capitalizeText(formatDay(day, DAY_FORMATS.monthAndYear));
}

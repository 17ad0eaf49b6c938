// A day is a "yyyy-MM-dd" string in the business's time zone, so days compare as strings.

import { weakMapMemoize } from '@reduxjs/toolkit';
import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';
import { getCalendars } from 'expo-localization';

import { i18n } from '../i18n';
import { capitalizeText } from './text';

const RELATIVE_DAY_KEYS = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };
const REFERENCE_MONDAY = '2024-01-01';
const DEFAULT_FIRST_DAY_OF_WEEK = 1;

/** The API's weekday numbers. 0 is Monday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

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

export function convertToDay(localDate) {
  return formatISO(localDate, { representation: 'date' });
}

export function shiftDay(day, dayCount) {
  return convertToDay(addDays(parseISO(day), dayCount));
}

/** The result is negative if `lastDay` is before `firstDay`. */
export function countDaysBetween(firstDay, lastDay) {
  return differenceInCalendarDays(parseISO(lastDay), parseISO(firstDay));
}

/** Returns the phone's setting in the numbering of Date.getDay, where 0 is Sunday. */
export function getFirstDayOfWeek() {
  const [{ firstWeekday }] = getCalendars();
  return firstWeekday ? firstWeekday - 1 : DEFAULT_FIRST_DAY_OF_WEEK;
}

export function getWeekStart(day) {
  return convertToDay(startOfWeek(parseISO(day), { weekStartsOn: getFirstDayOfWeek() }));
}

/** Returns WEEKDAYS in display order, from the phone's first day of the week. */
export function listWeekdays() {
  const firstWeekday = getFirstDayOfWeek() - 1;
  return WEEKDAYS.map((offset) => (firstWeekday + offset + daysInWeek) % daysInWeek);
}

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

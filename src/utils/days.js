// A day is a "yyyy-MM-dd" string in the business's time zone, so days compare as strings.

import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { i18n } from '../i18n';

const RELATIVE_DAY_KEYS = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };
const REFERENCE_MONDAY = '2024-01-01';

/** The API's weekday numbers. 0 is Monday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export function convertToDay(localDate) {
  return format(localDate, 'yyyy-MM-dd');
}

export function shiftDay(day, dayCount) {
  return convertToDay(addDays(parseISO(day), dayCount));
}

export function getWeekStart(day) {
  return convertToDay(startOfISOWeek(parseISO(day)));
}

/** @param {string} pattern A date-fns pattern. */
export function formatDay(day, pattern) {
  return format(parseISO(day), pattern);
}

export function formatWeekday(weekday, pattern = 'EEEE') {
  return formatDay(shiftDay(REFERENCE_MONDAY, weekday), pattern);
}

/** "Fri, Jan 8" by default, with the year unless it is that of `today`. */
export function formatDate(day, today, pattern = 'EEE, MMM d') {
  const isThisYear = isSameYear(parseISO(day), parseISO(today));
  return formatDay(day, isThisYear ? pattern : `${pattern}, yyyy`);
}

/** @returns {'yesterday' | 'today' | 'tomorrow' | undefined} */
export function getRelativeDayKey(day, today) {
  return RELATIVE_DAY_KEYS[differenceInCalendarDays(parseISO(day), parseISO(today))];
}

/** "Today", "Tomorrow", "Friday, Jan 8". */
export function formatDayHeading(day, today) {
  const key = getRelativeDayKey(day, today);
  return key ? i18n.t(`agenda:days.${key}`) : formatDate(day, today, 'EEEE, MMM d');
}

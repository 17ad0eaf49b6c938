// A day is a "yyyy-MM-dd" string in the business's time zone, so days compare as strings.

import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';
import { getCalendars } from 'expo-localization';

const DEFAULT_FIRST_DAY_OF_WEEK = 1;

/** The API's weekday numbers. 0 is Monday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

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

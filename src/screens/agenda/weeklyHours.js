import { minutesInDay, minutesInHour } from 'date-fns/constants';

/** @typedef {{ start: string, end: string }} HoursRange "HH:mm". An `end` of "00:00" is midnight. */

export const DEFAULT_RANGE = { start: '09:00', end: '17:00' };
const ADDED_RANGE_MINUTES = 3 * minutesInHour;

function parseMinutes(clockTime) {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return hours * minutesInHour + minutes;
}

function formatClockTime(totalMinutes) {
  const minuteOfDay = totalMinutes % minutesInDay;
  return [Math.floor(minuteOfDay / minutesInHour), minuteOfDay % minutesInHour]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

const getStartMinutes = (range) => parseMinutes(range.start);
const getEndMinutes = (range) => parseMinutes(range.end) || minutesInDay;

/** @returns {HoursRange[]} */
export function listDayRanges(items, weekday) {
  return items
    .filter((item) => item.weekday === weekday)
    .map(({ start, end }) => ({ start, end }))
    .sort((first, second) => getStartMinutes(first) - getStartMinutes(second));
}

/** The app keeps one buffer for the whole week. */
export function getBufferMinutes(items) {
  return Math.max(0, ...items.map((item) => item.bufferMin));
}

/** Returns the week's `items` with `ranges` as the hours of each of `weekdays`. */
export function replaceDayRanges(items, weekdays, ranges) {
  const bufferMin = getBufferMinutes(items);
  return [
    ...items.filter((item) => !weekdays.includes(item.weekday)),
    ...weekdays.flatMap((weekday) => ranges.map((range) => ({ ...range, weekday, bufferMin }))),
  ];
}

/** Returns a range that starts an hour after the last of `ranges`, or null if the day is over. */
export function suggestNextRange(ranges) {
  const startMinutes = Math.max(...ranges.map(getEndMinutes)) + minutesInHour;
  if (startMinutes >= minutesInDay) {
    return null;
  }
  const endMinutes = Math.min(startMinutes + ADDED_RANGE_MINUTES, minutesInDay);
  return { start: formatClockTime(startMinutes), end: formatClockTime(endMinutes) };
}

/** @returns {'reversed' | 'overlap' | null} The error of the range at `index`. */
export function findRangeError(ranges, index) {
  const startMinutes = getStartMinutes(ranges[index]);
  const endMinutes = getEndMinutes(ranges[index]);
  if (endMinutes <= startMinutes) {
    return 'reversed';
  }
  const hasOverlap = ranges
    .slice(0, index)
    .some((other) => getStartMinutes(other) < endMinutes && startMinutes < getEndMinutes(other));
  return hasOverlap ? 'overlap' : null;
}

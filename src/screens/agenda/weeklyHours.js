import { minutesInDay, minutesInHour } from 'date-fns/constants';

/**
 * @typedef {{ start: string, end: string, bufferMin: number }} HoursRange The times are "HH:mm". An
 *   `end` of "00:00" is midnight.
 */

const DEFAULT_TIMES = { start: '09:00', end: '17:00' };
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
    .map(({ start, end, bufferMin }) => ({ start, end, bufferMin }))
    .sort((first, second) => getStartMinutes(first) - getStartMinutes(second));
}

/** Returns the buffer that all of `ranges` have, or null if they differ or there are none. */
export function findCommonBuffer(ranges) {
  const buffers = new Set(ranges.map((range) => range.bufferMin));
  return buffers.size === 1 ? ranges[0].bufferMin : null;
}

/** Returns the first range of a day that was closed, with the longest buffer of the week's `items`. */
export function suggestFirstRange(items) {
  return { ...DEFAULT_TIMES, bufferMin: Math.max(0, ...items.map((item) => item.bufferMin)) };
}

/** Returns the week's `items` with `ranges` as the hours of each of `weekdays`. */
export function replaceDayRanges(items, weekdays, ranges) {
  return [
    ...items.filter((item) => !weekdays.includes(item.weekday)),
    ...weekdays.flatMap((weekday) => ranges.map((range) => ({ ...range, weekday }))),
  ];
}

/** Returns a range that starts an hour after the last of `ranges`, or null if the day is over. */
export function suggestNextRange(ranges) {
  const startMinutes = Math.max(...ranges.map(getEndMinutes)) + minutesInHour;
  if (startMinutes >= minutesInDay) {
    return null;
  }
  const endMinutes = Math.min(startMinutes + ADDED_RANGE_MINUTES, minutesInDay);
  return {
    ...ranges.at(-1),
    start: formatClockTime(startMinutes),
    end: formatClockTime(endMinutes),
  };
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

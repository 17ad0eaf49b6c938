import { formatDate } from '../../utils/dayFormats';
import { shiftDay } from '../../utils/days';
import { formatRange } from './labels';

/** Converts the form's values to local times in the business's zone. `end` is exclusive. */
export function buildTimeOffPeriod({ isAllDay, firstDay, lastDay, startTime, endTime }) {
  return isAllDay
    ? { start: `${firstDay}T00:00`, end: `${shiftDay(lastDay, 1)}T00:00` }
    : { start: `${firstDay}T${startTime}`, end: `${lastDay}T${endTime}` };
}

function getDayJustBefore(timestamp, clock) {
  return clock.getDay(Date.parse(timestamp) - 1);
}

export function includesDay({ start, end }, day, clock) {
  return clock.getDay(start) <= day && day <= getDayJustBefore(end, clock);
}

/** "Mon, Mar 1 – Fri, Mar 5" for whole days, otherwise with times. */
export function describeTimeOff({ start, end }, clock) {
  const isMidnight = (timestamp) => getDayJustBefore(timestamp, clock) !== clock.getDay(timestamp);
  const firstDate = formatDate(clock.getDay(start), clock.today);
  const lastDate = formatDate(getDayJustBefore(end, clock), clock.today);
  const isOneDay = firstDate === lastDate;

  if (isMidnight(start) && isMidnight(end)) {
    return isOneDay ? firstDate : formatRange(firstDate, lastDate);
  }
  return formatRange(
    clock.formatSlot(start),
    isOneDay ? clock.formatTime(end) : clock.formatSlot(end),
  );
}

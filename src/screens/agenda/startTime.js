// A form's `start` is either a listed slot, which is a UTC timestamp, or a custom start, which is a
// "yyyy-MM-ddTHH:mm" time in the business's zone.

const CUSTOM_START = /^([\d-]+)T(\d\d:\d\d)$/;

export function buildCustomStart(day, time) {
  return `${day}T${time}`;
}

/** @returns {{ day: string, time: string } | undefined} Undefined for a listed slot or null. */
export function parseCustomStart(start) {
  const [, day, time] = start?.match(CUSTOM_START) ?? [];
  return day && { day, time };
}

/** Returns the request fields for `start`. A custom one need not fit the weekly hours. */
export function buildStartBody(start) {
  return { start, ignoreHours: CUSTOM_START.test(start) };
}

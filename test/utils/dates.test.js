import { i18n } from '../../src/i18n';
import { createDateFormatter, formatRelativeTime } from '../../src/utils/dates';

const formatter = createDateFormatter({
  locale: 'en-US',
  timeZone: 'America/Mexico_City',
  uses24HourClock: true,
});

// Friday, 09:00 in Mexico City.
beforeEach(() => jest.setSystemTime(new Date('2027-01-08T15:00:00Z')));
afterEach(() => i18n.changeLanguage('en-US'));

test.each([
  ['2027-01-08T06:05:00Z', '00:05'],
  ['2027-01-08T05:55:00Z', 'Yesterday'],
  ['2027-01-05T18:00:00Z', 'Tue'],
  ['2027-01-01T18:00:00Z', 'Jan 1'],
  ['2027-01-01T03:00:00Z', 'Dec 31, 2026'],
])("formatListTime shows %s as %s in the business's time zone", (timestamp, expected) => {
  expect(formatter.formatListTime(timestamp)).toBe(expected);
});

test.each([
  ['2027-01-08T14:00:00Z', 'Today'],
  ['2027-01-05T18:00:00Z', 'Tuesday'],
])('formatDayLabel shows %s as %s', (timestamp, expected) => {
  expect(formatter.formatDayLabel(timestamp)).toBe(expected);
});

test('formatTime follows a 12-hour clock setting', () => {
  const { formatTime } = createDateFormatter({
    locale: 'en-US',
    timeZone: 'UTC',
    uses24HourClock: false,
  });

  expect(formatTime('2027-01-08T15:00:00Z')).toMatch(/^3:00\sPM$/);
});

test.each([
  ['2027-01-08T14:59:30Z', 'just now'],
  ['2027-01-08T15:00:20Z', 'just now'],
  ['2027-01-08T14:57:10Z', '2 minutes ago'],
])('formatRelativeTime shows %s as %s', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp)).toBe(expected);
});

test("a time zone that the phone lacks falls back to the phone's own", () => {
  const { formatTime } = createDateFormatter({
    locale: 'en-US',
    timeZone: 'Mars/Olympus',
    uses24HourClock: true,
  });

  expect(formatTime(new Date(2027, 0, 8, 14, 30).toISOString())).toBe('14:30');
});

test('formatRelativeTime uses the language of the app', () => {
  i18n.changeLanguage('es-AR');

  expect(formatRelativeTime('2027-01-08T14:57:10Z')).toBe('hace 2 minutos');
});

test.each([
  ['en-US', /^3:00\sPM$/],
  ['en-GB', /^15:00$/],
  ['es-ES', /^15:00$/],
])('without a clock setting, formatTime follows %s', (locale, expected) => {
  const { formatTime } = createDateFormatter({ locale, timeZone: 'UTC', uses24HourClock: null });

  expect(formatTime('2027-01-08T15:00:00Z')).toMatch(expected);
});

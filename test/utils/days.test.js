import { getCalendars } from 'expo-localization';

import { i18n } from '../../src/i18n';
import {
  formatDate,
  formatDayHeading,
  formatMonthHeading,
  getWeekStart,
  listWeekdays,
} from '../../src/utils/days';

const TODAY = '2027-01-08';
// The values of expo-localization's `firstWeekday`.
const FIRST_WEEKDAYS = { Sunday: 1, Monday: 2, Saturday: 7 };

function setFirstWeekday(name) {
  getCalendars.mockReturnValue([{ firstWeekday: FIRST_WEEKDAYS[name] }]);
}

// The punctuation differs between ICU versions.
test.each([
  ['en-US', /^Tue, Jan 12$/],
  ['en-GB', /^Tue,? 12 Jan$/],
  ['es-MX', /^mar,? 12 (de )?ene$/],
])('formatDate uses the order and the names of %s', (locale, expected) => {
  i18n.changeLanguage(locale);

  expect(formatDate('2027-01-12', TODAY)).toMatch(expected);
});

test('formatDate shows a year other than the current one', () => {
  i18n.changeLanguage('en-US');

  expect(formatDate('2026-12-31', TODAY)).toBe('Thu, Dec 31, 2026');
});

test('formatDayHeading capitalizes a Spanish weekday', () => {
  i18n.changeLanguage('es-ES');

  expect(formatDayHeading('2027-01-13', TODAY)).toBe('Miércoles, 13 ene');
});

test('formatMonthHeading capitalizes a Spanish month', () => {
  i18n.changeLanguage('es-AR');

  expect(formatMonthHeading(TODAY)).toBe('Enero de 2027');
});

test.each([
  ['Sunday', '2027-01-03'],
  ['Monday', '2027-01-04'],
  ['Saturday', '2027-01-02'],
])('getWeekStart follows a phone whose week starts on %s', (name, expected) => {
  setFirstWeekday(name);

  expect(getWeekStart(TODAY)).toBe(expected);
});

test.each([
  ['Sunday', [6, 0, 1, 2, 3, 4, 5]],
  ['Monday', [0, 1, 2, 3, 4, 5, 6]],
  ['Saturday', [5, 6, 0, 1, 2, 3, 4]],
])('listWeekdays follows a phone whose week starts on %s', (name, expected) => {
  setFirstWeekday(name);

  expect(listWeekdays()).toEqual(expected);
});

import { i18n } from '../../src/i18n';
import { formatDate, formatDayHeading, formatMonthHeading } from '../../src/utils/dayFormats';

const TODAY = '2027-01-08';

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

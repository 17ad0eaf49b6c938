import { i18n } from '../../src/i18n';
import { formatMinutes } from '../../src/utils/durations';

test.each([
  ['en-GB', '1 day 2 hours'],
  ['es-MX', '1 día 2 horas'],
])('formatMinutes in %s returns %s', (locale, expected) => {
  i18n.changeLanguage(locale);

  expect(formatMinutes(26 * 60)).toBe(expected);
});

import { i18n } from '../../src/i18n';
import { formatMoney } from '../../src/utils/money';

test.each([
  ['en-US', 'USD', '$12,345.50'],
  ['en-GB', 'USD', 'US$12,345.50'],
  ['es-MX', 'MXN', '$12,345.50'],
  ['es-AR', 'ARS', '$\u00a012.345,50'],
  ['es-ES', 'EUR', '12.345,50\u00a0€'],
  ['es-ES', 'TL', '12345,50 TL'],
])('formatMoney in %s shows %s as %s', (locale, currency, expected) => {
  i18n.changeLanguage(locale);

  expect(formatMoney('12345.50', currency)).toBe(expected);
});

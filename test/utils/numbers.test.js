import { i18n } from '../../src/i18n';
import { formatDecimal, formatFileSize, formatPercent } from '../../src/utils/numbers';

afterEach(() => i18n.changeLanguage('en-US'));

test.each([
  [12, '1 KB'],
  [245_760, '240 KB'],
  [1_572_864, '1.5 MB'],
  [26_214_400, '25 MB'],
])('formatFileSize(%d) returns %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

test('formatFileSize uses the decimal separator of the locale', () => {
  i18n.changeLanguage('es-AR');

  expect(formatFileSize(1_572_864)).toBe('1,5 MB');
});

test.each([
  ['en-US', '86%'],
  ['es-ES', '86\u00a0%'],
])('formatPercent in %s returns %s', (locale, expected) => {
  i18n.changeLanguage(locale);

  expect(formatPercent(0.857)).toBe(expected);
});

test.each([
  ['es-MX', '1200.50'],
  ['es-AR', '1200,50'],
])('formatDecimal in %s returns %s', (locale, expected) => {
  i18n.changeLanguage(locale);

  expect(formatDecimal('1200.50')).toBe(expected);
});

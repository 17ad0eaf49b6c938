import { i18n } from '../../src/i18n';
import { formatList } from '../../src/utils/labels';

test.each([
  ['en-US', ['WhatsApp'], 'WhatsApp'],
  ['en-US', ['WhatsApp', 'TikTok', 'Instagram'], 'WhatsApp, TikTok and Instagram'],
  ['es-MX', ['WhatsApp', 'TikTok'], 'WhatsApp y TikTok'],
  ['es-MX', ['WhatsApp', 'Instagram'], 'WhatsApp e Instagram'],
  ['es-MX', ['Agua', 'Hielo'], 'Agua y Hielo'],
])('formatList in %s joins %j', (locale, items, expected) => {
  i18n.changeLanguage(locale);

  expect(formatList(items)).toBe(expected);
});

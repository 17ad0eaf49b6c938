import { selectLocale } from '../../src/i18n/locales';

function parseLanguageTag(languageTag) {
  const [languageCode, regionCode = null] = languageTag.split('-');
  return { languageCode, regionCode };
}

test.each([
  [['es-MX', 'en-US'], 'es-MX'],
  [['en-GB', 'es-ES'], 'en-GB'],
  [['ca-ES', 'es-ES'], 'es-ES'],
  [['es-419'], 'es-419'],
  [['es'], 'es'],
  [['de-DE'], 'en-DE'],
])('a phone that prefers %j gets %s', (languageTags, expected) => {
  expect(selectLocale(languageTags.map(parseLanguageTag))).toBe(expected);
});

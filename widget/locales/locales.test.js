import { selectLocale } from '../common/language';
import { LAUNCHER_TEXTS } from './launcher';
import { PANEL_TEXTS } from './panel';

const LANGUAGES = ['en', 'es', 'pt', 'fr', 'de', 'it', 'tr', 'ar', 'ru', 'id', 'hi', 'zh'];

function listPlaceholders(language) {
  const texts = { ...LAUNCHER_TEXTS[language], ...PANEL_TEXTS[language] };
  return Object.entries(texts).map(([key, text]) => [key, text.match(/\{\w+\}/g)]);
}

test.each(LANGUAGES)('%s has every text with its placeholders', (language) => {
  expect(listPlaceholders(language)).toEqual(listPlaceholders('en'));
});

test.each([
  [['pt-BR', 'en'], 'pt', 'ltr'],
  [['ja', '', 'AR_eg'], 'ar', 'rtl'],
  [['ja'], 'en', 'ltr'],
])('%j selects %s', (languageTags, language, direction) => {
  expect(selectLocale(languageTags, LANGUAGES)).toMatchObject({ language, direction });
});

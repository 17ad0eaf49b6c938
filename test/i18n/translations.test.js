import { DEFAULT_LANGUAGE, resources } from '../../src/i18n/locales';
import { buildReferencedKeyPattern, listTranslateCalls } from './keyReferences';

const PLURAL_SUFFIX = /_(one|two|few|many|other)$/;
// i18next appends these itself: the plural forms, `zero`, and each `context` that the app passes.
const VARIANT_SUFFIX = /_(zero|one|two|few|many|other|beforeI|late|noChat)$/;
const LANGUAGES = Object.keys(resources);
const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== DEFAULT_LANGUAGE);

const listUnique = (values) => [...new Set(values)].sort();
const listPlaceholders = (text) => listUnique(String(text).match(/\{+[^}]+\}+/g));

function flattenTexts(texts, keyPrefix) {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' || Array.isArray(value)
      ? [[`${keyPrefix}${key}`, value]]
      : flattenTexts(value, `${keyPrefix}${key}.`),
  );
}

/** Returns the texts of `language` by "namespace:key". */
function loadTexts(language) {
  return Object.fromEntries(
    Object.entries(resources[language]).flatMap(([namespace, texts]) =>
      flattenTexts(texts, `${namespace}:`),
    ),
  );
}

function listKeys(language, ignoredSuffix) {
  return listUnique(Object.keys(loadTexts(language)).map((key) => key.replace(ignoredSuffix, '')));
}

test('every key that the code translates exists', () => {
  const keys = listKeys(DEFAULT_LANGUAGE, VARIANT_SUFFIX);

  const missingKeys = listTranslateCalls()
    .filter(({ pattern }) => !keys.some((key) => pattern.test(key)))
    .map(({ path, literal }) => `${path}: ${literal}`);

  expect(missingKeys).toEqual([]);
});

test('the code references every key', () => {
  const pattern = buildReferencedKeyPattern();

  const unusedKeys = listKeys(DEFAULT_LANGUAGE, VARIANT_SUFFIX).filter((key) => !pattern.test(key));

  expect(unusedKeys).toEqual([]);
});

test.each(TRANSLATED_LANGUAGES)('%s has the keys of the default language', (language) => {
  expect(listKeys(language, PLURAL_SUFFIX)).toEqual(listKeys(DEFAULT_LANGUAGE, PLURAL_SUFFIX));
});

test.each(TRANSLATED_LANGUAGES)('%s has the placeholders of the default language', (language) => {
  const defaultTexts = loadTexts(DEFAULT_LANGUAGE);

  const mismatches = Object.entries(loadTexts(language)).filter(([key, text]) => {
    const defaultText = defaultTexts[key] ?? defaultTexts[key.replace(PLURAL_SUFFIX, '_other')];
    return listPlaceholders(text).join() !== listPlaceholders(defaultText).join();
  });

  expect(mismatches).toEqual([]);
});

test.each(LANGUAGES)('%s has every plural form that its grammar needs', (language) => {
  const texts = loadTexts(language);
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();

  const missingKeys = Object.keys(texts)
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    )
    .filter((key) => !(key in texts));

  expect(listUnique(missingKeys)).toEqual([]);
});

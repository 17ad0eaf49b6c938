const RIGHT_TO_LEFT_LANGUAGES = ['ar'];

/** Selects the first of `languageTags` whose language is in `supportedLanguages`. */
export function selectLocale(languageTags, supportedLanguages) {
  const getLanguage = (tag) => tag.toLowerCase().split(/[-_]/)[0];
  const language =
    languageTags.map(getLanguage).find((code) => supportedLanguages.includes(code)) ?? 'en';
  return {
    language,
    // The browser's own tag has the region that selects its date and time formats.
    tag: navigator.languages.find((tag) => getLanguage(tag) === language) ?? language,
    direction: RIGHT_TO_LEFT_LANGUAGES.includes(language) ? 'rtl' : 'ltr',
  };
}

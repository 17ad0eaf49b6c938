import { useLocales } from 'expo-localization';
import { useEffect } from 'react';

import { addTagTypes as allTags, api } from '../api/generated/endpoints';
import { i18n } from '../i18n';
import { selectLocale } from '../i18n/locales';

/** Follows a change of the phone's language, which on Android does not restart the app. */
export function useLocaleSync(dispatch) {
  const locale = selectLocale(useLocales());

  useEffect(() => {
    if (locale !== i18n.language) {
      i18n.changeLanguage(locale);
      // Responses contain text in the language of their request.
      dispatch(api.util.invalidateTags(allTags));
    }
  }, [dispatch, locale]);
}

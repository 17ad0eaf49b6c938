import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { LanguagesIcon } from '../../../components/icons';
import { useBusinessWithOptions } from '../../../hooks';

/** The built-in engine cannot translate, so an answer has to be in its question's `language`. */
export function AnswerLanguageNotice({ language }) {
  const { t } = useTranslation('bot');
  const { business, localeOptions, isLoaded } = useBusinessWithOptions();
  const option = localeOptions?.languages.find(({ value }) => value === language);

  if (!isLoaded || !option || language === business.language) {
    return null;
  }
  return (
    <Banner
      icon={LanguagesIcon}
      message={t('unanswered.languageNotice', { language: option.label })}
    />
  );
}

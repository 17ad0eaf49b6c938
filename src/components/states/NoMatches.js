import { useTranslation } from 'react-i18next';

import { SearchXIcon } from '../icons';
import { EmptyState } from './EmptyState';

export function NoMatches() {
  const { t } = useTranslation();

  return (
    <EmptyState
      isAboveKeyboard
      icon={SearchXIcon}
      title={t('search.noResults')}
      message={t('search.noResultsHint')}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import { SearchXIcon } from '../../../components/icons';

export function NoMatches() {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={SearchXIcon}
      title={t('search.noResults')}
      message={t('search.noResultsHint')}
    />
  );
}

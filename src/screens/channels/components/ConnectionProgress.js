import { useTranslation } from 'react-i18next';

import { EmptyState, Spinner } from '../../../components';

export function ConnectionProgress() {
  const { t } = useTranslation('channels');

  return <EmptyState illustration={<Spinner size={36} />} title={t('result.connecting')} />;
}

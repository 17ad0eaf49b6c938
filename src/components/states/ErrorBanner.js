import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import { useRetry } from '../../hooks/useRetry';
import { Banner } from './Banner';

/** Replaces one part of a screen that failed to load, where the rest remains usable. */
export function ErrorBanner({ error, onRetry, ...bannerProps }) {
  const { t } = useTranslation();
  const { isRetrying, handleRetry } = useRetry(onRetry);

  return (
    <Banner
      tone="warning"
      message={getErrorMessage(error)}
      actionLabel={t('actions.retry')}
      isActionLoading={isRetrying}
      onAction={handleRetry}
      {...bannerProps}
    />
  );
}

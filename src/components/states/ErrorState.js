import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import { useRetry } from '../../hooks/useRetry';
import { CircleAlertIcon, CloudOffIcon, RefreshCwIcon } from '../icons';
import { EmptyState } from './EmptyState';

/** Replaces content that failed to load. Retry spins until the promise from `onRetry` settles. */
export function ErrorState({ error, onRetry, title, ...emptyStateProps }) {
  const { t } = useTranslation();
  const { isRetrying, handleRetry } = useRetry(onRetry);

  return (
    <EmptyState
      icon={error?.status === null ? CloudOffIcon : CircleAlertIcon}
      tone="warning"
      title={title ?? t('errors.title')}
      message={getErrorMessage(error)}
      action={{
        label: t('actions.retry'),
        icon: RefreshCwIcon,
        variant: 'secondary',
        isLoading: isRetrying,
        onPress: handleRetry,
      }}
      {...emptyStateProps}
    />
  );
}

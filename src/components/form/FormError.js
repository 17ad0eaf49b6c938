import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { Banner } from '../states/Banner';

/**
 * Shows a failure from useFormSubmit that belongs to no single field. If the server did not answer
 * or failed, it offers `onRetry`.
 */
export function FormError({ control, onRetry }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const error = errors.root?.server;
  useVoiceOverAnnouncement(error?.message);

  if (!error) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      message={error.message}
      actionLabel={t('actions.retry')}
      onAction={error.type === 'temporary' ? onRetry : undefined}
    />
  );
}

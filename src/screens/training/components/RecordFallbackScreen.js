import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ErrorState,
  FormSkeleton,
  ScreenHeader,
  ScrollScreen,
} from '../../../components';
import { FileXIcon } from '../../../components/icons';

/** Replaces the editor of an entry or file that is loading, failed to load or was deleted. */
export function RecordFallbackScreen({
  title,
  missingTitle,
  fieldHeights,
  query: { error, refetch },
}) {
  const { t } = useTranslation('training');
  const navigation = useNavigation();
  const isMissing = error?.status === 404;

  return (
    <ScrollScreen header={<ScreenHeader title={title} />}>
      {!error && <FormSkeleton fieldHeights={fieldHeights} />}
      {error && !isMissing && <ErrorState error={error} onRetry={refetch} />}
      {isMissing && (
        <EmptyState
          icon={FileXIcon}
          title={missingTitle}
          message={t('missingMessage')}
          action={{ label: t('openTraining'), onPress: () => navigation.popTo('Training') }}
        />
      )}
    </ScrollScreen>
  );
}

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ErrorState,
  FormSkeleton,
  ScreenHeader,
  ScrollScreen,
} from '../../../components';
import { FileXIcon } from '../../../components/icons';

/**
 * Renders `children(record)` once `query` has loaded, and until then a screen with its state.
 *
 * @param {{ heights?: number[] }} props The field heights of the default `skeleton`.
 */
export function RecordLoader({
  title,
  query: { currentData, error, refetch },
  heights = [52, 52, 130],
  skeleton = <FormSkeleton fieldHeights={heights} />,
  children,
}) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  // The content stays while the screen slides away after its own Delete.
  const isMissing = useIsFocused() && error?.status === 404;

  if (currentData && !isMissing) {
    return children(currentData);
  }

  function renderState() {
    if (isMissing) {
      const action = { label: t('missing.goBack'), onPress: () => navigation.goBack() };
      return (
        <EmptyState
          icon={FileXIcon}
          title={t('missing.title')}
          message={t('missing.message')}
          action={action}
        />
      );
    }
    return error ? <ErrorState error={error} onRetry={refetch} /> : skeleton;
  }

  return <ScrollScreen header={<ScreenHeader title={title} />}>{renderState()}</ScrollScreen>;
}

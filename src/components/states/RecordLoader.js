import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FormSkeleton } from '../form/FormSkeleton';
import { FileXIcon } from '../icons';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScrollScreen } from '../layout/ScrollScreen';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';

/**
 * Renders `children(record)` once `query` has loaded, and until then a screen with its state.
 *
 * @param {object} props
 * @param {number[]} [props.fieldHeights] The fields of the default `skeleton`.
 * @param {object} [props.missingStateProps] Overrides for the <EmptyState> of a deleted record.
 */
export function RecordLoader({
  title,
  query: { currentData, error, refetch },
  fieldHeights = [52, 52, 130],
  skeleton = <FormSkeleton fieldHeights={fieldHeights} />,
  missingStateProps,
  children,
}) {
  const { t } = useTranslation();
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
          {...missingStateProps}
        />
      );
    }
    return error ? <ErrorState error={error} onRetry={refetch} /> : skeleton;
  }

  return <ScrollScreen header={<ScreenHeader title={title} />}>{renderState()}</ScrollScreen>;
}

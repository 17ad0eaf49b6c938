import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateBusinessMutation } from '../../api/generated/endpoints';
import { ErrorState, FormFooter, FormSkeleton, ScreenHeader, ScrollScreen } from '../../components';
import { useBusinessWithOptions, useSaveAndClose } from '../../hooks';
import { sizes } from '../../theme';
import { BusinessFields } from './components/BusinessFields';

const SKELETON_FIELD_HEIGHTS = Array(4).fill(sizes.field);

function BusinessDetailsForm({ header, business, localeOptions }) {
  const [updateBusiness] = useUpdateBusinessMutation();
  const { name, language, timeZone, currency } = business;
  const form = useForm({
    // A refetch updates only the fields that the owner has not edited.
    values: { name, language, timeZone, currency },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { isDirty } = form.formState;
  const { submitForm } = useSaveAndClose(form, (values) => updateBusiness({ body: values }));

  return (
    <ScrollScreen
      header={header}
      footer={<FormFooter control={form.control} disabled={!isDirty} onSubmit={submitForm} />}
    >
      <BusinessFields control={form.control} localeOptions={localeOptions} />
    </ScrollScreen>
  );
}

export function BusinessDetailsScreen() {
  const { t } = useTranslation('business');
  const { business, localeOptions, isLoaded, error, refetch } = useBusinessWithOptions();
  const header = <ScreenHeader title={t('details.title')} />;

  if (isLoaded) {
    return (
      <BusinessDetailsForm header={header} business={business} localeOptions={localeOptions} />
    );
  }
  return (
    <ScrollScreen header={header}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <FormSkeleton fieldHeights={SKELETON_FIELD_HEIGHTS} />
      )}
    </ScrollScreen>
  );
}

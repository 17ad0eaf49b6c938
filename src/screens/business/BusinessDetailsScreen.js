import { useTranslation } from 'react-i18next';

import { useUpdateBusinessMutation } from '../../api/generated/endpoints';
import { EditorScreen, RecordLoader } from '../../components';
import { useBusinessWithOptions, useRecordForm, useSaveAndClose } from '../../hooks';
import { sizes } from '../../theme';
import { BusinessFields } from './components/BusinessFields';

const SKELETON_FIELD_HEIGHTS = Array(4).fill(sizes.field);

function BusinessDetailsForm({ title, business, localeOptions }) {
  const [updateBusiness] = useUpdateBusinessMutation();
  const { name, language, timeZone, currency } = business;
  const form = useRecordForm({ name, language, timeZone, currency });
  const { submitForm } = useSaveAndClose(form, (values) => updateBusiness({ body: values }));

  return (
    <EditorScreen title={title} form={form} requiresChanges onSubmit={submitForm}>
      <BusinessFields control={form.control} localeOptions={localeOptions} />
    </EditorScreen>
  );
}

export function BusinessDetailsScreen() {
  const { t } = useTranslation('business');
  const { business, localeOptions, isLoaded, error, refetch } = useBusinessWithOptions();
  const query = { currentData: isLoaded ? business : undefined, error, refetch };
  const title = t('details.title');

  return (
    <RecordLoader title={title} query={query} fieldHeights={SKELETON_FIELD_HEIGHTS}>
      {() => (
        <BusinessDetailsForm title={title} business={business} localeOptions={localeOptions} />
      )}
    </RecordLoader>
  );
}

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFieldRules } from '../../api/fieldRules';
import {
  useCreateServiceMutation,
  useDeleteServiceMutation,
  useGetBusinessQuery,
  useGetServiceQuery,
  useUpdateServiceMutation,
} from '../../api/generated/endpoints';
import {
  DeleteButton,
  EditorScreen,
  RecordLoader,
  RowGroup,
  SwitchRow,
  TextField,
} from '../../components';
import { useRecordForm, useSaveAndClose } from '../../hooks';
import { formatDecimal } from '../../utils/numbers';
import { getCountRules, parseAmount, parseCount } from '../payments/amounts';
import { PriceFields } from '../payments/components/AmountField';
import { InstructionsBanner } from '../payments/components/InstructionsBanner';
import { NoteField } from '../payments/components/NoteField';

const FIELD_HEIGHTS = [52, 52, 52, 92];
const BLANK_SERVICE = { name: '', description: '', durationMin: 30, price: '', prepaid: false };

function ServiceForm({ title, service: { id: serviceId, ...service } }) {
  const { t } = useTranslation('agenda');
  const [createService] = useCreateServiceMutation();
  const [updateService] = useUpdateServiceMutation();
  const [deleteService] = useDeleteServiceMutation();
  const { name, description, durationMin, price, currency, prepaid } = service;
  const form = useRecordForm({
    name,
    description,
    durationMin: String(durationMin),
    price: formatDecimal(price),
    currency,
    prepaid,
  });
  const { control } = form;
  const isPrepaid = useWatch({ control, name: 'prepaid' });
  const { submitForm, goBackWithoutPrompt } = useSaveAndClose(form, (values) => {
    const body = {
      ...values,
      durationMin: parseCount(values.durationMin),
      price: parseAmount(values.price),
    };
    return serviceId ? updateService({ serviceId, body }) : createService({ body });
  });

  return (
    <EditorScreen
      title={title}
      form={form}
      requiresChanges={Boolean(serviceId)}
      onSubmit={submitForm}
      headerAction={
        serviceId && (
          <DeleteButton
            keyPrefix="agenda:services.deletion"
            requestDeletion={() => deleteService({ serviceId })}
            onDeleted={goBackWithoutPrompt}
          />
        )
      }
    >
      <TextField
        control={control}
        name="name"
        rules={getFieldRules('createService', 'name', { required: t('services.nameRequired') })}
        label={t('products:form.name')}
        placeholder={t('products:form.namePlaceholder')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('durationMin')}
      />
      <TextField
        control={control}
        name="durationMin"
        rules={getCountRules('createService', 'durationMin')}
        label={t('services.duration')}
        inputMode="numeric"
        selectTextOnFocus
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('price')}
      />
      <PriceFields control={control} hint={t('services.priceHint')} />
      <RowGroup>
        <SwitchRow
          control={control}
          name="prepaid"
          title={t('services.prepaid')}
          subtitle={t(isPrepaid ? 'services.prepaidOn' : 'services.prepaidOff')}
        />
      </RowGroup>
      {isPrepaid && <InstructionsBanner />}
      <NoteField
        control={control}
        operationId="createService"
        name="description"
        label={t('products:form.description')}
        hint={t('products:form.descriptionHint')}
      />
    </EditorScreen>
  );
}

export function ServiceScreen({ route }) {
  const { t } = useTranslation('agenda');
  const query = useGetServiceQuery({ serviceId: route.params.serviceId });

  return (
    <RecordLoader title={t('services.title')} query={query} fieldHeights={FIELD_HEIGHTS}>
      {(service) => <ServiceForm title={t('services.title')} service={service} />}
    </RecordLoader>
  );
}

export function NewServiceScreen() {
  const { t } = useTranslation('agenda');
  const title = t('add.services');

  return (
    <RecordLoader title={title} query={useGetBusinessQuery()} fieldHeights={FIELD_HEIGHTS}>
      {({ currency }) => <ServiceForm title={title} service={{ ...BLANK_SERVICE, currency }} />}
    </RecordLoader>
  );
}

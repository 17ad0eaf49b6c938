import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFieldConstraints, getFieldRules } from '../../api/fieldRules';
import { useGetBusinessQuery, useUpdateBusinessMutation } from '../../api/generated/endpoints';
import {
  Banner,
  EditorScreen,
  RecordLoader,
  RowGroup,
  SwitchRow,
  TextField,
} from '../../components';
import { ShieldCheckIcon, TruckIcon } from '../../components/icons';
import { useRecordForm, useSaveAndClose } from '../../hooks';
import { formatDecimal } from '../../utils/numbers';
import { parseAmount } from './amounts';
import { AmountField } from './components/AmountField';

function PaymentSettingsForm({ business }) {
  const { t } = useTranslation('payments');
  const [updateBusiness] = useUpdateBusinessMutation();
  const { paymentInstructions, deliveryEnabled, deliveryFee, currency } = business;
  const form = useRecordForm({
    paymentInstructions,
    deliveryEnabled,
    deliveryFee: formatDecimal(deliveryFee),
  });
  const { control } = form;
  const isDeliveryEnabled = useWatch({ control, name: 'deliveryEnabled' });
  const { submitForm } = useSaveAndClose(form, (values) => {
    const fee = values.deliveryEnabled ? parseAmount(values.deliveryFee) : undefined;
    return updateBusiness({ body: { ...values, deliveryFee: fee } });
  });

  return (
    <EditorScreen title={t('settings.title')} form={form} requiresChanges onSubmit={submitForm}>
      <TextField
        multiline
        control={control}
        name="paymentInstructions"
        rules={getFieldRules('updateBusiness', 'paymentInstructions')}
        characterLimit={getFieldConstraints('updateBusiness', 'paymentInstructions').maxLength}
        label={t('settings.instructions')}
        placeholder={t('settings.instructionsPlaceholder')}
        hint={t('settings.instructionsHint')}
        autoCorrect={false}
      />
      <RowGroup>
        <SwitchRow
          control={control}
          name="deliveryEnabled"
          icon={TruckIcon}
          title={t('settings.delivery')}
          subtitle={t(isDeliveryEnabled ? 'settings.deliveryOn' : 'settings.deliveryOff')}
        />
      </RowGroup>
      {isDeliveryEnabled && (
        <AmountField
          control={control}
          name="deliveryFee"
          currency={currency}
          label={t('settings.fee', { currency })}
          hint={t('settings.feeHint')}
        />
      )}
      <Banner tone="neutral" icon={ShieldCheckIcon} message={t('settings.approvalNotice')} />
    </EditorScreen>
  );
}

export function PaymentSettingsScreen() {
  const { t } = useTranslation('payments');

  return (
    <RecordLoader
      title={t('settings.title')}
      query={useGetBusinessQuery()}
      fieldHeights={[130, 58]}
    >
      {(business) => <PaymentSettingsForm business={business} />}
    </RecordLoader>
  );
}

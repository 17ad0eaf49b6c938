import { useTranslation } from 'react-i18next';

import { getFieldRules } from '../../../api/fieldRules';
import { NoteField } from '../../payments/components/NoteField';

export function AddressField({ control }) {
  const { t } = useTranslation('orders');

  return (
    <NoteField
      control={control}
      operationId="createOrder"
      name="deliveryAddress"
      rules={getFieldRules('createOrder', 'deliveryAddress', {
        required: t('form.addressRequired'),
      })}
      label={t('form.address')}
      placeholder={t('form.addressPlaceholder')}
      autoCapitalize="words"
    />
  );
}

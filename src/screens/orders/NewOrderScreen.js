import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateOrderMutation, useGetBusinessQuery } from '../../api/generated/endpoints';
import { EditorScreen, RecordLoader, RowGroup, SelectField, SwitchRow } from '../../components';
import { TruckIcon } from '../../components/icons';
import { useSaveAndClose } from '../../hooks';
import { formatMoney } from '../../utils/money';
import {
  buildCustomerBody,
  canReceiveNotices,
  CustomerField,
  DEFAULT_CUSTOMER_VALUES,
} from '../payments/components/CustomerField';
import { InstructionsBanner } from '../payments/components/InstructionsBanner';
import { NoteField } from '../payments/components/NoteField';
import { AddressField } from './components/AddressField';
import { OrderItemsCard } from './components/OrderItemsCard';
import { OrderLinesField } from './components/OrderLinesField';
import { buildQuote } from './orderLines';

const INITIAL_STATUSES = ['awaiting_payment', 'paid', 'draft'];
const DEFAULT_VALUES = {
  ...DEFAULT_CUSTOMER_VALUES,
  lines: [],
  isDelivery: false,
  deliveryAddress: '',
  note: '',
  status: 'awaiting_payment',
};

function buildOrderBody(values) {
  return {
    ...buildCustomerBody(values),
    items: values.lines.map(({ product, qty }) => ({ productId: product.id, qty })),
    deliveryAddress: values.isDelivery ? values.deliveryAddress : null,
    note: values.note,
    status: values.status,
  };
}

function NewOrderForm({ business: { deliveryEnabled, deliveryFee, currency } }) {
  const { t } = useTranslation('orders');
  const [createOrder] = useCreateOrderMutation();
  const [clientId] = useState(() => randomUUID());
  const form = useForm({ defaultValues: DEFAULT_VALUES });
  const { control } = form;
  const [contact, lines, isDelivery, status] = useWatch({
    control,
    name: ['contact', 'lines', 'isDelivery', 'status'],
  });
  const { submitForm } = useSaveAndClose(
    form,
    (values) => createOrder({ body: { clientId, ...buildOrderBody(values) } }),
    t('form.created'),
  );
  const quote = buildQuote(lines, isDelivery ? { fee: deliveryFee, currency } : null);
  const labelParts = [t('form.submit'), quote && formatMoney(quote.total, quote.currency)];
  const describeStatus = (value) =>
    t(`form.statusHints.${value}`, { context: canReceiveNotices(contact) ? undefined : 'noChat' });

  return (
    <EditorScreen
      title={t('form.title')}
      form={form}
      label={labelParts.filter(Boolean).join(' · ')}
      onSubmit={submitForm}
    >
      <CustomerField control={control} />
      <OrderLinesField control={control} />
      {(deliveryEnabled || isDelivery) && (
        <RowGroup>
          <SwitchRow
            control={control}
            name="isDelivery"
            icon={TruckIcon}
            title={t('form.deliver')}
            subtitle={t('form.deliveryFee', { fee: formatMoney(deliveryFee, currency) })}
          />
        </RowGroup>
      )}
      {isDelivery && <AddressField control={control} />}
      <SelectField
        control={control}
        name="status"
        label={t('form.status')}
        hint={describeStatus(status)}
        options={INITIAL_STATUSES.map((value) => ({
          value,
          label: t(`form.statuses.${value}`),
          description: describeStatus(value),
        }))}
      />
      {canReceiveNotices(contact) && status === 'awaiting_payment' && <InstructionsBanner />}
      <NoteField control={control} operationId="createOrder" />
      {quote && <OrderItemsCard title={t('form.summary')} order={quote} />}
    </EditorScreen>
  );
}

export function NewOrderScreen() {
  const { t } = useTranslation('orders');

  return (
    <RecordLoader title={t('form.title')} query={useGetBusinessQuery()}>
      {(business) => <NewOrderForm business={business} />}
    </RecordLoader>
  );
}

import { useTranslation } from 'react-i18next';

import { useGetOrderQuery, useUpdateOrderMutation } from '../../api/generated/endpoints';
import { EditorScreen, RecordLoader } from '../../components';
import { useRecordForm, useSaveAndClose } from '../../hooks';
import { NoteField } from '../payments/components/NoteField';
import { AddressField } from './components/AddressField';

function EditOrderForm({ order: { id: orderId, note, deliveryAddress } }) {
  const { t } = useTranslation('orders');
  const [updateOrder] = useUpdateOrderMutation();
  const isDelivery = deliveryAddress !== null;
  const form = useRecordForm(isDelivery ? { note, deliveryAddress } : { note });
  const { submitForm } = useSaveAndClose(form, (body) => updateOrder({ orderId, body }));

  return (
    <EditorScreen title={t('detail.edit')} form={form} requiresChanges onSubmit={submitForm}>
      {isDelivery && <AddressField control={form.control} />}
      <NoteField control={form.control} operationId="updateOrder" hint={t('form.editHint')} />
    </EditorScreen>
  );
}

export function EditOrderScreen({ route }) {
  const { t } = useTranslation('orders');
  const query = useGetOrderQuery({ orderId: route.params.orderId });

  return (
    <RecordLoader title={t('detail.edit')} query={query} fieldHeights={[92, 92]}>
      {(order) => <EditOrderForm order={order} />}
    </RecordLoader>
  );
}

import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useGetAppointmentQuery,
  useListAppointmentSlotsQuery,
  useUpdateAppointmentMutation,
} from '../../api/generated/endpoints';
import { EditorScreen, RecordLoader, Row, RowGroup, Text } from '../../components';
import { useBusinessClock, useSaveAndClose } from '../../hooks';
import { CustomerAvatar } from '../payments/components/CustomerCard';
import { getCustomerName } from '../payments/labels';
import { SlotField } from './components/SlotField';
import { useSlotSearch } from './hooks/useSlotSearch';
import { useStartLabel } from './hooks/useStartLabel';
import { buildStartBody } from './startTime';

function RescheduleForm({ appointment }) {
  const { t } = useTranslation('agenda');
  const clock = useBusinessClock();
  const [updateAppointment] = useUpdateAppointmentMutation();
  const { id: appointmentId } = appointment;
  const search = useSlotSearch(clock.getDay(appointment.start));
  const slotsQuery = useListAppointmentSlotsQuery({ appointmentId, ...search.range });
  const form = useForm({ defaultValues: { start: null } });
  const slot = useStartLabel(useWatch({ control: form.control, name: 'start' }));
  // Moving a cancelled appointment accepts the receipt that arrived after its cancellation.
  const isReinstated = appointment.status === 'cancelled' && appointment.canConfirm;
  const status = isReinstated ? 'confirmed' : undefined;
  const { submitForm } = useSaveAndClose(
    form,
    ({ start }) => updateAppointment({ appointmentId, body: { ...buildStartBody(start), status } }),
    t('reschedule.done'),
  );
  const submitLabel = slot
    ? t(isReinstated ? 'reschedule.reinstate' : 'reschedule.submit', { slot })
    : t('slots.choose');

  return (
    <EditorScreen
      title={t('reschedule.title')}
      form={form}
      label={submitLabel}
      disabled={!slot}
      onSubmit={submitForm}
    >
      <RowGroup>
        <Row
          leading={<CustomerAvatar record={appointment} />}
          title={`${appointment.serviceName} · ${getCustomerName(appointment)}`}
          subtitle={t('reschedule.current', { slot: clock.formatSlot(appointment.start) })}
        />
      </RowGroup>
      <SlotField control={form.control} search={search} query={slotsQuery} />
      {appointment.conversationId && (
        <Text variant="secondary" color="textSecondary">
          {t('reschedule.notice', { name: getCustomerName(appointment) })}
        </Text>
      )}
    </EditorScreen>
  );
}

export function RescheduleScreen({ route }) {
  const { t } = useTranslation('agenda');
  const query = useGetAppointmentQuery({ appointmentId: route.params.appointmentId });

  return (
    <RecordLoader title={t('reschedule.title')} query={query} fieldHeights={[64, 64, 150]}>
      {(appointment) => <RescheduleForm appointment={appointment} />}
    </RecordLoader>
  );
}

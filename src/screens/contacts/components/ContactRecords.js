import { useTranslation } from 'react-i18next';

import { ErrorBanner, ListFooter, Section } from '../../../components';
import { useBusinessClock, usePagedList } from '../../../hooks';
import { appointmentPages } from '../../agenda/AgendaPane';
import { AppointmentCard, AppointmentCardsSkeleton } from '../../agenda/components/AppointmentCard';
import { OrderCard, OrderCardsSkeleton } from '../../orders/components/OrderCard';
import { orderPages } from '../../orders/OrdersPane';

const PAGE_SIZE = 3;

function RecordSection({ title, list, skeleton, renderItem }) {
  return (
    <Section title={title}>
      {list.isLoading && skeleton}
      {list.error && <ErrorBanner error={list.error} onRetry={list.refetch} />}
      {list.items.map(renderItem)}
      <ListFooter list={list} />
    </Section>
  );
}

export function ContactOrders({ contactId }) {
  const { t } = useTranslation('contacts');
  const clock = useBusinessClock();
  const list = usePagedList(orderPages, { contactId, limit: PAGE_SIZE });

  return (
    <RecordSection
      title={t('page.orders')}
      list={list}
      skeleton={<OrderCardsSkeleton cardCount={1} />}
      renderItem={(order) => <OrderCard key={order.id} order={order} clock={clock} />}
    />
  );
}

export function ContactAppointments({ contactId }) {
  const { t } = useTranslation('contacts');
  const clock = useBusinessClock();
  const list = usePagedList(appointmentPages, { contactId, latestFirst: true, limit: PAGE_SIZE });

  return (
    <RecordSection
      title={t('page.appointments')}
      list={list}
      skeleton={<AppointmentCardsSkeleton cardCount={1} />}
      renderItem={(appointment) => (
        <AppointmentCard key={appointment.id} appointment={appointment} clock={clock} showsDate />
      )}
    />
  );
}

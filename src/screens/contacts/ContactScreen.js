import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { api, useGetContactQuery } from '../../api/generated/endpoints';
import { RecordLoader, ScreenHeader, ScrollScreen } from '../../components';
import { ContactDetails } from './components/ContactDetails';
import { ContactNotes } from './components/ContactNotes';
import { ContactAppointments, ContactOrders } from './components/ContactRecords';
import { ContactSummary, ContactSummarySkeleton } from './components/ContactSummary';
import { ContactSwitches } from './components/ContactSwitches';
import { DeleteContactButton } from './components/DeleteContactButton';

export function ContactScreen({ route }) {
  const { t } = useTranslation('contacts');
  const dispatch = useDispatch();
  const { contactId } = route.params;
  const query = useGetContactQuery({ contactId }, { refetchOnMountOrArgChange: true });

  function refreshPage() {
    const request = query.refetch();
    dispatch(api.util.invalidateTags(['Orders', 'Appointments']));
    return request;
  }

  return (
    <RecordLoader title={t('page.title')} query={query} skeleton={<ContactSummarySkeleton />}>
      {(contact) => (
        <ScrollScreen header={<ScreenHeader title={t('page.title')} />} onRefresh={refreshPage}>
          <ContactSummary contact={contact} />
          <ContactNotes contact={contact} />
          {contact.orderCount > 0 && <ContactOrders contactId={contactId} />}
          {contact.appointmentCount > 0 && <ContactAppointments contactId={contactId} />}
          <ContactDetails contact={contact} />
          <ContactSwitches contact={contact} />
          <DeleteContactButton contact={contact} />
        </ScrollScreen>
      )}
    </RecordLoader>
  );
}

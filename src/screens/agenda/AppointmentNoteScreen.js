import { useTranslation } from 'react-i18next';

import {
  useGetAppointmentQuery,
  useUpdateAppointmentMutation,
} from '../../api/generated/endpoints';
import { EditorScreen, RecordLoader } from '../../components';
import { useRecordForm, useSaveAndClose } from '../../hooks';
import { NoteField } from '../payments/components/NoteField';

function NoteForm({ title, appointment: { id: appointmentId, note } }) {
  const [updateAppointment] = useUpdateAppointmentMutation();
  const form = useRecordForm({ note });
  const { submitForm } = useSaveAndClose(form, (body) =>
    updateAppointment({ appointmentId, body }),
  );

  return (
    <EditorScreen title={title} form={form} requiresChanges onSubmit={submitForm}>
      <NoteField autoFocus control={form.control} operationId="updateAppointment" />
    </EditorScreen>
  );
}

export function AppointmentNoteScreen({ route }) {
  const { t } = useTranslation('agenda');
  const query = useGetAppointmentQuery({ appointmentId: route.params.appointmentId });
  const title = t('detail.editNote');

  return (
    <RecordLoader title={title} query={query} fieldHeights={[92]}>
      {(appointment) => <NoteForm title={title} appointment={appointment} />}
    </RecordLoader>
  );
}

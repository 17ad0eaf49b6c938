import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useCreateAppointmentMutation,
  useListServiceSlotsQuery,
} from '../../api/generated/endpoints';
import {
  EditorScreen,
  RecordLoader,
  RowGroup,
  ScreenHeader,
  ScrollScreen,
  SelectField,
  SwitchRow,
} from '../../components';
import { useSaveAndClose } from '../../hooks';
import {
  buildCustomerBody,
  canReceiveNotices,
  CustomerField,
  DEFAULT_CUSTOMER_VALUES,
} from '../payments/components/CustomerField';
import { InstructionsBanner } from '../payments/components/InstructionsBanner';
import { NoteField } from '../payments/components/NoteField';
import { SetupPrompt } from './components/SetupPrompt';
import { SlotField } from './components/SlotField';
import { useAllServicesQuery } from './hooks/useBookingSetup';
import { useSlotSearch } from './hooks/useSlotSearch';
import { useStartLabel } from './hooks/useStartLabel';
import { describeService } from './labels';
import { buildStartBody } from './startTime';

function buildAppointmentBody({ serviceId, start, note, isPaid, ...customerValues }) {
  return {
    ...buildCustomerBody(customerValues),
    ...buildStartBody(start),
    serviceId,
    note,
    isPaid,
  };
}

function NewAppointmentForm({ services, preferredDay }) {
  const { t } = useTranslation('agenda');
  const [createAppointment] = useCreateAppointmentMutation();
  const [clientId] = useState(() => randomUUID());
  const form = useForm({
    defaultValues: {
      ...DEFAULT_CUSTOMER_VALUES,
      serviceId: services[0].id,
      start: null,
      isPaid: false,
      note: '',
    },
  });
  const { control } = form;
  const [contact, serviceId, start, isPaid] = useWatch({
    control,
    name: ['contact', 'serviceId', 'start', 'isPaid'],
  });
  const service = services.find(({ id }) => id === serviceId);
  const search = useSlotSearch(preferredDay);
  const slotsQuery = useListServiceSlotsQuery({ serviceId, ...search.range });
  const slot = useStartLabel(start);
  const { submitForm } = useSaveAndClose(
    form,
    (values) => createAppointment({ body: { clientId, ...buildAppointmentBody(values) } }),
    t('booking.done', { slot }),
  );

  return (
    <EditorScreen
      title={t('add.agenda')}
      form={form}
      label={start ? t('booking.submit', { slot }) : t('slots.choose')}
      disabled={!start}
      onSubmit={submitForm}
    >
      <CustomerField control={control} />
      <SelectField
        control={control}
        name="serviceId"
        label={t('services.title')}
        hint={service && describeService(service)}
        options={services.map((option) => ({
          value: option.id,
          label: option.name,
          description: describeService(option),
        }))}
      />
      {service?.prepaid && (
        <RowGroup>
          <SwitchRow
            control={control}
            name="isPaid"
            title={t('booking.isPaid')}
            subtitle={t(isPaid ? 'booking.paidHint' : 'booking.unpaidHint')}
          />
        </RowGroup>
      )}
      {service?.prepaid && canReceiveNotices(contact) && !isPaid && <InstructionsBanner />}
      <SlotField control={control} search={search} query={slotsQuery} />
      <NoteField control={control} operationId="createAppointment" />
    </EditorScreen>
  );
}

export function NewAppointmentScreen({ route }) {
  const { t } = useTranslation('agenda');

  return (
    <RecordLoader title={t('add.agenda')} query={useAllServicesQuery()}>
      {({ items }) =>
        items.length > 0 ? (
          <NewAppointmentForm services={items} preferredDay={route.params?.day} />
        ) : (
          <ScrollScreen header={<ScreenHeader title={t('add.agenda')} />}>
            <SetupPrompt step="services" />
          </ScrollScreen>
        )
      }
    </RecordLoader>
  );
}

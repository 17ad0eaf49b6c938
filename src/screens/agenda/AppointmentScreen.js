import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';

import { useGetAppointmentQuery } from '../../api/generated/endpoints';
import { Pill, RecordLoader, Row, RowGroup } from '../../components';
import { BellIcon, BriefcaseIcon, CalendarDaysIcon, CheckIcon } from '../../components/icons';
import { useBusinessClock, useTimeZoneLabel } from '../../hooks';
import { DAY_FORMATS, formatDate } from '../../utils/dayFormats';
import { capitalizeText } from '../../utils/text';
import { CustomerCard } from '../payments/components/CustomerCard';
import { NoteCard, PaymentDueRow, SyncRow } from '../payments/components/DetailRows';
import { DetailScreen, DetailSkeleton, DetailSummary } from '../payments/components/DetailScreen';
import { InstructionsBanner } from '../payments/components/InstructionsBanner';
import { PendingReceipts, renderReviewedReceipts } from '../payments/components/Receipts';
import { AppointmentActions, PaymentRequestButton } from './components/AppointmentActions';
import { describeService, formatRange, getAppointmentPill } from './labels';

function AppointmentSummary({ appointment, clock }) {
  const { t } = useTranslation('agenda');
  const timeZoneLabel = useTimeZoneLabel();
  const { start, end, cancelReason, hasReceiptToCheck } = appointment;
  const pill = getAppointmentPill(appointment);
  const label =
    cancelReason && !hasReceiptToCheck ? t(`cancelReasons.${cancelReason}`) : pill.label;
  const date = capitalizeText(formatDate(clock.getDay(start), clock.today, DAY_FORMATS.medium));

  return (
    <DetailSummary
      caption={[date, timeZoneLabel].filter(Boolean).join(' · ')}
      figure={formatRange(clock.formatTime(start), clock.formatTime(end))}
      pill={{ ...pill, label }}
    />
  );
}

function AppointmentRows({ appointment, clock }) {
  const { t } = useTranslation('agenda');
  const { start, end, price, currency, paymentDueAt, reminderSentAt, reminderDueAt } = appointment;
  const reminderTime = reminderSentAt ?? reminderDueAt;

  return (
    <RowGroup>
      <Row
        icon={BriefcaseIcon}
        title={appointment.serviceName}
        subtitle={describeService({
          durationMin: differenceInMinutes(end, start),
          price,
          currency,
        })}
        trailing={
          appointment.isPaid && <Pill label={t('detail.paid')} icon={CheckIcon} tone="success" />
        }
      />
      {paymentDueAt && <PaymentDueRow time={clock.formatDayAndTime(paymentDueAt)} />}
      {renderReviewedReceipts(appointment.receipts)}
      {reminderTime && (
        <Row
          icon={BellIcon}
          title={t('detail.reminder')}
          subtitle={t(reminderSentAt ? 'detail.reminderSent' : 'detail.reminderDue', {
            time: clock.formatDayAndTime(reminderTime),
          })}
        />
      )}
      <SyncRow
        icon={CalendarDaysIcon}
        keyPrefix="agenda:calendar"
        status={appointment.calendarStatus}
      />
    </RowGroup>
  );
}

function AppointmentDetail({ appointment, onRefresh }) {
  const { t } = useTranslation('agenda');
  const navigation = useNavigation();
  const clock = useBusinessClock();
  const { id: appointmentId, canCancel, canReschedule, canRequestPayment } = appointment;

  return (
    <DetailScreen
      title={t('detail.title')}
      editLabel={t('detail.editNote')}
      onEdit={() => navigation.navigate('AppointmentNote', { appointmentId })}
      onRefresh={onRefresh}
      footer={(canCancel || canReschedule) && <AppointmentActions appointment={appointment} />}
    >
      <AppointmentSummary appointment={appointment} clock={clock} />
      {canRequestPayment && <InstructionsBanner />}
      <CustomerCard record={appointment} />
      <PendingReceipts receipts={appointment.receipts} />
      <AppointmentRows appointment={appointment} clock={clock} />
      {canRequestPayment && <PaymentRequestButton appointment={appointment} />}
      <NoteCard note={appointment.note} />
    </DetailScreen>
  );
}

export function AppointmentScreen({ route }) {
  const { t } = useTranslation('agenda');
  const query = useGetAppointmentQuery({ appointmentId: route.params.appointmentId });

  return (
    <RecordLoader title={t('detail.title')} query={query} skeleton={<DetailSkeleton />}>
      {(appointment) => <AppointmentDetail appointment={appointment} onRefresh={query.refetch} />}
    </RecordLoader>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import {
  api,
  useRequestAppointmentPaymentMutation,
  useUpdateAppointmentMutation,
} from '../../../api/generated/endpoints';
import { Button, ButtonRow } from '../../../components';
import { SendIcon } from '../../../components/icons';
import { formatMoney } from '../../../utils/money';
import { useConfirmedAction } from '../../payments/hooks/useConfirmedAction';
import { getCustomerName } from '../../payments/labels';

function useAppointmentAction(appointment) {
  return useConfirmedAction('agenda:actions', {
    name: getCustomerName(appointment),
    amount: formatMoney(appointment.price, appointment.currency),
    context: appointment.conversationId ? undefined : 'noChat',
  });
}

export function PaymentRequestButton({ appointment }) {
  const [requestPayment] = useRequestAppointmentPaymentMutation();
  const { getButtonProps } = useAppointmentAction(appointment);
  const action = {
    name: 'requestPayment',
    sendRequest: () => requestPayment({ appointmentId: appointment.id }),
  };

  return <Button isCompact variant="secondary" icon={SendIcon} {...getButtonProps(action)} />;
}

export function AppointmentActions({ appointment }) {
  const { t } = useTranslation('agenda');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [updateAppointment] = useUpdateAppointmentMutation();
  const { getButtonProps } = useAppointmentAction(appointment);
  const { id: appointmentId, canConfirm, canCancel, canReschedule } = appointment;

  async function sendStatus(status) {
    const result = await updateAppointment({ appointmentId, body: { status } });
    if (result.data) {
      dispatch(api.util.updateQueryData('getAppointment', { appointmentId }, () => result.data));
    }
    return result;
  }

  const confirmation = { name: 'confirm', sendRequest: () => sendStatus('confirmed') };
  const cancellation = {
    name: appointment.isPaid ? 'cancelPaid' : 'cancel',
    isDestructive: true,
    sendRequest: () => sendStatus('cancelled'),
  };

  return (
    <>
      {/* While a receipt awaits review, its Approve button confirms. */}
      {canConfirm && !appointment.hasReceiptToCheck && <Button {...getButtonProps(confirmation)} />}
      <ButtonRow>
        {canCancel && <Button variant="danger" {...getButtonProps(cancellation)} />}
        {canReschedule && (
          <Button
            variant={canConfirm ? 'secondary' : 'primary'}
            label={t('reschedule.title')}
            onPress={() => navigation.navigate('Reschedule', { appointmentId })}
          />
        )}
      </ButtonRow>
    </>
  );
}

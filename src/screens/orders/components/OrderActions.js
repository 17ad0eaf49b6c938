import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { api, useUpdateOrderMutation } from '../../../api/generated/endpoints';
import { Button, ButtonRow, Sheet, Text } from '../../../components';
import { formatMoney } from '../../../utils/money';
import { useConfirmedAction } from '../../payments/hooks/useConfirmedAction';
import { getCustomerName } from '../../payments/labels';

/** One button for each of the order's `nextStatuses`. */
export function OrderActions({ order }) {
  const { t } = useTranslation('orders');
  const dispatch = useDispatch();
  const [updateOrder] = useUpdateOrderMutation();
  const [isRestockSheetOpen, setIsRestockSheetOpen] = useState(false);
  const { id: orderId, nextStatuses } = order;
  const textOptions = {
    number: order.number,
    name: getCustomerName(order),
    amount: formatMoney(order.total, order.currency),
    context: order.conversationId ? undefined : 'noChat',
  };
  const { runAction, getButtonProps } = useConfirmedAction('orders:actions', textOptions);

  async function sendUpdate(body) {
    const result = await updateOrder({ orderId, body });
    if (result.data) {
      dispatch(api.util.updateQueryData('getOrder', { orderId }, () => result.data));
    }
    return result;
  }

  const buildAction = (name, body) => ({
    name,
    isDestructive: body.status === 'cancelled',
    sendRequest: () => sendUpdate(body),
  });

  const renderButton = (name, status, buttonProps) =>
    nextStatuses.includes(status) && (
      <Button {...getButtonProps(buildAction(name, { status }))} {...buttonProps} />
    );

  function cancelPaidOrder(restock) {
    setIsRestockSheetOpen(false);
    runAction(buildAction('cancelPaid', { status: 'cancelled', restock }));
  }

  const isMarkPaidSecondary = order.status === 'draft' || order.hasReceiptToCheck;
  return (
    <>
      {renderButton('requestPayment', 'awaiting_payment')}
      <ButtonRow>
        {renderButton(order.status === 'paid' ? 'cancelPaid' : 'cancel', 'cancelled', {
          variant: 'danger',
          ...(order.canRestock && { onPress: () => setIsRestockSheetOpen(true) }),
        })}
        {renderButton('markPaid', 'paid', {
          variant: isMarkPaidSecondary ? 'secondary' : 'primary',
        })}
        {renderButton('fulfil', 'fulfilled')}
      </ButtonRow>
      <Sheet
        isOpen={isRestockSheetOpen}
        onClose={() => setIsRestockSheetOpen(false)}
        title={t('actions.cancelPaid.title', textOptions)}
      >
        <Text color="textBody">{t('actions.cancelPaid.message', textOptions)}</Text>
        <Text color="textBody">{t('restock.question')}</Text>
        <Button
          variant="dangerFilled"
          label={t('restock.yes')}
          onPress={() => cancelPaidOrder(true)}
        />
        <Button variant="danger" label={t('restock.no')} onPress={() => cancelPaidOrder(false)} />
      </Sheet>
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useReviewReceiptMutation } from '../../../api/generated/endpoints';
import { Banner, Button, ButtonRow } from '../../../components';
import { spacing } from '../../../theme';
import { formatMoney } from '../../../utils/money';
import { useConfirmedAction } from '../hooks/useConfirmedAction';
import { describePayment } from '../labels';

/** The warnings about a pending receipt, with Reject and Approve. */
export function ReceiptReview({ receipt: { id, payment, reusedFrom }, onReviewed }) {
  const { t } = useTranslation('payments');
  const [reviewReceipt] = useReviewReceiptMutation();
  const isLate = payment.status === 'cancelled';
  const { getButtonProps } = useConfirmedAction('payments:review', {
    amount: formatMoney(payment.amount, payment.currency),
    subject: describePayment(payment),
    context: isLate ? 'late' : undefined,
  });

  async function sendDecision(status) {
    const result = await reviewReceipt({ receiptId: id, body: { status } });
    if (result.data) {
      onReviewed?.(result.data);
    }
    return result;
  }

  const rescheduling = {
    keyPrefix: 'payments:slotUnavailable',
    route: ['Reschedule', { appointmentId: payment.subjectId }],
  };
  const approval = {
    name: 'approve',
    sendRequest: () => sendDecision('approved'),
    findResolution: ({ code }) => (code?.startsWith('slot_') ? rescheduling : undefined),
  };
  const rejection = {
    name: 'reject',
    isDestructive: true,
    sendRequest: () => sendDecision('rejected'),
  };

  return (
    <View style={styles.review}>
      {reusedFrom && (
        <Banner
          tone="danger"
          message={t('receipt.reused', { subject: describePayment(reusedFrom) })}
        />
      )}
      {isLate && <Banner tone="warning" message={t(`receipt.late.${payment.kind}`)} />}
      <ButtonRow>
        <Button isCompact variant="danger" {...getButtonProps(rejection)} />
        <Button isCompact {...getButtonProps(approval)} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  review: { gap: spacing.sm },
});

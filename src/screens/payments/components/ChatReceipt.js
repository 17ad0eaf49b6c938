import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Pill, Text, Touchable } from '../../../components';
import { CheckIcon, ChevronRightIcon, XIcon } from '../../../components/icons';
import { storeChangedMessage } from '../../../services/cache/messages';
import { colors, sizes, spacing } from '../../../theme';
import { formatMoney } from '../../../utils/money';
import { describePayment } from '../labels';
import { ReceiptReview } from './ReceiptReview';

const DECISION_PILLS = {
  approved: { icon: CheckIcon, tone: 'success' },
  rejected: { icon: XIcon, tone: 'danger' },
};

function getSubjectRoute({ kind, subjectId }) {
  return kind === 'order'
    ? ['Order', { orderId: subjectId }]
    : ['Appointment', { appointmentId: subjectId }];
}

/** The lower part of the bubble of a message that is a receipt. */
export function ChatReceipt({ message, style }) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { id, status, payment } = message.receipt;
  const amount = formatMoney(payment.amount, payment.currency);
  const isPending = status === 'pending';

  return (
    <View style={[styles.receipt, style]}>
      <Touchable
        onPress={() => navigation.navigate(...getSubjectRoute(payment), { pop: true })}
        style={styles.link}
      >
        <View style={styles.titleLine}>
          <Text variant="row" style={styles.title}>
            {t('receipt.titleFor', { subject: describePayment(payment) })}
          </Text>
          <ChevronRightIcon size={16} color={colors.textBody} />
        </View>
        <Text variant="secondary" color="textBody">
          {isPending ? t('receipt.expectedAmount', { amount }) : amount}
        </Text>
      </Touchable>
      {isPending ? (
        <ReceiptReview
          key={id}
          receipt={message.receipt}
          onReviewed={(receipt) => dispatch(storeChangedMessage({ ...message, receipt }))}
        />
      ) : (
        <Pill label={t(`receipt.${status}`)} style={styles.pill} {...DECISION_PILLS[status]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  receipt: { gap: spacing.sm },
  link: { gap: 2, minHeight: sizes.touchTarget },
  titleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { flexShrink: 1 },
  pill: { alignSelf: 'flex-start' },
});

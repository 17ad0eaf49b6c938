import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Row, Touchable } from '../../../components';
import { ReceiptIcon } from '../../../components/icons';
import { useBusinessClock, useOpenLink } from '../../../hooks';
import { colors, radii, spacing } from '../../../theme';
import { buildImageSource } from '../../../utils/images';
import { formatMoney } from '../../../utils/money';
import { ReceiptReview } from './ReceiptReview';

/** Returns a function that shows the receipt's file, or undefined if it has none. */
function useOpenReceipt({ mediaFile }) {
  const navigation = useNavigation();
  const openLink = useOpenLink();

  if (!mediaFile) {
    return undefined;
  }
  return mediaFile.mime.startsWith('image/')
    ? () => navigation.navigate('MediaViewer', { type: 'image', url: mediaFile.url })
    : () => openLink(mediaFile.url);
}

function PendingReceiptCard({ receipt }) {
  const { t } = useTranslation('payments');
  const openReceipt = useOpenReceipt(receipt);
  const { payment, mediaFile } = receipt;
  const amount = formatMoney(payment.amount, payment.currency);

  return (
    <Card style={styles.card}>
      <Row
        icon={ReceiptIcon}
        tone="warning"
        title={t('receipt.toCheck')}
        subtitle={t(mediaFile ? 'receipt.expectedAmount' : 'receipt.missingFile', { amount })}
        onPress={openReceipt}
        style={styles.cardTitle}
      />
      {mediaFile?.thumbnailUrl && (
        <Touchable aria-label={t('receipt.open')} onPress={openReceipt}>
          <Image
            source={buildImageSource(mediaFile.thumbnailUrl)}
            contentPosition="top"
            style={styles.picture}
          />
        </Touchable>
      )}
      <ReceiptReview receipt={receipt} />
    </Card>
  );
}

function ReviewedReceiptRow({ receipt }) {
  const { t } = useTranslation('payments');
  const { formatDayAndTime } = useBusinessClock();
  const openReceipt = useOpenReceipt(receipt);

  return (
    <Row
      icon={ReceiptIcon}
      tone={receipt.status === 'approved' ? 'accent' : 'neutral'}
      title={t('receipt.title')}
      subtitle={t(`receipt.${receipt.status}At`, { time: formatDayAndTime(receipt.reviewedAt) })}
      onPress={openReceipt}
    />
  );
}

export function PendingReceipts({ receipts }) {
  return receipts
    .filter(({ status }) => status === 'pending')
    .map((receipt) => <PendingReceiptCard key={receipt.id} receipt={receipt} />);
}

/** Returns an array, so that the enclosing <RowGroup> draws a divider between its rows. */
export function renderReviewedReceipts(receipts) {
  return receipts
    .filter(({ status }) => status !== 'pending')
    .map((receipt) => <ReviewedReceiptRow key={receipt.id} receipt={receipt} />);
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.sm },
  cardTitle: { paddingVertical: 0 },
  picture: { height: 200, borderRadius: radii.field, backgroundColor: colors.page },
});

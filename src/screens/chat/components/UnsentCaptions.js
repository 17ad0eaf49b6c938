import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button, Text, useConfirm, useSnackbar } from '../../../components';
import { RefreshCwIcon, TrashIcon } from '../../../components/icons';
import { useIsOffline } from '../../../hooks';
import { retryDelivery } from '../../../services/cache/messages';
import { discardEntry, retryEntry } from '../../../services/outbox';
import { spacing } from '../../../theme';
import { PendingCaption } from './MessageCaption';

function FailureCaption({ reason, onRetry, onDelete }) {
  const { t } = useTranslation();

  return (
    <View style={styles.failure}>
      <Text role="alert" variant="caption" color="danger" align="right">
        {reason}
      </Text>
      <View style={styles.buttons}>
        {onDelete && (
          <Button variant="link" icon={TrashIcon} label={t('actions.delete')} onPress={onDelete} />
        )}
        <Button variant="link" icon={RefreshCwIcon} label={t('actions.retry')} onPress={onRetry} />
      </View>
    </View>
  );
}

/** For a message that the server stored but the provider did not accept. */
export function DeliveryFailureCaption({ message, channelName }) {
  const { t } = useTranslation('chat');
  const dispatch = useDispatch();
  const { showError } = useSnackbar();

  return (
    <FailureCaption
      reason={t(`failure.${message.failureReason}`, { channel: channelName })}
      onRetry={() => dispatch(retryDelivery(message)).catch(showError)}
    />
  );
}

/** For a message that has not reached the server. */
export function OutboxCaption({ outboxEntry }) {
  const { t } = useTranslation('chat');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const { status, errorMessage } = outboxEntry;

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('delivery.deleteTitle'),
      message: t('delivery.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(discardEntry(outboxEntry));
    }
  }

  if (status === 'refused' || (status === 'interrupted' && !isOffline)) {
    return (
      <FailureCaption
        reason={t('delivery.notSent', { reason: errorMessage })}
        onRetry={() => dispatch(retryEntry(outboxEntry))}
        onDelete={confirmDeletion}
      />
    );
  }
  const isSending = status === 'sending' && !isOffline;
  return <PendingCaption label={t(isSending ? 'delivery.pending' : 'delivery.waiting')} />;
}

const styles = StyleSheet.create({
  failure: {
    alignSelf: 'flex-end',
    maxWidth: '82%',
    paddingTop: spacing.xs,
    paddingRight: spacing.xs,
  },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.xl,
    marginTop: -6,
    marginBottom: -spacing.sm,
  },
});

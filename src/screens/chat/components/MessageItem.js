import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../theme';
import { isDeepEqual } from '../../../utils/equality';
import { MessageBubble } from './MessageBubble';
import { MessageCaption, PendingCaption } from './MessageCaption';
import { DeliveryFailureCaption, OutboxCaption } from './UnsentCaptions';

/** Takes the fields of a MessageRow. */
export const MessageItem = memo(function MessageItem({
  message,
  isHighlighted,
  endsGroup,
  trace,
  channelName,
  dateFormatter,
  onShowTrace,
}) {
  const { t } = useTranslation('chat');

  function renderCaption() {
    if (message.outboxEntry) {
      return <OutboxCaption outboxEntry={message.outboxEntry} />;
    }
    if (message.status === 'failed') {
      return <DeliveryFailureCaption message={message} channelName={channelName} />;
    }
    if (message.status === 'pending') {
      return <PendingCaption label={t('delivery.pending')} />;
    }
    return (
      <MessageCaption
        message={message}
        timeLabel={dateFormatter.formatTime(message.sentAt)}
        onShowTrace={trace ? () => onShowTrace(trace) : undefined}
      />
    );
  }

  return (
    <View
      testID={isHighlighted ? 'highlighted-message' : undefined}
      style={[styles.item, endsGroup && styles.groupEnd, isHighlighted && styles.highlighted]}
    >
      <MessageBubble message={message} />
      {endsGroup && renderCaption()}
    </View>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.gutter, paddingBottom: 3 },
  groupEnd: { paddingBottom: 14 },
  highlighted: {
    marginBottom: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
    backgroundColor: colors.accentSurface,
  },
});

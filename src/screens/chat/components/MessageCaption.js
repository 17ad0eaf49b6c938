import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components';
import { BotIcon, CheckCheckIcon, CheckIcon, ClockIcon } from '../../../components/icons';
import { colors } from '../../../theme';
import { BubbleCaption, CaptionLink } from './BubbleCaption';

function DeliveryMark({ message: { deliveredAt, readAt } }) {
  const { t } = useTranslation('chat');
  const state = (readAt && 'read') || (deliveredAt && 'delivered') || 'sent';
  const Icon = state === 'sent' ? CheckIcon : CheckCheckIcon;

  return (
    <View accessible role="img" aria-label={t(`delivery.${state}`)}>
      <Icon size={15} color={state === 'read' ? colors.accent : colors.textSecondary} />
    </View>
  );
}

export function PendingCaption({ label }) {
  return (
    <BubbleCaption side="right">
      <ClockIcon size={12} color={colors.textSecondary} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </BubbleCaption>
  );
}

/** The author, time and delivery state of a message that was sent or received. */
export function MessageCaption({ message, timeLabel, onShowTrace }) {
  const { t } = useTranslation('chat');
  const { author, editedAt } = message;
  const isBot = author === 'bot';
  const parts = [isBot && t('message.bot'), editedAt && t('message.edited'), timeLabel];

  return (
    <BubbleCaption side={author === 'customer' ? 'left' : 'right'}>
      {isBot && <BotIcon size={13} color={colors.accent} />}
      <Text variant="caption" color="textSecondary">
        {parts.filter(Boolean).join(' · ')}
        {onShowTrace && ' ·'}
      </Text>
      {onShowTrace && <CaptionLink label={t('trace.link')} onPress={onShowTrace} />}
      {author === 'owner' && <DeliveryMark message={message} />}
    </BubbleCaption>
  );
}

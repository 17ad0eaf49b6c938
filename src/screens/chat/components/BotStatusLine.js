import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '../../../components';
import { useDateFormatter } from '../../../hooks';
import { spacing } from '../../../theme';
import { getChannelName } from '../../../utils/labels';
import { useConversationActions } from '../../inbox/hooks/useConversationActions';
import { getSkipReason } from '../replyStatus';

function describeResumeTime(t, { formatDayLabel, formatTime, isSameDay }, botResumesAt) {
  const isToday = isSameDay(botResumesAt, Date.now());
  return t(isToday ? 'status.pausedUntilTime' : 'status.pausedUntilDay', {
    day: formatDayLabel(botResumesAt),
    time: formatTime(botResumesAt),
  });
}

export function ComposerHint({ text }) {
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {text}
    </Text>
  );
}

/** Says why the bot is silent in `conversation`, beside the action that changes that. */
export function BotStatusLine({ conversation }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const dateFormatter = useDateFormatter();
  const { setMode, toggleBlocked } = useConversationActions();
  const skipReason = getSkipReason(conversation);
  const resumeAction = {
    label: t('inbox:actions.resumeBot'),
    onPress: () => setMode(conversation, 'bot'),
  };
  const action = {
    human_mode: resumeAction,
    auto_responder: resumeAction,
    contact_blocked: { label: t('status.unblock'), onPress: () => toggleBlocked(conversation) },
    channel_paused: {
      label: t('status.openChannels'),
      onPress: () => navigation.navigate('Channels'),
    },
    bot_paused: {
      label: t('status.openBot'),
      onPress: () => navigation.popTo('Tabs', { screen: 'Bot' }),
    },
  }[skipReason];
  const text =
    skipReason === 'human_mode' && conversation.botResumesAt
      ? describeResumeTime(t, dateFormatter, conversation.botResumesAt)
      : t(`status.${skipReason}`, { channel: getChannelName(conversation.channel) });

  if (!action) {
    return <ComposerHint text={text} />;
  }
  return (
    <View style={styles.line}>
      <Text variant="secondary" color="textSecondary" style={styles.text}>
        {text}
      </Text>
      <Button variant="link" {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
});

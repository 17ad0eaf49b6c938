import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import {
  BotIcon,
  CircleAlertIcon,
  ClockIcon,
  EyeOffIcon,
  UserIcon,
} from '../../../components/icons';
import { colors, radii, spacing } from '../../../theme';
import { CaptionLink } from '../../chat/components/BubbleCaption';

const REPLY_STATES = {
  bot: { icon: BotIcon, color: 'accent' },
  owner: { icon: UserIcon, color: 'accent' },
  drafting: { icon: ClockIcon, color: 'textSecondary' },
  publishing: { icon: ClockIcon, color: 'textSecondary' },
  hiding: { icon: ClockIcon, color: 'textSecondary' },
  deleted: { icon: EyeOffIcon, color: 'textSecondary' },
  failed: { icon: CircleAlertIcon, color: 'danger' },
};

function getReplyState({ status, replyAuthor, replyText, unsentText }) {
  switch (status) {
    case 'sent':
      return replyAuthor === 'owner' ? 'owner' : 'bot';
    case 'hidden':
      return 'deleted';
    case 'pending':
      return (unsentText && 'publishing') || (replyText && 'hiding') || 'drafting';
    default:
      return 'failed';
  }
}

/** The reply to `comment` in its current state. `comment.status` must not be `unanswered`. */
export function CommentReply({ comment, onShowTrace }) {
  const { t } = useTranslation('comments');
  const state = getReplyState(comment);
  const { icon: Icon, color } = REPLY_STATES[state];
  const isPublic = comment.status === 'sent';
  const text = isPublic ? comment.replyText : comment.unsentText || comment.replyText;

  return (
    <View style={[styles.reply, isPublic && styles.public]}>
      <View style={styles.header}>
        <Icon size={14} color={colors[color]} />
        <Text variant="pill" color={color} style={styles.state}>
          {t(`reply.${state}`)}
        </Text>
        {state === 'bot' && comment.trace && (
          <CaptionLink label={t('chat:trace.link')} onPress={() => onShowTrace(comment.trace)} />
        )}
      </View>
      {Boolean(text) && <Text color={isPublic ? 'textPrimary' : 'textSecondary'}>{text}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  reply: {
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  public: { borderColor: colors.botBubbleBorder, backgroundColor: colors.botBubble },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, zIndex: 1 },
  state: { flex: 1 },
});

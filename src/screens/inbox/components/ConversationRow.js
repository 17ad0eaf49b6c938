import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import {
  ContactAvatar,
  Pill,
  Skeleton,
  SkeletonGroup,
  Text,
  TimeLabel,
  Touchable,
  UnreadDot,
} from '../../../components';
import { BotIcon, UserIcon } from '../../../components/icons';
import { selectDraft } from '../../../redux/chatSlice';
import { selectConversationOutbox } from '../../../redux/outboxSlice';
import { colors, spacing } from '../../../theme';
import { getChannelName, getContactName } from '../../../utils/labels';
import { buildPreview } from '../conversationPreview';

const AVATAR_SIZE = 52;
const SKELETON_ROW_COUNT = 7;
const MODE_PILLS = {
  bot: { icon: BotIcon, tone: 'accent' },
  human: { icon: UserIcon, tone: 'neutral' },
  blocked: { tone: 'danger' },
};

function PreviewLine({ preview, isUnread }) {
  const textColor = isUnread ? 'textBody' : 'textSecondary';
  const { icon: Icon, label, color = textColor } = preview;
  const text = preview.text.replace(/\s+/g, ' ');

  return (
    <View style={styles.line}>
      {Icon && <Icon size={14} color={colors[color]} />}
      <Text variant="preview" color={textColor} align="left" numberOfLines={1} style={styles.fill}>
        {label && (
          <Text variant="label" color={color}>
            {label}
          </Text>
        )}
        {label && text ? ` · ${text}` : text}
      </Text>
      {isUnread && <UnreadDot style={styles.unreadDot} />}
    </View>
  );
}

export function ConversationRow({ conversation, timeLabel, ...touchableProps }) {
  const { t } = useTranslation('inbox');
  const { id, unread, contact, channel } = conversation;
  const draft = useSelector((state) => selectDraft(state, id));
  const outboxEntry = useSelector((state) => selectConversationOutbox(state, id).at(-1));
  const preview = buildPreview(conversation, { draft, outboxEntry });
  const name = getContactName(conversation);
  const mode = contact.blocked ? 'blocked' : conversation.mode;
  const labelParts = [
    name,
    getChannelName(channel),
    unread && t('filters.unread'),
    t(`modes.${mode}`),
    preview.label,
    preview.text,
    timeLabel,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={styles.row}
      {...touchableProps}
    >
      <ContactAvatar conversation={conversation} size={AVATAR_SIZE} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text
            variant="row"
            color={unread ? 'textPrimary' : 'textBody'}
            numberOfLines={1}
            style={styles.name}
          >
            {name}
          </Text>
          <Pill label={t(`modes.${mode}`)} {...MODE_PILLS[mode]} />
          <TimeLabel text={timeLabel} isUnread={unread} />
        </View>
        <PreviewLine preview={preview} isUnread={unread} />
      </View>
    </Touchable>
  );
}

export function ConversationRowsSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={AVATAR_SIZE / 2} />
          <View style={styles.skeletonLines}>
            <Skeleton width="50%" />
            <Skeleton width="85%" height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: 5 },
  skeletonLines: { flex: 1, gap: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  fill: { flex: 1 },
  name: { flexShrink: 1 },
  unreadDot: { marginLeft: spacing.xs },
});

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Card, Skeleton, SkeletonGroup, Text } from '../../../components';
import {
  CheckIcon,
  EyeOffIcon,
  HandIcon,
  PencilIcon,
  RefreshCwIcon,
  ReplyIcon,
} from '../../../components/icons';
import { radii, spacing } from '../../../theme';
import { isDeepEqual } from '../../../utils/equality';
import { useCommentActions } from '../hooks/useCommentActions';
import { getNetworkName } from '../labels';
import { CommentContent } from './CommentContent';
import { CommentReply } from './CommentReply';

const SKELETON_CARD_COUNT = 3;

function CommentNotice({ comment }) {
  const { t } = useTranslation('comments');
  const { status, failureReason, needsAttention, attentionReason, skipReason } = comment;
  const network = getNetworkName(comment.channel);

  if (failureReason) {
    const reason = t(`failure.${failureReason}`, { network });
    const message = status === 'sent' ? t('reply.changeFailed', { reason }) : reason;
    return <Banner tone="danger" message={message} />;
  }
  if (needsAttention) {
    const message = t(`chat:attention.${attentionReason}`);
    return <Banner tone="warning" icon={HandIcon} message={message} />;
  }
  return (
    skipReason && (
      <Text variant="secondary" color="textSecondary">
        {t(`skipReasons.${skipReason}`, { network })}
      </Text>
    )
  );
}

function CommentButtons({ comment }) {
  const { t } = useTranslation('comments');
  const navigation = useNavigation();
  const { clearAttention, hideReply, retryReply } = useCommentActions(comment);
  const { status, needsAttention } = comment;
  const canReply = comment.skipReason !== 'deleted';
  const canRetry = canReply && Boolean(comment.failureReason && comment.unsentText);
  const hasReply = status === 'sent' || canRetry;
  const openForm = () => navigation.navigate('CommentReply', { commentId: comment.id });
  const formButton = hasReply
    ? { label: t('common:actions.edit'), icon: PencilIcon }
    : { label: t('actions.reply'), icon: ReplyIcon };
  const buttons = [
    canRetry && { label: t('common:actions.retry'), icon: RefreshCwIcon, onPress: retryReply },
    canReply && { ...formButton, onPress: openForm },
    status === 'sent' && { label: t('actions.hide'), icon: EyeOffIcon, onPress: hideReply },
    needsAttention && { label: t('common:actions.done'), icon: CheckIcon, onPress: clearAttention },
  ].filter(Boolean);

  if (buttons.length === 0) return null;
  if (!needsAttention) {
    return (
      <View style={styles.links}>
        {buttons.map((button) => (
          <Button key={button.label} variant="link" {...button} />
        ))}
      </View>
    );
  }
  return (
    <View style={styles.buttons}>
      {buttons.map((button, index) => (
        <Button
          key={button.label}
          isCompact
          variant={index === 0 ? 'primary' : 'secondary'}
          style={styles.button}
          {...button}
        />
      ))}
    </View>
  );
}

export const CommentCard = memo(function CommentCard({ comment, timeLabel, onShowTrace }) {
  return (
    <Card style={styles.card}>
      <CommentContent comment={comment} timeLabel={timeLabel} />
      {comment.status !== 'unanswered' && (
        <CommentReply comment={comment} onShowTrace={onShowTrace} />
      )}
      <CommentNotice comment={comment} />
      {comment.status !== 'pending' && <CommentButtons comment={comment} />}
    </Card>
  );
}, isDeepEqual);

export function CommentCardsSkeleton() {
  return (
    <SkeletonGroup style={styles.skeletons}>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.skeletonHeader}>
            <Skeleton width={40} height={40} radius={20} />
            <Skeleton width="45%" />
          </View>
          <Skeleton width="80%" />
          <Skeleton height={64} radius={radii.field} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xxl,
    marginVertical: -spacing.sm,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  skeletons: { gap: spacing.sm },
  skeletonHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

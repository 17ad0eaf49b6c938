import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Text, TimeLabel, Touchable } from '../../../components';
import { ArrowUpRightIcon } from '../../../components/icons';
import { isOpenableUrl, useOpenLink } from '../../../hooks';
import { colors, sizes, spacing } from '../../../theme';
import { getAuthorName, getPostTitle } from '../labels';

/** A comment's author, post and text. */
export function CommentContent({ comment, timeLabel }) {
  const { t } = useTranslation('comments');
  const openLink = useOpenLink();
  const { post, channel } = comment;
  const postTitle = getPostTitle(post, channel);
  const hasLink = isOpenableUrl(post.url);
  const Header = hasLink ? Touchable : View;
  const linkProps = hasLink && {
    role: 'link',
    accessibilityHint: t('openPost', { title: postTitle }),
    onPress: () => openLink(post.url),
  };

  return (
    <View style={styles.content}>
      <Header style={styles.header} {...linkProps}>
        <Avatar
          name={comment.authorName || comment.authorHandle}
          channelKind={channel.kind}
          size={40}
        />
        <View style={styles.fill}>
          <View style={styles.line}>
            <Text variant="row" align="left" numberOfLines={1} style={styles.fill}>
              {getAuthorName(comment)}
            </Text>
            <TimeLabel text={timeLabel} />
          </View>
          <View style={styles.line}>
            <Text variant="secondary" color="textSecondary" numberOfLines={1} style={styles.post}>
              {postTitle}
            </Text>
            {hasLink && (
              <View>
                <ArrowUpRightIcon size={14} color={colors.textSecondary} />
              </View>
            )}
          </View>
        </View>
      </Header>
      {Boolean(comment.commentText) && <Text variant="message">{comment.commentText}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
  post: { flexShrink: 1 },
});

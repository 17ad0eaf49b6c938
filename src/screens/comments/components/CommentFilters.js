import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ChannelIcon,
  Chip,
  ChipRow,
  IconTile,
  SelectSheet,
  useSnackbar,
} from '../../../components';
import { ChevronDownIcon, ImagesIcon } from '../../../components/icons';
import { usePagedList } from '../../../hooks';
import { postPages } from '../../../services/cache/comments';
import { formatRelativeTime } from '../../../utils/dates';
import { appendCount } from '../../../utils/labels';
import { getNetworkName, getPostTitle } from '../labels';

const OPTION_ICON_SIZE = 34;
const POSTS_PER_PAGE = 100;

function PostFilter({ postId, onChange }) {
  const { t } = useTranslation('comments');
  const { showError } = useSnackbar();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const posts = usePagedList(postPages, { limit: POSTS_PER_PAGE });
  const postOptions = posts.items.map((post) => ({
    value: post.postId,
    label: getPostTitle(post, post.channel),
    description: t('filters.postDescription', {
      network: getNetworkName(post.channel),
      time: formatRelativeTime(post.lastCommentAt),
    }),
    leading: <ChannelIcon kind={post.channel.kind} size={OPTION_ICON_SIZE} />,
  }));
  const allPostsOption = {
    value: undefined,
    label: t('filters.allPosts'),
    leading: <IconTile icon={ImagesIcon} size={OPTION_ICON_SIZE} />,
  };

  useEffect(() => {
    // The sheet searches its options locally, so it needs every page.
    if (isSheetOpen) {
      posts.loadNextPage();
    }
  }, [isSheetOpen, posts]);

  async function openSheet() {
    const { error } = posts.error ? await posts.refetch() : {};
    if (error) {
      showError(error, { onRetry: openSheet });
    } else {
      setIsSheetOpen(true);
    }
  }

  return (
    <View style={styles.postChip}>
      <Chip
        label={postOptions.find(({ value }) => value === postId)?.label ?? t('filters.post')}
        trailingIcon={ChevronDownIcon}
        isSelected={Boolean(postId)}
        onPress={openSheet}
      />
      <SelectSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('filters.postTitle')}
        options={[allPostsOption, ...postOptions]}
        value={postId}
        onChange={onChange}
      />
    </View>
  );
}

/** @param {{ filter: { needsAttention?: true, postId?: string } }} props */
export function CommentFilters({ filter, onChange, needsAttentionCount }) {
  const { t } = useTranslation('inbox');

  return (
    <ChipRow style={styles.row}>
      <Chip
        label={t('filters.all')}
        isSelected={!filter.needsAttention}
        onPress={() => onChange({ postId: filter.postId })}
      />
      <Chip
        label={appendCount(t('filters.needsAttention'), needsAttentionCount)}
        isSelected={Boolean(filter.needsAttention)}
        onPress={() => onChange({ ...filter, needsAttention: true })}
      />
      <PostFilter postId={filter.postId} onChange={(postId) => onChange({ ...filter, postId })} />
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: 6 },
  postChip: { maxWidth: 180 },
});

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetCommentSummaryQuery } from '../../api/generated/endpoints';
import { EmptyPane, PagedList } from '../../components';
import { CheckCheckIcon, MessageSquareTextIcon } from '../../components/icons';
import { useDateFormatter, usePagedList, useSheet } from '../../hooks';
import { commentPages } from '../../services/cache/comments';
import { ReplyTraceSheet } from '../chat/components/ReplyTraceSheet';
import { CommentCard, CommentCardsSkeleton } from './components/CommentCard';
import { CommentFilters } from './components/CommentFilters';

export function CommentsPane() {
  const { t } = useTranslation('comments');
  const navigation = useNavigation();
  const { formatListTime } = useDateFormatter();
  const traceSheet = useSheet();
  const [filter, setFilter] = useState({});
  const { needsAttention, postId } = filter;
  const summary = useGetCommentSummaryQuery();
  const list = usePagedList(commentPages, filter);
  const isEmpty = Boolean(list.pages) && list.items.length === 0 && !list.hasNextPage;
  const refreshComments = () => Promise.all([list.refetch(), summary.refetch()]);

  if (isEmpty && !needsAttention && !postId) {
    return (
      <EmptyPane
        onRefresh={refreshComments}
        icon={MessageSquareTextIcon}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: () => navigation.navigate('Channels') }}
      />
    );
  }

  const renderItem = ({ item }) => (
    <CommentCard
      comment={item}
      timeLabel={formatListTime(item.commentedAt)}
      onShowTrace={traceSheet.openSheet}
    />
  );

  return (
    <>
      <CommentFilters
        filter={filter}
        onChange={setFilter}
        needsAttentionCount={summary.data?.needsAttentionCount}
      />
      {isEmpty ? (
        <EmptyPane
          onRefresh={refreshComments}
          icon={needsAttention ? CheckCheckIcon : MessageSquareTextIcon}
          title={t(needsAttention ? 'noResults.flaggedTitle' : 'noResults.postTitle')}
          message={needsAttention && t('noResults.flaggedMessage')}
          secondaryAction={{ label: t('noResults.showAll'), onPress: () => setFilter({}) }}
        />
      ) : (
        <PagedList
          // The key resets the scroll position for each filter.
          key={`${needsAttention}:${postId}`}
          list={list}
          renderItem={renderItem}
          skeleton={<CommentCardsSkeleton />}
          onRefresh={refreshComments}
        />
      )}
      <ReplyTraceSheet
        trace={traceSheet.value}
        isOpen={traceSheet.isOpen}
        onClose={traceSheet.closeSheet}
      />
    </>
  );
}

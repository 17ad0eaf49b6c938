import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetInboxSummaryQuery } from '../../api/generated/endpoints';
import { EmptyPane } from '../../components';
import { CheckCheckIcon, MessagesSquareIcon } from '../../components/icons';
import { usePagedList } from '../../hooks';
import { conversationPages } from '../../services/cache/conversations';
import { ConversationFilters, DEFAULT_FILTER } from './components/ConversationFilters';
import { ConversationList } from './components/ConversationList';
import { EmptyInbox } from './components/EmptyInbox';

const QUERY_ARGUMENTS_BY_STATUS = {
  all: {},
  unread: { unread: true },
  needsAttention: { needsAttention: true },
};

export function ChatsPane() {
  const { t } = useTranslation('inbox');
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const { status, channelKind } = filter;
  const summary = useGetInboxSummaryQuery();
  const list = usePagedList(conversationPages, {
    ...QUERY_ARGUMENTS_BY_STATUS[status],
    channelKind,
  });
  const isEmpty = Boolean(list.pages) && list.items.length === 0 && !list.hasNextPage;
  const refreshChats = () => Promise.all([list.refetch(), summary.refetch()]);

  if (isEmpty && status === 'all' && !channelKind) {
    return <EmptyInbox onRefresh={refreshChats} />;
  }
  return (
    <>
      <ConversationFilters filter={filter} onChange={setFilter} summary={summary.data} />
      {isEmpty ? (
        <EmptyPane
          onRefresh={refreshChats}
          icon={status === 'all' ? MessagesSquareIcon : CheckCheckIcon}
          title={t(`noResults.${status}.title`)}
          message={t(`noResults.${status}.message`)}
          secondaryAction={{
            label: t('noResults.showAll'),
            onPress: () => setFilter(DEFAULT_FILTER),
          }}
        />
      ) : (
        // The key resets the scroll position for each filter.
        <ConversationList key={`${status}:${channelKind}`} list={list} onRefresh={refreshChats} />
      )}
    </>
  );
}

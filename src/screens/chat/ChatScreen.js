import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ErrorBanner,
  ErrorState,
  Screen,
  ScreenHeader,
  ScrollScreen,
  Skeleton,
} from '../../components';
import { MessageCircleIcon, MessageCircleOffIcon } from '../../components/icons';
import { radii, sizes } from '../../theme';
import { getChannelName } from '../../utils/labels';
import { useMarkChatAlertsSeen } from '../alerts/hooks/useMarkChatAlertsSeen';
import { ChatFooter } from './components/ChatFooter';
import { ChatHeader } from './components/ChatHeader';
import { ChatNotices } from './components/ChatNotices';
import { ChatPlaceholder } from './components/ChatPlaceholder';
import { MessageList, MessageListSkeleton } from './components/MessageList';
import { useConversation } from './hooks/useConversation';
import { useMarkRead } from './hooks/useMarkRead';
import { useMessageHistory } from './hooks/useMessageHistory';
import { useMessageRows } from './hooks/useMessageRows';

// For a chat that is in the cached Inbox but was never opened. The server checks a queued message.
const OFFLINE_SEND_RULES = { refusalReason: null, acceptsSingleAnswer: false, mediaLimits: {} };

export function ChatScreen({ navigation, route }) {
  const { t } = useTranslation('chat');
  const { conversationId, messageId } = route.params;
  const { conversation, detail, error: detailError, refetch } = useConversation(conversationId);
  const history = useMessageHistory(conversationId, messageId);
  const rows = useMessageRows(conversationId, history);
  const loadError = history.error ?? (conversation ? undefined : detailError);
  const canQueueOffline = Boolean(conversation) && detailError?.code === 'offline';
  useMarkRead(history.pages && detail);
  useMarkChatAlertsSeen(conversationId);

  function loadNewestPage() {
    if (history.hasPreviousPage) {
      navigation.setParams({ messageId: undefined });
    }
  }

  if (detailError?.status === 404) {
    return (
      <ScrollScreen header={<ScreenHeader />}>
        <EmptyState
          icon={MessageCircleOffIcon}
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{
            label: t('notFound.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Inbox' }),
          }}
        />
      </ScrollScreen>
    );
  }

  function renderMessages() {
    if (loadError && !(canQueueOffline && rows.length > 0)) {
      const refetchChat = () => Promise.all([refetch(), history.refetch()]);
      return (
        <ChatPlaceholder>
          <ErrorState error={loadError} onRetry={refetchChat} />
        </ChatPlaceholder>
      );
    }
    if (history.isLoading || !conversation) {
      return <MessageListSkeleton />;
    }
    if (rows.length === 0) {
      return (
        <ChatPlaceholder>
          <EmptyState
            icon={MessageCircleIcon}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          />
        </ChatPlaceholder>
      );
    }
    const channelName = getChannelName(conversation.channel);
    return (
      <MessageList
        key={messageId}
        rows={rows}
        history={history}
        channelName={channelName}
        highlightedMessageId={messageId}
        onLoadNewestPage={loadNewestPage}
      />
    );
  }

  function renderFooter() {
    if (detail || canQueueOffline) {
      const conversationWithRules = detail ?? { ...conversation, sendRules: OFFLINE_SEND_RULES };
      return <ChatFooter conversation={conversationWithRules} onSend={loadNewestPage} />;
    }
    if (detailError) {
      return <ErrorBanner error={detailError} onRetry={refetch} />;
    }
    return <Skeleton height={sizes.touchTarget} radius={radii.round} />;
  }

  return (
    <Screen
      header={conversation ? <ChatHeader conversation={conversation} /> : <ScreenHeader />}
      footer={(!loadError || canQueueOffline) && renderFooter()}
      offlineMessage={t('offline')}
    >
      {conversation && <ChatNotices conversation={conversation} />}
      {renderMessages()}
    </Screen>
  );
}

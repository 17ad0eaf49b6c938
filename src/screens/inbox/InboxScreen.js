import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  useGetBusinessQuery,
  useGetCommentSummaryQuery,
  useGetInboxSummaryQuery,
} from '../../api/generated/endpoints';
import { IconButton, Screen, SegmentedControl, TabHeader } from '../../components';
import { SearchIcon } from '../../components/icons';
import { usePagedList } from '../../hooks';
import { conversationPages } from '../../services/cache/conversations';
import { spacing } from '../../theme';
import { appendCount } from '../../utils/labels';
import { AlertsButton } from '../alerts/components/AlertsButton';
import { DismissiblePermissionBanner } from '../alerts/components/PermissionBanner';
import { CommentsPane } from '../comments/CommentsPane';
import { SetupCard } from '../setup/components/SetupCard';
import { ChatsPane } from './ChatsPane';

export function InboxScreen({ navigation, route }) {
  const { t } = useTranslation('inbox');
  const { data: business } = useGetBusinessQuery();
  const { data: inboxSummary } = useGetInboxSummaryQuery();
  const { data: commentSummary } = useGetCommentSummaryQuery();
  const conversations = usePagedList(conversationPages);
  const hasChats = conversations.items.length > 0;
  const segment = route.params?.segment === 'comments' ? 'comments' : 'chats';
  const replyCount = inboxSummary?.botReplyCountToday;
  const subtitle = replyCount ? t('subtitle', { count: replyCount }) : business?.name;
  const segments = [
    { value: 'chats', label: t('segments.chats') },
    {
      value: 'comments',
      label: appendCount(t('segments.comments'), commentSummary?.needsAttentionCount),
    },
  ];
  const actions = (
    <>
      {hasChats && (
        <IconButton
          icon={SearchIcon}
          label={t('common:search.label')}
          onPress={() => navigation.navigate('Search')}
        />
      )}
      <AlertsButton />
    </>
  );

  return (
    <Screen header={<TabHeader title={t('title')} subtitle={subtitle} actions={actions} />}>
      {hasChats && <DismissiblePermissionBanner style={styles.banner} />}
      {conversations.pages && !hasChats && <SetupCard style={styles.banner} />}
      <SegmentedControl
        options={segments}
        value={segment}
        onChange={(value) => navigation.setParams({ segment: value })}
        style={styles.segments}
      />
      {segment === 'chats' ? <ChatsPane /> : <CommentsPane />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  segments: { marginHorizontal: spacing.gutter, marginBottom: 6 },
});

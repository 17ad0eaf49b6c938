import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  useGetBusinessQuery,
  useGetCommentSummaryQuery,
  useGetInboxSummaryQuery,
} from '../../api/generated/endpoints';
import { Screen, SegmentedControl, TabHeader } from '../../components';
import { spacing } from '../../theme';
import { CommentsPane } from '../comments/CommentsPane';
import { ChatsPane } from './ChatsPane';
import { appendCount } from './labels';

export function InboxScreen({ navigation, route }) {
  const { t } = useTranslation('inbox');
  const { data: business } = useGetBusinessQuery();
  const { data: inboxSummary } = useGetInboxSummaryQuery();
  const { data: commentSummary } = useGetCommentSummaryQuery();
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

  return (
    <Screen header={<TabHeader title={t('title')} subtitle={subtitle} />}>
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
  segments: { marginHorizontal: spacing.gutter, marginBottom: 6 },
});

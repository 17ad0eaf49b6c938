import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetReportQuery } from '../../api/generated/endpoints';
import { injectPagedEndpoint } from '../../api/pagination';
import {
  Button,
  Card,
  EmptyState,
  PagedList,
  Screen,
  ScreenHeader,
  SkeletonCards,
  Text,
} from '../../components';
import { GraduationCapIcon, MessageCircleOffIcon } from '../../components/icons';
import { useDateFormatter, usePagedList } from '../../hooks';
import { spacing } from '../../theme';
import { TopicChatCard } from './components/TopicChatCard';

const topicChatPages = injectPagedEndpoint('listTopicChats', {
  // usePagedList identifies rows by `id`, and the server lists a conversation once per topic.
  transformResponse: (page) => ({
    ...page,
    items: page.items.map((item) => ({ ...item, id: item.conversation.id })),
  }),
});

/** The chats that raised one of the report's top questions or complaints. */
export function TopicScreen({ navigation, route }) {
  const { t } = useTranslation('report');
  const { topicId, days } = route.params;
  const { formatListTime } = useDateFormatter();
  const { currentData: report, refetch: refetchReport } = useGetReportQuery({ days });
  const list = usePagedList(topicChatPages, { topicId, days }, { refetchOnMountOrArgChange: true });
  const question = report?.topQuestions.find(({ id }) => id === topicId);
  const complaint = report?.topComplaints.find(({ id }) => id === topicId);
  const topic = question ?? complaint;
  const header = <ScreenHeader title={t(complaint ? 'topic.complaintTitle' : 'topic.title')} />;

  function returnToReport() {
    refetchReport();
    navigation.popTo('Report');
  }

  const outdatedState = (
    <EmptyState
      icon={MessageCircleOffIcon}
      title={t('topic.outdatedTitle')}
      message={t('topic.outdatedMessage')}
      action={{ label: t('topic.backToReport'), onPress: returnToReport }}
    />
  );

  if (list.error?.status === 404) {
    return <Screen header={header}>{outdatedState}</Screen>;
  }
  return (
    <Screen
      header={header}
      footer={
        question && (
          <Button
            icon={GraduationCapIcon}
            label={t('topic.addKnowledge')}
            onPress={() => navigation.navigate('NewKnowledgeItem', { title: question.text })}
          />
        )
      }
    >
      <PagedList
        list={list}
        skeleton={<SkeletonCards hasAvatars />}
        emptyState={outdatedState}
        ListHeaderComponent={
          topic && (
            <Card variant="accent" style={styles.summary}>
              <Text role="heading" variant="heading">
                {topic.text}
              </Text>
              <Text variant="secondary" color="textBody">
                {t('topic.chatCount', { count: topic.count, days })}
              </Text>
            </Card>
          )
        }
        renderItem={({ item }) => (
          <TopicChatCard
            chat={item}
            timeLabel={formatListTime(item.sentAt)}
            onPress={() =>
              navigation.navigate('Chat', {
                conversationId: item.conversation.id,
                messageId: item.messageId,
              })
            }
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, marginTop: spacing.xs, marginBottom: spacing.lg },
});

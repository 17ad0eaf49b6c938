import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, MeterRow, Text } from '../../../components';
import { useCurrentTime, useDateFormatter } from '../../../hooks';
import { formatRelativeTime } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import { ReportCard } from './ReportCard';

/** @param {{ listName: 'topQuestions' | 'topComplaints' }} props */
function TopicList({ report, listName }) {
  const { t } = useTranslation('report');
  const navigation = useNavigation();
  const topics = report[listName];
  // Renders again every minute, so that the snapshot's age stays correct.
  useCurrentTime();

  return (
    <ReportCard
      title={t(`${listName}.title`)}
      caption={t('topics.age', { age: formatRelativeTime(report.generatedAt) })}
    >
      {topics.map((topic) => (
        <MeterRow
          key={topic.id}
          title={topic.text}
          value={formatNumber(topic.count)}
          aria-label={t('topics.row', { text: topic.text, count: topic.count })}
          share={topic.count / topics[0].count}
          color={listName === 'topComplaints' ? 'warning' : 'accent'}
          onPress={() =>
            navigation.navigate('ReportTopic', { topicId: topic.id, days: report.periodDays })
          }
        />
      ))}
      {topics.length === 0 && (
        <Text variant="preview" color="textSecondary">
          {t(`${listName}.empty`, { days: report.periodDays })}
        </Text>
      )}
    </ReportCard>
  );
}

export function TopicLists({ report }) {
  const { t } = useTranslation('report');
  const { formatDayLabel, formatTime } = useDateFormatter();
  const { topicsSince } = report;

  return (
    <>
      <TopicList report={report} listName="topQuestions" />
      <TopicList report={report} listName="topComplaints" />
      {topicsSince && (
        <Banner
          tone="neutral"
          message={t('topics.partial', {
            day: formatDayLabel(topicsSince),
            time: formatTime(topicsSince),
          })}
        />
      )}
    </>
  );
}

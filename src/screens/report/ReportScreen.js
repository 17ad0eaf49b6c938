import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetReportQuery } from '../../api/generated/endpoints';
import {
  EmptyState,
  ErrorState,
  ScreenHeader,
  ScrollScreen,
  SegmentedControl,
} from '../../components';
import { ChartColumnIcon } from '../../components/icons';
import { ChannelSplit } from './components/ChannelSplit';
import { DailyChart } from './components/DailyChart';
import { DefinitionsButton } from './components/DefinitionsButton';
import { ExportFooter } from './components/ExportFooter';
import { CountFigures, HandledShare, Revenue } from './components/Figures';
import { CARD_GAP } from './components/ReportCard';
import { ReportSkeleton } from './components/ReportSkeleton';
import { TopicLists } from './components/TopicLists';
import { isReportEmpty } from './figures';

const PERIOD_DAYS = [7, 30, 90];

export function ReportScreen({ navigation }) {
  const { t } = useTranslation('report');
  const [days, setDays] = useState(PERIOD_DAYS[0]);
  const query = useGetReportQuery({ days }, { refetchOnMountOrArgChange: true });
  const report = query.currentData;

  function renderContent() {
    if (!report) {
      return query.isError ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <ReportSkeleton />
      );
    }
    if (isReportEmpty(report)) {
      return (
        <EmptyState
          icon={ChartColumnIcon}
          title={t('empty.title', { days })}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: () => navigation.navigate('Channels') }}
        />
      );
    }
    return (
      <>
        <CountFigures report={report} />
        <DailyChart key={days} dailyCounts={report.daily} />
        <Revenue revenue={report.revenue} />
        {report.handledShare !== null && <HandledShare share={report.handledShare} />}
        <TopicLists report={report} />
        {report.channels.length > 0 && (
          <ChannelSplit channels={report.channels} totalCount={report.chats.count} />
        )}
      </>
    );
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('title')} action={<DefinitionsButton days={days} />} />}
      footer={<ExportFooter />}
      onRefresh={query.refetch}
      contentStyle={styles.content}
    >
      <SegmentedControl
        options={PERIOD_DAYS.map((value) => ({ value, label: t('period', { days: value }) }))}
        value={days}
        onChange={setDays}
      />
      {renderContent()}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP },
});

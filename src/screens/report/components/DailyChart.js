import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import { chartTheme, spacing } from '../../../theme';
import { formatNumber } from '../../../utils/numbers';
import { ReportCard } from './ReportCard';

const MAX_LABELLED_BAR_COUNT = 7;
// Keeps the ticks of the value axis whole numbers.
const MIN_AXIS_MAXIMUM = 4;
// Leaves room above the tallest bar for its value.
const VALUE_LABEL_FACTOR = 1.25;

const formatDate = (date, pattern) => format(parseISO(date), pattern);

/** A week labels every bar and highlights today. The bleeds cancel the library's own padding. */
function buildWeekLayout(dailyCounts, maxCount) {
  return {
    leftBleed: 36,
    rightBleed: 19,
    datePattern: 'EEE',
    chartProps: {
      height: 146,
      barRadius: 7,
      showValuesOnTopOfBars: true,
      showHorizontalGridLines: false,
      showYAxisLabels: false,
      labelStrategy: 'show',
      yDomain: [0, Math.max(maxCount, MIN_AXIS_MAXIMUM) * VALUE_LABEL_FACTOR],
      selectedBar: { seriesKey: 'chatCount', dataIndex: dailyCounts.length - 1 },
    },
  };
}

/** A longer period has a value axis, and shows a day's value when its bar is tapped. */
function buildLongLayout(maxCount) {
  return {
    leftBleed: 10,
    rightBleed: 12,
    datePattern: 'MMM d',
    chartProps: {
      height: 176,
      barRadius: 3,
      yDomain: { min: 0, max: Math.max(maxCount, MIN_AXIS_MAXIMUM), nice: true },
      yTickCount: 4,
      interaction: 'tap',
      tooltip: { positionAnimationDuration: 0 },
    },
  };
}

export function DailyChart({ dailyCounts }) {
  const { t } = useTranslation('report');
  const contentWidth = useWindowDimensions().width - 2 * (spacing.gutter + spacing.lg);
  const maxCount = Math.max(...dailyCounts.map((day) => day.chatCount));
  const busiestDay = dailyCounts.findLast((day) => day.chatCount === maxCount);
  const { leftBleed, rightBleed, datePattern, chartProps } =
    dailyCounts.length <= MAX_LABELLED_BAR_COUNT
      ? buildWeekLayout(dailyCounts, maxCount)
      : buildLongLayout(maxCount);

  return (
    <ReportCard
      title={t('figures.daily.label')}
      caption={t('chart.range', {
        start: formatDate(dailyCounts[0].date, 'MMM d'),
        end: formatDate(dailyCounts.at(-1).date, 'MMM d'),
      })}
      style={styles.card}
    >
      <View style={{ marginLeft: -leftBleed }}>
        <BarChart
          data={dailyCounts}
          xKey="date"
          series={[{ yKey: 'chatCount', label: t('figures.chats.label') }]}
          width={contentWidth + leftBleed + rightBleed}
          theme={chartTheme}
          barWidthRatio={0.82}
          selectionAnimation={false}
          formatXLabel={(_date, index) => formatDate(dailyCounts[index].date, datePattern)}
          formatYLabel={formatNumber}
          accessibilityLabel={t('chart.description', {
            todayCount: dailyCounts.at(-1).chatCount,
            maxCount,
            date: formatDate(busiestDay.date, 'EEEE, MMMM d'),
          })}
          {...chartProps}
        />
      </View>
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
});

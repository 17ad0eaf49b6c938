import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import { chartTheme, spacing } from '../../../theme';
import { DAY_FORMATS, formatDay } from '../../../utils/dayFormats';
import { formatNumber } from '../../../utils/numbers';
import { ReportCard } from './ReportCard';

const MAX_LABELLED_BAR_COUNT = 7;
// Keeps the ticks of the value axis whole numbers.
const MIN_AXIS_MAXIMUM = 4;
// Leaves room above the tallest bar for its value.
const VALUE_LABEL_FACTOR = 1.25;

/** A week labels every bar and highlights today. The bleeds cancel the library's own padding. */
function buildWeekLayout(dailyCounts, maxCount) {
  return {
    leftBleed: 36,
    rightBleed: 19,
    dayFormat: DAY_FORMATS.shortWeekday,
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
    dayFormat: DAY_FORMATS.monthAndDay,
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
  const { leftBleed, rightBleed, dayFormat, chartProps } =
    dailyCounts.length <= MAX_LABELLED_BAR_COUNT
      ? buildWeekLayout(dailyCounts, maxCount)
      : buildLongLayout(maxCount);

  return (
    <ReportCard
      title={t('figures.daily.label')}
      caption={t('chart.range', {
        start: formatDay(dailyCounts[0].date, DAY_FORMATS.monthAndDay),
        end: formatDay(dailyCounts.at(-1).date, DAY_FORMATS.monthAndDay),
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
          formatXLabel={(_date, index) => formatDay(dailyCounts[index].date, dayFormat)}
          formatYLabel={formatNumber}
          accessibilityLabel={t('chart.description', {
            todayCount: dailyCounts.at(-1).chatCount,
            maxCount,
            date: formatDay(busiestDay.date, DAY_FORMATS.long),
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

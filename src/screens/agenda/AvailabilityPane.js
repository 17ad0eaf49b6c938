import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { combineQueries } from '../../api/combineQueries';
import { useGetAvailabilityQuery, useListTimeOffQuery } from '../../api/generated/endpoints';
import {
  Banner,
  ErrorState,
  RowGroup,
  Section,
  Skeleton,
  SkeletonGroup,
  Text,
  Touchable,
} from '../../components';
import { ChevronRightIcon } from '../../components/icons';
import { useFormatClockTime, useRefreshControl } from '../../hooks';
import { colors, sizes, spacing } from '../../theme';
import { formatWeekday } from '../../utils/dayFormats';
import { listWeekdays } from '../../utils/days';
import { BookingRules } from './components/BookingRules';
import { TimeOffSection } from './components/TimeOffSection';
import { formatRange } from './labels';
import { listDayRanges } from './weeklyHours';

function WeekdayRow({ weekday, ranges }) {
  const { t } = useTranslation('agenda');
  const navigation = useNavigation();
  const formatClockTime = useFormatClockTime();
  const lines = ranges.map(({ start, end }) =>
    formatRange(formatClockTime(start), formatClockTime(end)),
  );

  return (
    <Touchable
      aria-label={`${formatWeekday(weekday)}, ${lines.join(', ') || t('hours.closed')}`}
      onPress={() => navigation.navigate('DayHours', { weekday })}
      style={styles.weekday}
    >
      <View style={styles.texts}>
        <Text variant="row">{formatWeekday(weekday)}</Text>
        <Text
          variant="preview"
          color={lines.length > 0 ? 'textBody' : 'textSecondary'}
          align="right"
          style={styles.hours}
        >
          {lines.join('\n') || t('hours.closed')}
        </Text>
      </View>
      <ChevronRightIcon size={18} color={colors.textSecondary} />
    </Touchable>
  );
}

function WeeklyHoursSkeleton() {
  const { t } = useTranslation('agenda');

  return (
    <Section title={t('availability.weeklyHours')}>
      <SkeletonGroup>
        <RowGroup>
          {listWeekdays().map((weekday) => (
            <View key={weekday} style={styles.weekday}>
              <Skeleton width={80} />
              <Skeleton width={130} />
            </View>
          ))}
        </RowGroup>
      </SkeletonGroup>
    </Section>
  );
}

function AvailabilitySections({ availability, periods }) {
  const { t } = useTranslation('agenda');
  const { items } = availability;

  return (
    <>
      {items.length === 0 && <Banner tone="warning" message={t('availability.noHours')} />}
      <Section title={t('availability.weeklyHours')}>
        <RowGroup>
          {listWeekdays().map((weekday) => (
            <WeekdayRow key={weekday} weekday={weekday} ranges={listDayRanges(items, weekday)} />
          ))}
        </RowGroup>
      </Section>
      <BookingRules availability={availability} />
      <TimeOffSection periods={periods} />
    </>
  );
}

export function AvailabilityPane() {
  const availabilityQuery = useGetAvailabilityQuery();
  const timeOffQuery = useListTimeOffQuery();
  const { isLoaded, error, refetch } = combineQueries([availabilityQuery, timeOffQuery]);

  return (
    <ScrollView refreshControl={useRefreshControl(refetch)} contentContainerStyle={styles.content}>
      {isLoaded && (
        <AvailabilitySections
          availability={availabilityQuery.data}
          periods={timeOffQuery.data.items}
        />
      )}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {!isLoaded && !error && <WeeklyHoursSkeleton />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingBottom: sizes.scrollEndPadding,
  },
  weekday: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: 48,
    paddingVertical: spacing.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  hours: { flexGrow: 1 },
});

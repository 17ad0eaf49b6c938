import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, ErrorBanner, Text } from '../../../components';
import { useTimeZoneLabel } from '../../../hooks';
import { spacing } from '../../../theme';
import { formatDate, formatMonthHeading } from '../../../utils/dayFormats';
import { useMissingSetupStep } from '../hooks/useBookingSetup';
import { buildCustomStart, parseCustomStart } from '../startTime';
import { CustomTimeRow } from './CustomTimeRow';
import { DayJumpButton } from './DayJumpButton';
import { SetupPrompt } from './SetupPrompt';
import { SlotGrid, SlotGridSkeleton } from './SlotGrid';
import { WeekStrip } from './WeekStrip';

function NoSlots({ nextFreeDay, today, onSelectDay }) {
  const { t } = useTranslation('agenda');
  const missingStep = useMissingSetupStep();

  if (missingStep === 'hours') {
    return <SetupPrompt step="hours" />;
  }
  return (
    <Card style={styles.noSlots}>
      <Text variant="preview" color="textSecondary" align="center">
        {t(nextFreeDay ? 'slots.noneOnDay' : 'slots.noneSoon')}
      </Text>
      {nextFreeDay && (
        <Button
          isCompact
          variant="secondary"
          label={t('slots.nextFreeDay', { date: formatDate(nextFreeDay, today) })}
          onPress={() => onSelectDay(nextFreeDay)}
        />
      )}
    </Card>
  );
}

/**
 * Sets the form's `start` to a free slot or a custom time on the selected day, or to null.
 *
 * @param {object} props
 * @param {object} props.search The result of useSlotSearch.
 * @param {object} props.query The slots in `search.range`.
 */
export function SlotField({ control, search: { clock, day, setDay }, query }) {
  const { t } = useTranslation('agenda');
  const timeZoneLabel = useTimeZoneLabel();
  const {
    field: { value: selectedStart, onChange },
  } = useController({ control, name: 'start' });
  const slotDays = query.currentData?.items ?? [];
  const starts = slotDays.find((slotDay) => slotDay.day === day)?.starts ?? [];
  const customStart = parseCustomStart(selectedStart);
  const isSelectionStale =
    selectedStart !== null && customStart?.day !== day && !starts.includes(selectedStart);

  useEffect(() => {
    if (isSelectionStale) {
      onChange(null);
    }
  }, [isSelectionStale, onChange]);

  function renderSlots() {
    if (!query.currentData) {
      return query.isError ? (
        <ErrorBanner error={query.error} onRetry={query.refetch} />
      ) : (
        <SlotGridSkeleton />
      );
    }
    if (starts.length === 0) {
      const nextFreeDay = slotDays.find((slotDay) => slotDay.day > day)?.day;
      return <NoSlots nextFreeDay={nextFreeDay} today={clock.today} onSelectDay={setDay} />;
    }
    return (
      <SlotGrid
        starts={starts}
        selectedStart={selectedStart}
        formatTime={clock.formatTime}
        onSelect={onChange}
      />
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" variant="label" style={styles.month}>
          {[formatMonthHeading(day), timeZoneLabel].filter(Boolean).join(' · ')}
        </Text>
        <DayJumpButton day={day} onSelectDay={setDay} />
      </View>
      <WeekStrip
        selectedDay={day}
        today={clock.today}
        dayMarks={Object.fromEntries(
          slotDays.map((slotDay) => [slotDay.day, t('slots.available')]),
        )}
        onSelectDay={setDay}
        style={styles.strip}
      />
      <View style={styles.times}>
        {renderSlots()}
        <CustomTimeRow
          time={customStart?.time}
          onChange={(time) => onChange(buildCustomStart(day, time))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  strip: { marginHorizontal: -spacing.gutter, marginBottom: spacing.md },
  times: { gap: spacing.md },
  noSlots: { gap: spacing.md },
});

import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import { createContext, useContext, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CalendarContext, CalendarProvider, WeekCalendar } from 'react-native-calendars';

import { Text, Touchable } from '../../../components';
import { playSelectionHaptic } from '../../../services/device/haptics';
import {
  colors,
  COMPACT_FONT_SCALE_LIMIT,
  radii,
  sizes,
  spacing,
  typography,
} from '../../../theme';
import { DAY_FORMATS, formatDay } from '../../../utils/dayFormats';
import { getFirstDayOfWeek, getWeekStart, WEEKDAYS } from '../../../utils/days';
import { capitalizeText } from '../../../utils/text';

const CALENDAR_THEME = { calendarBackground: colors.transparent };
const DAY_TEXT_HEIGHT = typography.caption.lineHeight + typography.heading.lineHeight;
const DAY_SPACING_HEIGHT = 26;
// WeekCalendar has pages only around its initial week, so a distant week needs a new instance.
const MAX_WEEKS_FROM_INITIAL = 26;

// The library memoizes its days by their props, so they read the selection from a context.
const StripContext = createContext(null);

function StripDay({ date: { dateString: day } }) {
  const { selectedDay, today, dayMarks, onSelectDay } = useContext(StripContext);
  const isSelected = day === selectedDay;
  const emphasisColor = isSelected ? 'onAccent' : day === today && 'accent';

  function selectDay() {
    playSelectionHaptic();
    onSelectDay(day);
  }

  return (
    <Touchable
      aria-label={[formatDay(day, DAY_FORMATS.long), dayMarks[day]].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={selectDay}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Text
        variant={emphasisColor ? 'pill' : 'caption'}
        color={emphasisColor || 'textSecondary'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {capitalizeText(formatDay(day, DAY_FORMATS.shortWeekday))}
      </Text>
      <Text
        variant="heading"
        color={emphasisColor || 'textPrimary'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {formatDay(day, DAY_FORMATS.dayOfMonth)}
      </Text>
      <View
        style={[
          styles.dot,
          day in dayMarks && { backgroundColor: isSelected ? colors.onAccent : colors.accent },
        ]}
      />
    </Touchable>
  );
}

function WeekPager({ width, height }) {
  const { selectedDay, today, onSelectDay } = useContext(StripContext);
  const visibleWeekStart = getWeekStart(useContext(CalendarContext).date);
  const padding = Math.min(spacing.gutter, (width - WEEKDAYS.length * sizes.touchTarget) / 2);

  const selectWeek = useEffectEvent((weekStart) => {
    if (weekStart !== getWeekStart(selectedDay)) {
      onSelectDay(weekStart === getWeekStart(today) ? today : weekStart);
    }
  });
  useEffect(() => selectWeek(visibleWeekStart), [visibleWeekStart]);

  return (
    <WeekCalendar
      testID="week-strip"
      firstDay={getFirstDayOfWeek()}
      hideDayNames
      allowShadow={false}
      calendarWidth={width}
      calendarHeight={height}
      theme={CALENDAR_THEME}
      dayComponent={StripDay}
      style={[styles.week, { paddingLeft: padding, paddingRight: padding }]}
    />
  );
}

/**
 * One week across the whole screen. Swiping to another week selects its first day, or today.
 *
 * @param {object} props
 * @param {Record<string, string>} props.dayMarks The days that have a dot, each with the dot's
 *   meaning for screen readers.
 */
export function WeekStrip({ selectedDay, today, dayMarks, onSelectDay, style }) {
  const { width, fontScale } = useWindowDimensions();
  const height =
    DAY_SPACING_HEIGHT + Math.ceil(DAY_TEXT_HEIGHT * Math.min(fontScale, COMPACT_FONT_SCALE_LIMIT));
  const weekStart = getWeekStart(selectedDay);
  const [initialWeekStart, setInitialWeekStart] = useState(weekStart);

  if (Math.abs(differenceInWeeks(weekStart, initialWeekStart)) > MAX_WEEKS_FROM_INITIAL) {
    setInitialWeekStart(weekStart);
  }

  return (
    <StripContext value={{ selectedDay, today, dayMarks, onSelectDay }}>
      <View style={[{ height }, style]}>
        <CalendarProvider
          key={[initialWeekStart, getFirstDayOfWeek(), width, height].join()}
          date={weekStart}
        >
          <WeekPager width={width} height={height} />
        </CalendarProvider>
      </View>
    </StripContext>
  );
}

const styles = StyleSheet.create({
  week: { marginTop: 0, marginBottom: 0 },
  day: {
    alignItems: 'center',
    gap: 2,
    width: '100%',
    maxWidth: 50,
    paddingVertical: spacing.sm,
    borderRadius: 16,
  },
  selectedDay: { backgroundColor: colors.accent },
  dot: { width: 5, height: 5, marginTop: 1, borderRadius: radii.round },
});

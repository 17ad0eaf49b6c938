import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Pill, Skeleton, SkeletonGroup, Text, Touchable } from '../../../components';
import { colors, COMPACT_FONT_SCALE_LIMIT, radii, spacing, tones } from '../../../theme';
import { formatDate } from '../../../utils/dayFormats';
import { getCustomerName } from '../../payments/labels';
import { formatRange, getAppointmentPill } from '../labels';

// They fit "22:00", "10:00 PM" and "10:00 p. m.".
const TIME_COLUMN_WIDTHS = { hours24: 46, hours12: 72, hours12Dotted: 82 };
// Below this width the status moves to a line of its own.
const MIN_TEXT_WIDTH = 100;

function getTimeColumnWidth(time) {
  if (/\d$/.test(time)) {
    return TIME_COLUMN_WIDTHS.hours24;
  }
  return time.endsWith('.') ? TIME_COLUMN_WIDTHS.hours12Dotted : TIME_COLUMN_WIDTHS.hours12;
}

/**
 * @param {object} props
 * @param {object} props.clock From useBusinessClock, called once for the list.
 * @param {boolean} [props.showsDate] Replaces the customer's name, for a list of one customer.
 */
export function AppointmentCard({ appointment, clock, showsDate = false }) {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { id: appointmentId, serviceName, start, end, status } = appointment;
  const [startTime, endTime] = [start, end].map(clock.formatTime);
  const pill = getAppointmentPill(appointment);
  const detail = showsDate
    ? formatDate(clock.getDay(start), clock.today)
    : getCustomerName(appointment);
  const timeWidth = getTimeColumnWidth(startTime);
  const isClosed = pill.tone === 'neutral';
  const barColor = isClosed ? colors.cardBorder : tones[pill.tone].foreground;
  const titleColor = isClosed ? 'textSecondary' : 'textPrimary';

  return (
    <Touchable
      aria-label={[serviceName, detail, formatRange(startTime, endTime), pill.label].join(', ')}
      onPress={() => navigation.navigate('Appointment', { appointmentId }, { pop: true })}
      style={styles.row}
    >
      <View style={{ minWidth: timeWidth * Math.min(fontScale, COMPACT_FONT_SCALE_LIMIT) }}>
        <Text variant="row" color={titleColor} maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {startTime}
        </Text>
        <Text
          variant="secondary"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {endTime}
        </Text>
      </View>
      <Card style={styles.card}>
        <View style={[styles.statusBar, { backgroundColor: barColor }]} />
        <View style={styles.content}>
          <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
            <Text
              variant="row"
              color={titleColor}
              align="left"
              numberOfLines={2}
              style={status === 'cancelled' && styles.cancelled}
            >
              {serviceName}
            </Text>
            <Text variant="secondary" color="textSecondary" align="left" numberOfLines={1}>
              {detail}
            </Text>
          </View>
          <Pill label={pill.label} tone={pill.tone} />
        </View>
      </Card>
    </Touchable>
  );
}

export function AppointmentCardsSkeleton({ cardCount = 4 }) {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {Array.from({ length: cardCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={TIME_COLUMN_WIDTHS.hours24} height={30} />
          <View style={styles.skeletonCard}>
            <Skeleton height={68} radius={radii.card} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  card: { flex: 1, flexDirection: 'row', gap: spacing.md, padding: 14 },
  statusBar: { width: 4, borderRadius: radii.round },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  texts: { flexGrow: 1, flexShrink: 1 },
  cancelled: { textDecorationLine: 'line-through' },
  skeleton: { gap: spacing.sm },
  skeletonCard: { flex: 1 },
});

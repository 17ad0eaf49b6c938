import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Pill, Skeleton, SkeletonGroup, Text } from '../../../components';
import { colors, spacing } from '../../../theme';
import { DAY_FORMATS, formatDay } from '../../../utils/dayFormats';
import { formatNumber } from '../../../utils/numbers';

const TONES_BY_STATUS = {
  trial: 'accent',
  active: 'success',
  past_due: 'warning',
  cancelled: 'neutral',
  expired: 'danger',
};
const COUNT_NAMES = ['chatCount', 'botReplyCount', 'contactCount'];

export function PlanCard({ plan, usage }) {
  const { t } = useTranslation('account');
  const month = formatDay(usage.periodStart, DAY_FORMATS.shortMonth);
  const endKey = plan.status === 'expired' ? 'plan.endedOn' : 'plan.endsOn';

  return (
    <Card variant="accent" style={styles.card}>
      <View style={styles.header}>
        <View style={styles.name}>
          <Text variant="secondary" color="textBody">
            {t('plan.title')}
          </Text>
          <Text role="heading" variant="screenTitle">
            {plan.name}
          </Text>
          {plan.endsOn && (
            <Text variant="secondary" color="textBody">
              {t(endKey, {
                date: formatDay(plan.endsOn, DAY_FORMATS.monthAndDay, { hasYear: true }),
              })}
            </Text>
          )}
        </View>
        <Pill label={t(`plan.statuses.${plan.status}`)} tone={TONES_BY_STATUS[plan.status]} />
      </View>
      <View style={styles.counts}>
        {COUNT_NAMES.map((name) => (
          <View key={name} accessible style={styles.count}>
            <Text variant="screenTitle">{formatNumber(usage[name])}</Text>
            <Text variant="caption" color="textBody">
              {t(`usage.${name}`, { month })}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function PlanCardSkeleton() {
  return (
    <SkeletonGroup>
      <Card style={styles.skeleton}>
        <Skeleton width="40%" height={40} />
        <View style={styles.header}>
          {COUNT_NAMES.map((name) => (
            <Skeleton key={name} width="28%" height={44} />
          ))}
        </View>
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  name: { flex: 1 },
  counts: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.accentBorder,
  },
  count: { flex: 1 },
  skeleton: { gap: spacing.xxl },
});

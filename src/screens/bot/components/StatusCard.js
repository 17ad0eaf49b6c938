import { useNavigation } from '@react-navigation/native';
import { secondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Skeleton, SkeletonGroup, Switch, Text } from '../../../components';
import { MessageCircleIcon } from '../../../components/icons';
import { useBusinessUpdate } from '../../../hooks';
import { radii, sizes, spacing } from '../../../theme';
import { formatRelativeTime } from '../../../utils/dates';
import { formatNumber, formatPercent } from '../../../utils/numbers';

function Figure({ value, label }) {
  const { t } = useTranslation('bot');

  return (
    <View accessible style={styles.figure}>
      <Text variant="figure">{value ?? t('status.noFigure')}</Text>
      <Text variant="secondary" color="textBody">
        {label}
      </Text>
    </View>
  );
}

function Figures({ status: { repliesToday, handledShare, medianReplySeconds } }) {
  const { t } = useTranslation('bot');
  const formatSeconds = (seconds) =>
    seconds < secondsInMinute
      ? t('status.seconds', { value: Math.max(Math.round(seconds), 1) })
      : t('status.minutes', { value: Math.round(seconds / secondsInMinute) });

  return (
    <View style={styles.figures}>
      <Figure
        value={formatNumber(repliesToday)}
        label={t('status.repliesToday', { count: repliesToday })}
      />
      <Figure
        value={handledShare === null ? null : formatPercent(handledShare)}
        label={t('status.handledShare')}
      />
      <Figure
        value={medianReplySeconds === null ? null : formatSeconds(medianReplySeconds)}
        label={t('status.replyTime')}
      />
    </View>
  );
}

export function StatusCard({ status, isPaused }) {
  const { t } = useTranslation('bot');
  const navigation = useNavigation();
  const updateBusiness = useBusinessUpdate();
  const lastReplyText = status.lastReplyAt
    ? t('status.lastReply', { time: formatRelativeTime(status.lastReplyAt) })
    : t('status.noReplies');

  return (
    <Card variant={isPaused ? 'default' : 'accent'} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.headerTexts}>
          <Text role="heading" variant="heading" color={isPaused ? 'warning' : 'textPrimary'}>
            {isPaused
              ? t('status.paused')
              : t('status.answering', { count: status.answeringChannelCount })}
          </Text>
          <Text variant="secondary" color="textBody">
            {isPaused ? t('status.pausedHint') : lastReplyText}
          </Text>
        </View>
        <Switch
          label={t('status.switch')}
          value={!isPaused}
          onValueChange={(isAnswering) => updateBusiness({ botPaused: !isAnswering })}
        />
      </View>
      {status.lastReplyAt && <Figures status={status} />}
      <Button
        isCompact
        icon={MessageCircleIcon}
        label={t('preview.title')}
        onPress={() => navigation.navigate('TryBot')}
      />
    </Card>
  );
}

export function StatusCardSkeleton() {
  return (
    <SkeletonGroup>
      <Card style={styles.card}>
        <Skeleton width="60%" height={18} />
        <Skeleton width="40%" height={12} />
        <View style={styles.figures}>
          {[0, 1, 2].map((index) => (
            <View key={index} style={styles.figure}>
              <Skeleton width={64} height={48} radius={radii.tile} />
            </View>
          ))}
        </View>
        <Skeleton height={sizes.touchTarget} radius={radii.field} />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headerTexts: { flex: 1 },
  figures: { flexDirection: 'row', gap: spacing.sm },
  figure: { flex: 1 },
});

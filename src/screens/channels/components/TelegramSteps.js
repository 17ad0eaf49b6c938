import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Section, Text } from '../../../components';
import { CheckIcon } from '../../../components/icons';
import { colors, radii, spacing } from '../../../theme';

const STEP_KEYS = ['start', 'confirm', 'automate'];

function Step({ number, text, isDone }) {
  const { t } = useTranslation('channels');

  return (
    <View
      accessible
      aria-label={t(isDone ? 'steps.done' : 'steps.pending', { number, text })}
      style={styles.step}
    >
      <View style={[styles.marker, isDone && styles.doneMarker]}>
        {isDone ? (
          <CheckIcon size={16} color={colors.success} />
        ) : (
          <Text variant="label" color="accent">
            {number}
          </Text>
        )}
      </View>
      <Text color={isDone ? 'textSecondary' : 'textPrimary'} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** @param {{ isConfirmed?: boolean }} props `isConfirmed` leaves only the last step to do. */
export function TelegramSteps({ isConfirmed = false }) {
  const { t } = useTranslation('channels');

  return (
    <Section
      title={t(isConfirmed ? 'telegram.lastStepTitle' : 'telegram.stepsTitle')}
      note={t('telegram.olderVersions')}
    >
      <Card style={styles.card}>
        {STEP_KEYS.map((key, index) => (
          <Step
            key={key}
            number={index + 1}
            text={t(`telegram.${key}`)}
            isDone={isConfirmed && key !== STEP_KEYS.at(-1)}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    borderRadius: radii.round,
    backgroundColor: colors.iconTile,
  },
  doneMarker: { backgroundColor: colors.successSurface },
  text: { flex: 1, paddingTop: 3 },
});

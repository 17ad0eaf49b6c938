import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Row } from '../../../components';
import { spacing } from '../../../theme';
import { useSetupProgress } from '../hooks/useSetupProgress';
import { ProgressRing } from './ProgressRing';

/** Opens the checklist. It renders nothing once that is complete or dismissed. */
export function SetupCard({ ignoresDismissal = false, style }) {
  const { t } = useTranslation('setup');
  const navigation = useNavigation();
  const { currentData: progress, refetch } = useSetupProgress();
  const isVisible = progress && (ignoresDismissal ? !progress.isComplete : progress.isActive);

  // A reply to a customer completes a step without invalidating the query.
  useFocusEffect(
    useCallback(() => {
      if (isVisible) {
        refetch();
      }
    }, [isVisible, refetch]),
  );

  if (!isVisible) {
    return null;
  }
  const counts = { doneCount: progress.doneCount, stepCount: progress.steps.length };
  const nextStepText = t(`steps.${progress.nextStepName}.next`);

  return (
    <Card variant="accent" style={[styles.card, style]}>
      <Row
        aria-label={[t('title'), t('progress', counts), nextStepText].join(', ')}
        leading={<ProgressRing {...counts} />}
        title={t('title')}
        subtitle={nextStepText}
        subtitleTone="accent"
        onPress={() => navigation.navigate('Setup')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: 2 },
});

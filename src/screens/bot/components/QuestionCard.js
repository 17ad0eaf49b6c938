import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow, Card, Skeleton, SkeletonGroup } from '../../../components';
import { radii, sizes, spacing } from '../../../theme';
import { ExampleChatRow } from './ExampleChatRow';
import { QuestionSummary } from './QuestionSummary';

export function QuestionCard({ question, onDismiss }) {
  const { t } = useTranslation('bot');
  const navigation = useNavigation();
  const [latestExample] = question.examples;

  return (
    <Card style={styles.card}>
      <QuestionSummary question={question} numberOfLines={4} />
      {latestExample && (
        <ExampleChatRow
          example={latestExample}
          subtitle={t('unanswered.seeChat')}
          style={styles.example}
        />
      )}
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label={t('unanswered.dismiss')}
          aria-label={t('unanswered.dismissQuestion', { question: question.text })}
          onPress={() => onDismiss(question)}
        />
        <Button
          isCompact
          label={t('unanswered.answer')}
          aria-label={t('unanswered.answerQuestion', { question: question.text })}
          onPress={() => navigation.navigate('AnswerQuestion', { groupId: question.id })}
        />
      </ButtonRow>
    </Card>
  );
}

export function QuestionCardsSkeleton() {
  return (
    <SkeletonGroup style={styles.skeletonList}>
      {[0, 1, 2].map((index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width="75%" height={18} />
          <Skeleton width="45%" height={12} />
          <Skeleton width="55%" height={36} radius={radii.round} />
          <Skeleton height={sizes.touchTarget} radius={radii.field} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  example: { minHeight: sizes.touchTarget, paddingVertical: 0 },
  skeletonList: { gap: spacing.sm },
});

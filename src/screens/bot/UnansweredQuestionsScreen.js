import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, PagedList, Screen, ScreenHeader, Text } from '../../components';
import { CircleCheckIcon } from '../../components/icons';
import { spacing } from '../../theme';
import { QuestionCard, QuestionCardsSkeleton } from './components/QuestionCard';
import { useDismissQuestion } from './hooks/useDismissQuestion';
import { useUnansweredQuestions } from './hooks/useUnansweredQuestions';

export function UnansweredQuestionsScreen({ navigation }) {
  const { t } = useTranslation('bot');
  const list = useUnansweredQuestions();
  const confirmDismissal = useDismissQuestion();

  return (
    <Screen header={<ScreenHeader title={t('unanswered.shortTitle')} />}>
      <PagedList
        list={list}
        renderItem={({ item }) => <QuestionCard question={item} onDismiss={confirmDismissal} />}
        ListHeaderComponent={
          list.items.length > 0 ? (
            <Text variant="secondary" color="textSecondary" style={styles.intro}>
              {t('unanswered.intro')}
            </Text>
          ) : null
        }
        skeleton={<QuestionCardsSkeleton />}
        emptyState={
          <EmptyState
            icon={CircleCheckIcon}
            tone="success"
            title={t('unanswered.emptyTitle')}
            message={t('unanswered.emptyMessage')}
            action={{ label: t('preview.title'), onPress: () => navigation.navigate('TryBot') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingBottom: spacing.md },
});

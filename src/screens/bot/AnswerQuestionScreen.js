import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getFieldConstraints, getFieldRules } from '../../api/fieldRules';
import { useAnswerUnansweredQuestionMutation } from '../../api/generated/endpoints';
import {
  Card,
  EditorScreen,
  EmptyState,
  ErrorState,
  FormSkeleton,
  RowGroup,
  ScreenHeader,
  ScrollScreen,
  Section,
  Text,
  TextField,
} from '../../components';
import { CircleCheckIcon } from '../../components/icons';
import { useSaveAndClose } from '../../hooks';
import { spacing } from '../../theme';
import { AnswerLanguageNotice } from './components/AnswerLanguageNotice';
import { ExampleChatRow } from './components/ExampleChatRow';
import { QuestionSummary } from './components/QuestionSummary';
import { useUnansweredQuestions } from './hooks/useUnansweredQuestions';

function AnswerForm({ question }) {
  const { t } = useTranslation('bot');
  const [answerQuestion] = useAnswerUnansweredQuestionMutation();
  const form = useForm({ defaultValues: { answer: '' } });
  const otherWordings = question.wordings.filter((wording) => wording !== question.text);
  const { submitForm } = useSaveAndClose(
    form,
    (body) => answerQuestion({ groupId: question.id, body }),
    t('training:item.created'),
  );

  return (
    <EditorScreen
      title={t('unanswered.formTitle')}
      form={form}
      label={t('unanswered.save')}
      onSubmit={submitForm}
    >
      <Card style={styles.question}>
        <QuestionSummary question={question} />
        {otherWordings.length > 0 && (
          <Section title={t('unanswered.otherWordings')}>
            {otherWordings.map((text) => (
              <Text key={text} color="textBody">
                {t('unanswered.wording', { text })}
              </Text>
            ))}
          </Section>
        )}
      </Card>
      <AnswerLanguageNotice language={question.language} />
      <TextField
        multiline
        control={form.control}
        name="answer"
        rules={getFieldRules('answerUnansweredQuestion', 'answer', {
          required: t('unanswered.answerRequired'),
        })}
        characterLimit={getFieldConstraints('answerUnansweredQuestion', 'answer').maxLength}
        label={t('unanswered.yourAnswer')}
        placeholder={t('unanswered.answerPlaceholder')}
        hint={t('unanswered.answerHint')}
      />
      {question.examples.length > 0 && (
        <Section title={t('unanswered.examples')}>
          <RowGroup>
            {question.examples.map((example) => (
              <ExampleChatRow key={example.messageId} example={example} subtitle={example.text} />
            ))}
          </RowGroup>
        </Section>
      )}
    </EditorScreen>
  );
}

export function AnswerQuestionScreen({ navigation, route }) {
  const { t } = useTranslation('bot');
  const { items, isLoading, error, refetch } = useUnansweredQuestions();
  const listedQuestion = items.find(({ id }) => id === route.params.groupId);
  // Kept in state, so that a refetch without this question does not discard the typed answer.
  const [question, setQuestion] = useState(listedQuestion);
  if (listedQuestion && listedQuestion !== question) {
    setQuestion(listedQuestion);
  }

  if (question) {
    return <AnswerForm question={question} />;
  }
  return (
    <ScrollScreen header={<ScreenHeader title={t('unanswered.formTitle')} />}>
      {isLoading && <FormSkeleton fieldHeights={[60, 130]} />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {!isLoading && !error && (
        <EmptyState
          icon={CircleCheckIcon}
          tone="success"
          title={t('unanswered.missingTitle')}
          action={{
            label: t('unanswered.backToQuestions'),
            onPress: () => navigation.popTo('UnansweredQuestions'),
          }}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.lg },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '../../../components';
import { SendHorizontalIcon } from '../../../components/icons';
import { useSheet } from '../../../hooks';
import { PreviewTurn } from '../../bot/components/PreviewTurn';
import { useBotPreview } from '../../bot/hooks/useBotPreview';
import { ReplyTraceSheet } from '../../chat/components/ReplyTraceSheet';
import { listSuggestedQuestions } from '../questions';

/**
 * Suggests questions about `subjects`, and shows the bot's replies in place.
 *
 * @param {{ onAsk: () => void, nextAction?: object }} props `nextAction` has <Button> props.
 */
export function PreviewStep({ subjects, onAsk, nextAction }) {
  const { t } = useTranslation('setup');
  const navigation = useNavigation();
  const traceSheet = useSheet();
  const { turns, isReplyPending, sendText } = useBotPreview({
    customerName: t('bot:preview.customerName'),
  });
  const questions = listSuggestedQuestions(subjects).filter((question) =>
    turns.every((turn) => turn.text !== question),
  );

  function askQuestion(question) {
    onAsk();
    sendText(question);
  }

  return (
    <>
      {turns.length === 0 && (
        <Text variant="preview" color="textBody">
          {t(subjects.length > 0 ? 'steps.preview.message' : 'steps.preview.untrainedMessage')}
        </Text>
      )}
      {turns.map((turn) => (
        <PreviewTurn
          key={turn.id}
          turn={turn}
          onRetry={isReplyPending ? undefined : () => sendText(turn.text, turn.id)}
          onExplain={traceSheet.openSheet}
        />
      ))}
      {questions.map((question, index) => (
        <Button
          key={question}
          isCompact
          variant={index === 0 && !nextAction ? 'primary' : 'secondary'}
          icon={SendHorizontalIcon}
          label={question}
          disabled={isReplyPending}
          onPress={() => askQuestion(question)}
        />
      ))}
      {nextAction && <Button isCompact {...nextAction} />}
      <Button
        isCompact
        variant="secondary"
        label={t('steps.preview.action')}
        onPress={() => navigation.navigate('TryBot')}
      />
      <ReplyTraceSheet
        trace={traceSheet.value}
        isOpen={traceSheet.isOpen}
        onClose={traceSheet.closeSheet}
      />
    </>
  );
}

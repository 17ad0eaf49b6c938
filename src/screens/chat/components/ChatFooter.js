import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { getFieldConstraints } from '../../../api/fieldRules';
import { useSnackbar } from '../../../components';
import { draftChanged, selectDraft } from '../../../redux/chatSlice';
import { queueFile, queueText } from '../../../services/outbox';
import { getChannelName, getContactName } from '../../../utils/labels';
import { getSkipReason } from '../replyStatus';
import { AttachmentButton } from './AttachmentButton';
import { BotStatusLine, ComposerHint } from './BotStatusLine';
import { Composer } from './Composer';
import { RefusalNotice } from './RefusalNotice';

// The server splits a longer text than the channel's limit, unless only one answer is allowed.
const MAX_TEXT_LENGTH = getFieldConstraints('sendMessage', 'text').maxLength;

function ConversationComposer({ conversation, onSend }) {
  const { t } = useTranslation('chat');
  const dispatch = useDispatch();
  const { showSnackbar } = useSnackbar();
  const { id: conversationId, sendRules } = conversation;
  const draft = useSelector((state) => selectDraft(state, conversationId));
  const setDraft = (text) => dispatch(draftChanged({ conversationId, text }));

  function sendText(text) {
    dispatch(queueText(conversationId, text));
    setDraft('');
    onSend();
  }

  async function sendFile(file) {
    try {
      await dispatch(queueFile(conversationId, file));
      onSend();
    } catch (error) {
      console.warn(`Copying the attachment ${file.uri} failed.`, error);
      showSnackbar(t('attachment.copyFailed'));
    }
  }

  return (
    <Composer
      value={draft}
      onChangeText={setDraft}
      onSend={sendText}
      characterLimit={sendRules.acceptsSingleAnswer ? sendRules.textLimit : MAX_TEXT_LENGTH}
      leading={
        Object.keys(sendRules.mediaLimits).length > 0 && (
          <AttachmentButton recipientName={getContactName(conversation)} onSend={sendFile} />
        )
      }
    />
  );
}

/** The composer, or the reason that nothing can be sent. `conversation` must be the detail. */
export function ChatFooter({ conversation, onSend }) {
  const { t } = useTranslation('chat');
  const { refusalReason, acceptsSingleAnswer } = conversation.sendRules;
  const isBotSilent = getSkipReason(conversation) !== null;

  if (refusalReason) {
    return <RefusalNotice conversation={conversation} />;
  }
  return (
    <>
      {isBotSilent && <BotStatusLine conversation={conversation} />}
      {acceptsSingleAnswer && (
        <ComposerHint
          text={t('status.singleAnswerHint', { channel: getChannelName(conversation.channel) })}
        />
      )}
      {!isBotSilent && !acceptsSingleAnswer && <ComposerHint text={t('status.takeoverHint')} />}
      <ConversationComposer conversation={conversation} onSend={onSend} />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { getFieldConstraints } from '../../../api/fieldRules';
import { Button, IconTile, Text, useSnackbar } from '../../../components';
import { CircleCheckIcon, HourglassIcon, UnplugIcon } from '../../../components/icons';
import { draftChanged, selectDraft } from '../../../redux/chatSlice';
import { queueFile, queueText } from '../../../services/outbox';
import { spacing } from '../../../theme';
import { getChannelName, getContactName } from '../../../utils/labels';
import { getSkipReason } from '../replyStatus';
import { AttachmentButton } from './AttachmentButton';
import { BotStatusLine, ComposerHint } from './BotStatusLine';
import { Composer } from './Composer';

// The server splits a longer text than the channel's limit, unless only one answer is allowed.
const MAX_TEXT_LENGTH = getFieldConstraints('sendMessage', 'text').maxLength;
const REFUSAL_TILES = {
  window_closed: { icon: HourglassIcon, tone: 'warning' },
  reply_limit_reached: { icon: HourglassIcon, tone: 'warning' },
  already_answered: { icon: CircleCheckIcon, tone: 'success' },
  channel_unavailable: { icon: UnplugIcon, tone: 'danger' },
};

function RefusalNotice({ conversation: { channel, sendRules } }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { refusalReason, acceptsSingleAnswer } = sendRules;
  const isAnswered = acceptsSingleAnswer && refusalReason === 'reply_limit_reached';
  const reason = isAnswered ? 'already_answered' : refusalReason;
  const textValues = { channel: getChannelName(channel) };

  return (
    <>
      <View style={styles.notice}>
        <IconTile {...REFUSAL_TILES[reason]} />
        <View style={styles.texts}>
          <Text variant="row">{t(`refusal.${reason}.title`, textValues)}</Text>
          <Text variant="secondary" color="textSecondary">
            {t(`refusal.${reason}.message`, textValues)}
          </Text>
        </View>
      </View>
      {reason === 'channel_unavailable' && (
        <Button
          isCompact
          label={t('status.openChannels')}
          onPress={() => navigation.navigate('Channels')}
        />
      )}
    </>
  );
}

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

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});

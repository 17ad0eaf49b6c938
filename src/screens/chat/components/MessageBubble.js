import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { BanIcon, BotIcon } from '../../../components/icons';
import { colors, spacing } from '../../../theme';
import { ChatReceipt } from '../../payments/components/ChatReceipt';
import { MEDIA_ICONS } from '../messageIcons';
import { Bubble, useBubblePalette } from './Bubble';
import { ContextContent } from './ContextContent';
import { hasPicture, MediaContent } from './MediaContent';
import { MessageText } from './MessageText';

/** Text inside a bubble that its author did not write. */
function BubbleNote({ icon: Icon, text }) {
  const palette = useBubblePalette();

  return (
    <View style={styles.note}>
      <View style={styles.noteIcon}>
        <Icon size={14} color={colors[palette.detail]} />
      </View>
      <Text variant="secondary" color={palette.detail} style={styles.noteText}>
        {text}
      </Text>
    </View>
  );
}

function hasTranscriptLine({ author, transcript, mediaFile, mediaStatus }) {
  const isUnprocessed =
    author === 'customer' && mediaFile && mediaStatus && mediaStatus !== 'ready';
  return Boolean(transcript || isUnprocessed);
}

/** A voice note's words, the bot's description of another file, or why there is neither. */
function TranscriptLine({ message: { type, transcript, mediaStatus } }) {
  const { t } = useTranslation('chat');

  if (transcript && type === 'audio') {
    return <MessageText variant="preview" text={t('media.transcript', { text: transcript })} />;
  }
  return <BubbleNote icon={BotIcon} text={transcript || t(`media.status.${mediaStatus}`)} />;
}

export function MessageBubble({ message }) {
  const { t } = useTranslation('chat');
  const { author, type, text, context, transcript, status, deletedAt } = message;

  if (deletedAt) {
    return (
      <Bubble author={author}>
        <BubbleNote icon={BanIcon} text={t('message.deleted')} />
      </Bubble>
    );
  }
  return (
    <Bubble
      author={author}
      copyableText={text || transcript}
      hasPicture={hasPicture(message)}
      isUnsent={status !== 'sent'}
      style={message.receipt && styles.receipt}
    >
      {context && <ContextContent context={context} />}
      {type in MEDIA_ICONS && <MediaContent message={message} />}
      {(Boolean(text) || hasTranscriptLine(message)) && (
        <View style={[styles.texts, hasPicture(message) && styles.pictureCaption]}>
          {Boolean(text) && <MessageText text={text} />}
          {hasTranscriptLine(message) && <TranscriptLine message={message} />}
        </View>
      )}
      {message.receipt && (
        <ChatReceipt message={message} style={hasPicture(message) && styles.pictureCaption} />
      )}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  receipt: { width: 264 },
  texts: { gap: 6 },
  pictureCaption: { paddingHorizontal: 10, paddingBottom: spacing.sm },
  note: { flexDirection: 'row', gap: 6 },
  noteIcon: { paddingTop: 2 },
  noteText: { flexShrink: 1 },
});

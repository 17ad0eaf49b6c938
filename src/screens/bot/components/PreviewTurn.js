import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../api/errors';
import { Banner, Text } from '../../../components';
import { HandIcon, ShoppingBagIcon } from '../../../components/icons';
import { useVoiceOverAnnouncement } from '../../../hooks';
import { spacing } from '../../../theme';
import { formatFileSize } from '../../../utils/numbers';
import { Bubble } from '../../chat/components/Bubble';
import { BubbleCaption, CaptionLink } from '../../chat/components/BubbleCaption';
import { FileSummary } from '../../chat/components/FileSummary';
import { MessageText } from '../../chat/components/MessageText';
import { getFileIcon } from '../../chat/messageIcons';
import { TypingIndicator } from './TypingIndicator';

// The owner writes as the customer here, so the sides are the reverse of a real chat's.
function BotBubble(bubbleProps) {
  return <Bubble author="bot" side="left" {...bubbleProps} />;
}

function PreviewReply({ question, reply, onExplain }) {
  const { t } = useTranslation('bot');
  const navigation = useNavigation();
  const hasText = reply.text !== '';
  const openNewEntry = () => navigation.navigate('NewKnowledgeItem', { title: question });
  useVoiceOverAnnouncement(reply.text);

  return (
    <>
      {hasText && (
        <View aria-live="polite">
          <BotBubble copyableText={reply.text}>
            <MessageText text={reply.text} />
          </BotBubble>
          <BubbleCaption side="left">
            <CaptionLink label={t('chat:trace.link')} onPress={() => onExplain(reply)} />
          </BubbleCaption>
        </View>
      )}
      {reply.files.map(({ assetId, name, mime, sizeBytes }) => (
        <BotBubble key={assetId}>
          <FileSummary
            icon={getFileIcon({ type: mime })}
            title={name}
            detail={formatFileSize(sizeBytes)}
            onPress={() => navigation.navigate('Asset', { assetId })}
          />
        </BotBubble>
      ))}
      {reply.sendsCatalog && (
        <BotBubble>
          <FileSummary
            icon={ShoppingBagIcon}
            title={t('preview.catalog')}
            detail={t('preview.catalogHint')}
          />
        </BotBubble>
      )}
      {(reply.needsAttention || !hasText) && (
        <Banner
          tone="warning"
          icon={HandIcon}
          message={t(hasText ? 'preview.flagged' : 'preview.noReply')}
          actionLabel={t('preview.teach')}
          onAction={reply.attentionReason === 'unsure' ? openNewEntry : undefined}
        />
      )}
    </>
  );
}

export function PreviewTurn({ turn: { text, reply, error, isRestarted }, onRetry, onExplain }) {
  const { t } = useTranslation('bot');

  return (
    <View style={styles.turn}>
      {isRestarted && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('preview.restarted')}
        </Text>
      )}
      <Bubble author="customer" side="right" copyableText={text}>
        <MessageText text={text} />
      </Bubble>
      {reply && <PreviewReply question={text} reply={reply} onExplain={onExplain} />}
      {error && (
        <Banner
          tone="danger"
          message={getErrorMessage(error)}
          actionLabel={t('common:actions.retry')}
          onAction={onRetry}
        />
      )}
      {!reply && !error && (
        <BotBubble>
          <TypingIndicator />
        </BotBubble>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  turn: { gap: spacing.sm },
});

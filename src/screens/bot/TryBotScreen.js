import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getFieldConstraints } from '../../api/fieldRules';
import {
  Chip,
  IconButton,
  listChannelKindOptions,
  Screen,
  ScreenHeader,
  SelectSheet,
} from '../../components';
import { ChevronDownIcon, RotateCcwIcon } from '../../components/icons';
import { useSheet } from '../../hooks';
import { spacing } from '../../theme';
import { ChatScrollView } from '../chat/components/ChatScrollView';
import { Composer } from '../chat/components/Composer';
import { ReplyTraceSheet } from '../chat/components/ReplyTraceSheet';
import { PreviewIntro } from './components/PreviewIntro';
import { PreviewTurn } from './components/PreviewTurn';
import { useBotPreview } from './hooks/useBotPreview';

export function TryBotScreen() {
  const { t } = useTranslation('bot');
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const channelSheet = useSheet();
  const traceSheet = useSheet();
  const [draft, setDraft] = useState('');
  const [channelKind, setChannelKind] = useState('whatsapp');
  const { turns, isReplyPending, sendText, clearTurns } = useBotPreview({
    customerName: t('preview.customerName'),
    channelKind,
  });
  const hasTurns = turns.length > 0;

  function sendDraft(text) {
    setDraft('');
    sendText(text);
  }

  function scrollToNewestTurn() {
    if (hasTurns) {
      scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced });
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('preview.title')}
          action={
            hasTurns && (
              <IconButton
                variant="plain"
                icon={RotateCcwIcon}
                iconSize={20}
                label={t('preview.startOver')}
                onPress={clearTurns}
              />
            )
          }
        />
      }
      footer={
        <Composer
          value={draft}
          onChangeText={setDraft}
          onSend={sendDraft}
          characterLimit={getFieldConstraints('previewBotReply', 'text').maxLength}
          placeholder={t('preview.placeholder')}
          isSendDisabled={isReplyPending}
        />
      }
    >
      <View style={styles.channel}>
        <Chip
          label={t('preview.channel', { channel: t(`common:channelKinds.${channelKind}`) })}
          trailingIcon={ChevronDownIcon}
          onPress={channelSheet.openSheet}
        />
      </View>
      <ChatScrollView
        ref={scrollViewRef}
        onContentSizeChange={scrollToNewestTurn}
        contentContainerStyle={styles.turns}
      >
        {!hasTurns && <PreviewIntro onSend={sendText} />}
        {turns.map((turn) => (
          <PreviewTurn
            key={turn.id}
            turn={turn}
            onRetry={isReplyPending ? undefined : () => sendText(turn.text, turn.id)}
            onExplain={traceSheet.openSheet}
          />
        ))}
      </ChatScrollView>
      <SelectSheet
        isOpen={channelSheet.isOpen}
        onClose={channelSheet.closeSheet}
        title={t('preview.chooseChannel')}
        options={listChannelKindOptions(t)}
        value={channelKind}
        onChange={setChannelKind}
      />
      <ReplyTraceSheet
        trace={traceSheet.value}
        isOpen={traceSheet.isOpen}
        onClose={traceSheet.closeSheet}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  channel: { alignItems: 'center', paddingHorizontal: spacing.gutter },
  turns: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.lg, padding: spacing.gutter },
});

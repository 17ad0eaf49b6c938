import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useListChannelsQuery } from '../../../api/generated/endpoints';
import { BrandMark, ChannelIcon, EmptyPane } from '../../../components';
import { useSetupProgress } from '../../setup/hooks/useSetupProgress';

const SETUP_CARD_HEIGHT = 80;
// The first layout that fits the window keeps both buttons on screen. A scale of 0 has no picture.
const LAYOUTS = [
  { minHeight: 780, scale: 1, hasMessage: true },
  { minHeight: 720, scale: 0.75, hasMessage: true },
  { minHeight: 560, scale: 0.5, hasMessage: false },
  { minHeight: -Infinity, scale: 0, hasMessage: false },
];
// Offsets from the illustration's top left corner, at full size.
const CHANNEL_POSITIONS = {
  messenger: { left: 0, top: 150 },
  whatsapp: { left: 12, top: 36 },
  website: { left: 118, top: 0 },
  instagram: { left: 222, top: 26 },
  telegram: { left: 236, top: 142 },
};

function ChannelsIllustration({ scale }) {
  const frame = { width: 276 * scale, height: 214 * scale, paddingTop: 66 * scale };

  return (
    <View aria-hidden style={[styles.illustration, frame]}>
      <BrandMark size={96 * scale} />
      {Object.entries(CHANNEL_POSITIONS).map(([kind, { left, top }]) => (
        <ChannelIcon
          key={kind}
          kind={kind}
          size={40 * scale}
          style={[styles.channel, { left: left * scale, top: top * scale }]}
        />
      ))}
    </View>
  );
}

export function EmptyInbox({ onRefresh }) {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const setupProgress = useSetupProgress().currentData;
  const hasSetupCard = setupProgress?.isActive;
  const needsTraining = hasSetupCard && setupProgress.nextStepName === 'training';
  const height = useWindowDimensions().height - (hasSetupCard ? SETUP_CARD_HEIGHT : 0);
  const { scale, hasMessage } = LAYOUTS.find(({ minHeight }) => height >= minHeight);
  const { data: channels } = useListChannelsQuery();
  const hasChannel = channels?.items.some((channel) => channel.status === 'connected');
  const connectAction = {
    label: t(hasChannel ? 'empty.connectAnother' : 'empty.connect'),
    onPress: () => navigation.navigate('Channels'),
  };
  const previewAction = {
    label: t(hasChannel ? 'empty.tryBot' : 'empty.tryBotFirst'),
    // An untrained bot could answer nothing in a preview.
    onPress: () => navigation.navigate(needsTraining ? 'Setup' : 'TryBot'),
  };

  return (
    <EmptyPane
      onRefresh={onRefresh}
      illustration={scale > 0 && <ChannelsIllustration scale={scale} />}
      title={t(hasChannel ? 'empty.connectedTitle' : 'empty.title')}
      message={hasMessage && t('empty.message')}
      action={hasChannel ? previewAction : connectAction}
      secondaryAction={hasChannel ? connectAction : previewAction}
    />
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
  channel: { position: 'absolute' },
});

import { StyleSheet, View } from 'react-native';

import { channelColors, colors } from '../../theme';
import { GlobeIcon, StoreIcon } from '../icons';
import { InstagramIcon, MessengerIcon, TelegramIcon, TikTokIcon, WhatsAppIcon } from './brandIcons';

const GLYPHS_BY_KIND = {
  whatsapp: WhatsAppIcon,
  instagram: InstagramIcon,
  messenger: MessengerIcon,
  tiktok: TikTokIcon,
  telegram: TelegramIcon,
  website: GlobeIcon,
  marketplace: StoreIcon,
};

/** A channel kind's glyph on its brand colour. Decorative: name the channel in the row's label. */
export function ChannelIcon({ kind, size = 46, isRound = false, style }) {
  const Glyph = GLYPHS_BY_KIND[kind];
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * (isRound ? 0.5 : 0.3),
    backgroundColor: channelColors[kind],
  };

  return (
    <View aria-hidden style={[styles.tile, tileStyle, style]}>
      <Glyph size={Math.round(size * (isRound ? 0.66 : 0.54))} color={colors.white} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

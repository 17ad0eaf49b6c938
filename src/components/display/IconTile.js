import { StyleSheet, View } from 'react-native';

import { colors, tones } from '../../theme';

export function IconTile({ icon: Icon, tone = 'accent', size = 40 }) {
  const { foreground, background } = tones[tone];
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: tone === 'accent' ? colors.iconTile : background,
  };

  return (
    <View aria-hidden style={[styles.tile, tileStyle]}>
      <Icon size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

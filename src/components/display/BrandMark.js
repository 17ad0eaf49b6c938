import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, RadialGradient, Stop, Svg } from 'react-native-svg';

import { colors } from '../../theme';
import { ConciergeBellIcon } from '../icons';

const GLOW_SCALE = 2.8;

/** The Shopbell bell, or another `icon`, on a glowing tile. The glow takes no layout space. */
export function BrandMark({ icon: Icon = ConciergeBellIcon, size = 104 }) {
  const gradientId = useId();
  const glowSize = size * GLOW_SCALE;

  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
      <View style={[styles.glow, { width: glowSize, height: glowSize }]}>
        <Svg width={glowSize} height={glowSize}>
          <Defs>
            <RadialGradient id={gradientId}>
              <Stop offset="0" stopColor={colors.accent} stopOpacity={0.3} />
              <Stop offset="0.55" stopColor={colors.accent} stopOpacity={0.1} />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx="50%" cy="50%" r="50%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View style={[styles.centered, styles.tile, { borderRadius: size * 0.29 }]}>
        <Icon size={size * 0.52} color={colors.accent} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  glow: { position: 'absolute', pointerEvents: 'none' },
  tile: {
    width: '100%',
    height: '100%',
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentSurface,
  },
});

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, typography } from '../../../theme';

const DOT_DELAYS_MS = [0, 160, 320];

function Dot({ delayMs }) {
  const opacity = useSharedValue(0.3);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(1, { duration: 480 }), -1, true)));
  }, [delayMs, opacity]);

  return <Animated.View style={[styles.dot, animatedStyle]} />;
}

export function TypingIndicator() {
  const { t } = useTranslation('bot');

  return (
    <View accessible role="progressbar" aria-label={t('preview.typing')} style={styles.dots}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    height: typography.message.lineHeight,
  },
  dot: { width: 7, height: 7, borderRadius: radii.round, backgroundColor: colors.accent },
});

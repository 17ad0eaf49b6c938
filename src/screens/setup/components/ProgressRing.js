import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { Text } from '../../../components';
import { colors } from '../../../theme';

const SIZE = 44;
const STROKE_WIDTH = 4;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: '50%', cy: '50%', r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

export function ProgressRing({ doneCount, stepCount }) {
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle stroke={colors.accentBorder} {...CIRCLE_PROPS} />
          <Circle
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * doneCount) / stepCount, CIRCUMFERENCE]}
            {...CIRCLE_PROPS}
          />
        </Svg>
      </View>
      <Text variant="pill" allowFontScaling={false}>
        {doneCount}/{stepCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', width: SIZE, height: SIZE },
  // An SVG circle's stroke starts at its rightmost point.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

import { useEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';

import { Text, Touchable } from '../../../components';
import { playImpactHaptic } from '../../../services/device/haptics';
import { colors, COMPACT_FONT_SCALE_LIMIT, spacing, tones } from '../../../theme';

const BUTTON_WIDTH = 88;
const SWIPE_THRESHOLD = 10;

function ActionButtons({ actions, onClose }) {
  return (
    <View style={styles.buttons}>
      {actions.map(({ label, icon: Icon, tone, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={() => {
            onClose();
            onPress();
          }}
          style={[styles.button, { backgroundColor: tones[tone].background }]}
        >
          <Icon size={20} color={tones[tone].foreground} />
          <Text
            variant="pill"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={{ color: tones[tone].foreground }}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/** A component of its own, so that the props that SwipeRow injects do not reach a native view. */
function Layer({ style, children }) {
  return <View style={style}>{children}</View>;
}

/**
 * Reveals buttons when its row is swiped.
 *
 * @param {object} props
 * @param {boolean} props.isLastSwiped The row closes when this becomes false: another row was
 *   swiped, or the list recycled this one.
 */
export function SwipeActions({
  leftActions,
  rightActions,
  isLastSwiped,
  onSwipeStart,
  onScrollEnabledChange,
  children,
}) {
  const rowRef = useRef(null);
  const [isRevealed, setIsRevealed] = useState(false);
  const closeRow = () => rowRef.current.closeRow();

  useEffect(() => {
    if (isRevealed && !isLastSwiped) {
      rowRef.current.closeRow();
    }
  }, [isRevealed, isLastSwiped]);

  function handleSwipeStart() {
    setIsRevealed(true);
    onSwipeStart();
  }

  return (
    <SwipeRow
      ref={rowRef}
      leftOpenValue={leftActions.length * BUTTON_WIDTH}
      stopLeftSwipe={leftActions.length * BUTTON_WIDTH}
      rightOpenValue={-rightActions.length * BUTTON_WIDTH}
      stopRightSwipe={-rightActions.length * BUTTON_WIDTH}
      swipeToOpenPercent={30}
      swipeToClosePercent={30}
      directionalDistanceChangeThreshold={SWIPE_THRESHOLD}
      friction={12}
      tension={80}
      restDisplacementThreshold={1}
      restSpeedThreshold={1}
      closeOnRowPress={false}
      disableHiddenLayoutCalculation
      setScrollEnabled={onScrollEnabledChange}
      swipeGestureBegan={handleSwipeStart}
      onRowOpen={playImpactHaptic}
      onRowDidClose={() => setIsRevealed(false)}
    >
      <Layer style={styles.background}>
        {isRevealed && <ActionButtons actions={leftActions} onClose={closeRow} />}
        {isRevealed && <ActionButtons actions={rightActions} onClose={closeRow} />}
      </Layer>
      <Layer style={styles.foreground}>
        {children}
        {isRevealed && (
          <Pressable accessible={false} onPress={closeRow} style={StyleSheet.absoluteFill} />
        )}
      </Layer>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, flexDirection: 'row', justifyContent: 'space-between' },
  foreground: { backgroundColor: colors.page },
  buttons: { flexDirection: 'row' },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    width: BUTTON_WIDTH,
    paddingHorizontal: spacing.xs,
  },
});

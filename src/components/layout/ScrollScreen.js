import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '../../hooks/useRefreshControl';
import { sizes, spacing } from '../../theme';
import { Screen } from './Screen';

// Room below the focused field for its error text and for the footer or submit button.
const DEFAULT_KEYBOARD_OFFSET = 130;

/**
 * A <Screen> whose content scrolls and keeps the focused field above the keyboard.
 *
 * @param {{ onRefresh?: () => Promise<unknown> }} props `onRefresh` enables pull to refresh.
 */
export function ScrollScreen({
  onRefresh,
  keyboardOffset = DEFAULT_KEYBOARD_OFFSET,
  contentStyle,
  children,
  ...screenProps
}) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = screenProps.footer ? spacing.xxl : insets.bottom + sizes.scrollEndPadding;

  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={keyboardOffset}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
});

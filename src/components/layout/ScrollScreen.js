import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '../../hooks/useRefreshControl';
import { sizes, spacing } from '../../theme';
import { Screen } from './Screen';

// Room below the focused field for its error text.
const ERROR_TEXT_HEIGHT = 50;
// On a screen without a footer, room for the submit button that follows the field.
const MIN_FOOTER_HEIGHT = 80;

/**
 * A <Screen> whose content scrolls and keeps the focused field above the keyboard.
 *
 * @param {{ onRefresh?: () => Promise<unknown> }} props `onRefresh` enables pull to refresh.
 */
export function ScrollScreen({ onRefresh, contentStyle, children, ...screenProps }) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  // The footer rises with the keyboard, and grows with an error or large text.
  const [footerHeight, setFooterHeight] = useState(0);
  const keyboardOffset =
    Math.max(footerHeight - insets.bottom, MIN_FOOTER_HEIGHT) + ERROR_TEXT_HEIGHT;
  const paddingBottom = screenProps.footer ? spacing.xxl : insets.bottom + sizes.scrollEndPadding;

  return (
    <Screen
      onFooterLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      {...screenProps}
    >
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

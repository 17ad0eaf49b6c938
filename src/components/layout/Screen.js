import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOffline } from '../../hooks/useIsOffline';
import { colors, spacing } from '../../theme';
import { WifiOffIcon } from '../icons';
import { Banner } from '../states/Banner';

/**
 * The frame of every screen: top safe area, `header`, the Offline banner, the content, and a
 * `footer` bar that stays above the keyboard. Content without a footer handles the bottom inset.
 */
export function Screen({ header, footer, offlineMessage, onFooterLayout, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      {isOffline && (
        <Banner
          isFullWidth
          tone="warning"
          icon={WifiOffIcon}
          message={offlineMessage ?? t('offline')}
          style={styles.offlineBanner}
        />
      )}
      <View style={styles.content}>{children}</View>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            testID="screen-footer"
            onLayout={onFooterLayout}
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  offlineBanner: { marginBottom: spacing.sm },
  content: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.raisedOnBar,
    backgroundColor: colors.bar,
  },
});

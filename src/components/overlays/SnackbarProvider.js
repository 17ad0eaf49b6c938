import { createContext, useContext, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '../../api/errors';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { radii, spacing } from '../../theme';
import { Text } from '../display/Text';
import { useIsOverlayOpen } from './OverlayProvider';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;
// Clears the tab bar with its raised button, a footer bar and the chat composer.
const BOTTOM_OFFSET = 92;

const SnackbarContext = createContext(null);

/**
 * @returns {{
 *   showSnackbar: (message: string, options?: { onUndo?: () => void,
 *     action?: { label: string, onPress: () => void } }) => void,
 *   showError: (error: unknown, options?: { onRetry?: () => void }) => void,
 * }}
 */
export function useSnackbar() {
  return useContext(SnackbarContext);
}

/** At the bottom, a snackbar would cover the rows of an open sheet. */
function usePositionStyle() {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();

  return useIsOverlayOpen() ? { top: insets.top } : { bottom: keyboardHeight + BOTTOM_OFFSET };
}

export function SnackbarProvider({ children }) {
  const { t } = useTranslation();
  const positionStyle = usePositionStyle();
  const [snackbar, setSnackbar] = useState({ id: 0, isVisible: false });

  const contextValue = useMemo(() => {
    function showSnackbar(message, { onUndo, action } = {}) {
      const undoAction = onUndo && { label: t('actions.undo'), onPress: () => onUndo() };
      setSnackbar(({ id }) => ({
        id: id + 1,
        isVisible: true,
        message,
        action: action ?? undoAction,
      }));
    }

    function showError(error, { onRetry } = {}) {
      const action = onRetry && { label: t('actions.retry'), onPress: () => onRetry() };
      showSnackbar(getErrorMessage(error), { action });
    }

    return { showSnackbar, showError };
  }, [t]);

  useVoiceOverAnnouncement(snackbar.isVisible && snackbar.message);

  return (
    <SnackbarContext value={contextValue}>
      {children}
      <Portal>
        <Snackbar
          // A new key restarts the timer when one message replaces another.
          key={snackbar.id}
          visible={snackbar.isVisible}
          action={snackbar.action}
          duration={snackbar.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
          onDismiss={() =>
            // An action can show the next message before this one is dismissed.
            setSnackbar((current) =>
              current.id === snackbar.id ? { ...current, isVisible: false } : current,
            )
          }
          wrapperStyle={positionStyle}
          style={styles.snackbar}
        >
          <Text variant="preview">{snackbar.message}</Text>
        </Snackbar>
      </Portal>
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: spacing.gutter, borderRadius: radii.field },
});

import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { colors, radii, spacing } from '../../theme';
import { Button } from '../controls/Button';
import { Text } from '../display/Text';
import { useOverlay } from './OverlayProvider';

const ConfirmContext = createContext(null);

/**
 * @returns {(options: { title: string, message?: string, confirmLabel: string,
 *   cancelLabel?: string, isDestructive?: boolean }) => Promise<boolean>}
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}

export function ConfirmProvider({ children }) {
  const { t } = useTranslation();
  // The request is kept after closing, so that its text stays during the fade-out.
  const [request, setRequest] = useState({ isOpen: false });
  const resolveRequest = request.resolve;

  const requestConfirmation = useCallback((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ ...options, isOpen: true, resolve }));
  }, []);

  function closeDialog(isConfirmed) {
    setRequest({ ...request, isOpen: false });
    resolveRequest(isConfirmed);
  }

  useOverlay(request.isOpen, () => closeDialog(false));
  // A request that another one replaces counts as cancelled, so that its caller continues.
  useEffect(() => () => resolveRequest?.(false), [resolveRequest]);

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      <Portal>
        <Modal
          visible={request.isOpen}
          onDismiss={() => closeDialog(false)}
          overlayAccessibilityLabel={t('actions.dismiss')}
          contentContainerStyle={styles.dialog}
        >
          <ScrollView
            role="alertdialog"
            aria-label={request.title}
            testID="confirm-dialog"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="screenTitle">
              {request.title}
            </Text>
            {Boolean(request.message) && <Text color="textBody">{request.message}</Text>}
            <View style={styles.actions}>
              <Button
                isCompact
                variant="secondary"
                label={request.cancelLabel ?? t('actions.cancel')}
                onPress={() => closeDialog(false)}
                style={styles.action}
              />
              <Button
                isCompact
                variant={request.isDestructive ? 'dangerFilled' : 'primary'}
                label={request.confirmLabel}
                onPress={() => closeDialog(true)}
                style={styles.action}
              />
            </View>
          </ScrollView>
        </Modal>
      </Portal>
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  dialog: {
    maxHeight: '90%',
    marginHorizontal: spacing.xl,
    borderWidth: 1,
    borderRadius: radii.sheet,
    borderColor: colors.cardBorder,
    backgroundColor: colors.bar,
  },
  content: { gap: spacing.sm, padding: spacing.xxl },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.lg },
  action: { flexGrow: 1 },
});

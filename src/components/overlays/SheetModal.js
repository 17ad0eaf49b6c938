import { BottomSheetBackdrop, BottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '../../hooks/useBackHandler';
import { colors, radii, spacing } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { XIcon } from '../icons';
import { useOverlay } from './OverlayProvider';

function SheetBackdrop({ style, ...backdropProps }) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  );
}

function SheetBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  return <View style={styles.handle} />;
}

/** Keeps VoiceOver from reaching the screen behind the sheet. */
function ModalContainer({ children }) {
  return (
    <View aria-modal collapsable={false} style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

export function SheetHeader({ title, onClose }) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <IconButton
        variant="plain"
        icon={XIcon}
        iconSize={20}
        color="textSecondary"
        label={t('actions.close')}
        onPress={() => onClose()}
      />
    </View>
  );
}

/** A themed BottomSheetModal controlled by `isOpen`. A swipe, the backdrop and Back close it. */
export function SheetModal({ isOpen, onClose, ...modalProps }) {
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);

  useBackHandler(isOpen, onClose);
  useOverlay(isOpen, onClose);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) {
      return;
    }
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) {
      modalRef.current.present();
    } else {
      modalRef.current.dismiss();
    }
  }, [isOpen]);

  function handleDismiss() {
    // Still marked as presented only if a gesture, not the parent, closed the sheet.
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      // An accessible container would hide its rows from VoiceOver.
      accessible={false}
      topInset={insets.top + spacing.xxl}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      containerComponent={ModalContainer}
      backdropComponent={SheetBackdrop}
      // The library's own background and handle have English accessibility labels.
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      {...modalProps}
    />
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.bar,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.round,
    backgroundColor: colors.raisedOnTabBar,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
});

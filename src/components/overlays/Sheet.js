import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { SheetHeader, SheetModal } from './SheetModal';

/** A titled bottom sheet that is as tall as its content, and scrolls beyond the screen's height. */
export function Sheet({ isOpen, onClose, title, contentStyle, children }) {
  const insets = useSafeAreaInsets();

  return (
    <SheetModal isOpen={isOpen} onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View onAccessibilityEscape={onClose} style={{ paddingBottom: insets.bottom }}>
          <SheetHeader title={title} onClose={onClose} />
          <View style={[styles.content, contentStyle]}>{children}</View>
        </View>
      </BottomSheetScrollView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
});

import { BottomSheetView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components';
import { SheetHeader, SheetModal } from '../../components/overlays/SheetModal';
import { spacing } from '../../theme';

/** Holds an inline picker, whose value is reported only when Done is pressed. */
export function PickerSheet({ isOpen, title, value, onChange, onClose, renderPicker }) {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const [draftValue, setDraftValue] = useState(value);
  const [wasOpen, setWasOpen] = useState(isOpen);

  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    setDraftValue(value);
  }

  function confirmValue() {
    onClose();
    onChange(draftValue);
  }

  return (
    // A vertical drag must turn the picker's wheels instead of moving the sheet.
    <SheetModal isOpen={isOpen} onClose={onClose} enableContentPanningGesture={false}>
      <BottomSheetView onAccessibilityEscape={onClose}>
        <SheetHeader title={title} onClose={onClose} />
        <View style={[styles.content, { paddingBottom }]}>
          <View style={styles.picker}>{renderPicker(draftValue, setDraftValue)}</View>
          <Button label={t('actions.done')} disabled={!draftValue} onPress={confirmValue} />
        </View>
      </BottomSheetView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  picker: { alignItems: 'center' },
});

import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { spacing } from '../../theme';
import { SearchField } from '../form/SearchField';
import { SheetHeader, SheetModal } from './SheetModal';

const SNAP_POINTS = ['100%'];

export function FullHeightSheet({ isOpen, onClose, title, children }) {
  return (
    <SheetModal
      isOpen={isOpen}
      onClose={onClose}
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
    >
      <View onAccessibilityEscape={onClose} style={styles.content}>
        <SheetHeader title={title} onClose={onClose} />
        {children}
      </View>
    </SheetModal>
  );
}

/** A search field and a list that scrolls clear of the keyboard. Further props go to the list. */
export function SheetSearchList({ searchFieldProps, ...listProps }) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, useKeyboardHeight()) + spacing.lg;

  return (
    <>
      <SearchField style={styles.search} {...searchFieldProps} />
      <BottomSheetFlatList
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom }]}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  list: { paddingHorizontal: spacing.xl },
});

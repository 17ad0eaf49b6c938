import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { playSelectionHaptic } from '../../services/device/haptics';
import { colors, spacing } from '../../theme';
import { normalizeSearchText } from '../../utils/text';
import { SearchField } from '../form/SearchField';
import { CheckIcon, SearchXIcon } from '../icons';
import { Row } from '../layout/Row';
import { EmptyState } from '../states/EmptyState';
import { Sheet } from './Sheet';
import { SheetHeader, SheetModal } from './SheetModal';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;
const SEARCH_SNAP_POINTS = ['100%'];

/**
 * @typedef {object} SelectOption
 * @property {unknown} value
 * @property {string} label
 * @property {string} [description]
 * @property {import('react').ReactNode} [leading]
 */

function OptionRow({ option, isSelected, onSelect }) {
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      leading={option.leading}
      title={option.label}
      subtitle={option.description}
      trailing={isSelected ? <CheckIcon size={20} color={colors.accent} /> : null}
      onPress={() => onSelect(option)}
      style={styles.option}
    />
  );
}

/** Returns the options that match `searchText`, with the selected one first. */
function filterOptions(options, searchText, selectedValue) {
  const query = normalizeSearchText(searchText);
  const matches = options.filter(({ label, description }) =>
    normalizeSearchText(`${label} ${description ?? ''}`).includes(query),
  );
  return [
    ...matches.filter((option) => option.value === selectedValue),
    ...matches.filter((option) => option.value !== selectedValue),
  ];
}

function SearchableOptions({ options, value, renderOption }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(useKeyboardHeight(), insets.bottom) + spacing.lg;
  const [searchText, setSearchText] = useState('');
  // Fixed at opening, so that rows do not move while the sheet closes.
  const [initialValue] = useState(value);

  return (
    <>
      <SearchField value={searchText} onChangeText={setSearchText} style={styles.search} />
      <BottomSheetFlatList
        data={filterOptions(options, searchText, initialValue)}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom }]}
        ListEmptyComponent={
          <EmptyState
            icon={SearchXIcon}
            title={t('search.noResults')}
            message={t('search.noResultsHint')}
          />
        }
      />
    </>
  );
}

/**
 * A sheet for choosing one option. A long list gets a search field.
 *
 * @param {{ options: SelectOption[] }} props
 */
export function SelectSheet({ isOpen, onClose, title, options, value, onChange }) {
  function selectOption(option) {
    playSelectionHaptic();
    onClose();
    onChange(option.value);
  }

  const renderOption = (option) => (
    <OptionRow
      key={String(option.value)}
      option={option}
      isSelected={option.value === value}
      onSelect={selectOption}
    />
  );

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet isOpen={isOpen} onClose={onClose} title={title}>
        <View role="radiogroup">{options.map(renderOption)}</View>
      </Sheet>
    );
  }
  return (
    <SheetModal
      isOpen={isOpen}
      onClose={onClose}
      snapPoints={SEARCH_SNAP_POINTS}
      enableDynamicSizing={false}
    >
      <View onAccessibilityEscape={onClose} style={styles.searchable}>
        <SheetHeader title={title} onClose={onClose} />
        <SearchableOptions options={options} value={value} renderOption={renderOption} />
      </View>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  searchable: { flex: 1 },
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  list: { paddingHorizontal: spacing.xl },
  option: { minHeight: 50, paddingVertical: spacing.xs },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '../../services/device/haptics';
import { colors, spacing } from '../../theme';
import { normalizeSearchText } from '../../utils/text';
import { CheckIcon } from '../icons';
import { Row } from '../layout/Row';
import { NoMatches } from '../states/NoMatches';
import { FullHeightSheet, SheetSearchList } from './FullHeightSheet';
import { Sheet } from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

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
  const [searchText, setSearchText] = useState('');
  // Fixed at opening, so that rows do not move while the sheet closes.
  const [initialValue] = useState(value);

  return (
    <SheetSearchList
      searchFieldProps={{ value: searchText, onChangeText: setSearchText }}
      data={filterOptions(options, searchText, initialValue)}
      keyExtractor={(option) => String(option.value)}
      renderItem={({ item }) => renderOption(item)}
      ListEmptyComponent={<NoMatches />}
    />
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
    <FullHeightSheet isOpen={isOpen} onClose={onClose} title={title}>
      <SearchableOptions options={options} value={value} renderOption={renderOption} />
    </FullHeightSheet>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 50, paddingVertical: spacing.xs },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { SearchIcon, XIcon } from '../icons';
import { fieldStyles, themedInputProps } from './fieldStyles';

/** A search input with a Clear button. `label` is also its placeholder. */
export function SearchField({ label, value, onChangeText, style, ...inputProps }) {
  const { t } = useTranslation();
  const searchLabel = label ?? t('search.label');

  return (
    <View style={[fieldStyles.box, fieldStyles.boxWithButton, styles.box, style]}>
      <SearchIcon size={18} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={searchLabel}
        placeholder={searchLabel}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={fieldStyles.input}
        {...themedInputProps}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon={XIcon}
          iconSize={18}
          color="textSecondary"
          label={t('search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 46 },
});

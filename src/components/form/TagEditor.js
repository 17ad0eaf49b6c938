import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Chip, ChipGroup } from '../controls/Chip';
import { IconButton } from '../controls/IconButton';
import { PlusIcon, XIcon } from '../icons';
import { TextField } from './TextField';

/**
 * A field that adds to `tags`, above a removable chip for each. Further props go to <TextField>.
 *
 * @param {object} props
 * @param {string[]} props.tags
 * @param {() => void} props.onAdd Reads the typed text from the form.
 * @param {(tag: string) => void} props.onRemove
 */
export function TagEditor({ tags, onAdd, onRemove, ...textFieldProps }) {
  const { t } = useTranslation();

  return (
    <View style={styles.editor}>
      <TextField
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={onAdd}
        trailing={
          <IconButton
            variant="plain"
            icon={PlusIcon}
            color="accent"
            label={t('form.addTag')}
            onPress={onAdd}
          />
        }
        {...textFieldProps}
      />
      <ChipGroup>
        {tags.map((tag) => (
          <Chip
            key={tag}
            isSelected
            label={tag}
            aria-label={t('form.removeTag', { tag })}
            trailingIcon={XIcon}
            onPress={() => onRemove(tag)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm },
});

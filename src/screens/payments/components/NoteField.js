import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getFieldRules } from '../../../api/fieldRules';
import { TextField } from '../../../components';

/** An optional text of a few lines, limited as in the request body of `operationId`. */
export function NoteField({ operationId, name = 'note', ...textFieldProps }) {
  const { t } = useTranslation('payments');

  return (
    <TextField
      multiline
      name={name}
      rules={getFieldRules(operationId, name)}
      label={t('note.label')}
      placeholder={t('note.placeholder')}
      style={styles.input}
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 66 },
});

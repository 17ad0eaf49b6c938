import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../display/Text';
import { FieldError } from './FieldError';

/** Puts a `label` above a control, and its `errorMessage` or else its `hint` below. */
export function FormField({ label, hint, errorMessage, children }) {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {Boolean(errorMessage) && <FieldError message={errorMessage} />}
      {Boolean(hint) && !errorMessage && (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});

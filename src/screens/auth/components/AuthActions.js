import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormFooter } from '../../../components';
import { spacing } from '../../../theme';
import { GoogleButton } from './GoogleButton';

/** A credentials form's submit button, Google as its alternative, and `children` below them. */
export function AuthActions({ control, label, onSubmit, children }) {
  const { isSubmitting } = useFormState({ control });

  return (
    <View style={styles.actions}>
      <FormFooter hasGlow control={control} label={label} onSubmit={onSubmit} />
      <GoogleButton disabled={isSubmitting} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md },
});

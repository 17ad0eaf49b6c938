import { StyleSheet, View } from 'react-native';

import { Button, Text } from '../../../components';
import { spacing } from '../../../theme';

/** A question followed by a link, such as "New here? Create an account". */
export function PromptLink({ prompt, ...buttonProps }) {
  return (
    <View style={styles.row}>
      <Text variant="preview" color="textSecondary">
        {prompt}
      </Text>
      <Button variant="link" {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});

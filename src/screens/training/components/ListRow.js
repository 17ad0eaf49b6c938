import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../../../components';
import { ChevronRightIcon } from '../../../components/icons';
import { colors, spacing } from '../../../theme';

/** An entry, page or file: a one-line `title` and `preview`. */
export function ListRow({ leading, title, preview, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <Text variant="row" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          {preview}
        </Text>
      </View>
      <ChevronRightIcon size={18} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 1 },
});

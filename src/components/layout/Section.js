import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../display/Text';

/** A titled group of cards, with an optional `action` beside the title and `note` below. */
export function Section({ title, action, note, children, style }) {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.header}>
        <Text role="heading" variant="secondaryStrong" color="textSecondary" style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {children}
      {Boolean(note) && (
        <Text variant="secondary" color="textSecondary">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';

import { ChannelIcon, Text } from '../../../components';
import { spacing } from '../../../theme';

/** A channel's icon above an optional `title`, `children` and `message`, all centred. */
export function ChannelHero({ kind, title, message, children }) {
  return (
    <View style={styles.hero}>
      <ChannelIcon kind={kind} size={64} style={styles.icon} />
      {Boolean(title) && (
        <Text role="heading" variant="screenTitle" align="center" style={styles.text}>
          {title}
        </Text>
      )}
      {children}
      {Boolean(message) && (
        <Text color="textSecondary" align="center" style={styles.text}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  icon: { marginBottom: spacing.xs },
  text: { width: '100%', maxWidth: 306 },
});

import { StyleSheet, View } from 'react-native';

import { IconTile, Text, Touchable } from '../../../components';
import { spacing } from '../../../theme';
import { useBubblePalette } from './Bubble';

/** An icon with a title and a detail line. With `onPress` it is a button. */
export function FileSummary({ icon, tone, title, detail, ...containerProps }) {
  const palette = useBubblePalette();
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container style={styles.row} {...containerProps}>
      <IconTile icon={icon} tone={tone} size={44} />
      <View style={styles.texts}>
        <Text variant="row" color={palette.text} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary" color={palette.detail}>
          {detail}
        </Text>
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flexShrink: 1, gap: 2 },
});

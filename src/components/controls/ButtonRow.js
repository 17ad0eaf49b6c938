import { Children, cloneElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';

const MIN_BUTTON_WIDTH = 96;

/** Buttons of equal size, which stack when the text is large. */
export function ButtonRow({ children }) {
  const flexBasis = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={[styles.cell, { flexBasis }]}>
          {cloneElement(button, { style: [styles.button, button.props.style] })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1 },
  button: { flexGrow: 1 },
});

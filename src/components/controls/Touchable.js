import { Pressable, StyleSheet } from 'react-native';

import { opacities } from '../../theme';

/** The base of every tappable element: a button that dims while it is pressed. */
export function Touchable({ role = 'button', style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
});

import { StyleSheet } from 'react-native';

import { Hero, ScreenHeader, ScrollScreen } from '../../../components';
import { spacing } from '../../../theme';

/** The frame of the screens opened from Sign-in. Back scrolls, so that no bar clips the glow. */
export function AuthStepScreen({ icon, title, subtitle, children }) {
  return (
    <ScrollScreen contentStyle={styles.content}>
      <ScreenHeader style={styles.header} />
      <Hero icon={icon} title={title} subtitle={subtitle} />
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingHorizontal: spacing.xl },
  header: { marginHorizontal: -spacing.xl, marginBottom: -spacing.sm },
});

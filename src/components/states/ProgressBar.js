import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { radii } from '../../theme';

const BAR_HEIGHT = 5;

/** @param {{ label: string, progress?: number }} props `progress` is 0 to 1; omit it if unknown. */
export function ProgressBar({ label, progress, style }) {
  return (
    <View style={[styles.bar, style]}>
      <PaperProgressBar
        aria-label={label}
        progress={progress}
        indeterminate={progress === undefined}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, borderRadius: radii.round },
});

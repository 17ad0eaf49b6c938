import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatMoney } from '../../../utils/money';

export function AmountLine({ label, amount, currency, isTotal = false }) {
  const textProps = isTotal ? { variant: 'row' } : { color: 'textBody' };

  return (
    <View accessible style={styles.line}>
      <Text align="left" style={styles.label} {...textProps}>
        {label}
      </Text>
      <Text {...textProps}>{formatMoney(amount, currency)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  label: { flexGrow: 1, flexBasis: '40%' },
});

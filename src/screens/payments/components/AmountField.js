import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetLocaleOptionsQuery } from '../../../api/generated/endpoints';
import { SelectField, TextField } from '../../../components';
import { spacing } from '../../../theme';
import { validateAmount } from '../amounts';

/** A field for an amount of `currency`. Its value is the typed text: submit it with parseAmount. */
export function AmountField({ currency, ...textFieldProps }) {
  return (
    <TextField
      rules={{ validate: (text) => validateAmount(text, currency) }}
      inputMode="decimal"
      placeholder="0"
      returnKeyType="done"
      selectTextOnFocus
      {...textFieldProps}
    />
  );
}

/** The `price` and `currency` of a product or a service. Further props go to the price field. */
export function PriceFields({ control, ...amountFieldProps }) {
  const { t } = useTranslation('payments');
  const currency = useWatch({ control, name: 'currency' });
  const { data: localeOptions } = useGetLocaleOptionsQuery(undefined, { refetchOnFocus: false });
  const options = (localeOptions?.currencies ?? [{ value: currency }]).map(({ value, label }) => ({
    value,
    label: value,
    description: label,
  }));

  return (
    <View style={styles.row}>
      <View style={styles.price}>
        <AmountField
          control={control}
          name="price"
          currency={currency}
          label={t('amount.price')}
          {...amountFieldProps}
        />
      </View>
      <View style={styles.currency}>
        <SelectField
          control={control}
          name="currency"
          label={t('amount.currency')}
          options={options}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  price: { flex: 3 },
  currency: { flex: 2 },
});

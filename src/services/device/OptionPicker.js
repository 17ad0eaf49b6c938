import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet } from 'react-native';

import { SelectSheet } from '../../components';
import { colors } from '../../theme';
import { PickerSheet } from './PickerSheet';

// The native picker accepts only strings and numbers, while an option's value can be null.
const getOptionKey = (option) => String(option.value);

function WheelSheet({ options, value, onChange, ...sheetProps }) {
  const selectedOption = options.find((option) => option.value === value) ?? options[0];

  return (
    <PickerSheet
      {...sheetProps}
      value={getOptionKey(selectedOption)}
      onChange={(key) => onChange(options.find((option) => getOptionKey(option) === key).value)}
      renderPicker={(selectedKey, selectKey) => (
        <Picker
          accessibilityLabel={sheetProps.title}
          selectedValue={selectedKey}
          onValueChange={(key) => selectKey(key)}
          itemStyle={styles.item}
          style={styles.wheel}
        >
          {options.map((option) => (
            <Picker.Item key={option.label} value={getOptionKey(option)} label={option.label} />
          ))}
        </Picker>
      )}
    />
  );
}

/**
 * Picks a step on a scale, such as a duration, as the platform does: with a wheel on iOS, and with a
 * list elsewhere. It takes the props of <SelectSheet>.
 */
export const OptionPicker = Platform.OS === 'ios' ? WheelSheet : SelectSheet;

const styles = StyleSheet.create({
  wheel: { alignSelf: 'stretch' },
  item: { color: colors.textPrimary },
});

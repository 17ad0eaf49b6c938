import { TextInput } from 'react-native';

/** While it is open, entering text in the field labelled `title` picks that value. */
export function FakeDateTimePicker({ isOpen, title, value, onChange, onClose }) {
  function pickValue(pickedValue) {
    onClose();
    onChange(pickedValue);
  }

  return isOpen ? <TextInput aria-label={title} value={value} onChangeText={pickValue} /> : null;
}

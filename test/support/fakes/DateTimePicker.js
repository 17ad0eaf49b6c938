import { fireEventAsync, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

export function FakeDateTimePicker({ isOpen, title, value, onChange, onClose }) {
  function pickValue(pickedValue) {
    onClose();
    onChange(pickedValue);
  }

  return isOpen ? <TextInput aria-label={title} value={value} onChangeText={pickValue} /> : null;
}

/** Picks `value` in the open picker titled `title`. */
export async function pickDateTime(title, value) {
  await fireEventAsync.changeText(await screen.findByLabelText(title), value);
}

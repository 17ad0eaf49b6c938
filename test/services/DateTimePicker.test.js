import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from '../../src/services/device/DateTimePicker';
import { pressButton, renderComponent } from '../support';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

function getNativeProps() {
  return (Platform.OS === 'android' ? DateTimePickerAndroid.open : NativePicker).mock.lastCall[0];
}

async function pickTimestamp(user, timestamp) {
  await act(async () => getNativeProps().onValueChange({}, new Date(timestamp)));
  if (Platform.OS === 'ios') {
    await pressButton(user, 'Done');
  }
}

function renderPicker(props) {
  return renderComponent(<DateTimePicker isOpen title="Opens" onClose={jest.fn()} {...props} />);
}

test('the native picker receives the value in UTC', async () => {
  await renderPicker({ mode: 'time', value: '02:30' });

  const { timeZoneName, value } = getNativeProps();
  expect([timeZoneName, value.getUTCHours(), value.getUTCMinutes()]).toEqual(['UTC', 2, 30]);
});

test.each([
  ['time', '09:00', '23:45'],
  ['date', '2027-01-08', '2027-03-14'],
])('a picked %s is reported without a time zone', async (mode, value, expected) => {
  const onChange = jest.fn();
  const { user } = await renderPicker({ mode, value, onChange });

  await pickTimestamp(user, '2027-03-14T23:45:00Z');

  expect(onChange.mock.calls).toEqual([[expected]]);
});

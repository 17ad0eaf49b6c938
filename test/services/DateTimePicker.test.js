import { act, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import { DateTimePicker } from '../../src/services/device/DateTimePicker';
import { pressButton, renderComponent } from '../support';

let androidDialog;

function openAndroidDialog(options) {
  return new Promise((resolve, reject) => {
    androidDialog = { options, resolve, reject };
  });
}

for (const name of [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
]) {
  Object.defineProperty(NativeModules, name, { value: { open: openAndroidDialog } });
}

const getIosWheels = () => screen.UNSAFE_getByType('RNDateTimePicker');

const nativePicker = Platform.select({
  android: {
    getProps: () => ({ ...androidDialog.options, date: androidDialog.options.value }),
    pickTimestamp: (_user, mode, timestamp) =>
      act(async () => androidDialog.resolve({ action: `${mode}SetAction`, timestamp })),
    dismiss: () => act(async () => androidDialog.resolve({ action: 'dismissedAction' })),
  },
  ios: {
    getProps: () => getIosWheels().props,
    async pickTimestamp(user, _mode, timestamp) {
      fireEvent(getIosWheels(), 'change', { nativeEvent: { timestamp } });
      await pressButton(user, 'Done');
    },
    dismiss: (user) => pressButton(user, 'Close'),
  },
});

async function renderPicker(mode, value) {
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  const { user } = await renderComponent(
    <DateTimePicker isOpen title="Opens" mode={mode} value={value} {...callbacks} />,
  );
  return { user, ...callbacks };
}

test('the native picker receives the value in UTC', async () => {
  await renderPicker('time', '02:30');

  const { timeZoneName, date } = nativePicker.getProps();

  expect(timeZoneName).toBe('UTC');
  expect(new Date(date).toISOString()).toContain('T02:30');
});

test.each([
  ['time', '09:00', '23:45'],
  ['date', '2027-01-08', '2027-03-14'],
])('a picked %s is reported without a time zone', async (mode, value, expected) => {
  const { user, onChange } = await renderPicker(mode, value);

  await nativePicker.pickTimestamp(user, mode, Date.parse('2027-03-14T23:45:00Z'));

  expect(onChange.mock.calls).toEqual([[expected]]);
});

test('a dismissal closes the picker without a value', async () => {
  const { user, onChange, onClose } = await renderPicker('time', '09:00');

  await nativePicker.dismiss(user);

  expect(onClose).toHaveBeenCalled();
  expect(onChange).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('a dialog that fails to open is reported as closed', async () => {
    const { onClose } = await renderPicker('date', '2027-01-08');

    await act(async () => androidDialog.reject(new Error('E_NO_ACTIVITY')));

    expect(onClose).toHaveBeenCalledTimes(1);
  });
}

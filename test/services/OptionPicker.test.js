import { OptionPicker } from '../../src/services/device/OptionPicker';
import { advanceTime, pickOption, renderComponent } from '../support';

const OPTIONS = [
  { label: 'Never', value: null },
  { label: '30 minutes', value: 30 },
  { label: '1 hour', value: 60 },
];

test.each([
  ['1 hour', 60],
  ['Never', null],
])('picking "%s" reports the value %p', async (label, expectedValue) => {
  const onChange = jest.fn();
  const { user } = await renderComponent(
    <OptionPicker
      isOpen
      title="Delay"
      options={OPTIONS}
      value={30}
      onChange={onChange}
      onClose={() => {}}
    />,
  );

  await pickOption(user, 'Delay', label);
  await advanceTime(500);

  expect(onChange.mock.calls).toEqual([[expectedValue]]);
});

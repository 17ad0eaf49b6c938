import { useState } from 'react';
import { useController } from 'react-hook-form';

import { Row } from '../../../components';
import { OptionPicker } from '../../../services/device/OptionPicker';
import { formatMinutes } from '../../../utils/durations';

/**
 * A row that edits a form field in minutes.
 *
 * @param {object} props
 * @param {number[]} props.presetMinutes
 * @param {{ value: unknown, label: string }} [props.offOption] The choice that is not a duration.
 */
export function DurationRow({ control, name, title, presetMinutes, offOption }) {
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { value, onChange },
  } = useController({ control, name });
  const options = presetMinutes
    .map((minutes) => ({ value: minutes, label: formatMinutes(minutes) }))
    .concat(offOption ?? []);
  const valueText = options.find((option) => option.value === value)?.label ?? formatMinutes(value);

  return (
    <>
      <Row title={title} value={valueText} onPress={() => setIsOpen(true)} />
      <OptionPicker
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

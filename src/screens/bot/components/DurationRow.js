import { useState } from 'react';
import { useController } from 'react-hook-form';

import { Row } from '../../../components';
import { OptionPicker } from '../../../services/device/OptionPicker';
import { formatMinutes } from '../../../utils/durations';

/**
 * A row that edits a number of minutes.
 *
 * @param {object} props
 * @param {(number | { value: unknown, label: string })[]} props.choices Minutes, or an option that
 *   has a label of its own.
 * @param {string} [props.valueText] Replaces the label of `value`.
 */
export function DurationRow({ title, subtitle, choices, value, valueText, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const options = choices.map((choice) =>
    typeof choice === 'number' ? { value: choice, label: formatMinutes(choice) } : choice,
  );
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <Row
        title={title}
        subtitle={subtitle}
        value={valueText ?? selectedOption?.label ?? formatMinutes(value)}
        onPress={() => setIsOpen(true)}
      />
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

/** A <DurationRow> for the form field `name`. */
export function DurationField({ control, name, ...rowProps }) {
  const {
    field: { value, onChange },
  } = useController({ control, name });

  return <DurationRow value={value} onChange={onChange} {...rowProps} />;
}

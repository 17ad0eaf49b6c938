import { useTranslation } from 'react-i18next';

import { PasswordField, SelectField, TextField } from '../../../components';

const INPUT_PROPS_BY_FIELD_NAME = {
  sellerId: { inputMode: 'numeric' },
  marketplaceName: { autoCapitalize: 'words' },
  endpointUrl: { inputMode: 'url' },
};

/** The input for one of a provider's `connectionFields`. Next moves the focus to `nextField`. */
export function ConnectionField({ form, field, nextField, onSubmit }) {
  const { t } = useTranslation('channels');
  const invalidMessage = t(`fields.${field.name}.invalid`);
  const fieldProps = {
    control: form.control,
    name: `fields.${field.name}`,
    label: t(`fields.${field.name}.label`),
    hint: t(`fields.${field.name}.hint`),
  };

  if (field.options.length > 0) {
    const options = field.options.map((value) => ({
      value,
      label: t(`fieldOptions.${field.name}.${value}`),
    }));
    return <SelectField {...fieldProps} options={options} rules={{ required: invalidMessage }} />;
  }

  const Field = field.isSecret ? PasswordField : TextField;
  const pattern = new RegExp(`^(?:${field.pattern})$`);

  return (
    <Field
      {...fieldProps}
      rules={{ validate: (value) => pattern.test(value.trim()) || invalidMessage }}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType={nextField ? 'next' : 'done'}
      onSubmitEditing={nextField ? () => form.setFocus(`fields.${nextField.name}`) : onSubmit}
      {...INPUT_PROPS_BY_FIELD_NAME[field.name]}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { getFieldRules } from '../../../api/fieldRules';
import { TextField } from '../../../components';
import { MailIcon } from '../../../components/icons';

// Catches typing mistakes early. The server validates the address in full.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function EmailField({ operationId, ...textFieldProps }) {
  const { t } = useTranslation('auth');

  return (
    <TextField
      name="email"
      rules={getFieldRules(operationId, 'email', {
        required: t('email.required'),
        validate: { format: (value) => EMAIL_PATTERN.test(value.trim()) || t('email.invalid') },
      })}
      label={t('email.label')}
      placeholder={t('email.placeholder')}
      icon={MailIcon}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a saved password with the field of this type.
      textContentType="username"
      {...textFieldProps}
    />
  );
}

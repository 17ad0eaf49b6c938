import { useTranslation } from 'react-i18next';

import { getFieldConstraints, getFieldRules } from '../../../api/fieldRules';
import { PasswordField } from '../../../components';

export function NewPasswordField({ operationId, name = 'password', ...passwordFieldProps }) {
  const { t } = useTranslation('auth');
  const { minLength } = getFieldConstraints(operationId, name);

  return (
    <PasswordField
      name={name}
      rules={getFieldRules(operationId, name, { required: t('newPassword.required') })}
      placeholder={t('newPassword.placeholder')}
      hint={t('newPassword.hint', { minLength })}
      autoComplete="new-password"
      returnKeyType="go"
      {...passwordFieldProps}
    />
  );
}

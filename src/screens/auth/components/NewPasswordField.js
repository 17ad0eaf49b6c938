import { useTranslation } from 'react-i18next';

import { getFieldConstraints, getFieldRules } from '../../../api/fieldRules';
import { PasswordField } from '../../../components';

export function NewPasswordField({ operationId, ...passwordFieldProps }) {
  const { t } = useTranslation('auth');
  const { minLength } = getFieldConstraints(operationId, 'password');

  return (
    <PasswordField
      name="password"
      rules={getFieldRules(operationId, 'password', { required: t('newPassword.required') })}
      placeholder={t('newPassword.placeholder')}
      hint={t('newPassword.hint', { minLength })}
      autoComplete="new-password"
      returnKeyType="go"
      {...passwordFieldProps}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { getFieldRules } from '../../../api/fieldRules';
import { PasswordField } from '../../../components';

export function CurrentPasswordField({ operationId, name, ...passwordFieldProps }) {
  const { t } = useTranslation('account');

  return (
    <PasswordField
      name={name}
      rules={getFieldRules(operationId, name, { required: t('password.currentRequired') })}
      label={t('password.current')}
      placeholder={t('password.currentPlaceholder')}
      hint={t('password.currentHint')}
      autoComplete="current-password"
      {...passwordFieldProps}
    />
  );
}

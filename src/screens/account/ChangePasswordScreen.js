import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useChangePasswordMutation } from '../../api/generated/endpoints';
import { Banner, EditorScreen } from '../../components';
import { useSaveAndClose } from '../../hooks';
import { NewPasswordField } from '../auth/components/NewPasswordField';
import { CurrentPasswordField } from './components/CurrentPasswordField';

export function ChangePasswordScreen() {
  const { t } = useTranslation('account');
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const { submitForm } = useSaveAndClose(
    form,
    (body) => changePassword({ body }),
    t('password.changed'),
  );

  return (
    <EditorScreen
      title={t('password.title')}
      form={form}
      label={t('password.submit')}
      onSubmit={submitForm}
    >
      <CurrentPasswordField
        control={form.control}
        operationId="changePassword"
        name="currentPassword"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        control={form.control}
        operationId="changePassword"
        name="newPassword"
        label={t('password.new')}
        onSubmitEditing={submitForm}
      />
      <Banner tone="neutral" message={t('password.otherDevices')} />
    </EditorScreen>
  );
}

import { useTranslation } from 'react-i18next';

import { useRegisterUserMutation } from '../../api/generated/endpoints';
import { AuthActions } from './components/AuthActions';
import { AuthStepScreen } from './components/AuthStepScreen';
import { EmailField } from './components/EmailField';
import { NewPasswordField } from './components/NewPasswordField';
import { PromptLink } from './components/PromptLink';
import { useCredentialsForm } from './hooks/useCredentialsForm';

export function RegisterScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const [registerUser] = useRegisterUserMutation();
  const { form, submitForm } = useCredentialsForm(registerUser, route.params.email);

  return (
    <AuthStepScreen title={t('register.title')} subtitle={t('register.subtitle')}>
      <EmailField
        control={form.control}
        operationId="registerUser"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        operationId="registerUser"
        label={t('password.label')}
        onSubmitEditing={submitForm}
      />
      <AuthActions control={form.control} label={t('register.submit')} onSubmit={submitForm}>
        <PromptLink
          prompt={t('register.signInPrompt')}
          label={t('signIn.submit')}
          onPress={() => navigation.goBack()}
        />
      </AuthActions>
    </AuthStepScreen>
  );
}

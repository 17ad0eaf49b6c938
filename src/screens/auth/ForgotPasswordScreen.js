import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRequestResetCodeMutation } from '../../api/generated/endpoints';
import { FormFooter } from '../../components';
import { KeyRoundIcon } from '../../components/icons';
import { useFormSubmit } from '../../hooks';
import { AuthStepScreen } from './components/AuthStepScreen';
import { EmailField } from './components/EmailField';

export function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const [requestResetCode] = useRequestResetCodeMutation();
  const form = useForm({ defaultValues: { email: route.params.email } });

  const submitForm = useFormSubmit(form, async (values) => {
    const email = values.email.trim();
    await requestResetCode({ body: { email } }).unwrap();
    navigation.navigate('ResetPassword', { email });
  });

  return (
    <AuthStepScreen
      icon={KeyRoundIcon}
      title={t('forgotPassword.title')}
      subtitle={t('forgotPassword.subtitle')}
    >
      <EmailField
        control={form.control}
        operationId="requestResetCode"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <FormFooter
        hasGlow
        control={form.control}
        label={t('forgotPassword.submit')}
        onSubmit={submitForm}
      />
    </AuthStepScreen>
  );
}

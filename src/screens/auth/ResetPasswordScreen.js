import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { getFieldConstraints } from '../../api/fieldRules';
import {
  useRequestResetCodeMutation,
  useResetPasswordMutation,
} from '../../api/generated/endpoints';
import { FormFooter, TextField, useSnackbar } from '../../components';
import { HashIcon, MailCheckIcon } from '../../components/icons';
import { useFormSubmit } from '../../hooks';
import { sessionStarted } from '../../redux/sessionSlice';
import { AuthStepScreen } from './components/AuthStepScreen';
import { NewPasswordField } from './components/NewPasswordField';
import { PromptLink } from './components/PromptLink';

const CODE_LENGTH = getFieldConstraints('resetPassword', 'code').maxLength;

/** A code copied from an email often brings a space or a full stop with it. */
function extractDigits(text) {
  return text.replace(/\D/g, '');
}

export function ResetPasswordScreen({ route }) {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const { showError, showSnackbar } = useSnackbar();
  const [resetPassword] = useResetPasswordMutation();
  const [requestResetCode, { isLoading: isResending }] = useRequestResetCodeMutation();
  const form = useForm({ defaultValues: { code: '', password: '' } });

  const submitForm = useFormSubmit(form, async ({ code, password }) => {
    const body = { email, code: extractDigits(code), password };
    dispatch(sessionStarted(await resetPassword({ body }).unwrap()));
    showSnackbar(t('resetPassword.saved'));
  });

  async function resendCode() {
    const { error } = await requestResetCode({ body: { email } });
    if (error) {
      showError(error);
    } else {
      form.resetField('code');
      showSnackbar(t('resetPassword.resent'));
    }
  }

  return (
    <AuthStepScreen
      icon={MailCheckIcon}
      title={t('resetPassword.title')}
      subtitle={t('resetPassword.subtitle', { email })}
    >
      <TextField
        control={form.control}
        name="code"
        rules={{
          validate: (code) =>
            extractDigits(code).length === CODE_LENGTH ||
            t('resetPassword.codeInvalid', { length: CODE_LENGTH }),
        }}
        label={t('resetPassword.codeLabel')}
        placeholder={t('resetPassword.codePlaceholder', { length: CODE_LENGTH })}
        icon={HashIcon}
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        operationId="resetPassword"
        label={t('newPassword.label')}
        onSubmitEditing={submitForm}
      />
      <FormFooter
        hasGlow
        control={form.control}
        label={t('resetPassword.submit')}
        onSubmit={submitForm}
      />
      <PromptLink
        prompt={t('resetPassword.resendPrompt')}
        label={t('resetPassword.resend')}
        isLoading={isResending}
        onPress={resendCode}
      />
    </AuthStepScreen>
  );
}

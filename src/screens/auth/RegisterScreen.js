import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useRegisterUserMutation } from '../../api/generated/endpoints';
import { FormFooter } from '../../components';
import { useFormSubmit } from '../../hooks';
import { sessionStarted } from '../../redux/sessionSlice';
import { spacing } from '../../theme';
import { AuthStepScreen } from './components/AuthStepScreen';
import { EmailField } from './components/EmailField';
import { GoogleButton } from './components/GoogleButton';
import { NewPasswordField } from './components/NewPasswordField';
import { PromptLink } from './components/PromptLink';

export function RegisterScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const [registerUser] = useRegisterUserMutation();
  const form = useForm({ defaultValues: { email: route.params.email, password: '' } });
  const { isSubmitting } = form.formState;

  const submitForm = useFormSubmit(form, async ({ email, password }) => {
    const session = await registerUser({ body: { email: email.trim(), password } }).unwrap();
    dispatch(sessionStarted(session));
  });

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
      <View style={styles.actions}>
        <FormFooter
          hasGlow
          control={form.control}
          label={t('register.submit')}
          onSubmit={submitForm}
        />
        <GoogleButton disabled={isSubmitting} />
        <PromptLink
          prompt={t('register.signInPrompt')}
          label={t('signIn.submit')}
          onPress={() => navigation.goBack()}
        />
      </View>
    </AuthStepScreen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md },
});

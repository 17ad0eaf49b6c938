import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { getFieldRules } from '../../api/fieldRules';
import { useLogInWithPasswordMutation } from '../../api/generated/endpoints';
import { Banner, Button, FormFooter, Hero, PasswordField, ScrollScreen } from '../../components';
import { useFormSubmit } from '../../hooks';
import { selectSession, sessionStarted } from '../../redux/sessionSlice';
import { spacing } from '../../theme';
import { EmailField } from './components/EmailField';
import { GoogleButton } from './components/GoogleButton';
import { PromptLink } from './components/PromptLink';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const { hasExpired } = useSelector(selectSession);
  const [logInWithPassword] = useLogInWithPasswordMutation();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const { isSubmitting, isSubmitted } = form.formState;

  const submitForm = useFormSubmit(form, async ({ email, password }) => {
    const session = await logInWithPassword({ body: { email: email.trim(), password } }).unwrap();
    dispatch(sessionStarted(session));
  });

  function openWithEmail(routeName) {
    navigation.navigate(routeName, { email: form.getValues('email') });
  }

  return (
    <ScrollScreen contentStyle={styles.content}>
      <Hero isLarge title={t('common:appName')} subtitle={t('signIn.tagline')} />
      {hasExpired && !isSubmitted && <Banner message={t('signIn.sessionExpired')} />}
      <EmailField
        control={form.control}
        operationId="logInWithPassword"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <View>
        <PasswordField
          control={form.control}
          name="password"
          rules={getFieldRules('logInWithPassword', 'password', {
            required: t('password.required'),
          })}
          label={t('password.label')}
          placeholder={t('password.placeholder')}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <Button
          variant="link"
          label={t('signIn.forgotPassword')}
          onPress={() => openWithEmail('ForgotPassword')}
          style={styles.forgotPassword}
        />
        <View style={styles.actions}>
          <FormFooter
            hasGlow
            control={form.control}
            label={t('signIn.submit')}
            onSubmit={submitForm}
          />
          <GoogleButton disabled={isSubmitting} />
          <PromptLink
            prompt={t('signIn.registerPrompt')}
            label={t('signIn.register')}
            onPress={() => openWithEmail('Register')}
          />
        </View>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xxl, paddingHorizontal: spacing.xl },
  forgotPassword: { alignSelf: 'flex-end' },
  actions: { gap: spacing.md },
});

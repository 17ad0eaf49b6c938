import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { getFieldRules } from '../../api/fieldRules';
import { useLogInWithPasswordMutation } from '../../api/generated/endpoints';
import { Banner, Button, Hero, PasswordField, ScrollScreen } from '../../components';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { selectSession } from '../../redux/sessionSlice';
import { spacing } from '../../theme';
import { AuthActions } from './components/AuthActions';
import { EmailField } from './components/EmailField';
import { PromptLink } from './components/PromptLink';
import { useCredentialsForm } from './hooks/useCredentialsForm';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { hasExpired } = useSelector(selectSession);
  const [logInWithPassword] = useLogInWithPasswordMutation();
  const { form, submitForm } = useCredentialsForm(logInWithPassword);
  const { isSubmitted } = form.formState;
  // On a short screen, the tagline would push the link to Register out of view.
  const tagline = useIsShortWindow() ? undefined : t('signIn.tagline');

  function openWithEmail(routeName) {
    navigation.navigate(routeName, { email: form.getValues('email') });
  }

  return (
    <ScrollScreen contentStyle={styles.content}>
      <Hero isLarge title={t('common:appName')} subtitle={tagline} />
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
        <AuthActions control={form.control} label={t('signIn.submit')} onSubmit={submitForm}>
          <PromptLink
            prompt={t('signIn.registerPrompt')}
            label={t('signIn.register')}
            onPress={() => openWithEmail('Register')}
          />
        </AuthActions>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md, paddingHorizontal: spacing.xl },
  forgotPassword: { alignSelf: 'flex-end' },
});

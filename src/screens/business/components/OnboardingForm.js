import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { useUpdateBusinessMutation } from '../../../api/generated/endpoints';
import { Button, FormFooter, Hero, ScrollScreen, useSnackbar } from '../../../components';
import { StoreIcon } from '../../../components/icons';
import { useFormSubmit } from '../../../hooks';
import { onboardingCompleted } from '../../../redux/sessionSlice';
import { getDeviceDefaults } from '../deviceDefaults';
import { BusinessFields } from './BusinessFields';

export function OnboardingForm({ business, localeOptions }) {
  const { t } = useTranslation('business');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showError } = useSnackbar();
  const [updateBusiness, { isLoading: isSaving }] = useUpdateBusinessMutation();
  const form = useForm({
    defaultValues: { name: business.name, ...getDeviceDefaults(business, localeOptions) },
  });
  const { isSubmitting } = form.formState;
  const isSkipping = isSaving && !isSubmitting;

  async function completeOnboarding(values, routes) {
    const body = { ...values, name: values.name.trim() || undefined, onboardingCompleted: true };
    await updateBusiness({ body }).unwrap();
    navigation.reset({ routes });
    dispatch(onboardingCompleted());
  }

  const submitForm = useFormSubmit(form, (values) =>
    completeOnboarding(values, [
      { name: 'Tabs' },
      { name: 'Channels', params: { isOnboarding: true } },
    ]),
  );

  function skipOnboarding() {
    // The phone's defaults are still saved: they suit the owner better than the server's.
    completeOnboarding(form.getValues(), [{ name: 'Tabs' }]).catch(showError);
  }

  return (
    <ScrollScreen
      footer={
        <FormFooter
          control={form.control}
          label={t('onboarding.submit')}
          disabled={isSkipping}
          onSubmit={submitForm}
        />
      }
    >
      <Button
        variant="link"
        label={t('onboarding.skip')}
        isLoading={isSkipping}
        disabled={isSubmitting}
        onPress={skipOnboarding}
        style={styles.skip}
      />
      <Hero icon={StoreIcon} title={t('onboarding.title')} subtitle={t('onboarding.subtitle')} />
      <BusinessFields control={form.control} localeOptions={localeOptions} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  skip: { alignSelf: 'flex-end' },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandMark, ErrorState, Screen, ScrollScreen, Spinner } from '../../components';
import { useBusinessWithOptions, useSignOut } from '../../hooks';
import { OnboardingForm } from './components/OnboardingForm';

/** Follows every sign-in. For a business that is already set up, it closes once that is loaded. */
export function OnboardingScreen() {
  const { t } = useTranslation('account');
  const { business, localeOptions, isLoaded, error, refetch } = useBusinessWithOptions();
  const { signOut, isSigningOut } = useSignOut();

  if (error) {
    const signOutAction = {
      label: t('signOut.label'),
      isLoading: isSigningOut,
      onPress: signOut,
    };
    return (
      <ScrollScreen>
        <ErrorState error={error} onRetry={refetch} secondaryAction={signOutAction} />
      </ScrollScreen>
    );
  }
  if (!isLoaded || business.onboardingCompleted) {
    return (
      <Screen>
        <View style={styles.loading}>
          <BrandMark />
          <Spinner />
        </View>
      </Screen>
    );
  }
  return <OnboardingForm business={business} localeOptions={localeOptions} />;
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 48 },
});

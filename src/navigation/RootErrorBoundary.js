import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../components';
import { CircleAlertIcon, RefreshCwIcon } from '../components/icons';
import { colors } from '../theme';
import { ErrorBoundary } from './ErrorBoundary';

/** Is rendered outside <AppProviders>, so it can use no context. */
function RestartPrompt() {
  const { t } = useTranslation();

  // After an exception at launch, the splash screen would cover the prompt.
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState
        icon={CircleAlertIcon}
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), icon: RefreshCwIcon, onPress: () => reloadAppAsync() }}
      />
    </ScrollView>
  );
}

/** Catches a rendering exception outside the screens. Uncaught, it would close a release build. */
export function RootErrorBoundary({ children }) {
  return <ErrorBoundary Fallback={RestartPrompt}>{children}</ErrorBoundary>;
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1 },
});

import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';

import { AppProviders } from './AppProviders';
import { linking } from './navigation/linking';
import { RootErrorBoundary } from './navigation/RootErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { restoreSession } from './redux/sessionEffects';
import { createStore } from './redux/store';
import { refreshConnectivityOnForeground } from './services/device/network';
import { retryPendingSignOuts } from './services/offline/pendingSignOuts';

// The splash screen stays until the stored session has decided which screen comes first.
SplashScreen.preventAutoHideAsync();

/** @param {{ services: import('./services/ServicesContext').Services }} props */
export function App({ services }) {
  const [store] = useState(() => createStore(services));

  useEffect(() => {
    store.dispatch(restoreSession());
    return retryPendingSignOuts(store.dispatch);
  }, [store]);
  useEffect(() => refreshConnectivityOnForeground(), []);

  return (
    <RootErrorBoundary>
      <AppProviders services={services} store={store} linking={linking} onReady={SplashScreen.hide}>
        <StatusBar style="light" />
        <RootNavigator />
      </AppProviders>
    </RootErrorBoundary>
  );
}

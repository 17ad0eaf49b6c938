import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { subscribeToRefetchTriggers } from './api/refetchTriggers';
import { ConfirmProvider } from './components/overlays/ConfirmProvider';
import { OverlayBackground, OverlayProvider } from './components/overlays/OverlayProvider';
import { SnackbarProvider } from './components/overlays/SnackbarProvider';
import { useLocaleSync } from './hooks/useLocaleSync';
import { ServicesContext } from './services/ServicesContext';
import { colors, navigationTheme, paperTheme } from './theme';

function OverlayLayers({ children }) {
  return (
    <ConfirmProvider>
      <BottomSheetModalProvider>
        <OverlayBackground>{children}</OverlayBackground>
      </BottomSheetModalProvider>
    </ConfirmProvider>
  );
}

/** Every context that a screen can use. Further props go to the NavigationContainer. */
export function AppProviders({ services, store, children, ...navigationProps }) {
  useLocaleSync(store.dispatch);
  useEffect(() => subscribeToRefetchTriggers(store.dispatch), [store]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <PaperProvider theme={paperTheme}>
                <OverlayProvider>
                  <SnackbarProvider>
                    <NavigationContainer theme={navigationTheme} {...navigationProps}>
                      <OverlayLayers>{children}</OverlayLayers>
                    </NavigationContainer>
                  </SnackbarProvider>
                </OverlayProvider>
              </PaperProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});

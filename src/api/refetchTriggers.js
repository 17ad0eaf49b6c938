import NetInfo from '@react-native-community/netinfo';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

// The app reads only isConnected, so NetInfo has no need to probe a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Refetches active queries when the app returns to the foreground or regains its connection.
 *
 * @returns {() => void} Removes the listeners.
 */
export function subscribeToRefetchTriggers(storeDispatch) {
  return setupListeners(storeDispatch, (dispatch, actions) => {
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      dispatch(appState === 'active' ? actions.onFocus() : actions.onFocusLost());
    });

    let wasOffline = false;
    const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
      const isOffline = isConnected === false;
      if (isOffline !== wasOffline) {
        wasOffline = isOffline;
        dispatch(isOffline ? actions.onOffline() : actions.onOnline());
      }
    });

    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetInfo();
    };
  });
}

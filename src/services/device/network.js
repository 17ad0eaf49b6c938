import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/**
 * iOS reports no connectivity change to an app in the background, so NetInfo's state can be stale.
 *
 * @returns {() => void} Removes the listener.
 */
export function refreshConnectivityOnForeground() {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });
  return () => subscription.remove();
}

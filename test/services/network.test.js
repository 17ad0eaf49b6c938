import NetInfo from '@react-native-community/netinfo';
import { AppState, NativeModules } from 'react-native';

import { refreshConnectivityOnForeground } from '../../src/services/device/network';
import { emitToListeners } from '../support/nativeModules';

jest.unmock('@react-native-community/netinfo');

const { getCurrentState } = NativeModules.RNCNetInfo;
NativeModules.RNCNetInfo.configure = () => {};

test('a connection that returned in the background is detected in the foreground', async () => {
  getCurrentState.mockResolvedValue({ type: 'none', isConnected: false });
  NetInfo.configure({ reachabilityShouldRun: () => false });
  await NetInfo.fetch();
  refreshConnectivityOnForeground();
  getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

  emitToListeners(AppState, 'active');
  await jest.advanceTimersByTimeAsync(0);

  expect(await NetInfo.fetch()).toHaveProperty('isConnected', true);
});

import { Platform } from 'react-native';

import {
  playImpactHaptic,
  playSelectionHaptic,
  playSuccessHaptic,
} from '../../src/services/device/haptics';
import { registerExpoModule } from '../support/nativeModules';

jest.unmock('expo-haptics');

const performFeedback = jest.fn(async () => {});
registerExpoModule(
  'ExpoHaptics',
  Platform.select({
    android: { performHapticsAsync: performFeedback },
    ios: {
      impactAsync: performFeedback,
      notificationAsync: performFeedback,
      selectionAsync: () => performFeedback('selection'),
    },
  }),
);

test.each([
  [playSelectionHaptic, { ios: 'selection', android: 'clock-tick' }],
  [playImpactHaptic, { ios: 'light', android: 'virtual-key' }],
  [playSuccessHaptic, { ios: 'success', android: 'confirm' }],
])("%p uses the platform's haptic engine", (playHaptic, expectedTypes) => {
  playHaptic();

  expect(performFeedback.mock.calls).toEqual([[expectedTypes[Platform.OS]]]);
});

test('an unsupported haptic is only logged', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  performFeedback.mockRejectedValueOnce(new Error('A haptics engine is not available'));

  playSuccessHaptic();
  await jest.advanceTimersByTimeAsync(0);

  expect(warn).toHaveBeenCalledTimes(1);
});

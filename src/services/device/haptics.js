import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

/** On Android, the iOS functions run the vibrator and ignore the touch feedback setting. */
function playHaptic(androidType, playOnIos) {
  const playback =
    Platform.OS === 'android' ? Haptics.performAndroidHapticsAsync(androidType) : playOnIos();
  playback.catch((error) => console.warn('Haptic feedback failed.', error));
}

/** For a changed choice: a chip, segment, switch or tab. */
export function playSelectionHaptic() {
  playHaptic(Haptics.AndroidHaptics.Clock_Tick, Haptics.selectionAsync);
}

/** For a physical action: send, swipe or long press. */
export function playImpactHaptic() {
  playHaptic(Haptics.AndroidHaptics.Virtual_Key, () =>
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  );
}

/** For a completed task: saved, approved or connected. */
export function playSuccessHaptic() {
  playHaptic(Haptics.AndroidHaptics.Confirm, () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  );
}

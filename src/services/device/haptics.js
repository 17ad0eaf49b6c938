import * as Haptics from 'expo-haptics';

function logFailure(error) {
  console.warn('Haptic feedback failed.', error);
}

/** For a changed choice: a chip, segment, switch or tab. */
export function playSelectionHaptic() {
  Haptics.selectionAsync().catch(logFailure);
}

/** For a physical action: send, swipe or long press. */
export function playImpactHaptic() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(logFailure);
}

/** For a completed task: saved, approved or connected. */
export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(logFailure);
}

import * as Haptics from "expo-haptics";

// Feedback is decorative: a device without a haptic engine must not fail the action that triggered it.
const ignoreFailure = (promise) => promise.catch(() => {});

/** Tactile feedback. The returned promises never reject and need not be awaited. */
export const haptics = {
  playSelection: () => ignoreFailure(Haptics.selectionAsync()),
  playImpact: () => ignoreFailure(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  playSuccess: () => ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  playWarning: () => ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
};

import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

const MAX_BLUR_INTENSITY = 1;

export const screenPrivacy = {
  /**
   * Hides the app's content in the app switcher, or shows it again. iOS blurs the snapshot. Android sets FLAG_SECURE,
   * which also blocks screenshots and screen recording. Returns a promise.
   */
  setEnabled(isEnabled) {
    if (Platform.OS === "ios") {
      return isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    return isEnabled ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
  },
};

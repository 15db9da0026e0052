import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Calls `onBack` in place of the default action of Android's Back button, while mounted and `isEnabled`. */
export function useAndroidBack(onBack, isEnabled = true) {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== "android" || !isEnabled) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}

import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Calls `onBack` in place of the default action of Android's Back button, while the caller is mounted. */
export function useAndroidBack(onBack) {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

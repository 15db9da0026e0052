import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { Platform } from "react-native";

import { useAndroidBack } from "../../hooks/useAndroidBack";
import { useIsSheetOpen } from "./SheetHost";

/**
 * While `onBack` is a function, Android's Back button calls it, and the iOS back swipe, which can only leave the
 * screen, is disabled.
 */
export function useBackOverride(onBack) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isSheetOpen = useIsSheetOpen();
  const isOverridden = Boolean(onBack);

  useAndroidBack(() => onBack(), isOverridden && isFocused && !isSheetOpen);
  useEffect(() => {
    if (!isOverridden) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: Platform.OS === "ios" });
  }, [navigation, isOverridden]);
}

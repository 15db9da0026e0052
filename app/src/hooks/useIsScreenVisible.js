import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";

import { useServices } from "../context/ServicesContext";
import { useAppLock } from "./useAppLock";

/** Whether the user can see the calling screen: it has the focus, and the app is in the foreground and unlocked. */
export function useIsScreenVisible() {
  const { appState } = useServices().platform;
  const isActive = useSyncExternalStore(appState.subscribe, appState.isActive);
  const isFocused = useIsFocused();
  const { isLocked } = useAppLock();
  return isActive && isFocused && !isLocked;
}

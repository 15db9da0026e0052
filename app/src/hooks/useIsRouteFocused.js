import { NavigationContext } from "@react-navigation/native";
import { useCallback, useContext, useSyncExternalStore } from "react";

/** Like `useIsFocused`, but returns true outside a screen, as in a sheet, where that hook throws or has no route. */
export function useIsRouteFocused() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener) => {
      const unsubscribers = ["focus", "blur"].map((eventName) => navigation?.addListener(eventName, listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

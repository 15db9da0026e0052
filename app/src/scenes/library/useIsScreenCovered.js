import { useIsFocused } from "@react-navigation/native";

import { useIsSheetOpen } from "../../components/ui/SheetHost";
import { useAppLock } from "../../hooks/useAppLock";

/** Returns whether another screen, a sheet or the app lock covers the calling screen. */
export function useIsScreenCovered() {
  const isFocused = useIsFocused();
  const isSheetOpen = useIsSheetOpen();
  const { isLocked } = useAppLock();
  return !isFocused || isSheetOpen || isLocked;
}

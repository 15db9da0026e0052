import { useIsFocused } from "@react-navigation/native";

import { useIsSheetOpen } from "../../components/ui/SheetHost";
import { useAppLock } from "../../hooks/useAppLock";

/** Returns false while another screen, a sheet or the app lock covers the calling screen. */
export function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const isSheetOpen = useIsSheetOpen();
  const { isLocked } = useAppLock();
  return isFocused && !isSheetOpen && !isLocked;
}

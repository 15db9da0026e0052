import { PortalProvider } from "@gorhom/portal";
import { createContext, useContext, useEffect, useState } from "react";
import { View } from "react-native";

const OpenSheetCountContext = createContext(() => {});
const IsSheetOpenContext = createContext(false);

/** Renders sheets above `children`, and hides `children` from screen readers while any sheet is open. */
export function SheetHost({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext.Provider value={setOpenSheetCount}>
      <PortalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} className="flex-1">
          <IsSheetOpenContext.Provider value={openSheetCount > 0}>{children}</IsSheetOpenContext.Provider>
        </View>
      </PortalProvider>
    </OpenSheetCountContext.Provider>
  );
}

/** Returns whether any sheet covers the screens. */
export function useIsSheetOpen() {
  return useContext(IsSheetOpenContext);
}

/** Counts the calling component as an open sheet for as long as it is mounted. */
export function useSheetRegistration() {
  const setOpenSheetCount = useContext(OpenSheetCountContext);
  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);
}

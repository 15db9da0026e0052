import { PortalProvider } from "@gorhom/portal";
import { createContext, useContext, useEffect, useState } from "react";
import { View } from "react-native";

const OpenSheetCountContext = createContext(() => {});

/** Renders sheets above `children`, and hides `children` from screen readers while any sheet is open. */
export function SheetHost({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext.Provider value={setOpenSheetCount}>
      <PortalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} className="flex-1">
          {children}
        </View>
      </PortalProvider>
    </OpenSheetCountContext.Provider>
  );
}

/** Counts the calling component as an open sheet for as long as it is mounted. */
export function useSheetRegistration() {
  const setOpenSheetCount = useContext(OpenSheetCountContext);
  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);
}

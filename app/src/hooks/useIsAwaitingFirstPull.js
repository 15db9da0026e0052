import { useStore } from "zustand";

import { useServices } from "../context/ServicesContext";

/** Returns whether a new device is still pulling the account's rows. It is false while that pull cannot complete. */
export function useIsAwaitingFirstPull() {
  return useStore(
    useServices().sync.state,
    ({ hasSynced, isOnline, errorCode }) => !hasSynced && isOnline && !errorCode,
  );
}

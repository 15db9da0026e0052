import { useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext";

/**
 * `hasSynced` is false until this device has pulled the account's rows once. `errorCode` is that of the last attempt.
 * @returns {{isOnline: boolean, hasSynced: boolean, errorCode: string | null, pendingCount: number,
 *   flaggedItems: import("../services/storage/localDatabase").FlaggedItem[]}}
 */
export function useSyncStatus() {
  const { store, sync } = useServices();
  const pendingCount = useSyncExternalStore(store.subscribe, () => store.getQueueSummary().pendingCount);
  const flaggedItems = useSyncExternalStore(store.subscribe, () => store.getQueueSummary().flaggedItems);
  return { ...useStore(sync.state), pendingCount, flaggedItems };
}

import { useSyncStatus } from "./useSyncStatus";

/** Returns whether a new device is still pulling the account's rows. It is false while that pull cannot complete. */
export function useIsAwaitingFirstPull() {
  const { hasSynced, isOnline, errorCode } = useSyncStatus();
  return !hasSynced && isOnline && !errorCode;
}

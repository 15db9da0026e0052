import LogOut from "lucide-react-native/icons/log-out";
import { useState } from "react";

import { ListRow } from "../../components/ui/ListRow";
import { ConfirmSheet } from "../../components/ui/Sheet";
import { showErrorToast } from "../../components/ui/Toast";
import { useServices } from "../../context/ServicesContext";
import { formatCount } from "../../entities/formatting";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDrafts } from "../../hooks/useDraft";
import { useSyncStatus } from "../../hooks/useSyncStatus";

function getLogOutMessage({ unsyncedCount, isOnline }) {
  if (unsyncedCount > 0) {
    return `You have ${formatCount(unsyncedCount, "unsynced change")}. If you log out now, unsynced changes and drafts will be lost.`;
  }
  const message = "Everything is cleared from this phone, and stays safe in your account.";
  return isOnline ? message : `You’re offline, but you have no unsynced changes to lose. ${message}`;
}

export function LogOutRow() {
  const { auth } = useServices();
  const { isOnline, pendingCount, flaggedItems } = useSyncStatus();
  const unsyncedCount = pendingCount + flaggedItems.length + useDrafts().length;
  const [isConfirming, setIsConfirming] = useState(false);
  const logOut = useAsyncAction(auth.logOut, { onError: showErrorToast });
  return (
    <>
      <ListRow icon={LogOut} colour="slate" title="Log out" trailing={null} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Log out?"
        message={getLogOutMessage({ unsyncedCount, isOnline })}
        confirmLabel={unsyncedCount > 0 ? "Log out anyway" : "Log out"}
        cancelLabel="Stay signed in"
        isDestructive={unsyncedCount > 0}
        isLoading={logOut.isPending}
        onConfirm={logOut.run}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

import LogOut from "lucide-react-native/icons/log-out";
import { useState } from "react";

import { ListRow } from "../ui/ListRow";
import { Notice } from "../ui/Notice";
import { ConfirmSheet } from "../ui/Sheet";
import { showErrorToast } from "../ui/Toast";
import { useServices } from "../../context/ServicesContext";
import { hasUnsavedText } from "../../entities/drafts";
import { formatCount } from "../../entities/formatting";
import { useAccount } from "../../hooks/useAccount";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDrafts } from "../../hooks/useDraft";
import { useSyncStatus } from "../../hooks/useSyncStatus";

function getLogOutMessage({ isMember, changeCount, draftCount, isOnline }) {
  if (!isMember) return "You’ll stop getting chats on this device.";
  const unsavedCounts = [
    changeCount > 0 && formatCount(changeCount, "unsynced change"),
    draftCount > 0 && formatCount(draftCount, "draft"),
  ].filter(Boolean);
  if (unsavedCounts.length > 0) {
    return `You have ${unsavedCounts.join(" and ")}. If you log out now, unsynced changes and drafts will be lost.`;
  }
  const message = "Everything is cleared from this phone, and stays safe in your account.";
  return isOnline ? message : `You’re offline, but you have no unsynced changes to lose. ${message}`;
}

export function LogOutRow({ isMember }) {
  const { auth, store } = useServices();
  const account = useAccount();
  const { isOnline, pendingCount, flaggedItems } = useSyncStatus();
  const changeCount = pendingCount + flaggedItems.length;
  const draftCount = useDrafts().filter((draft) => hasUnsavedText(draft, store)).length;
  const hasUnsavedData = changeCount + draftCount > 0;
  const [isConfirming, setIsConfirming] = useState(false);
  const logOut = useAsyncAction(auth.logOut, { onError: showErrorToast });
  return (
    <>
      <ListRow icon={LogOut} colour="slate" title="Log out" trailing={null} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Log out?"
        message={getLogOutMessage({ isMember, changeCount, draftCount, isOnline })}
        confirmLabel={hasUnsavedData ? "Log out anyway" : "Log out"}
        cancelLabel="Stay signed in"
        isDestructive={hasUnsavedData}
        isLoading={logOut.isPending}
        onConfirm={logOut.run}
        onClose={() => setIsConfirming(false)}
      >
        {account?.is_two_step_enabled && (
          <Notice message="Two-step is on, so you’ll need your password or recovery code to get back in." />
        )}
      </ConfirmSheet>
    </>
  );
}

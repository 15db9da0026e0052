import CloudOff from "lucide-react-native/icons/cloud-off";

import { useSyncStatus } from "../../hooks/useSyncStatus";
import { Notice } from "../ui/Notice";

/** Renders nothing while online. `message` says what needs the connection. */
export function OfflineNotice({ message = "You’ll need a connection for this." }) {
  return useSyncStatus().isOnline ? null : <Notice icon={CloudOff} title="You’re offline" message={message} />;
}

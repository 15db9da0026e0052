import { useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";

import { ListRow } from "../../components/ui/ListRow";
import { useServices } from "../../context/ServicesContext";
import { formatCount } from "../../entities/formatting";
import { useSyncStatus } from "../../hooks/useSyncStatus";

/** The state of sync. After a failure it retries when pressed, and with flagged items it opens them. */
export function SyncRow() {
  const navigation = useNavigation();
  const { sync } = useServices();
  const { isOnline, hasSynced, errorCode, pendingCount, flaggedItems } = useSyncStatus();
  const pendingText = pendingCount > 0 ? `${formatCount(pendingCount, "change")} saved only on this phone` : undefined;

  if (flaggedItems.length > 0) {
    const title = `${formatCount(flaggedItems.length, "change")} to check`;
    const openItems = () => navigation.navigate("FlaggedItems");
    return <ListRow icon={CircleAlert} colour="sun" title={title} subtitle="Not synced yet" onPress={openItems} />;
  }
  if (!isOnline) {
    return (
      <ListRow icon={CloudOff} colour="slate" title="Offline" subtitle={pendingText ?? "Nothing waiting to sync"} />
    );
  }
  if (errorCode) {
    const title = "Not syncing. Try again";
    return <ListRow icon={RefreshCw} colour="sun" title={title} subtitle={pendingText} onPress={sync.syncNow} />;
  }
  if (pendingCount > 0 || !hasSynced) return <ListRow icon={RefreshCw} title="Syncing…" subtitle={pendingText} />;
  return <ListRow icon={CloudCheck} colour="mint" title="All synced" subtitle="What you’ve saved is in your account" />;
}

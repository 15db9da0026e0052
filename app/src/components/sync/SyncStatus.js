import { useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { View } from "react-native";

import { formatCount } from "../../entities/formatting";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { Icon } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";
import { Text } from "../ui/Text";

/** Renders nothing while sync works. Otherwise one quiet line, or a row that opens the flagged items. */
export function SyncStatus() {
  const navigation = useNavigation();
  const { isOnline, errorCode, pendingCount, flaggedItems } = useSyncStatus();

  if (flaggedItems.length > 0) {
    return (
      <ListRow
        isCard
        icon={CircleAlert}
        colour="sun"
        title={`${formatCount(flaggedItems.length, "thing")} couldn’t sync`}
        subtitle="Nothing is lost. Take a look."
        onPress={() => navigation.navigate("FlaggedItems")}
      />
    );
  }
  if (isOnline && !errorCode) return null;

  const cause = isOnline ? "Can’t sync right now" : "You’re offline";
  const detail = pendingCount > 0 ? "Your changes are saved on this phone." : "You can keep going.";
  return (
    <View role="status" className="flex-row items-center justify-center gap-2">
      <Icon icon={CloudOff} tone="muted" size={16} />
      <Text variant="caption" tone="muted" className="shrink">
        {cause}. {detail}
      </Text>
    </View>
  );
}

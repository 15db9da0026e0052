import { EmptyState } from "../../components/ui/EmptyState";
import { Screen } from "../../components/ui/Screen";
import { Text } from "../../components/ui/Text";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { FlaggedItemCard } from "./FlaggedItemCard";

export function FlaggedItemsScreen({ navigation }) {
  const { flaggedItems } = useSyncStatus();
  return (
    <Screen title="Not synced">
      {flaggedItems.length === 0 ? (
        <EmptyState
          title="All sorted"
          message="Nothing needs fixing."
          actionLabel="Done"
          onAction={() => navigation.goBack()}
        />
      ) : (
        <Text tone="muted">
          These changes didn’t reach your account. They’re safe on this phone until you choose what to do.
        </Text>
      )}
      {flaggedItems.map((item) => (
        <FlaggedItemCard key={item.id} item={item} />
      ))}
    </Screen>
  );
}

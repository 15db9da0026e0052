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
          Our server couldn’t take these changes. They stay on this phone until you fix or discard them.
        </Text>
      )}
      {flaggedItems.map((item) => (
        <FlaggedItemCard key={item.id} item={item} />
      ))}
    </Screen>
  );
}

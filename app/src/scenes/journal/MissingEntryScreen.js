import { DeletedState } from "../../components/ui/DeletedState";
import { Screen } from "../../components/ui/Screen";
import { Skeleton } from "../../components/ui/Skeleton";
import { useAreTablesLoaded } from "../../hooks/useRows";

/** Stands in for an entry that is still being read from storage, or that has been deleted. */
export function MissingEntryScreen() {
  const isLoaded = useAreTablesLoaded("journal_entries");
  return (
    <Screen title="Journal">
      {isLoaded ? <DeletedState title="This entry has been deleted" /> : <Skeleton heights={[84, 260]} />}
    </Screen>
  );
}

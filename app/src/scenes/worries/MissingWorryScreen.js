import { ErrorState } from "../../components/ui/EmptyState";
import { Screen } from "../../components/ui/Screen";

export function MissingWorryScreen() {
  return (
    <Screen title="Worry">
      <ErrorState title="This worry has been deleted" message="Go back to see the rest of your worries." />
    </Screen>
  );
}

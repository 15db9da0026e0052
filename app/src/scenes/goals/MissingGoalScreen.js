import { ErrorState } from "../../components/ui/EmptyState";
import { Screen } from "../../components/ui/Screen";

export function MissingGoalScreen() {
  return (
    <Screen title="Goal">
      <ErrorState title="This goal has been deleted" message="Go back to see the rest of your goals." />
    </Screen>
  );
}

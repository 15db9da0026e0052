import { DeletedState } from "../../components/ui/DeletedState";
import { Screen } from "../../components/ui/Screen";

export function MissingGoalScreen() {
  return (
    <Screen title="Goal">
      <DeletedState title="This goal has been deleted" />
    </Screen>
  );
}

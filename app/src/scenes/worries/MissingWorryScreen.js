import { DeletedState } from "../../components/ui/DeletedState";
import { Screen } from "../../components/ui/Screen";

export function MissingWorryScreen() {
  return (
    <Screen title="Worry">
      <DeletedState title="This worry has been deleted" />
    </Screen>
  );
}

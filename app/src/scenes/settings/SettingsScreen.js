import { SyncStatus } from "../../components/sync/SyncStatus";
import { ListGroup } from "../../components/ui/ListRow";
import { Screen } from "../../components/ui/Screen";
import { LogOutRow } from "./LogOutRow";

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <SyncStatus />
      <ListGroup>
        <LogOutRow />
      </ListGroup>
    </Screen>
  );
}

import Bug from "lucide-react-native/icons/bug";
import Lock from "lucide-react-native/icons/lock";
import Shield from "lucide-react-native/icons/shield";

import { SyncStatus } from "../../components/sync/SyncStatus";
import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { Screen } from "../../components/ui/Screen";
import { LogOutRow } from "./LogOutRow";

export function SettingsScreen({ navigation }) {
  return (
    <Screen title="Settings">
      <SyncStatus />
      <ListGroup>
        <ListRow icon={Shield} colour="lilac" title="Safety plan" onPress={() => navigation.navigate("SafetyPlan")} />
        <ListRow icon={Lock} title="App lock" onPress={() => navigation.navigate("AppLock")} />
        <ListRow icon={Bug} colour="sun" title="Crash details" onPress={() => navigation.navigate("CrashLog")} />
        <LogOutRow />
      </ListGroup>
    </Screen>
  );
}

import { ConsoleAlerts } from "../scenes/console/ConsoleAlerts";
import { QueueScreen } from "../scenes/console/QueueScreen";
import { SessionScreen } from "../scenes/console/SessionScreen";
import { SettingsScreen } from "../scenes/settings/SettingsScreen";
import { AppStack } from "./AppStack";

const SCREENS = { Queue: QueueScreen, Session: SessionScreen, Settings: SettingsScreen };

export function CounsellorNavigator() {
  return (
    <>
      <AppStack screens={SCREENS} />
      <ConsoleAlerts />
    </>
  );
}

import { ConsoleAlerts } from "../scenes/console/ConsoleAlerts";
import { QueueScreen } from "../scenes/console/QueueScreen";
import { SessionScreen } from "../scenes/console/SessionScreen";
import { ACCOUNT_SCREENS } from "./accountScreens";
import { AppStack } from "./AppStack";

const SCREENS = { Queue: QueueScreen, Session: SessionScreen, ...ACCOUNT_SCREENS };

export function CounsellorNavigator() {
  return (
    <>
      <AppStack screens={SCREENS} />
      <ConsoleAlerts />
    </>
  );
}

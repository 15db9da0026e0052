import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { useServices } from "../../context/ServicesContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useProfile } from "../../hooks/useRows";
import { Button } from "../ui/Button";
import { ListGroup, ListRow } from "../ui/ListRow";
import { Notice } from "../ui/Notice";
import { showErrorToast } from "../ui/Toast";
import { ToggleRow } from "../ui/Toggle";

const DEFAULT_TIME = "19:00";

/** The daily reminder's switch and time, as one card, with what to do if notifications are not allowed. */
export function ReminderSettings() {
  const { reminders, platform } = useServices();
  const { DateTimePicker, linking } = platform;
  const profileTime = useProfile()?.reminder_time;
  const isOn = useStore(reminders.state, ({ scheduledTime }) => scheduledTime !== null);
  const [isRefused, setIsRefused] = useState(false);
  const time = profileTime ?? DEFAULT_TIME;

  const toggleReminder = useAsyncAction(
    async (shouldTurnOn) => {
      if (shouldTurnOn) setIsRefused(!(await reminders.turnOn(time)));
      else await reminders.turnOff();
    },
    { onError: showErrorToast },
  );
  // A saved time without a schedule means that the permission was withdrawn, or given only on another device.
  const isPermissionMissing = !isOn && Boolean(profileTime) && !toggleReminder.isPending;

  return (
    <View className="gap-2.5">
      <ListGroup>
        <ToggleRow
          icon={Bell}
          colour="sun"
          title="Daily reminder"
          subtitle={isPermissionMissing ? "Not allowed on this phone yet" : "A nudge to check in"}
          isOn={isOn}
          onChange={toggleReminder.run}
        />
        {isOn && (
          <ListRow
            title="Reminder time"
            trailing={
              <DateTimePicker
                mode="time"
                label="Reminder time"
                value={time}
                onChange={(newTime) => reminders.changeTime(newTime).catch(showErrorToast)}
              />
            }
          />
        )}
      </ListGroup>
      {isRefused && !isOn && (
        <Notice
          icon={BellOff}
          title="Notifications are off for Fretless"
          message="Open your phone’s settings and allow notifications. Then come back and switch this on."
        >
          <Button variant="secondary" isCompact label="Open phone settings" onPress={() => linking.openSettings()} />
        </Notice>
      )}
    </View>
  );
}

import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useServices } from "../../context/ServicesContext";

/** Opens today's check-in when the reminder is tapped. Home stays mounted for as long as a member is signed in. */
export function useReminderTaps() {
  const navigation = useNavigation();
  const { platform, clock } = useServices();
  useEffect(
    () => platform.notifier.subscribeToTaps(() => navigation.navigate("MoodCheckIn", { day: clock.getToday() })),
    [platform, clock, navigation],
  );
}

import { StackActions, useNavigation } from "@react-navigation/native";

import { useServices } from "../../context/ServicesContext";
import { isServiceOpen } from "../../entities/openingHours";
import { useServiceInfo } from "../../hooks/useServiceInfo";
import { useSyncStatus } from "../../hooks/useSyncStatus";

/**
 * The ways to get help that need an account. `chatLabel` says so when chat is closed or the device is offline.
 * Call it in a screen or below the navigation container, not inside a sheet's content.
 */
export function useMemberHelp() {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { service } = useServiceInfo();
  const { isOnline } = useSyncStatus();

  function getChatLabel() {
    if (service && !isServiceOpen(service, clock.getTime())) return "Chat is closed now · See hours";
    return isOnline ? "Chat with a counsellor" : "Chat needs a connection";
  }

  return {
    chatLabel: getChatLabel(),
    openChat: () => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Chat" })),
    openSafetyPlan: () => navigation.navigate("SafetyPlan", undefined, { pop: true }),
  };
}

import { useSyncExternalStore } from "react";

import { useServices } from "../../context/ServicesContext";
import { getGreeting } from "../../entities/greetings";

/** The greeting is read again on each render and each time the app comes to the foreground. */
export function useGreeting() {
  const { clock, platform } = useServices();
  return useSyncExternalStore(platform.appState.subscribe, () => getGreeting(clock.getTime()));
}

import { useCallback, useSyncExternalStore } from "react";
import { useServices } from "../context/ServicesContext";
import { getMillisecondsUntilNextDay } from "../entities/days";

/** Returns the local day as "YYYY-MM-DD", and renders again when it changes. */
export function useToday() {
  const { clock, platform } = useServices();

  const subscribe = useCallback(
    (notify) => {
      let timer;
      function refreshDay() {
        clearTimeout(timer);
        timer = setTimeout(refreshDay, getMillisecondsUntilNextDay(clock.getTime()));
        notify();
      }
      refreshDay();
      // Timers do not run in the background, where the time zone can also change.
      const subscriptions = [platform.appState.subscribe(refreshDay), clock.state.subscribe(refreshDay)];
      return () => {
        clearTimeout(timer);
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    },
    [clock, platform],
  );

  return useSyncExternalStore(subscribe, clock.getToday);
}

import { useEffect } from "react";
import { useStore } from "zustand";

import { useServices } from "../context/ServicesContext";
import { CACHED_SERVICE_PREFERENCE } from "../services/serviceInfo/serviceInfo";
import { useAuth } from "./useAuth";
import { usePreference } from "./usePreference";

/** `service` is the latest `GET /service` response, possibly from an earlier launch, or null if there never was one. */
export function useServiceInfo() {
  const { serviceInfo } = useServices();
  const { service, error } = useStore(serviceInfo.state);
  const [cachedService] = usePreference(CACHED_SERVICE_PREFERENCE);
  return { service: service ?? cachedService, error, refresh: serviceInfo.refresh };
}

/** Refreshes the service's details at start-up, on a change of account, on reconnect and on foreground. */
export function useServiceInfoRefresh() {
  const { serviceInfo, platform } = useServices();
  const { userId } = useAuth();
  useEffect(() => {
    const refreshIfAvailable = (isAvailable) => isAvailable && serviceInfo.refresh();
    serviceInfo.refresh();
    const subscriptions = [
      platform.network.subscribe(refreshIfAvailable),
      platform.appState.subscribe(refreshIfAvailable),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [serviceInfo, platform, userId]);
}

import { useEffect } from "react";
import { useStore } from "zustand";

import { useServices } from "../context/ServicesContext";
import { ACCOUNT_KEY, SIGN_IN_LOG_KEY } from "../services/account/accountService";
import { useAuth } from "./useAuth";

const REFRESH_INTERVAL_MS = 60_000;

const NO_SIGN_INS = [];

/** Returns the last `GET /account` response, possibly from an earlier launch, or null if there never was one. */
export function useAccount() {
  return useStore(useServices().accountValues.state, ({ values }) => values[ACCOUNT_KEY] ?? null);
}

/** Returns the sign-ins by other devices that this device has not dismissed, newest first. */
export function useNewSignIns() {
  const { accountValues } = useServices();
  return useStore(accountValues.state, ({ values }) => values[SIGN_IN_LOG_KEY]?.newSignIns ?? NO_SIGN_INS);
}

/** Refreshes the account and its devices on sign-in, on reconnect, on foreground, and every minute while the app is open. */
export function useAccountRefresh() {
  const { account, platform } = useServices();
  const { userId } = useAuth();
  useEffect(() => {
    if (!userId) return undefined;
    const { network, appState } = platform;
    const refreshIfAvailable = () => network.isOnline() && appState.isActive() && account.refresh();
    refreshIfAvailable();
    const interval = setInterval(refreshIfAvailable, REFRESH_INTERVAL_MS);
    const subscriptions = [network, appState].map((source) => source.subscribe(refreshIfAvailable));
    return () => {
      clearInterval(interval);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [account, platform, userId]);
}

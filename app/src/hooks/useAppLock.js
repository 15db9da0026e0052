import { useEffect } from "react";
import { useStore } from "zustand";

import { useServices } from "../context/ServicesContext";
import { useAuth } from "./useAuth";
import { usePreference } from "./usePreference";

/** @returns {{isEnabled: boolean, isLocked: boolean, isBiometricsEnabled?: boolean, timeoutMs?: number}} */
export function useAppLock() {
  const { settings, isUnlocked } = useStore(useServices().appLock.state);
  const { userId } = useAuth();
  if (settings?.userId !== userId) return { isEnabled: false, isLocked: false };
  const { isBiometricsEnabled, timeoutMs } = settings;
  return { isEnabled: true, isLocked: !isUnlocked, isBiometricsEnabled, timeoutMs };
}

/** Returns `[isEnabled, setIsEnabled]` for hiding the app's content in the app switcher. */
export function useScreenPrivacyPreference() {
  return usePreference("screenPrivacy", true);
}

/** Applies the preference while an account is signed in. */
export function useScreenPrivacy() {
  const { screenPrivacy } = useServices().platform;
  const [isPreferred] = useScreenPrivacyPreference();
  const isEnabled = useAuth().status === "signedIn" && isPreferred;
  useEffect(() => {
    screenPrivacy.setEnabled(isEnabled);
  }, [screenPrivacy, isEnabled]);
}

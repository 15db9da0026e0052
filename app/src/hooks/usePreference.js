import { useCallback } from "react";
import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext";

/**
 * A device-level JSON value, such as the appearance, that is available while signed out and survives a log-out.
 * Returns `[value, setValue]`. `setValue` takes effect at once and resolves with whether the value was stored.
 */
export function usePreference(name, defaultValue = null) {
  const { preferences } = useServices();
  const value = useStore(preferences.state, ({ values }) => values[name]);
  const setValue = useCallback((newValue) => preferences.setValue(name, newValue), [preferences, name]);
  return [value ?? defaultValue, setValue];
}

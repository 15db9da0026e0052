import { useEffect } from "react";

import { useServices } from "../context/ServicesContext";

/** Keeps the screen on while `isEnabled` and the caller is mounted. */
export function useKeepAwake(isEnabled) {
  const { keepAwake } = useServices().platform;
  useEffect(() => (isEnabled ? keepAwake.acquireLock() : undefined), [isEnabled, keepAwake]);
}

import { createObservableValue } from "../../app/src/platform/observableValue";

/** Follows the browser's online and offline events, which Playwright's `context.setOffline` fires. */
export function createBrowserNetwork() {
  const online = createObservableValue(navigator.onLine);
  window.addEventListener("online", () => online.setValue(true));
  window.addEventListener("offline", () => online.setValue(false));
  return { isOnline: online.getValue, subscribe: online.subscribe };
}

import { createFakeNotifier } from "../fakes/notifier";

const STORAGE_KEY = "notifier";

/** The recording fake, with its permission and schedule kept across reloads as a phone keeps them across launches. */
export function createBrowserNotifier() {
  const storedState = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? "{}");
  return createFakeNotifier(storedState, (state) => sessionStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
}

import { AppState } from "react-native";

import { createObservableValue } from "./observableValue";

/**
 * Whether the app is in the foreground. iOS's "inactive" state (a Face ID prompt, a permission dialog, Control Centre)
 * counts as active, so that such an overlay neither locks the app nor pauses an exercise.
 * `subscribe(listener)` calls `listener(isActive)` on each change and returns the unsubscribe function.
 */
export function createAppState() {
  const active = createObservableValue(AppState.currentState !== "background");
  AppState.addEventListener("change", (state) => {
    if (state !== "inactive") active.setValue(state === "active");
  });
  return { isActive: active.getValue, subscribe: active.subscribe };
}

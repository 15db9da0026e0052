import { AppState } from "react-native";

import { createAppState } from "../appState";

test("reports background and foreground, and ignores a system overlay", () => {
  const listener = jest.fn();
  createAppState().subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ["inactive", "active", "inactive", "background", "inactive", "active"].forEach((state) => emitState(state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

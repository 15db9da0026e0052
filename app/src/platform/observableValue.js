import { createStore } from "zustand/vanilla";

/** Holds one value, and calls each subscriber with it when it changes. `subscribe` returns the unsubscribe function. */
export function createObservableValue(initialValue) {
  const store = createStore(() => initialValue);
  return {
    getValue: store.getState,
    setValue: (value) => store.setState(value, true),
    subscribe: (listener) => store.subscribe((value) => listener(value)),
  };
}

import { callStorage } from "../storage/jsonStorage";

/** One JSON value in the secure store. It reads as null when absent. */
export function createSecureValue(secureStore, key) {
  return {
    read: () => callStorage("secureStore.getItem", async () => JSON.parse(await secureStore.getItem(key))),
    write: (value) => callStorage("secureStore.setItem", () => secureStore.setItem(key, JSON.stringify(value))),
    remove: () => callStorage("secureStore.deleteItem", () => secureStore.deleteItem(key)),
  };
}

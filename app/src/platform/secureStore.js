import * as SecureStore from "expo-secure-store";

// THIS_DEVICE_ONLY keeps a value from being restored to another phone from a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * Short secrets in the iOS keychain or the Android keystore. Every method returns a promise.
 * A key may contain only letters, digits, ".", "-" and "_". On iOS a value can survive a reinstall.
 */
export const secureStore = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};

import AsyncStorage from "@react-native-async-storage/async-storage";

/**
 * Persistent, unencrypted strings, with AsyncStorage's signatures. Every method returns a promise.
 * Android cannot read a value above about 2 MB, and `multiSet` is not atomic on iOS.
 */
export const keyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),
  // AsyncStorage rejects an empty array, so an empty batch resolves without calling it.
  multiGet: async (keys) => (keys.length > 0 ? AsyncStorage.multiGet(keys) : []),
  multiSet: async (entries) => (entries.length > 0 ? AsyncStorage.multiSet(entries) : undefined),
  multiRemove: async (keys) => (keys.length > 0 ? AsyncStorage.multiRemove(keys) : undefined),
};

const KEY_PREFIX = "secure-store:";

/** Unencrypted localStorage in place of the keychain. */
export const secureStore = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  deleteItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};

/** Hides this stand-in's keys from `keyValueStorage`, which shares localStorage with it in a browser only. */
export function excludeSecureKeys(keyValueStorage) {
  return {
    ...keyValueStorage,
    getAllKeys: async () => (await keyValueStorage.getAllKeys()).filter((key) => !key.startsWith(KEY_PREFIX)),
  };
}

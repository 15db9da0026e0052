export const SECURE_KEY_PREFIX = "secure-store:";

/** Unencrypted localStorage in place of the keychain. */
export const secureStore = {
  getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
  deleteItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
};

/** Hides this stand-in's keys from `keyValueStorage`, which shares localStorage with it in a browser only. */
export function excludeSecureKeys(keyValueStorage) {
  return {
    ...keyValueStorage,
    getAllKeys: async () => (await keyValueStorage.getAllKeys()).filter((key) => !key.startsWith(SECURE_KEY_PREFIX)),
  };
}

function assertValidKey(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`key "${key}" may contain only letters, digits, ".", "-" and "_"`);
}

/** In-memory keychain that enforces expo-secure-store's key format. `values` is the backing Map. */
export function createFakeSecureStore(values = new Map()) {
  return {
    values,
    async getItem(key) {
      assertValidKey(key);
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      assertValidKey(key);
      values.set(key, value);
    },
    async deleteItem(key) {
      assertValidKey(key);
      values.delete(key);
    },
  };
}

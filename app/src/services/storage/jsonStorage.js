import { AppError } from "../../entities/AppError";

/** Runs a call to a storage adapter and gives its failure the code "storage_failed". */
export async function callStorage(operationName, call) {
  try {
    return await call();
  } catch (cause) {
    throw new AppError("storage_failed", `storage operation ${operationName} failed`, { cause });
  }
}

/** JSON values under the keys of `keyValueStorage` that start with `namespace`. A missing key reads as null. */
export function createJsonStorage(keyValueStorage, namespace) {
  const getFullKey = (key) => `${namespace}/${key}`;

  return {
    getValue: (key) => callStorage("getItem", async () => JSON.parse(await keyValueStorage.getItem(getFullKey(key)))),

    /** Resolves with the values in the order of `keys`. */
    async getValues(keys) {
      if (keys.length === 0) return [];
      return callStorage("multiGet", async () => {
        const textByKey = new Map(await keyValueStorage.multiGet(keys.map(getFullKey)));
        return keys.map((key) => JSON.parse(textByKey.get(getFullKey(key))));
      });
    },

    async listKeys(prefix = "") {
      const fullKeys = await callStorage("getAllKeys", () => keyValueStorage.getAllKeys());
      return fullKeys.filter((key) => key.startsWith(getFullKey(prefix))).map((key) => key.slice(namespace.length + 1));
    },

    setValue: (key, value) =>
      callStorage("setItem", () => keyValueStorage.setItem(getFullKey(key), JSON.stringify(value))),

    removeValue: (key) => callStorage("removeItem", () => keyValueStorage.removeItem(getFullKey(key))),

    async removeValues(keys) {
      if (keys.length > 0) await callStorage("multiRemove", () => keyValueStorage.multiRemove(keys.map(getFullKey)));
    },
  };
}

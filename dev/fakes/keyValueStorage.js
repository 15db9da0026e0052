const MAX_VALUE_BYTES = 2 * 1024 * 1024;

const countBytes = (text) => new TextEncoder().encode(text).length;

/**
 * In-memory AsyncStorage with the phones' faults: a value above 2 MB can be written but not read (Android), and
 * `multiSet` is not atomic (iOS). Controls:
 * - `values`: the backing Map. `writes`: `{key, byteCount}` for each value written.
 * - `failWrites({afterCount, error})` rejects once `afterCount` more keys were written or removed;
 *   `failReads(error)` rejects reads; `clearFailures()` ends both.
 * - `pause()` delays every operation until the function that it returns is called.
 */
export function createFakeKeyValueStorage(values = new Map()) {
  const writes = [];
  let barrier = null;
  let readError = null;
  let writeFailure = null;

  function readValue(key) {
    if (readError) throw readError;
    const value = values.get(key) ?? null;
    if (value !== null && countBytes(value) > MAX_VALUE_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: key "${key}" exceeds ${MAX_VALUE_BYTES} bytes`);
    }
    return value;
  }

  function assertWritable() {
    if (!writeFailure) return;
    if (writeFailure.remainingCount === 0) throw writeFailure.error;
    writeFailure.remainingCount -= 1;
  }

  function writeValue(key, value) {
    if (typeof value !== "string") throw new TypeError(`value of key "${key}" must be a string, got ${typeof value}`);
    assertWritable();
    values.set(key, value);
    writes.push({ key, byteCount: countBytes(value) });
  }

  function removeValue(key) {
    assertWritable();
    values.delete(key);
  }

  const makeAsync =
    (operation) =>
    async (...parameters) => {
      await barrier;
      return operation(...parameters);
    };

  return {
    getItem: makeAsync(readValue),
    setItem: makeAsync(writeValue),
    removeItem: makeAsync(removeValue),
    getAllKeys: makeAsync(() => [...values.keys()]),
    multiGet: makeAsync((keys) => keys.map((key) => [key, readValue(key)])),
    multiSet: makeAsync((entries) => entries.forEach(([key, value]) => writeValue(key, value))),
    multiRemove: makeAsync((keys) => keys.forEach(removeValue)),

    values,
    writes,
    failWrites({ afterCount = 0, error = new Error("database or disk is full") } = {}) {
      writeFailure = { remainingCount: afterCount, error };
    },
    failReads(error = new Error("disk I/O error")) {
      readError = error;
    },
    clearFailures() {
      readError = null;
      writeFailure = null;
    },
    pause() {
      let resume;
      barrier = new Promise((resolve) => (resume = resolve));
      return resume;
    },
  };
}

import { createStore } from "zustand/vanilla";
import { omitKey } from "../../entities/collections";
import { createSerialQueue } from "./serialQueue";

const EMPTY_STATE = { values: {}, errors: {} };

/**
 * A few small values, such as drafts, that are all read at start-up and then read synchronously. A change shows at once
 * and is written behind. `state` holds `values` and `errors` (the last write's failure), both by key.
 */
export function createValueCache(storage, prefix) {
  const state = createStore(() => EMPTY_STATE);
  const runSerially = createSerialQueue();
  const scheduledWrites = new Map();

  async function writeLatestValue(key) {
    const value = state.getState().values[key];
    try {
      await (value === undefined ? storage.removeValue(prefix + key) : storage.setValue(prefix + key, value));
      if (state.getState().errors[key]) state.setState(({ errors }) => ({ errors: omitKey(errors, key) }));
      return true;
    } catch (error) {
      state.setState(({ errors }) => ({ errors: { ...errors, [key]: error } }));
      return false;
    }
  }

  /** Changes that arrive faster than the storage writes them share one write. */
  function scheduleWrite(key) {
    if (!scheduledWrites.has(key)) {
      const write = runSerially(() => {
        scheduledWrites.delete(key);
        return writeLatestValue(key);
      });
      scheduledWrites.set(key, write);
    }
    return scheduledWrites.get(key);
  }

  return {
    state,

    async load() {
      const keys = await storage.listKeys(prefix);
      const values = await storage.getValues(keys);
      const entries = keys.map((key, index) => [key.slice(prefix.length), values[index]]);
      state.setState({ values: Object.fromEntries(entries), errors: {} });
    },

    /** Completes the scheduled writes, then empties the memory. Stored values remain. */
    unload: () => runSerially(() => state.setState(EMPTY_STATE)),

    getValue: (key) => state.getState().values[key],

    /** Resolves with whether the value was stored. A failure is reported in `state.errors`. */
    setValue(key, value) {
      state.setState(({ values }) => ({ values: { ...values, [key]: value } }));
      return scheduleWrite(key);
    },

    removeValue(key) {
      state.setState(({ values }) => ({ values: omitKey(values, key) }));
      return scheduleWrite(key);
    },
  };
}

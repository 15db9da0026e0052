import { createStore } from "zustand/vanilla";
import { createCrashReport } from "../../entities/crashReports";
import { createSerialQueue } from "../storage/serialQueue";

const STORAGE_KEY = "crash_log";
const MAX_ENTRY_COUNT = 20;

/** The latest crashes, newest first, on this device only. `state.entries` is null until `load` resolves. */
export function createCrashLog({ deviceStorage, clock, platform }) {
  const state = createStore(() => ({ entries: null }));
  const runSerially = createSerialQueue();
  const readEntries = async () => (await deviceStorage.getValue(STORAGE_KEY)) ?? [];

  let unsubscribe = null;

  /** Never rejects: a failure to log an error must not raise another. */
  const recordError = (error, componentStack) =>
    runSerially(async () => {
      const entry = { time: clock.getTimestamp(), ...createCrashReport(error, componentStack) };
      const entries = [entry, ...(await readEntries())].slice(0, MAX_ENTRY_COUNT);
      await deviceStorage.setValue(STORAGE_KEY, entries);
      state.setState({ entries });
    }).catch(() => {});

  return {
    state,
    recordError,

    /** Also records the exceptions that no error boundary sees. */
    start() {
      unsubscribe ??= platform.uncaughtErrors.subscribe(recordError);
    },

    stop() {
      unsubscribe?.();
      unsubscribe = null;
    },

    load: () => runSerially(async () => state.setState({ entries: await readEntries() })),

    clear: () =>
      runSerially(async () => {
        await deviceStorage.removeValue(STORAGE_KEY);
        state.setState({ entries: [] });
      }),
  };
}

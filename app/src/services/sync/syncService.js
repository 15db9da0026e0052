import { createStore } from "zustand/vanilla";
import { getBackoffMs } from "../backoff";
import { readSyncProgress, runSyncExchange } from "./syncExchange";

const POLL_INTERVAL_MS = 10_000;
const MIN_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;
const BASE_TIMEOUT_MS = 10_000;
const MAX_TIMEOUT_MS = 160_000;

/**
 * Decides when to sync: after each save, on foreground, on reconnect, and every 10 s while the app is open.
 * `state` holds `isOnline`, `hasSynced` (this device has completed a first pull) and `errorCode` (of the last attempt).
 */
export function createSyncService({ api, store, storage, clock, platform }) {
  const { network, appState, random } = platform;
  const state = createStore(() => ({ isOnline: network.isOnline(), hasSynced: false, errorCode: null }));
  let isEnabled = false;
  let currentRun = null;
  let timer = null;
  let failureCount = 0;
  let timeoutMs = BASE_TIMEOUT_MS;

  function updateState(fields) {
    if (Object.keys(fields).some((name) => state.getState()[name] !== fields[name])) state.setState(fields);
  }

  function recordFailure(error) {
    failureCount += 1;
    // A full page can take longer than the base timeout on a weak connection, and would then never arrive.
    if (error.code === "timeout") timeoutMs = Math.min(timeoutMs * 2, MAX_TIMEOUT_MS);
    updateState({ errorCode: error.code ?? "internal_error" });
  }

  async function executeRun(run) {
    const { signal } = run.controller;
    try {
      await store.loadAllTables();
      while (run.needsExchange && network.isOnline() && !signal.aborted) {
        run.needsExchange = false;
        const result = await runSyncExchange({ api, store, storage, clock, random, signal, timeoutMs });
        run.needsExchange ||= !result.isComplete;
        failureCount = 0;
        updateState({ hasSynced: result.hasSynced, errorCode: null });
      }
      timeoutMs = BASE_TIMEOUT_MS;
    } catch (error) {
      run.needsExchange = true;
      if (!signal.aborted) recordFailure(error);
    }
    if (signal.aborted) return false;
    currentRun = null;
    if (appState.isActive()) {
      timer = setTimeout(
        syncNow,
        failureCount > 0 ? getBackoffMs(failureCount, MIN_BACKOFF_MS, MAX_BACKOFF_MS) : POLL_INTERVAL_MS,
      );
    }
    return !run.needsExchange;
  }

  /** Joins the run in progress, if any. Resolves with whether the device is up to date, and never rejects. */
  async function syncNow() {
    if (!isEnabled) return false;
    clearTimeout(timer);
    if (currentRun) {
      currentRun.needsExchange = true;
    } else {
      currentRun = { controller: new AbortController(), needsExchange: true };
      currentRun.result = executeRun(currentRun);
    }
    return currentRun.result;
  }

  function abandonRun() {
    clearTimeout(timer);
    currentRun?.controller.abort();
    currentRun = null;
    failureCount = 0;
  }

  function handleNetworkChange(isOnline) {
    updateState({ isOnline });
    if (!isOnline) return;
    // A request from before the connection changed would only wait for its timeout.
    abandonRun();
    syncNow();
  }

  function handleAppStateChange(isActive) {
    if (isActive) syncNow();
    else clearTimeout(timer);
  }

  function handleEdit() {
    // During a backoff the timer is already set.
    if (failureCount === 0) syncNow();
  }

  return {
    state,
    syncNow,

    /** Subscribes to the sync triggers, and returns the function that unsubscribes. */
    watchTriggers() {
      updateState({ isOnline: network.isOnline() });
      const subscriptions = [
        network.subscribe(handleNetworkChange),
        appState.subscribe(handleAppStateChange),
        store.subscribeToEdits(handleEdit),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },

    async loadProgress() {
      updateState({ hasSynced: (await readSyncProgress(storage)).has_synced });
    },

    /** The first run waits for a timer, so that Home renders before the rest of the history is parsed. */
    enable() {
      isEnabled = true;
      timer = setTimeout(syncNow, 0);
    },

    disable() {
      isEnabled = false;
      abandonRun();
      updateState({ errorCode: null });
    },
  };
}

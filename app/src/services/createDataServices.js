import { createApiClient } from "./api/apiClient";
import { createAuthService } from "./auth/authService";
import { createDeletionCheck } from "./auth/deletionCheck";
import { createRevocationQueue } from "./auth/revocationQueue";
import { createSessionManager } from "./auth/sessionManager";
import { createClock } from "./clock/clock";
import { createAccountStorage } from "./storage/accountStorage";
import { createJsonStorage } from "./storage/jsonStorage";
import { migrateStorage } from "./storage/migrations";
import { createRowStore } from "./storage/rowStore";
import { createValueCache } from "./storage/valueCache";
import { createSyncService } from "./sync/syncService";

/** Wires the API client, accounts, storage and sync, on which the feature services build. See docs/sync.md. */
export function createDataServices({ platform, apiUrl, fetch, getDeviceTime = () => Date.now() }) {
  const { keyValueStorage, secureStore, random } = platform;
  const deviceStorage = createJsonStorage(keyValueStorage, "device");
  const accountStorage = createAccountStorage({ keyValueStorage, deviceStorage });
  const storage = accountStorage.values;

  const clock = createClock({ deviceStorage, getDeviceTime });
  const preferences = createValueCache(deviceStorage, "preferences/");
  const drafts = createValueCache(storage, "drafts/");
  const accountValues = createValueCache(storage, "values/");
  const store = createRowStore({ storage, clock, random });
  const api = createApiClient({
    baseUrl: apiUrl,
    fetch,
    getToken: () => sessionManager.getToken(),
    onUnauthorized: (token, code) => sessionManager.handleUnauthorized(token, code),
  });
  const sync = createSyncService({ api, store, storage, clock, platform });
  const revocationQueue = createRevocationQueue({ api, platform });
  const accountData = {
    // In sequence, so that after a failure no load is still in progress to refill what `close` has emptied.
    async open(userId, profile) {
      await store.open(userId, profile);
      await drafts.load();
      await accountValues.load();
      await sync.loadProgress();
    },
    close: () => Promise.all([store.close(), drafts.unload(), accountValues.unload()]),
  };
  const sessionManager = createSessionManager({ secureStore, accountStorage, accountData, revocationQueue });
  const deletionCheck = createDeletionCheck({ api, sessionManager, platform });
  const auth = createAuthService({ api, sessionManager, revocationQueue, platform });

  auth.addListener("signIn", () => {
    if (store.getProfile().role === "member") sync.enable();
  });
  auth.addListener("signOut", sync.disable);

  let subscriptions = [];

  /** Resolves when the first screen can be shown. After a rejection it can be called again. */
  async function start() {
    await migrateStorage({ keyValueStorage, deviceStorage });
    await Promise.all([clock.load(), preferences.load()]);
    if (subscriptions.length === 0) {
      subscriptions = [sync.watchTriggers(), revocationQueue.watchTriggers(), deletionCheck.watchTriggers()];
    }
    await sessionManager.restoreSession();
    deletionCheck.checkAccount();
  }

  /** Cancels every timer, subscription and sync request. */
  function stop() {
    subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    sync.disable();
  }

  return {
    api,
    auth,
    store,
    sync,
    clock,
    drafts,
    preferences,
    accountValues,
    accountStorage: storage,
    deviceStorage,
    start,
    stop,
  };
}

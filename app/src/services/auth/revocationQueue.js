import { createSerialQueue } from "../storage/serialQueue";
import { createSecureValue } from "./secureValue";

const RETRY_INTERVAL_MS = 10_000;

/** The revocation tokens of sessions that ended on this device, kept across restarts until the server has them. */
export function createRevocationQueue({ api, platform: { secureStore, network, appState } }) {
  const storedTokens = createSecureValue(secureStore, "revocation_tokens");
  // Two queues, so that adding a token never waits for the network.
  const runUpdate = createSerialQueue();
  const runFlush = createSerialQueue();
  let isWatching = false;
  let retryTimer = null;

  const updateTokens = (update) =>
    runUpdate(async () => {
      const tokens = update((await storedTokens.read()) ?? []);
      await (tokens.length > 0 ? storedTokens.write(tokens) : storedTokens.remove());
    });

  async function revokeToken(token) {
    try {
      await api.post("/auth/logout", { token });
    } catch (error) {
      // A 401 means that the session has already ended.
      if (error.status !== 401) throw error;
    }
    await updateTokens((tokens) => tokens.filter((other) => other !== token));
  }

  function flushTokens() {
    return runFlush(async () => {
      clearTimeout(retryTimer);
      if (!isWatching || !network.isOnline()) return;
      try {
        for (const token of (await storedTokens.read()) ?? []) await revokeToken(token);
      } catch {
        if (isWatching && appState.isActive()) retryTimer = setTimeout(flushTokens, RETRY_INTERVAL_MS);
      }
    });
  }

  return {
    /** Resolves once `token` is stored. It is sent in the background. */
    async addToken(token) {
      await updateTokens((tokens) => [...new Set([...tokens, token])]);
      flushTokens();
    },

    /** Sends the tokens now, on reconnect and on foreground. Returns the function that stops this. */
    watchTriggers() {
      isWatching = true;
      const subscriptions = [network.subscribe(flushTokens), appState.subscribe(flushTokens)];
      flushTokens();
      return () => {
        isWatching = false;
        clearTimeout(retryTimer);
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    },
  };
}

import { createStore } from "zustand/vanilla";
import { createSerialQueue } from "../storage/serialQueue";
import { createSecureValue } from "./secureValue";

/**
 * The sign-in state of this device, and the transitions that open, hide and wipe the account's data.
 *
 * `state` holds `status` ("loading", "signedOut" or "signedIn"), `userId`, and `signedOutReason`: null, "logged_out",
 * "account_deleted" or "session_expired". Only with "session_expired" does the device still hold the account's rows.
 *
 * @param {{open: (userId: string, profile?: object) => Promise<void>, close: () => Promise<void>}} accountData
 */
export function createSessionManager({ secureStore, accountStorage, accountData, revocationQueue }) {
  const state = createStore(() => ({ status: "loading", userId: null, signedOutReason: null }));
  const storedSession = createSecureValue(secureStore, "session");
  const runSerially = createSerialQueue();
  const listeners = { signIn: new Set(), signOut: new Set(), wipe: new Set() };
  let token = null;

  const setSignedOut = (signedOutReason) => state.setState({ status: "signedOut", userId: null, signedOutReason });

  /** A listener that fails must not keep the member signed in or out. */
  function emitEvent(eventName) {
    return Promise.allSettled([...listeners[eventName]].map(async (listener) => listener(state.getState())));
  }

  async function closeAccountData() {
    await accountData.close();
    accountStorage.close();
  }

  async function openAccount(session, profile) {
    accountStorage.open();
    try {
      await accountData.open(session.user_id, profile);
      // The session is stored last, so that a stored session always has a stored profile.
      if (profile) await storedSession.write(session);
    } catch (error) {
      await closeAccountData();
      throw error;
    }
    token = session.token;
    state.setState({ status: "signedIn", userId: session.user_id, signedOutReason: null });
    emitEvent("signIn");
  }

  async function closeAccount(signedOutReason) {
    const wasSignedIn = token !== null;
    token = null;
    setSignedOut(signedOutReason);
    if (wasSignedIn) emitEvent("signOut");
    await closeAccountData();
  }

  /** Removes whatever has no owner: after a log-out, an interrupted wipe, or a reinstall that kept the keychain. */
  async function removeOwnerlessData() {
    const session = await storedSession.read();
    if (session) {
      await revocationQueue.addToken(session.revocation_token);
      await storedSession.remove();
    }
    const removedCount = await accountStorage.removeAllValues();
    if (session || removedCount > 0) await emitEvent("wipe");
  }

  async function wipeAccount(signedOutReason) {
    await accountStorage.removeOwnerId();
    await closeAccount(signedOutReason);
    await removeOwnerlessData();
  }

  async function getEndedSessionToken() {
    if (state.getState().signedOutReason !== "session_expired") return undefined;
    return (await storedSession.read())?.revocation_token;
  }

  return {
    state,
    getToken: () => token,
    getOwnerId: accountStorage.getOwnerId,

    /**
     * Calls `listener(state)` on "signIn" (also at start-up with a stored session), "signOut" (for any reason) or
     * "wipe" (the account's data was removed; the wipe awaits the listener). Returns the function that unsubscribes.
     */
    addListener(eventName, listener) {
      listeners[eventName].add(listener);
      return () => listeners[eventName].delete(listener);
    },

    restoreSession: () =>
      runSerially(async () => {
        const [ownerId, session] = await Promise.all([accountStorage.getOwnerId(), storedSession.read()]);
        if (ownerId === null) {
          await removeOwnerlessData();
          setSignedOut(null);
        } else if (session?.token && session.user_id === ownerId) {
          await openAccount(session);
        } else {
          setSignedOut("session_expired");
        }
      }),

    /** Takes a login response. Another account's data is wiped first. */
    beginSession: ({ token: newToken, revocation_token, profile }) =>
      runSerially(async () => {
        if ((await accountStorage.getOwnerId()) !== profile.id) {
          await wipeAccount(null);
          await accountStorage.setOwnerId(profile.id);
        }
        await openAccount({ token: newToken, revocation_token, user_id: profile.id }, profile);
      }),

    wipeAccount: (signedOutReason) => runSerially(() => wipeAccount(signedOutReason)),

    /** Ends the session after the server refused `refusedToken` with the error `code`. An older token is ignored. */
    async handleUnauthorized(refusedToken, code) {
      if (refusedToken !== token) return;
      await runSerially(async () => {
        if (refusedToken !== token) return;
        if (code === "account_deleted") return wipeAccount("account_deleted");
        await closeAccount("session_expired");
        const { revocation_token, user_id } = await storedSession.read();
        await storedSession.write({ revocation_token, user_id });
      });
    },

    /** Resolves with the revocation token of the ended session whose rows the device still holds, if there is one. */
    getEndedSessionToken,

    /** Wipes the hidden rows, unless someone has signed in since `getEndedSessionToken` returned `revocationToken`. */
    wipeEndedSession: (revocationToken) =>
      runSerially(async () => {
        if (revocationToken === (await getEndedSessionToken())) await wipeAccount("account_deleted");
      }),
  };
}

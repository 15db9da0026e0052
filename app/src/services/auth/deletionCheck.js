/**
 * A device whose session has ended keeps the account's rows, hidden. This asks the server whether that account has since
 * been deleted, by repeating the log-out, and wipes the rows if so.
 */
export function createDeletionCheck({ api, sessionManager, platform: { network, appState } }) {
  async function wipeIfDeleted() {
    const token = await sessionManager.getEndedSessionToken();
    if (!token || !network.isOnline()) return;
    try {
      await api.post("/auth/logout", { token });
    } catch (error) {
      if (error.code !== "account_deleted") throw error;
      await sessionManager.wipeEndedSession(token);
    }
  }

  /** Never rejects: after a failure, the next launch, reconnect or foreground tries again. */
  const checkAccount = () => wipeIfDeleted().catch(() => {});

  return {
    checkAccount,

    /** Checks on reconnect and on foreground. Returns the function that stops this. */
    watchTriggers() {
      const subscriptions = [network.subscribe(checkAccount), appState.subscribe(checkAccount)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

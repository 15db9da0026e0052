import { AppError } from "../../entities/AppError";
import { retryOnTimeout } from "../api/retryOnTimeout";

/** Sign-up, sign-in and log-out. Each call rejects with an AppError that has the API client's codes. */
export function createAuthService({ api, sessionManager, revocationQueue, platform: { random, device } }) {
  const postAnonymously = (path, body) => retryOnTimeout(() => api.post(path, { body, token: null }));
  // Kept until a session is used, so that pressing the button again after a lost response does not fail on a used code.
  let idempotencyKey = null;

  return {
    state: sessionManager.state,
    getToken: sessionManager.getToken,
    addListener: sessionManager.addListener,
    handleUnauthorized: sessionManager.handleUnauthorized,

    register: ({ nickname, age_band, email }) => postAnonymously("/auth/register", { nickname, age_band, email }),

    requestCode: (email) => postAnonymously("/auth/code", { email }),

    /**
     * Resolves with the profile once signed in. If the device holds another account's rows, they are wiped only when
     * `confirmWipe()` resolves with true; otherwise the call rejects with the code "wipe_declined".
     * @param {{email: string, code?: string, password?: string, recovery_code?: string}} credentials
     * @param {{confirmWipe?: () => Promise<boolean>}} [options]
     */
    async logIn(credentials, { confirmWipe } = {}) {
      idempotencyKey ??= random.createUuid();
      const body = { ...credentials, idempotency_key: idempotencyKey, device_name: device.getName() };
      const response = await postAnonymously("/auth/login", body);
      if (!response?.profile) throw new AppError("invalid_response", "POST /auth/login returned no profile");

      const ownerId = await sessionManager.getOwnerId();
      if (ownerId !== null && ownerId !== response.profile.id && !(await confirmWipe?.())) {
        idempotencyKey = null;
        await revocationQueue.addToken(response.revocation_token);
        throw new AppError(
          "wipe_declined",
          "the device holds another account's rows and confirmWipe did not return true",
        );
      }
      await sessionManager.beginSession(response);
      idempotencyKey = null;
      return response.profile;
    },

    /** Wipes the account's data, unsynced changes included. Works offline: the session is revoked on the next connection. */
    logOut: () => sessionManager.wipeAccount("logged_out"),

    /** Deletes the account on the server, then wipes the device. */
    async deleteAccount() {
      try {
        await retryOnTimeout(() => api.delete("/account"));
      } catch (error) {
        // An earlier attempt succeeded and its response was lost.
        if (error.code !== "account_deleted") throw error;
      }
      await sessionManager.wipeAccount("account_deleted");
    },
  };
}

import { createStore } from "zustand/vanilla";

import { updateSignInLog } from "../../entities/signIns";
import { retryOnTimeout } from "../api/retryOnTimeout";

/** Keys in `accountValues`, so that both are known offline and wiped with the account. */
export const ACCOUNT_KEY = "account";
export const SIGN_IN_LOG_KEY = "sign_in_log";

const ENABLE_TWO_STEP_TIMEOUT_MS = 30_000;

const INITIAL_STATE = { devices: null, error: null };

/**
 * The sign-in settings and signed-in devices under `/account`. `state` holds `devices` (null until loaded) and the last
 * refresh's `error`. A `confirmation` is the API's `Confirmation`. See docs/accounts.md.
 */
export function createAccountService({ api, auth, accountValues }) {
  const state = createStore(() => INITIAL_STATE);
  // A response is ignored after a newer refresh or a sign-out, since it could undo a change or belong to another account.
  let latestRefreshId = 0;

  async function refresh() {
    const refreshId = ++latestRefreshId;
    try {
      const [account, deviceList] = await Promise.all([api.get("/account"), api.get("/account/devices")]);
      if (refreshId !== latestRefreshId) return;
      accountValues.setValue(ACCOUNT_KEY, account);
      accountValues.setValue(SIGN_IN_LOG_KEY, updateSignInLog(accountValues.getValue(SIGN_IN_LOG_KEY), deviceList));
      state.setState({ devices: deviceList.items, error: null });
    } catch (error) {
      if (refreshId === latestRefreshId) state.setState({ error });
    }
  }

  /** Resolves with the result of `sendRequest`, after calling `applyLocally` and starting a refresh. */
  async function sendChange(sendRequest, applyLocally) {
    const token = auth.getToken();
    const result = await sendRequest();
    if (token === auth.getToken()) {
      applyLocally();
      refresh();
    }
    return result;
  }

  function changeAccount(changedFields, sendRequest) {
    return sendChange(sendRequest, () =>
      accountValues.setValue(ACCOUNT_KEY, { ...accountValues.getValue(ACCOUNT_KEY), ...changedFields }),
    );
  }

  const sendWithRetry = (method, path, options) => retryOnTimeout(() => api[method](path, options));

  function dismissSignIns(signInIds) {
    const signInLog = accountValues.getValue(SIGN_IN_LOG_KEY);
    const newSignIns = signInLog.newSignIns.filter(({ id }) => !signInIds.includes(id));
    accountValues.setValue(SIGN_IN_LOG_KEY, { ...signInLog, newSignIns });
  }

  auth.addListener("signOut", () => {
    latestRefreshId += 1;
    state.setState(INITIAL_STATE);
  });

  return {
    state,
    /** Never rejects: a failure shows in `state.error`. */
    refresh,
    /** Affects this device only. The server never learns of it. */
    dismissSignIns,

    requestConfirmationCode: () => sendWithRetry("post", "/account/code"),

    requestNewEmailCode: (email) => sendWithRetry("post", "/account/email/code", { body: { email } }),

    changeEmail: (email, { new_email_code, ...confirmation }) =>
      changeAccount({ email }, () =>
        sendWithRetry("put", "/account/email", { body: { new_email: email, new_email_code, confirmation } }),
      ),

    setPassword: (password, confirmation) =>
      changeAccount({ has_password: true }, () =>
        sendWithRetry("put", "/account/password", { body: { new_password: password, confirmation } }),
      ),

    /** Resolves with the recovery code. It is not retried, because a delayed first attempt would replace that code. */
    async enableTwoStep(confirmation) {
      const response = await changeAccount({ is_two_step_enabled: true }, () =>
        api.put("/account/two-step", { body: confirmation, timeoutMs: ENABLE_TWO_STEP_TIMEOUT_MS }),
      );
      return response.recovery_code;
    },

    disableTwoStep: (confirmation) =>
      changeAccount({ is_two_step_enabled: false }, () =>
        sendWithRetry("post", "/account/two-step/disable", { body: confirmation }),
      ),

    revokeDevice: (id) =>
      sendChange(
        () => sendWithRetry("delete", "/account/devices/{id}", { params: { path: { id } } }),
        () => {
          state.setState(({ devices }) => ({ devices: devices.filter((device) => device.id !== id) }));
          dismissSignIns([id]);
        },
      ),
  };
}

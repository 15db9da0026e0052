import { createStore } from "zustand/vanilla";

/** The preference that keeps the last public response, so that the phone line is known offline and signed out. */
export const CACHED_SERVICE_PREFERENCE = "service";

/** The counselling service's details from `GET /service`. `state.service` is this launch's latest response, or null. */
export function createServiceInfo({ api, auth, preferences }) {
  const state = createStore(() => ({ service: null, error: null }));

  async function refresh() {
    const token = auth.getToken();
    try {
      const service = await api.get("/service");
      if (token !== auth.getToken()) return;
      state.setState({ service, error: null });
      const { escalation_steps: _steps, saved_replies: _replies, ...publicFields } = service;
      await preferences.setValue(CACHED_SERVICE_PREFERENCE, publicFields);
    } catch (error) {
      state.setState({ error });
    }
  }

  // A counsellor's response has fields that the next user of the device must not see.
  auth.addListener("signOut", () => state.setState({ service: null }));

  return { state, refresh };
}

import { randomUUID } from "node:crypto";
import { createDataServices } from "../../app/src/services/createDataServices";
import { createFakeKeyValueStorage } from "../../dev/fakes/keyValueStorage";
import { createFakeSecureStore } from "../../dev/fakes/secureStore";
import { requestSignInCode } from "../../dev/seed/accounts";
import { SECURE_KEY_PREFIX } from "../../dev/standIns/secureStore";

function createHeadlessPlatform() {
  const subscribe = () => () => {};
  return {
    appState: { isActive: () => true, subscribe },
    device: { getName: () => "Browser preview" },
    keyValueStorage: createFakeKeyValueStorage(),
    network: { isOnline: () => true, subscribe },
    random: { createUuid: randomUUID },
    secureStore: createFakeSecureStore(),
  };
}

/**
 * Returns the Playwright `storageState` of a device that has signed in as `account` and finished its first sync.
 * The app's own services produce it, so the tests depend on neither the sign-in screens nor the storage format.
 */
export async function createSignedInStorage(backend, account) {
  const platform = createHeadlessPlatform();
  const services = createDataServices({ platform, apiUrl: backend.apiUrl });
  try {
    await services.start();
    const profile = await services.auth.logIn({
      email: account.email,
      code: await requestSignInCode(backend, account.email),
    });
    if (profile.role === "member" && !(await services.sync.syncNow())) {
      throw new Error(`The first sync failed with errorCode ${services.sync.state.getState().errorCode}.`);
    }
  } finally {
    services.stop();
  }

  const localStorage = [
    ...[...platform.keyValueStorage.values].map(([name, value]) => ({ name, value })),
    ...[...platform.secureStore.values].map(([name, value]) => ({ name: SECURE_KEY_PREFIX + name, value })),
  ];
  return { cookies: [], origins: [{ origin: backend.previewUrl, localStorage }] };
}

/**
 * Signs the page of `context` in on its first load. Passed to `browser.newContext`, the state of a long history
 * sometimes gave a signed-out app.
 */
export async function addSignedInStorage(context, backend, account) {
  const { origins } = await createSignedInStorage(backend, account);
  await context.addInitScript(({ origin, localStorage: entries }) => {
    if (window.location.origin !== new URL(origin).origin || sessionStorage.getItem("isStorageSeeded")) return;
    for (const { name, value } of entries) localStorage.setItem(name, value);
    sessionStorage.setItem("isStorageSeeded", "true");
  }, origins[0]);
}

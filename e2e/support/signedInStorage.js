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
 * Returns the `localStorage` entries of a device that has signed in as `account` and finished its first sync.
 * The app's own services produce it, so the tests depend on neither the sign-in screens nor the storage format.
 */
async function createSignedInEntries(backend, account) {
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

  const secureEntries = [...platform.secureStore.values].map(([name, value]) => [SECURE_KEY_PREFIX + name, value]);
  return [...platform.keyValueStorage.values, ...secureEntries];
}

/**
 * Signs the page of `context` in on its first load. Playwright's `storageState` is unreliable with the
 * megabytes of a long history, so the page itself writes the entries.
 */
export async function addSignedInStorage(context, backend, account) {
  const seed = { origin: new URL(backend.previewUrl).origin, entries: await createSignedInEntries(backend, account) };
  await context.addInitScript(({ origin, entries }) => {
    if (window.location.origin !== origin || sessionStorage.getItem("isStorageSeeded")) return;
    for (const [name, value] of entries) localStorage.setItem(name, value);
    sessionStorage.setItem("isStorageSeeded", "true");
  }, seed);
}

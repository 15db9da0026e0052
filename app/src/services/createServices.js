import { createContentService } from "./content/contentService";
import { createDataServices } from "./createDataServices";
import { createServiceInfo } from "./serviceInfo/serviceInfo";

/**
 * The composition root. A feature service is created here from the data services, and subscribes to account changes
 * with `auth.addListener`. `fetch` and `getDeviceTime` default to the runtime's own.
 */
export function createServices({ platform, apiUrl, fetch, getDeviceTime }) {
  const dataServices = createDataServices({ platform, apiUrl, fetch, getDeviceTime });
  const { api, auth, store, preferences, accountStorage } = dataServices;

  auth.addListener("wipe", () => platform.notifier.cancel());
  auth.addListener("wipe", () => platform.files.removeAll());

  const content = createContentService({ api, storage: accountStorage, store, platform });
  auth.addListener("signIn", () => store.getProfile().role === "member" && content.enable());
  auth.addListener("signOut", content.disable);

  const serviceInfo = createServiceInfo({ api, auth, preferences });

  function stop() {
    content.disable();
    dataServices.stop();
  }

  return { platform, ...dataServices, content, serviceInfo, stop };
}

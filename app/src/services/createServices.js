import { createDataServices } from "./createDataServices";

/**
 * The composition root. A feature service is created here from the data services, and subscribes to account changes
 * with `auth.addListener`. `fetch` and `getDeviceTime` default to the runtime's own.
 */
export function createServices({ platform, apiUrl, fetch, getDeviceTime }) {
  const dataServices = createDataServices({ platform, apiUrl, fetch, getDeviceTime });
  const { auth } = dataServices;

  auth.addListener("wipe", () => platform.notifier.cancel());
  auth.addListener("wipe", () => platform.files.removeAll());

  return { platform, ...dataServices };
}

import { createFakeServer } from "../fakeServer";
import { pressButton } from "./interactions";
import { renderApp } from "./renderApp";
import { launchSignedInDevice, TEST_EMAIL } from "./testDevice";

export const CURRENT_DEVICE = createDevice({ id: "current", name: "iPhone", day: "2027-01-05", is_current: true });

export function createDevice({ day, ...fields }) {
  return { is_current: false, created_at: `${day}T12:00:00Z`, last_used_at: `${day}T12:00:00Z`, ...fields };
}

/**
 * Returns a fake server that also answers the reads under `/account`, and `GET /service`, from `server.responses`. A test
 * adds the change routes that it needs. The rules of confirmation are tested against the real server, in Playwright.
 */
export function createAccountServer({ account, service, otherDevices = [] } = {}) {
  const server = createFakeServer();
  const responses = {
    account: { email: TEST_EMAIL, has_password: true, is_two_step_enabled: false, ...account },
    deviceList: { items: [CURRENT_DEVICE, ...otherDevices], last_sign_in_at: CURRENT_DEVICE.created_at },
    service: {
      name: "Test Counselling",
      phone_number: "0808 157 0192",
      minimum_age: 12,
      transcript_retention_days: 90,
      confidentiality_limits: "We may tell someone if you are in danger.",
      opening_intervals: [],
      server_time: new Date().toISOString(),
      ...service,
    },
  };
  server.setRoute("GET /account", () => responses.account);
  server.setRoute("GET /account/devices", () => responses.deviceList);
  server.setRoute("GET /service", () => responses.service);
  server.setRoute("POST /account/code", () => undefined);
  return Object.assign(server, { responses });
}

/** Renders Settings, then opens the row `rowName` if given. `options` are those of `launchSignedInDevice`. */
export async function openSettings(rowName, { server = createAccountServer(), ...options } = {}) {
  const device = await launchSignedInDevice({ server, ...options });
  await renderApp(device);
  await pressButton("Settings");
  if (rowName) await pressButton(rowName);
  return device;
}

export function listRequestBodies(server, route) {
  return server.requests.filter(({ method, path }) => `${method} ${path}` === route).map(({ body }) => body);
}

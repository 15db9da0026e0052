import { randomUUID } from "node:crypto";
import { afterEach } from "@jest/globals";
import { getNaturalKeyId, parseRowFields } from "../../app/src/entities/rows";
import { createServices } from "../../app/src/services/createServices";
import { FAKE_API_URL, createFakeServer } from "../fakeServer";
import { createFakePlatform } from "../fakes";

export const TEST_EMAIL = "sam@example.com";
export const TEST_PASSWORD = "correct horse battery";

const runningServices = new Set();

afterEach(() => {
  runningServices.forEach((services) => services.stop());
  runningServices.clear();
});

function createStoredRow(table, userId, fields) {
  const time = Date.now();
  // Validating a mood as of its own day lets a test start with old entries.
  const savedTime = table === "mood_entries" ? Date.parse(`${fields.logged_for}T12:00:00`) : time;
  const id = fields.id ?? getNaturalKeyId(table, userId, fields) ?? randomUUID();
  const updated_at = fields.updated_at ?? new Date(Math.min(savedTime, time)).toISOString();
  return { ...parseRowFields(table, fields, savedTime), id, updated_at };
}

/**
 * Starts the app's real services on a fake platform, signed out unless the platform holds a session. They stop after
 * the test. Requests and sockets fail while `platform.network` is offline. `restart()` kills the app and resolves with the next launch.
 * The options `fetch` and `getDeviceTime` go to the services; `createServices` replaces the composition root.
 */
export async function launchDevice({ server = createFakeServer(), platform = createFakePlatform(), ...options } = {}) {
  const sendRequest = options.fetch ?? server.fetch;
  const fetch = (request) =>
    platform.network.isOnline() ? sendRequest(request) : Promise.reject(new TypeError("Network request failed"));
  platform.openSocket = (url, token) => {
    const socket = server.chat.openSocket(url, token);
    platform.network.subscribe((isOnline) => isOnline || socket.close(1006));
    return socket;
  };
  const services = (options.createServices ?? createServices)({ apiUrl: FAKE_API_URL, ...options, platform, fetch });
  runningServices.add(services);
  await services.start();

  function restart() {
    services.stop();
    return launchDevice({ ...options, server, platform: platform.restart() });
  }

  return { services, platform, server, restart };
}

/**
 * Returns a device that is signed in and synced. Pass the `server` of an earlier device for a second device of the same
 * account. `profile` overrides an onboarded member's fields; `rows` holds the account's existing rows by table, such as
 * `{journal_entries: [{body: "Hello"}]}`. The other options are those of `launchDevice`.
 */
export async function launchSignedInDevice({ email = TEST_EMAIL, profile, rows = {}, ...options } = {}) {
  const device = await launchDevice(options);
  const { server, services } = device;

  const onboardedFields = { stage: "preparation", stage_assessed_at: new Date().toISOString() };
  const account =
    server.getAccount(email) ??
    server.addAccount({
      email,
      password: TEST_PASSWORD,
      nickname: "Sam",
      age_band: "15-17",
      ...onboardedFields,
      ...profile,
    });
  for (const [table, tableRows] of Object.entries(rows)) {
    for (const fields of tableRows) account.rows.putRow(table, createStoredRow(table, account.id, fields));
  }

  await services.auth.logIn({ email, password: TEST_PASSWORD });
  await services.sync.syncNow();
  return { ...device, email, userId: account.id };
}

/** Returns valid fields for a worry. */
export function createWorryFields(overrides) {
  const avatar = { shape: "blob", colour: "lilac", eyes: "wide", mouth: "wavy" };
  return { title: "Exam stress", tags: ["anxiety"], intensity: 7, avatar, ...overrides };
}

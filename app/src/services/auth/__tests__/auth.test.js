import { createFakeServer } from "../../../../../dev/fakeServer";
import { createFakePlatform } from "../../../../../dev/fakes";
import {
  TEST_EMAIL,
  TEST_PASSWORD,
  createWorryFields,
  launchDevice,
  launchSignedInDevice,
} from "../../../../../dev/testing/testDevice";
import { leaveUnanswered } from "../../../../../dev/testing/unansweredRequest";
import { createDataServices } from "../../createDataServices";
import { getAuthState, listAccountKeys } from "./deviceState";

const CREDENTIALS = { email: TEST_EMAIL, password: TEST_PASSWORD };
const OTHER_CREDENTIALS = { email: "alex@example.com", password: "another password" };

const runPendingTasks = () => jest.advanceTimersByTimeAsync(0);

/** Returns a device whose session the server ended while three worries were queued. */
async function launchExpiredDevice() {
  const device = await launchSignedInDevice();
  const { services, platform, server } = device;
  server.addAccount({ ...OTHER_CREDENTIALS, nickname: "Alex", age_band: "18-25" });
  platform.network.setOnline(false);
  for (const title of ["One", "Two", "Three"]) await services.store.saveRow("worries", createWorryFields({ title }));
  await services.drafts.setValue("journal/new", "Private");
  server.revokeSessions(TEST_EMAIL);
  platform.network.setOnline(true);
  await services.sync.syncNow();
  return device;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("signing in", () => {
  test("creates an account with an e-mailed code", async () => {
    const { services, server } = await launchDevice();

    await services.auth.register({ nickname: "Sam", age_band: "15-17", email: TEST_EMAIL });
    await services.auth.logIn({ email: TEST_EMAIL, code: server.getCode(TEST_EMAIL) });

    expect(getAuthState({ services }).status).toBe("signedIn");
    expect(services.store.getProfile()).toMatchObject({ nickname: "Sam", stage: null });
  });

  test("stays signed out after a wrong code", async () => {
    const { services } = await launchDevice();

    await expect(services.auth.logIn({ email: TEST_EMAIL, code: "000000" })).rejects.toMatchObject({
      code: "invalid_code",
    });
    expect(getAuthState({ services })).toEqual({ status: "signedOut", userId: null, signedOutReason: null });
  });

  test("retries after 10 s when the response is lost, although the code is used", async () => {
    const server = createFakeServer();
    const fetch = jest.fn(server.fetch);
    const { services } = await launchDevice({ server, fetch, createServices: createDataServices });
    await services.auth.register({ nickname: "Sam", age_band: "15-17", email: TEST_EMAIL });
    fetch.mockImplementationOnce((request) => server.fetch(request).then(() => leaveUnanswered(request)));

    const login = services.auth.logIn({ email: TEST_EMAIL, code: server.getCode(TEST_EMAIL) });
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await login).toMatchObject({ nickname: "Sam" });
  });

  test("rejects after three timeouts", async () => {
    const { services } = await launchDevice({ fetch: leaveUnanswered });

    const outcome = services.auth.requestCode(TEST_EMAIL).catch((error) => error.code);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await outcome).toBe("timeout");
  });

  test("restores the session offline after a restart", async () => {
    const device = await launchSignedInDevice();
    device.platform.network.setOnline(false);

    expect(getAuthState(await device.restart())).toMatchObject({ status: "signedIn", userId: device.userId });
  });

  test("keeps the token out of the key-value storage", async () => {
    const { services, platform } = await launchSignedInDevice();

    expect([...platform.keyValueStorage.values.values()].join()).not.toContain(services.auth.getToken());
  });

  test("regression case 12: shows the sign-in screen when a token survives reinstalling", async () => {
    const { platform, server } = await launchSignedInDevice();

    const reinstalled = await launchDevice({
      server,
      platform: createFakePlatform({ secureStore: platform.secureStore }),
    });

    expect(getAuthState(reinstalled).status).toBe("signedOut");
  });

  test("never syncs for a counsellor", async () => {
    const { server } = await launchSignedInDevice({
      profile: { role: "counsellor" },
      createServices: createDataServices,
    });

    await jest.advanceTimersByTimeAsync(60_000);

    expect(server.requests.map(({ path }) => path)).toEqual(["/auth/login"]);
  });
});

describe("logging out", () => {
  test("wipes rows, queue, drafts, account values and the reminder while offline", async () => {
    const device = await launchSignedInDevice({ rows: { worries: [createWorryFields()] } });
    const { services, platform } = device;
    platform.network.setOnline(false);
    await services.store.saveRow("journal_entries", { body: "Private" });
    await services.drafts.setValue("journal/new", "Private");
    await services.accountStorage.setValue("example", "Private");
    await platform.notifier.scheduleDaily("20:00");

    await services.auth.logOut();

    expect(listAccountKeys(device)).toEqual([]);
    expect([...platform.secureStore.values.keys()]).toEqual(["revocation_tokens"]);
    expect(platform.notifier.scheduledTime).toBeNull();
  });

  test("revokes the session on the next connection, after a restart too", async () => {
    const firstLaunch = await launchSignedInDevice();
    const token = firstLaunch.services.auth.getToken();
    firstLaunch.platform.network.setOnline(false);
    await firstLaunch.services.auth.logOut();
    const { services, platform } = await firstLaunch.restart();

    platform.network.setOnline(true);
    await runPendingTasks();

    await expect(services.api.post("/sync", { token, body: {} })).rejects.toMatchObject({ status: 401 });
    expect(platform.secureStore.values.size).toBe(0);
  });

  test("retries a revocation that failed", async () => {
    const server = createFakeServer();
    const fetch = jest.fn(server.fetch);
    const { services } = await launchSignedInDevice({ server, fetch, createServices: createDataServices });
    fetch.mockRejectedValueOnce(new TypeError("Network request failed"));

    await services.auth.logOut();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(server.requests.at(-1).path).toBe("/auth/logout");
  });

  test("completes an interrupted wipe at the next start-up", async () => {
    const device = await launchSignedInDevice({ rows: { worries: [createWorryFields()] } });
    device.platform.keyValueStorage.failWrites({ afterCount: 1 });
    await expect(device.services.auth.logOut()).rejects.toMatchObject({ code: "storage_failed" });

    const nextLaunch = await device.restart();

    expect(getAuthState(nextLaunch).status).toBe("signedOut");
    expect(listAccountKeys(nextLaunch)).toEqual([]);
  });

  test("refuses account writes afterwards", async () => {
    const { services } = await launchSignedInDevice();

    await services.auth.logOut();

    await expect(services.accountStorage.setValue("late", 1)).rejects.toMatchObject({ code: "signed_out" });
    await expect(services.store.saveRow("journal_entries", { body: "Late" })).rejects.toMatchObject({
      code: "signed_out",
    });
  });

  test("tells listeners of the sign-out and the wipe, even if one fails", async () => {
    const { auth } = (await launchSignedInDevice()).services;
    const events = [];
    auth.addListener("wipe", () => Promise.reject(new Error("listener failed")));
    for (const name of ["signIn", "signOut", "wipe"]) auth.addListener(name, () => events.push(name));

    await auth.logOut();
    await auth.logIn(CREDENTIALS);

    expect(events).toEqual(["signOut", "wipe", "signIn"]);
  });
});

describe("after a 401", () => {
  test("hides the rows and drafts, also after a restart", async () => {
    const device = await launchExpiredDevice();

    for (const { services } of [device, await device.restart()]) {
      expect(getAuthState({ services })).toMatchObject({ status: "signedOut", signedOutReason: "session_expired" });
      expect(services.store.getRows("worries")).toEqual([]);
      expect(services.drafts.getValue("journal/new")).toBeUndefined();
    }
  });

  test("regression case 13: syncs the queue when the same account signs in", async () => {
    const { services, server } = await launchExpiredDevice();

    await services.auth.logIn(CREDENTIALS);
    await runPendingTasks();

    expect(server.listRows(TEST_EMAIL, "worries").map(({ title }) => title)).toEqual(["One", "Two", "Three"]);
    expect(services.drafts.getValue("journal/new")).toBe("Private");
  });

  test("regression case 13: gives another account none of the data", async () => {
    const { services, server } = await launchExpiredDevice();

    await services.auth.logIn(OTHER_CREDENTIALS, { confirmWipe: async () => true });
    await services.sync.syncNow();

    expect(services.store.getRows("worries")).toEqual([]);
    expect(services.drafts.getValue("journal/new")).toBeUndefined();
    expect(server.listRows(OTHER_CREDENTIALS.email, "worries")).toEqual([]);
  });

  test("keeps the data when the wipe is declined", async () => {
    const { services } = await launchExpiredDevice();

    await expect(services.auth.logIn(OTHER_CREDENTIALS, { confirmWipe: async () => false })).rejects.toMatchObject({
      code: "wipe_declined",
    });
    await services.auth.logIn(CREDENTIALS);

    expect(services.store.getRows("worries")).toHaveLength(3);
  });

  test("removes the session's token from the secure store", async () => {
    const { platform } = await launchExpiredDevice();

    expect(JSON.parse(platform.secureStore.values.get("session"))).not.toHaveProperty("token");
  });

  test("keeps the data through a launch while the account exists", async () => {
    const { services } = await (await launchExpiredDevice()).restart();
    await runPendingTasks();

    await services.auth.logIn(CREDENTIALS);

    expect(services.drafts.getValue("journal/new")).toBe("Private");
  });

  test("ignores the refusal of an earlier session's token", async () => {
    const { services } = await launchSignedInDevice();

    await services.auth.handleUnauthorized("earlier-token", "unauthorized");

    expect(getAuthState({ services }).status).toBe("signedIn");
  });
});

describe("a storage failure while the account opens", () => {
  test("shows no row when the session cannot be stored", async () => {
    const { services, platform } = await launchExpiredDevice();
    jest.spyOn(platform.secureStore, "setItem").mockRejectedValue(new Error("the keychain is locked"));

    await expect(services.auth.logIn(CREDENTIALS)).rejects.toMatchObject({ code: "storage_failed" });

    expect(services.store.getRows("worries")).toEqual([]);
  });
});

import { launchSignedInDevice, TEST_EMAIL, TEST_PASSWORD } from "../../../../../dev/testing/testDevice";

const PIN = "2580";

const isUnlocked = ({ services }) => services.appLock.state.getState().isUnlocked;

let time;
let device;

beforeEach(async () => {
  time = Date.now();
  const firstLaunch = await launchSignedInDevice({ getDeviceTime: () => time });
  await firstLaunch.services.appLock.setPin(PIN);
  // Offline, no server time corrects the clock that the tests move.
  firstLaunch.platform.network.setOnline(false);
  device = await firstLaunch.restart();
});

async function enterWrongPins(attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) await device.services.appLock.unlockWithPin("1397");
}

function leaveApp(durationMs) {
  device.platform.appState.setActive(false);
  time += durationMs;
  device.platform.appState.setActive(true);
}

test("opens with the PIN only", async () => {
  expect(await device.services.appLock.unlockWithPin("1397")).toBe(false);
  expect(isUnlocked(device)).toBe(false);
  expect(await device.services.appLock.unlockWithPin(PIN)).toBe(true);
  expect(isUnlocked(device)).toBe(true);
});

test("stores a salted hash and not the PIN", async () => {
  const readPinHash = () => JSON.parse(device.platform.secureStore.values.get("app_lock")).pinHash;
  const firstHash = readPinHash();
  await device.services.appLock.setPin(PIN);
  expect(firstHash).toEqual({
    salt: expect.stringMatching(/^[0-9a-f]{32}$/),
    iterationCount: 2000,
    digest: expect.stringMatching(/^[0-9a-f]{64}$/),
  });
  expect(readPinHash().digest).not.toBe(firstHash.digest);
  expect(device.platform.secureStore.values.get("app_lock")).not.toContain(`"${PIN}"`);
});

test("lengthens the delay with each wrong PIN from the fifth", async () => {
  const delaysSeconds = [];
  for (let index = 0; index < 10; index += 1) {
    await enterWrongPins(1);
    const delayMs = device.services.appLock.getRemainingDelayMs();
    delaysSeconds.push(delayMs / 1000);
    time += delayMs;
  }
  expect(delaysSeconds).toEqual([0, 0, 0, 0, 30, 60, 300, 900, 3600, 3600]);
});

test("refuses the correct PIN during a delay, also after a restart", async () => {
  await enterWrongPins(5);
  const { services } = await device.restart();
  time += 29_000;
  expect(await services.appLock.unlockWithPin(PIN)).toBe(false);
  time += 1000;
  expect(await services.appLock.unlockWithPin(PIN)).toBe(true);
});

test("resets the count after the correct PIN", async () => {
  await enterWrongPins(4);
  await device.services.appLock.unlockWithPin(PIN);
  await enterWrongPins(4);
  expect(device.services.appLock.getRemainingDelayMs()).toBe(0);
});

test("opens with the PIN when the secure store cannot be written", async () => {
  device.platform.secureStore.setItem = () => Promise.reject(new Error("disk full"));
  expect(await device.services.appLock.unlockWithPin(PIN)).toBe(true);
});

test("fails start-up when the lock cannot be read", async () => {
  device.platform.secureStore.values.set("app_lock", "{");
  await expect(device.restart()).rejects.toMatchObject({ code: "storage_failed" });
});

test.each([
  [0, 0, false],
  [60_000, 59_000, true],
  [60_000, 60_000, false],
  [60_000, -1000, false],
])("with timeoutMs %i, after %i ms in the background isUnlocked is %s", async (timeoutMs, durationMs, expected) => {
  await device.services.appLock.unlockWithPin(PIN);
  await device.services.appLock.setOptions({ timeoutMs });
  leaveApp(durationMs);
  expect(isUnlocked(device)).toBe(expected);
});

test("does not open a locked app on a return within the timeout", async () => {
  await device.services.appLock.setOptions({ timeoutMs: 60_000 });
  leaveApp(1000);
  expect(isUnlocked(device)).toBe(false);
});

test.each([
  [false, true, false],
  [true, false, false],
  [true, true, true],
])("with isBiometricsEnabled %s and isMatch %s, isUnlocked is %s", async (isBiometricsEnabled, isMatch, expected) => {
  await device.services.appLock.setOptions({ isBiometricsEnabled });
  device.platform.biometrics.isMatch = isMatch;
  await device.services.appLock.unlockWithBiometrics();
  expect(isUnlocked(device)).toBe(expected);
});

test("is locked again after an expired session and a new sign-in", async () => {
  const { appLock, auth } = device.services;
  await appLock.unlockWithPin(PIN);
  await auth.handleUnauthorized(auth.getToken(), "unauthorized");
  device.platform.network.setOnline(true);
  const { id } = await auth.logIn({ email: TEST_EMAIL, password: TEST_PASSWORD });
  expect(appLock.state.getState()).toMatchObject({ settings: { userId: id }, isUnlocked: false });
});

test("is removed at log-out", async () => {
  await device.services.auth.logOut();
  expect(device.platform.secureStore.values.has("app_lock")).toBe(false);
});

import { TEST_EMAIL, createWorryFields, launchSignedInDevice } from "../../../../../dev/testing/testDevice";
import { getAuthState, listAccountKeys } from "./deviceState";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("deleting the account wipes this device, and another at its next sync", async () => {
  const phone = await launchSignedInDevice({ rows: { worries: [createWorryFields()] } });
  const tablet = await launchSignedInDevice({ server: phone.server });

  await phone.services.auth.deleteAccount();
  await tablet.services.sync.syncNow();

  for (const device of [phone, tablet]) {
    expect(getAuthState(device).signedOutReason).toBe("account_deleted");
    expect(listAccountKeys(device)).toEqual([]);
  }
});

describe("a device that was signed out before the account was deleted", () => {
  async function launchDeviceOfDeletedAccount() {
    const device = await launchSignedInDevice({ rows: { worries: [createWorryFields()] } });
    device.server.revokeSessions(TEST_EMAIL);
    await device.services.sync.syncNow();
    const otherDevice = await launchSignedInDevice({ server: device.server });
    await otherDevice.services.auth.deleteAccount();
    return device;
  }

  test("is wiped at its next launch", async () => {
    const device = await (await launchDeviceOfDeletedAccount()).restart();

    await jest.advanceTimersByTimeAsync(0);

    expect(getAuthState(device).signedOutReason).toBe("account_deleted");
    expect(listAccountKeys(device)).toEqual([]);
  });

  test("is wiped when it reconnects", async () => {
    const device = await launchDeviceOfDeletedAccount();
    device.platform.network.setOnline(false);

    device.platform.network.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(listAccountKeys(device)).toEqual([]);
  });
});

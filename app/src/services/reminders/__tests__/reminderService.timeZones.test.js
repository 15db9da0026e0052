import { flushPromises } from "../../../../../dev/testing/flushPromises";
import { launchMemberAt } from "../../../../../dev/testing/launchMemberAt";

const NOW = "2027-03-13T12:00";

async function launchWithReminder() {
  const device = await launchMemberAt(NOW);
  await device.services.reminders.turnOn("20:00");
  return device;
}

async function returnToForeground({ appState }) {
  appState.setActive(false);
  appState.setActive(true);
  await flushPromises();
}

test("schedules the reminder and saves its time once the permission is granted", async () => {
  const { services, platform } = await launchWithReminder();

  expect(platform.notifier.scheduledTime).toBe("20:00");
  expect(services.store.getProfile().reminder_time).toBe("20:00");
});

test("leaves the reminder off when the permission is denied", async () => {
  const { services, platform } = await launchMemberAt(NOW);
  platform.notifier.promptAnswer = "denied";

  expect(await services.reminders.turnOn("20:00")).toBe(false);

  expect(platform.notifier.scheduledTime).toBeNull();
  expect(services.store.getProfile().reminder_time).toBeNull();
});

test("does not prompt for the permission when the profile arrives with a time", async () => {
  const { platform } = await launchMemberAt(NOW, { profile: { reminder_time: "20:00" } });

  expect(platform.notifier.calls).not.toContainEqual({ method: "requestPermission" });
  expect(platform.notifier.scheduledTime).toBeNull();
});

test("follows a time that another device changed", async () => {
  const { services, platform, launchSecondDevice } = await launchWithReminder();
  await services.sync.syncNow();
  const second = await launchSecondDevice();
  await second.services.reminders.changeTime("07:30");
  await second.services.sync.syncNow();

  await services.sync.syncNow();
  await flushPromises();

  expect(platform.notifier.scheduledTime).toBe("07:30");
});

test("turns off when the permission is withdrawn in the system settings", async () => {
  const { services, platform } = await launchWithReminder();
  platform.notifier.permission = "denied";

  await returnToForeground(platform);

  expect(services.reminders.state.getState()).toEqual({ scheduledTime: null });
});

test("regression case 5: stays at 20:00 local time across a clock change", async () => {
  const { platform, setTime } = await launchWithReminder();
  platform.notifier.calls.length = 0;
  setTime("2027-03-15T12:00");

  await returnToForeground(platform);

  expect(platform.notifier.calls).toEqual([{ method: "scheduleDaily", time: "20:00" }]);
});

test("regression case 6: restores one reminder after the system lost its schedule and the app launches twice", async () => {
  const device = await launchWithReminder();
  await device.platform.notifier.cancel();

  const { platform } = await (await device.restart()).restart();
  await flushPromises();

  expect(platform.notifier.calls).toEqual([{ method: "scheduleDaily", time: "20:00" }]);
  expect(platform.notifier.scheduledTime).toBe("20:00");
});

test("regression case 7: leaves nothing scheduled after logging out offline", async () => {
  const { services, platform } = await launchWithReminder();
  platform.network.setOnline(false);

  await services.auth.logOut();
  await returnToForeground(platform);

  expect(platform.notifier.scheduledTime).toBeNull();
});

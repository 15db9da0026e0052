import * as Notifications from "expo-notifications";

import { notifier } from "../notifier";

jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test.each([
  [true, "granted"],
  [false, "denied"],
])("reports granted=%s as %s", async (granted, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });

  expect(await notifier.getPermission()).toBe(expected);
  expect(await notifier.requestPermission()).toBe(expected);
});

test("creates the Android channel before it prompts", async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: Notifications.setNotificationChannelAsync.mock.calls.length === 1,
  }));

  expect(await notifier.requestPermission()).toBe("granted");
});

test("schedules a neutral reminder at a wall-clock time under a fixed id", async () => {
  await notifier.scheduleDaily("08:05");

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "daily-reminder",
    content: { title: "Got a minute?", body: "Your daily check-in is ready when you are." },
    trigger: { type: "daily", hour: 8, minute: 5, channelId: "reminders" },
  });
});

test.each(["24:00", "8pm", null])("rejects the time %j", async (time) => {
  await expect(notifier.scheduleDaily(time)).rejects.toThrow('time must be "HH:MM"');
});

test("cancels the scheduled reminder and dismisses a delivered one", async () => {
  await notifier.cancel();

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("daily-reminder");
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith("daily-reminder");
});

test("delivers the tap that launched the app once", () => {
  Notifications.getLastNotificationResponse.mockReturnValue({ actionIdentifier: "default" });
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();

  notifier.subscribeToTaps(listener);
  notifier.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test("delivers a tap while the app is running", () => {
  const listener = jest.fn();
  notifier.subscribeToTaps(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ actionIdentifier: "default" });

  expect(listener).toHaveBeenCalledTimes(1);
});

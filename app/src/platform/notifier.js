import * as Notifications from "expo-notifications";

const CHANNEL_ID = "reminders";
const REMINDER_ID = "daily-reminder";

// Anyone near the phone can read a notification, so the text mentions neither feelings nor counselling.
const REMINDER_CONTENT = { title: "Got a minute?", body: "Your daily check-in is ready when you are." };

function parseTime(time) {
  const match = /^([01]\d|2[0-3]):([0-5]\d)$/.exec(time);
  if (!match) throw new RangeError(`time must be "HH:MM" from 00:00 to 23:59, got "${time}"`);
  return { hour: Number(match[1]), minute: Number(match[2]) };
}

// Android 13 and later show the permission prompt only once a channel exists. The call does nothing on iOS.
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Daily reminder",
    importance: Notifications.AndroidImportance.DEFAULT,
    showBadge: false,
  });
}

/** The daily local reminder. No push token is requested, and a reminder due while the app is open is not shown. */
export const notifier = {
  /** Resolves to "granted" or "denied" without prompting. A permission that was never requested is "denied". */
  async getPermission() {
    const { granted } = await Notifications.getPermissionsAsync();
    return granted ? "granted" : "denied";
  },

  /** Prompts if the system still allows it, and resolves to "granted" or "denied". */
  async requestPermission() {
    await createChannel();
    const { granted } = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return granted ? "granted" : "denied";
  },

  /** Schedules the reminder for `time` ("HH:MM", local wall clock). Its fixed id makes it replace the previous one. */
  async scheduleDaily(time) {
    const trigger = {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      channelId: CHANNEL_ID,
      ...parseTime(time),
    };
    await createChannel();
    await Notifications.scheduleNotificationAsync({ identifier: REMINDER_ID, content: REMINDER_CONTENT, trigger });
  },

  /** Cancels the reminder, and removes a delivered one from the notification tray. */
  async cancel() {
    await Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
    await Notifications.dismissNotificationAsync(REMINDER_ID);
  },

  /**
   * Calls `listener()` once for each tap on the reminder, and returns the unsubscribe function. A tap that had no
   * subscriber, such as the one that launched the app, is delivered during this call.
   */
  subscribeToTaps(listener) {
    function deliverTap() {
      Notifications.clearLastNotificationResponse();
      listener();
    }
    if (Notifications.getLastNotificationResponse()) deliverTap();
    const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
    return () => subscription.remove();
  },
};

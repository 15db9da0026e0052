import { createStore } from "zustand/vanilla";
import { createSerialQueue } from "../storage/serialQueue";

/**
 * Keeps the system's schedule equal to the profile's `reminder_time`, on a device that has the permission.
 * `state` holds `scheduledTime`: "HH:MM", or null while this device has no reminder. See docs/features.md.
 */
export function createReminderService({ store, platform: { notifier, appState } }) {
  const state = createStore(() => ({ scheduledTime: null }));
  const runSerially = createSerialQueue();
  let subscriptions = [];

  const getProfileTime = () => store.getProfile()?.reminder_time ?? null;

  async function applySchedule(time) {
    await (time ? notifier.scheduleDaily(time) : notifier.cancel());
    state.setState({ scheduledTime: time });
  }

  /** The profile is read last, so that a log-out during the permission check leaves nothing scheduled. */
  function updateSchedule() {
    return runSerially(async () => {
      const isGranted = (await notifier.getPermission()) === "granted";
      await applySchedule(isGranted ? getProfileTime() : null);
    });
  }

  /** No screen awaits this update. After a failure `scheduledTime` is unchanged, and the next foreground retries. */
  const updateScheduleInBackground = () => updateSchedule().catch(() => {});

  async function saveTime(time) {
    await store.saveRow("profiles", { id: store.getProfile().id, reminder_time: time });
    await updateSchedule();
  }

  function disable() {
    subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
  }

  /** Schedules now, on foreground (the permission or time zone may have changed), and when the profile's time changes. */
  function enable() {
    disable();
    let knownTime = getProfileTime();
    subscriptions = [
      appState.subscribe((isActive) => isActive && updateScheduleInBackground()),
      store.subscribe(() => {
        if (getProfileTime() === knownTime) return;
        knownTime = getProfileTime();
        updateScheduleInBackground();
      }),
    ];
    return updateScheduleInBackground();
  }

  return {
    state,
    enable,
    disable,

    /** Asks for the permission and saves `time` if it is granted. Resolves with whether it was. */
    async turnOn(time) {
      const isGranted = (await notifier.requestPermission()) === "granted";
      if (isGranted) await saveTime(time);
      return isGranted;
    },

    turnOff: () => saveTime(null),
    changeTime: saveTime,

    /** Cancels this device's reminder after any update in progress, and leaves the profile as it is. */
    cancel: () => runSerially(() => applySchedule(null)),
  };
}

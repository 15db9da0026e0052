/**
 * Records `calls` as `{method, time?}` and holds `scheduledTime` (null when none) and `permission`. Controls:
 * - `promptAnswer`: what `requestPermission` sets `permission` to, "granted" unless changed.
 * - `tap()`: taps the reminder. With no subscriber, the next one receives it, as after a launch by a tap.
 */
export function createFakeNotifier({ permission = "denied", scheduledTime = null } = {}, onChange = () => {}) {
  const tapListeners = new Set();
  let hasPendingTap = false;

  function recordCall(call, changes) {
    notifier.calls.push(call);
    Object.assign(notifier, changes);
    onChange({ permission: notifier.permission, scheduledTime: notifier.scheduledTime });
  }

  const notifier = {
    calls: [],
    permission,
    promptAnswer: "granted",
    scheduledTime,
    getPermission: async () => notifier.permission,
    async requestPermission() {
      recordCall({ method: "requestPermission" }, { permission: notifier.promptAnswer });
      return notifier.permission;
    },
    scheduleDaily: async (time) => recordCall({ method: "scheduleDaily", time }, { scheduledTime: time }),
    cancel: async () => recordCall({ method: "cancel" }, { scheduledTime: null }),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (hasPendingTap) notifier.tap();
      return () => void tapListeners.delete(listener);
    },
    tap() {
      hasPendingTap = tapListeners.size === 0;
      tapListeners.forEach((listener) => listener());
    },
  };
  return notifier;
}

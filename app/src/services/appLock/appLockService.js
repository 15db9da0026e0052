import { createStore } from "zustand/vanilla";
import { getRetryDelayMs } from "../../entities/appLock";
import { createSecureValue } from "../auth/secureValue";
import { createSerialQueue } from "../storage/serialQueue";
import { createPinHash, matchesPinHash } from "./pinHash";

const DEFAULT_OPTIONS = { isBiometricsEnabled: false, timeoutMs: 0 };
const NO_FAILURES = { failureCount: 0, failureTime: 0 };

/**
 * The app's own lock. `state.settings` is null without a lock, or the value in the secure store: `userId`, `pinHash`,
 * `isBiometricsEnabled`, `timeoutMs`, `failureCount` and `failureTime`. It outlasts an expired session, because the
 * account's rows do, and is removed when they are wiped. `state.isUnlocked` is false at every launch.
 */
export function createAppLockService({ auth, clock, platform: { secureStore, random, biometrics, appState } }) {
  const state = createStore(() => ({ settings: null, isUnlocked: false }));
  const storedSettings = createSecureValue(secureStore, "app_lock");
  const runSerially = createSerialQueue();
  let backgroundTime = null;
  let unsubscribe = null;

  /** A keychain value can outlive a reinstall, so settings apply only to the account that made them. */
  function getSettings() {
    const { settings } = state.getState();
    return settings?.userId === auth.state.getState().userId ? settings : null;
  }

  async function saveSettings(settings) {
    await (settings ? storedSettings.write(settings) : storedSettings.remove());
    state.setState({ settings });
  }

  async function saveFailures(failures) {
    const settings = { ...getSettings(), ...failures };
    state.setState({ settings });
    // A full disk must not lock the member out. The count then holds until the app is closed.
    await storedSettings.write(settings).catch(() => {});
  }

  function getRemainingDelayMs() {
    const { failureCount, failureTime } = getSettings() ?? NO_FAILURES;
    // The absolute value keeps a clock that was set back from extending the delay without limit.
    return Math.max(0, getRetryDelayMs(failureCount) - Math.abs(clock.getTime() - failureTime));
  }

  /** Resolves with whether `pin` is correct. During a delay it resolves with false, and counts no attempt. */
  const verifyPin = (pin) =>
    runSerially(async () => {
      if (getRemainingDelayMs() > 0) return false;
      const { failureCount, pinHash } = getSettings();
      // The attempt is stored before it is judged, so that killing the app does not undo it.
      await saveFailures({ failureCount: failureCount + 1, failureTime: clock.getTime() });
      if (!matchesPinHash(pin, pinHash)) return false;
      await saveFailures(NO_FAILURES);
      return true;
    });

  /** Locks on leaving and unlocks on a return within the timeout, so that no content shows before the lock does. */
  function handleAppState(isActive) {
    if (!isActive) {
      if (state.getState().isUnlocked) backgroundTime = clock.getTime();
      state.setState({ isUnlocked: false });
    } else if (backgroundTime !== null) {
      const elapsedMs = clock.getTime() - backgroundTime;
      backgroundTime = null;
      state.setState({ isUnlocked: elapsedMs >= 0 && elapsedMs < getSettings()?.timeoutMs });
    }
  }

  auth.addListener("signOut", () => {
    backgroundTime = null;
    state.setState({ isUnlocked: false });
  });
  auth.addListener("wipe", () => runSerially(() => saveSettings(null)));

  return {
    state,
    getRemainingDelayMs,
    verifyPin,

    /** Must resolve before a session is restored. A rejection fails start-up, so an unreadable lock never opens. */
    async start() {
      state.setState({ settings: await storedSettings.read() });
      unsubscribe ??= appState.subscribe(handleAppState);
    },

    stop() {
      unsubscribe?.();
      unsubscribe = null;
    },

    /** Turns the lock on, or changes its PIN. */
    setPin: (pin) =>
      runSerially(() => {
        state.setState({ isUnlocked: appState.isActive() });
        const { userId } = auth.state.getState();
        return saveSettings({
          ...DEFAULT_OPTIONS,
          ...getSettings(),
          ...NO_FAILURES,
          userId,
          pinHash: createPinHash(pin, random),
        });
      }),

    /** @param {{isBiometricsEnabled?: boolean, timeoutMs?: number}} options */
    setOptions: (options) => runSerially(() => saveSettings({ ...getSettings(), ...options })),

    disable: () => runSerially(() => saveSettings(null)),

    async unlockWithPin(pin) {
      const isCorrect = await verifyPin(pin);
      if (isCorrect) state.setState({ isUnlocked: appState.isActive() });
      return isCorrect;
    },

    async unlockWithBiometrics() {
      if (!getSettings().isBiometricsEnabled || !(await biometrics.authenticate("Unlock Fretless"))) return;
      await runSerially(() => saveFailures(NO_FAILURES));
      state.setState({ isUnlocked: true });
    },
  };
}

import { setAudioModeAsync } from "expo-audio";

/**
 * Configures the app-wide audio session. `interruptionMode` is "duckOthers" or "doNotMix"; both take audio focus, so
 * the system pauses playback for a call. Audio follows the media volume, not the silent switch, and pauses in the
 * background, so that no title appears on the lock screen.
 */
export function setAudioMode(interruptionMode) {
  // iOS refuses the change during a call; playback then uses the previous mode.
  setAudioModeAsync({ interruptionMode, playsInSilentMode: true, shouldPlayInBackground: false }).catch(() => {});
}

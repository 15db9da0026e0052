import { useCallback, useState } from "react";
import { shallow } from "zustand/shallow";

/**
 * @typedef {object} PlaybackStatus
 * @property {number} positionSeconds
 * @property {number} durationSeconds 0 until it is known.
 * @property {boolean} isPlaying
 * @property {boolean} isBuffering Also true while the source first loads.
 * @property {?string} error A technical message. It stays until the uri changes or the component is remounted.
 *
 * @typedef {object} Playback
 * @property {PlaybackStatus} status
 * @property {() => void} play Restarts from 0 if the end was reached.
 * @property {() => void} pause
 * @property {(seconds: number) => void} seek Clamped to the duration.
 */

export const STATUS_INTERVAL_SECONDS = 0.25;

const INITIAL_STATUS = { positionSeconds: 0, durationSeconds: 0, isPlaying: false, isBuffering: true, error: null };

/** Returns the PlaybackStatus of `player`, which resets when `player` changes, and a function that merges into it. */
export function usePlaybackStatus(player) {
  const [state, setState] = useState({ player, status: INITIAL_STATUS });

  const updateStatus = useCallback(
    (changes) =>
      setState((previous) => {
        const previousStatus = previous.player === player ? previous.status : INITIAL_STATUS;
        if (previousStatus.error) return previous;
        const status = {
          ...previousStatus,
          ...changes,
          ...(changes.error && { isPlaying: false, isBuffering: false }),
        };
        return shallow(status, previousStatus) ? previous : { player, status };
      }),
    [player],
  );

  return [state.player === player ? state.status : INITIAL_STATUS, updateStatus];
}

/** Returns the Playback for a native player's `play`, `pause` and `seek`. */
export function createPlayback({ status, updateStatus, play, pause, seek }) {
  function seekWithinDuration(seconds) {
    const positionSeconds = Math.max(0, Math.min(seconds, status.durationSeconds));
    seek(positionSeconds);
    // A paused player may not report the new position.
    updateStatus({ positionSeconds });
  }

  function playOrRestart() {
    const remainingSeconds = status.durationSeconds - status.positionSeconds;
    if (status.durationSeconds > 0 && remainingSeconds <= STATUS_INTERVAL_SECONDS) seekWithinDuration(0);
    play();
  }

  return { status, play: playOrRestart, pause, seek: seekWithinDuration };
}

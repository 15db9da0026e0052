import { useEventListener } from "expo";
import { useVideoPlayer } from "expo-video";
import { useEffect } from "react";

import { createPlayback, STATUS_INTERVAL_SECONDS, usePlaybackStatus } from "./playback";

function configurePlayer(player) {
  player.timeUpdateEventInterval = STATUS_INTERVAL_SECONDS;
  // AirPlay could otherwise show the video on a shared screen.
  player.allowsExternalPlayback = false;
}

function seekPlayer(player, seconds) {
  player.currentTime = seconds;
}

/**
 * Loads the video at `uri`, paused, and releases it on unmount. Pass the result to a VideoSurface.
 *
 * @returns {import("./playback").Playback}
 */
export function useVideoPlayback(uri) {
  const player = useVideoPlayer(uri, configurePlayer);
  const [status, updateStatus] = usePlaybackStatus(player);

  useEventListener(player, "statusChange", (event) =>
    updateStatus({
      durationSeconds: player.duration || 0,
      isBuffering: event.status === "loading",
      error: event.status === "error" ? (event.error?.message ?? "video playback failed") : null,
    }),
  );
  useEventListener(player, "playingChange", ({ isPlaying }) => updateStatus({ isPlaying }));
  useEventListener(player, "timeUpdate", ({ currentTime }) => updateStatus({ positionSeconds: currentTime }));
  useEventListener(player, "playToEnd", () => updateStatus({ positionSeconds: player.duration, isPlaying: false }));

  // A cached file can finish loading before the listeners are attached.
  useEffect(() => {
    if (player.status === "readyToPlay") updateStatus({ durationSeconds: player.duration, isBuffering: false });
  }, [player, updateStatus]);

  const playback = createPlayback({
    status,
    updateStatus,
    play: () => player.play(),
    pause: () => player.pause(),
    seek: (seconds) => seekPlayer(player, seconds),
  });
  return { ...playback, player };
}

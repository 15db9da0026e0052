import { useEventListener } from "expo";
import { useAudioPlayer } from "expo-audio";
import { useEffect } from "react";

import { setAudioMode } from "./audioMode";
import { keepAwake } from "./keepAwake";
import { createPlayback, STATUS_INTERVAL_SECONDS, usePlaybackStatus } from "./playback";

/**
 * Loads the audio at `uri`, paused, and releases it on unmount.
 *
 * @returns {import("./playback").Playback}
 */
export function useAudioPlayback(uri) {
  const player = useAudioPlayer(uri, { updateInterval: STATUS_INTERVAL_SECONDS * 1000 });
  const [status, updateStatus] = usePlaybackStatus(player);

  function handleNativeStatus({ currentTime, duration, playing, isBuffering, isLoaded, error }) {
    updateStatus({
      positionSeconds: currentTime || 0,
      durationSeconds: duration || 0,
      isPlaying: playing,
      isBuffering: isBuffering || (!isLoaded && !duration),
      error,
    });
  }
  useEventListener(player, "playbackStatusUpdate", handleNativeStatus);

  // A cached file can finish loading before the listener is attached.
  useEffect(() => {
    if (player.isLoaded) updateStatus({ durationSeconds: player.duration, isBuffering: false });
  }, [player, updateStatus]);

  // Audio pauses in the background, so the screen's timeout would otherwise end a podcast early.
  useEffect(() => (status.isPlaying ? keepAwake.acquireLock() : undefined), [status.isPlaying]);

  return createPlayback({
    status,
    updateStatus,
    play() {
      setAudioMode("doNotMix");
      player.play();
    },
    pause: () => player.pause(),
    seek: (seconds) => player.seekTo(seconds),
  });
}

import { createAudioPlayer } from "expo-audio";

import { setAudioMode } from "./audioMode";
import { createObservableValue } from "./observableValue";

/**
 * Bundled audio; a `source` is an imported asset. Other apps' audio is lowered while it plays. The system pauses it
 * for a call, for unplugged headphones and in the background.
 */
export function createSound() {
  const cuePlayers = new Map();

  return {
    /** Plays the short clip `source` from its start. Its player is kept for the next call. */
    async playCue(source) {
      if (!cuePlayers.has(source)) cuePlayers.set(source, createAudioPlayer(source));
      const player = cuePlayers.get(source);
      setAudioMode("duckOthers");
      await player.seekTo(0);
      player.play();
    },

    /**
     * Returns a paused track: `play()`, `pause()`, `seek(seconds)`, `release()`, and `subscribe(listener)`, which
     * calls `listener(isPlaying)` on each change, the system's included. Calls after `release()` do nothing.
     */
    createTrack(source, { isLooping = false, volume = 1 } = {}) {
      let player = createAudioPlayer(source);
      player.loop = isLooping;
      player.volume = volume;
      const playing = createObservableValue(false);
      const subscription = player.addListener("playbackStatusUpdate", ({ isBuffering }) => {
        // A player that buffers after a seek is not playing, but has not been paused either.
        if (!isBuffering) playing.setValue(player.playing);
      });

      return {
        play() {
          setAudioMode("duckOthers");
          player?.play();
        },
        pause: () => player?.pause(),
        seek: (seconds) => player?.seekTo(seconds),
        subscribe: playing.subscribe,
        release() {
          subscription.remove();
          player?.pause();
          player?.release();
          player = null;
        },
      };
    },
  };
}

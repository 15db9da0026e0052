import { createObservableValue } from "../../app/src/platform/observableValue";

/** Records `playedCues` and `tracks`. `interrupt()` pauses every track, as a phone call does. */
export function createFakeSound() {
  const playedCues = [];
  const tracks = [];
  return {
    playedCues,
    tracks,
    playCue: async (source) => void playedCues.push(source),
    createTrack(source, { isLooping = false, volume = 1 } = {}) {
      const playing = createObservableValue(false);
      const track = {
        source,
        isLooping,
        volume,
        isReleased: false,
        positionSeconds: 0,
        get isPlaying() {
          return playing.getValue() && !track.isReleased;
        },
        play: () => playing.setValue(true),
        pause: () => playing.setValue(false),
        seek: (seconds) => void (track.positionSeconds = seconds),
        subscribe: playing.subscribe,
        release: () => void (track.isReleased = true),
      };
      tracks.push(track);
      return track;
    },
    interrupt: () => tracks.forEach((track) => track.pause()),
  };
}

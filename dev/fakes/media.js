import { createElement, useSyncExternalStore } from "react";

import { createObservableValue } from "../../app/src/platform/observableValue";
import { createPlayback } from "../../app/src/platform/playback";

const LOADED_STATUS = { positionSeconds: 0, durationSeconds: 60, isPlaying: false, isBuffering: false, error: null };

/**
 * One loaded, paused, 60-second player for both hooks. `loadedUri` is the last uri given to a hook; `getStatus()` reads
 * the status and `updateStatus(changes)` drives it. The surface is a host element, so plain Node can import this file.
 */
export function createFakeMedia() {
  const status = createObservableValue(LOADED_STATUS);
  const updateStatus = (changes) => status.setValue({ ...status.getValue(), ...changes });
  const recordUri = (uri) => void (media.loadedUri = uri);

  function usePlayback(uri) {
    recordUri(uri);
    return createPlayback({
      status: useSyncExternalStore(status.subscribe, status.getValue),
      updateStatus,
      play: () => updateStatus({ isPlaying: true }),
      pause: () => updateStatus({ isPlaying: false }),
      seek: (positionSeconds) => updateStatus({ positionSeconds }),
    });
  }

  const media = {
    loadedUri: null,
    getStatus: status.getValue,
    updateStatus,
    useAudioPlayback: usePlayback,
    useVideoPlayback: usePlayback,
    VideoSurface: ({ label }) => createElement("View", { accessible: true, role: "img", "aria-label": label }),
  };
  return media;
}

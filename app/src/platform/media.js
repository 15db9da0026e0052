import { useAudioPlayback } from "./useAudioPlayback";
import { useVideoPlayback } from "./useVideoPlayback";
import { VideoSurface } from "./VideoSurface";

/** Podcast and video playback. playback.js documents the interface that both hooks return. */
export const media = { useAudioPlayback, useVideoPlayback, VideoSurface };

import Captions from "lucide-react-native/icons/captions";
import CaptionsOff from "lucide-react-native/icons/captions-off";
import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";

import { IconButton } from "../../components/ui/Button";
import { Text } from "../../components/ui/Text";
import { useServices } from "../../context/ServicesContext";
import { usePreference } from "../../hooks/usePreference";
import { CoverPanel } from "./Cover";
import { PlaybackControls } from "./PlaybackControls";
import { useIsScreenCovered } from "./useIsScreenCovered";

/** A native player can wait for a dead connection indefinitely. */
const BUFFERING_TIMEOUT_MS = 30_000;

/**
 * Starts `playback` at `startSeconds` once it has loaded, pauses it when the screen is covered, and reports a failure.
 * The offline copy is downloaded only once playback is under way, so that it does not delay the start.
 */
function usePlaybackLifecycle(playback, { item, startSeconds, onFailure }) {
  const { content } = useServices();
  const isCovered = useIsScreenCovered();
  const { durationSeconds, positionSeconds, isBuffering, error } = playback.status;
  const isLoaded = durationSeconds > 0;
  const hasAdvanced = positionSeconds > startSeconds;

  const startPlayback = useEffectEvent(() => {
    if (startSeconds > 0) playback.seek(startSeconds);
    if (!isCovered) playback.play();
  });
  const pausePlayback = useEffectEvent(() => playback.pause());
  const reportFailure = useEffectEvent(() => onFailure(positionSeconds || startSeconds));
  const cacheMedia = useEffectEvent(() => content.cacheMedia(item));

  useEffect(() => {
    if (isLoaded) startPlayback();
  }, [isLoaded]);
  useEffect(() => {
    if (isCovered) pausePlayback();
  }, [isCovered]);
  useEffect(() => {
    if (error) reportFailure();
  }, [error]);
  useEffect(() => {
    if (!isBuffering) return undefined;
    const timer = setTimeout(() => reportFailure(), BUFFERING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isBuffering]);
  useEffect(() => {
    if (hasAdvanced) cacheMedia();
  }, [hasAdvanced]);
}

export function PodcastPlayer({ uri, ...props }) {
  const { useAudioPlayback } = useServices().platform.media;
  const playback = useAudioPlayback(uri);
  usePlaybackLifecycle(playback, props);
  return (
    <>
      <CoverPanel item={props.item} className="aspect-video" />
      <PlaybackControls playback={playback} expectedDurationSeconds={props.item.duration_s} />
    </>
  );
}

export function VideoPlayer({ uri, ...props }) {
  const { useVideoPlayback, VideoSurface } = useServices().platform.media;
  const playback = useVideoPlayback(uri);
  usePlaybackLifecycle(playback, props);
  const [hasCaptions, setHasCaptions] = usePreference("hasCaptions", true);
  const { item } = props;
  const { positionSeconds } = playback.status;
  const caption = item.captions.find(({ start_s, end_s }) => start_s <= positionSeconds && positionSeconds < end_s);
  return (
    <>
      <View className="overflow-hidden rounded-card bg-header">
        <VideoSurface playback={playback} label={`Video: ${item.title}`} style={{ aspectRatio: 16 / 9 }} />
        {/* Captions sit below the picture, where they follow the member's text size and cover nothing. */}
        {hasCaptions && (
          <View className="min-h-[68px] justify-center px-4 py-2">
            <Text variant="bodyStrong" tone="onHeader" className="text-center">
              {caption?.text}
            </Text>
          </View>
        )}
      </View>
      <PlaybackControls playback={playback} expectedDurationSeconds={item.duration_s}>
        <IconButton
          role="switch"
          label="Captions"
          aria-checked={hasCaptions}
          icon={hasCaptions ? Captions : CaptionsOff}
          onPress={() => setHasCaptions(!hasCaptions)}
        />
      </PlaybackControls>
    </>
  );
}

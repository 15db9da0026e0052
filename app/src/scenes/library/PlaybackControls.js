import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useState } from "react";
import { View } from "react-native";

import { IconButton } from "../../components/ui/Button";
import { Icon } from "../../components/ui/Icon";
import { Slider } from "../../components/ui/Slider";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { formatTimer } from "../../entities/formatting";
import { useAnnouncement } from "../../hooks/useAnnouncement";

const SKIP_SECONDS = 10;

function SkipButton({ icon, ...touchableProps }) {
  return (
    <Touchable className="items-center justify-center" {...touchableProps}>
      <Icon icon={icon} size={24} />
      <Text variant="smallStrong" maxFontSizeMultiplier={1.3}>
        {SKIP_SECONDS} s
      </Text>
    </Touchable>
  );
}

/** A seek bar with skip and play buttons. `children` is one more control, at the end of the row. */
export function PlaybackControls({ playback, expectedDurationSeconds, children }) {
  const { isPlaying, isBuffering } = playback.status;
  useAnnouncement(isBuffering && "Loading", { isSilentOnMount: true });
  // While the thumb is held it follows the finger instead of the player.
  const [draggedSeconds, setDraggedSeconds] = useState(null);
  const durationSeconds = playback.status.durationSeconds || expectedDurationSeconds;
  const positionSeconds = Math.min(draggedSeconds ?? playback.status.positionSeconds, durationSeconds);

  // A tap or a screen reader changes the value without a drag.
  const changePosition = (seconds) => (draggedSeconds === null ? playback.seek(seconds) : setDraggedSeconds(seconds));

  function finishDrag(seconds) {
    playback.seek(seconds);
    setDraggedSeconds(null);
  }

  return (
    <View className="-mt-2">
      <Slider
        label="Position"
        value={Math.floor(positionSeconds)}
        valueText={`${formatTimer(positionSeconds)} of ${formatTimer(durationSeconds)}`}
        minimum={0}
        maximum={Math.max(1, Math.floor(durationSeconds))}
        onSlidingStart={setDraggedSeconds}
        onChange={changePosition}
        onSlidingComplete={finishDrag}
      />
      <View className="-mt-1 flex-row justify-between gap-2">
        <Text variant="caption" tone="muted">
          {formatTimer(positionSeconds)}
        </Text>
        <Text variant="captionStrong" tone="muted">
          {isBuffering ? "Loading…" : ""}
        </Text>
        <Text variant="caption" tone="muted">
          {formatTimer(durationSeconds)}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1" />
        <SkipButton
          label={`Back ${SKIP_SECONDS} seconds`}
          icon={RotateCcw}
          onPress={() => playback.seek(positionSeconds - SKIP_SECONDS)}
        />
        <IconButton
          variant="primary"
          size={60}
          isFilled
          label={isPlaying ? "Pause" : "Play"}
          icon={isPlaying ? Pause : Play}
          onPress={isPlaying ? playback.pause : playback.play}
        />
        <SkipButton
          label={`Forward ${SKIP_SECONDS} seconds`}
          icon={RotateCw}
          onPress={() => playback.seek(positionSeconds + SKIP_SECONDS)}
        />
        <View className="flex-1 items-end">{children}</View>
      </View>
    </View>
  );
}

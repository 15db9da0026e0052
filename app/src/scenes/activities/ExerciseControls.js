import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Vibrate from "lucide-react-native/icons/vibrate";
import VibrateOff from "lucide-react-native/icons/vibrate-off";
import Volume2 from "lucide-react-native/icons/volume-2";
import VolumeX from "lucide-react-native/icons/volume-x";
import { View } from "react-native";

import { IconButton } from "../../components/ui/Button";
import { Icon } from "../../components/ui/Icon";
import { ProgressBar } from "../../components/ui/ProgressBar";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { formatTimer } from "../../entities/formatting";
import { useHapticsPreference, useSoundPreference } from "./useExerciseCues";

function CueSwitch({ label, onIcon, offIcon, preference: [isOn, setIsOn] }) {
  return (
    <IconButton
      role="switch"
      label={label}
      aria-checked={isOn}
      icon={isOn ? onIcon : offIcon}
      variant="header"
      size={48}
      onPress={() => setIsOn(!isOn)}
    />
  );
}

function getPlayLabel({ hasStarted, isRunning }) {
  if (isRunning) return "Pause";
  return hasStarted ? "Resume" : "Start";
}

/** The time left of `timer`, its play button, and the sound and vibration switches. */
export function ExerciseControls({ timer }) {
  const { elapsedMs, durationMs, isRunning } = timer;
  const soundPreference = useSoundPreference();
  const hapticsPreference = useHapticsPreference();
  return (
    <>
      <View className="w-60 gap-1">
        <ProgressBar label="Time passed" fraction={elapsedMs / durationMs} tone="activeTab" trackTone="headerTrack" />
        <Text role="timer" tone="onHeader" className="text-center" style={{ fontVariant: ["tabular-nums"] }}>
          {formatTimer(Math.ceil((durationMs - elapsedMs) / 1000))} left
        </Text>
      </View>
      <View className="flex-row items-center gap-6">
        <CueSwitch label="Sound" onIcon={Volume2} offIcon={VolumeX} preference={soundPreference} />
        <Touchable
          label={getPlayLabel(timer)}
          onPress={isRunning ? timer.pause : timer.start}
          className="h-[68px] w-[68px] items-center justify-center rounded-full bg-white"
        >
          <Icon icon={isRunning ? Pause : Play} tone="outline" size={28} />
        </Touchable>
        <CueSwitch label="Vibration" onIcon={Vibrate} offIcon={VibrateOff} preference={hapticsPreference} />
      </View>
    </>
  );
}

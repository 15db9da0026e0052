import Timer from "lucide-react-native/icons/timer";
import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

import { Button } from "../../components/ui/Button";
import { ProgressBar } from "../../components/ui/ProgressBar";
import { Text } from "../../components/ui/Text";
import { useServices } from "../../context/ServicesContext";
import { formatTimer } from "../../entities/formatting";
import { useCountdown } from "../../hooks/useCountdown";
import { useKeepAwake } from "../../hooks/useKeepAwake";

export function StepTimer({ durationSeconds }) {
  const { haptics } = useServices().platform;
  const { remainingSeconds, isRunning, start } = useCountdown(durationSeconds);
  const isFinished = remainingSeconds === 0;

  useKeepAwake(isRunning);
  useEffect(() => {
    if (!isFinished) return;
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility("Time’s up");
  }, [isFinished, haptics]);

  if (!isRunning) {
    const label = isFinished ? "Done. Go again?" : `Time me for ${formatTimer(durationSeconds)}`;
    return <Button variant="secondary" icon={Timer} label={label} onPress={start} className="self-center" />;
  }
  return (
    <View className="min-h-[52px] w-48 gap-2 self-center">
      <Text role="timer" variant="title" className="text-center">
        {formatTimer(remainingSeconds)}
      </Text>
      <ProgressBar label="Time passed" fraction={1 - remainingSeconds / durationSeconds} trackTone="card" />
    </View>
  );
}

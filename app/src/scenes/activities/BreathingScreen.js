import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { View } from "react-native";
import { Easing, ReduceMotion, useSharedValue, withTiming } from "react-native-reanimated";

import inhaleSound from "../../../assets/sounds/breatheIn.m4a";
import exhaleSound from "../../../assets/sounds/breatheOut.m4a";
import holdSound from "../../../assets/sounds/hold.m4a";
import { Icon } from "../../components/ui/Icon";
import { Heading, Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import {
  BREATHING_PACES,
  BREATHING_PATTERNS,
  createBreathingTimeline,
  DEFAULT_BREATHING_SETTINGS,
  getBreathLevel,
} from "../../entities/breathing";
import { usePreference } from "../../hooks/usePreference";
import { BreathingSettingsSheet } from "./BreathingSettingsSheet";
import { ExerciseControls } from "./ExerciseControls";
import { ExerciseScreen } from "./ExerciseScreen";
import { FinishedScreen } from "./FinishedScreen";
import { Halo } from "./Halo";
import { useExerciseCues } from "./useExerciseCues";
import { useExerciseTimer } from "./useExerciseTimer";

const CUE_SOUNDS = { inhale: inhaleSound, hold: holdSound, exhale: exhaleSound };

/** Returns a shared value that follows the breath. It is realigned with `timer` at each phase, pause and resume. */
function useBreathLevel({ step, elapsedMs, isRunning, hasStarted }) {
  const level = useSharedValue(0);
  const alignLevel = useEffectEvent(() => {
    level.set(getBreathLevel(step, elapsedMs));
    if (!isRunning) return;
    // The level must change under reduced motion too, where Halo shows it as a fade.
    const timing = { duration: step.endMs - elapsedMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    level.set(withTiming(step.endLevel, timing));
  });
  useEffect(() => alignLevel(), [step, isRunning, hasStarted]);
  return level;
}

function getInstruction({ step, hasStarted, isRunning }, pattern) {
  if (isRunning) return step;
  if (hasStarted) return { title: "Paused", hint: "carry on when you’re ready" };
  return { title: "Let’s breathe", hint: pattern.description };
}

export function BreathingScreen() {
  const [settings, setSettings] = usePreference("breathing", DEFAULT_BREATHING_SETTINGS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const timeline = useMemo(() => createBreathingTimeline(settings), [settings]);
  const timer = useExerciseTimer(timeline);
  const level = useBreathLevel(timer);
  useExerciseCues(timer, { stepText: timer.step.title, stepSound: CUE_SOUNDS[timer.step.cue] });

  function changeSettings(newSettings) {
    timer.reset();
    setSettings(newSettings);
  }

  if (timer.isFinished) return <FinishedScreen title="Breathing" onRepeat={timer.reset} />;

  const pattern = BREATHING_PATTERNS[settings.pattern];
  const summary = `${pattern.label} · ${BREATHING_PACES[settings.pace].label}`;
  const { title, hint } = getInstruction(timer, pattern);
  const mouth = timer.isRunning && timer.step.cue === "exhale" ? "open" : "smile";
  return (
    <ExerciseScreen>
      <View className="grow-[0.15] justify-end gap-1">
        <Heading variant="display" tone="onHeader" maxFontSizeMultiplier={1.4} className="text-center">
          {title}
        </Heading>
        <Text tone="onHeaderMuted" className="text-center">
          {hint}
        </Text>
      </View>
      <Halo avatar={{ shape: "blob", colour: "mint", eyes: "calm", mouth }} level={level} />
      <ExerciseControls timer={timer} />
      <Touchable
        label={`${summary}. Change pattern, pace or length`}
        onPress={() => setIsSheetOpen(true)}
        className="max-w-full flex-row items-center gap-2 rounded-full bg-headerTrack px-4"
      >
        <Icon icon={SlidersHorizontal} tone="onHeader" size={18} />
        <Text variant="captionStrong" tone="onHeader" className="shrink">
          {summary}
        </Text>
      </Touchable>
      <BreathingSettingsSheet
        isOpen={isSheetOpen}
        settings={settings}
        onChange={changeSettings}
        onClose={() => setIsSheetOpen(false)}
      />
    </ExerciseScreen>
  );
}

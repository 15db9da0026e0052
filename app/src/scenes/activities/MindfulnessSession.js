import { useEffect, useMemo } from "react";
import { View } from "react-native";
import { cancelAnimation, Easing, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import chimeSound from "../../../assets/sounds/hold.m4a";
import { Text } from "../../components/ui/Text";
import { useServices } from "../../context/ServicesContext";
import { createMindfulnessTimeline, MINDFULNESS_FOCUSES } from "../../entities/mindfulness";
import { AMBIENCES } from "./ambiences";
import { ExerciseControls } from "./ExerciseControls";
import { ExerciseScreen } from "./ExerciseScreen";
import { FinishedScreen } from "./FinishedScreen";
import { Halo } from "./Halo";
import { useExerciseCues, useSoundPreference } from "./useExerciseCues";
import { useExerciseTimer } from "./useExerciseTimer";

const DRIFT_PERIOD_MS = 12_000;

/**
 * Loops `source` while `timer` runs, and pauses `timer` when the system stops the audio, as for a call or unplugged
 * headphones. The track is released on each pause, so the system cannot restart it when the interruption ends.
 */
function useAmbience(source, { isRunning, pause }) {
  const { sound } = useServices().platform;
  const [isSoundOn] = useSoundPreference();
  useEffect(() => {
    if (!source || !isRunning || !isSoundOn) return undefined;
    const track = sound.createTrack(source, { isLooping: true });
    const unsubscribe = track.subscribe((isPlaying) => !isPlaying && pause());
    track.play();
    return () => {
      unsubscribe();
      track.release();
    };
  }, [sound, source, isRunning, isSoundOn, pause]);
}

/** Returns a level for `Halo` that swells and settles while `isRunning`. It stays still under reduced motion. */
function useDriftLevel(isRunning) {
  const level = useSharedValue(1);
  useEffect(() => {
    if (!isRunning) return undefined;
    level.set(withRepeat(withTiming(level.get() + 2, { duration: DRIFT_PERIOD_MS, easing: Easing.linear }), -1));
    return () => cancelAnimation(level);
  }, [isRunning, level]);
  return level;
}

export function MindfulnessSession({ settings, onRepeat }) {
  const timeline = useMemo(() => createMindfulnessTimeline(settings), [settings]);
  const timer = useExerciseTimer(timeline, { isStartedOnMount: true });
  const level = useDriftLevel(timer.isRunning);
  useAmbience(AMBIENCES[settings.ambience].source, timer);
  useExerciseCues(timer, { stepText: timer.step.text, stepSound: chimeSound });

  if (timer.isFinished) return <FinishedScreen title="Mindfulness" onRepeat={onRepeat} />;
  return (
    <ExerciseScreen>
      <View className="min-h-32 justify-center px-2">
        <Text variant="title" tone="onHeader" maxFontSizeMultiplier={1.5} className="text-center">
          {timer.isRunning ? timer.step.text : "Paused. Take your time."}
        </Text>
      </View>
      <Halo avatar={MINDFULNESS_FOCUSES[settings.focus].avatar} level={level} />
      <ExerciseControls timer={timer} />
    </ExerciseScreen>
  );
}

import { useEffect, useEffectEvent } from "react";
import { AccessibilityInfo } from "react-native";

import bellSound from "../../../assets/sounds/bell.m4a";
import { useServices } from "../../context/ServicesContext";
import { usePreference } from "../../hooks/usePreference";

export const useSoundPreference = () => usePreference("exerciseSound", true);
export const useHapticsPreference = () => usePreference("exerciseHaptics", true);

/**
 * Plays `stepSound` and a haptic and announces `stepText` when a step of `timer` begins or resumes, and rings the bell
 * at the end. They follow the same render as the text on screen, so the four stay in step.
 */
export function useExerciseCues({ step, isRunning, isFinished }, { stepText, stepSound }) {
  const { sound, haptics } = useServices().platform;
  const [isSoundOn] = useSoundPreference();
  const [isHapticsOn] = useHapticsPreference();

  const playCues = useEffectEvent((text, source, playHaptic) => {
    // The system can refuse audio, during a call for example. The exercise works without it.
    if (isSoundOn) sound.playCue(source).catch(() => {});
    if (isHapticsOn) playHaptic();
    AccessibilityInfo.announceForAccessibility(text);
  });

  useEffect(() => {
    if (isRunning) playCues(stepText, stepSound, haptics.playImpact);
  }, [isRunning, step, stepText, stepSound, haptics]);

  useEffect(() => {
    if (isFinished) playCues("Finished", bellSound, haptics.playSuccess);
  }, [isFinished, haptics]);
}

import { useEffect, useState } from "react";
import {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { useIsRouteFocused } from "../../hooks/useIsRouteFocused";

const BLINK_DURATION_MS = 140;
const MIN_BLINK_INTERVAL_MS = 2800;
const SWAY_DURATION_MS = 4800;
const SWAY_DEGREES = 1.8;

/** The blink and sway of an avatar. Both stay still under reduced motion, and on a hidden tab or covered screen. */
export function useIdleMotion(isEnabled) {
  const isFocused = useIsRouteFocused();
  const isMoving = !useReducedMotion() && isEnabled && isFocused;
  const [isBlinking, setIsBlinking] = useState(false);
  const phase = useSharedValue(0);

  useEffect(() => {
    if (!isMoving) return undefined;
    const delay = isBlinking ? BLINK_DURATION_MS : MIN_BLINK_INTERVAL_MS * (1 + Math.random());
    const timeout = setTimeout(() => setIsBlinking(!isBlinking), delay);
    return () => clearTimeout(timeout);
  }, [isMoving, isBlinking]);

  useEffect(() => {
    if (!isMoving) return undefined;
    phase.set(0);
    phase.set(withRepeat(withTiming(2 * Math.PI, { duration: SWAY_DURATION_MS, easing: Easing.linear }), -1));
    return () => cancelAnimation(phase);
  }, [isMoving, phase]);

  const swayStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${Math.sin(phase.get()) * SWAY_DEGREES}deg` }] }));
  return { isBlinking: isMoving && isBlinking, swayStyle };
}

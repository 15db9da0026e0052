import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { avatarColours } from "../../styles/tokens";

const PARTICLE_COLOURS = [...Object.values(avatarColours), ...Object.values(avatarColours)];
const DURATION_MS = 750;

function Particle({ index, radius, progress }) {
  const angle = (2 * Math.PI * index) / PARTICLE_COLOURS.length;
  const distance = index % 2 === 0 ? radius : radius * 0.7;
  const size = 4 + radius / 16;
  const motionStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 4,
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() },
    ],
  }));
  const shapeStyle = { width: size, height: size, borderRadius: size / 3, backgroundColor: PARTICLE_COLOURS[index] };
  return <Animated.View style={[{ position: "absolute" }, shapeStyle, motionStyle]} />;
}

/** Bursts once on mount, from the centre of its parent. Renders nothing under reduced motion. */
export function Confetti({ radius = 36 }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  if (useReducedMotion()) return null;

  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 items-center justify-center">
      {PARTICLE_COLOURS.map((_, index) => (
        <Particle key={index} index={index} radius={radius} progress={progress} />
      ))}
    </View>
  );
}

import { useState } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useReducedMotion } from "react-native-reanimated";

import { Avatar } from "../../components/avatar/Avatar";
import { avatarColours } from "../../styles/tokens";

const MAX_SIZE = 340;
const AVATAR_SIZE_FRACTION = 0.52;
const AVATAR_MIN_SCALE = 0.8;

/** `sizeFraction` applies at level 1; at level 0 a ring has shrunk to `minScale` of that. */
const RINGS = [
  { sizeFraction: 1, minScale: 0.62 },
  { sizeFraction: 0.82, minScale: 0.69 },
  { sizeFraction: 0.64, minScale: 0.79 },
];

function easeLevel(level) {
  "worklet";
  return (1 - Math.cos(level * Math.PI)) / 2;
}

/** Follows `level` by scale, or under reduced motion by opacity, down to `minOpacity`. */
function Layer({ level, minScale, minOpacity = 1, style, children }) {
  const isMotionReduced = useReducedMotion();
  const levelStyle = useAnimatedStyle(() => {
    const fraction = easeLevel(level.get());
    if (isMotionReduced) return { opacity: minOpacity + (1 - minOpacity) * fraction };
    return { transform: [{ scale: minScale + (1 - minScale) * fraction }] };
  });
  return (
    <Animated.View testID="halo-layer" style={[{ position: "absolute" }, style, levelStyle]}>
      {children}
    </Animated.View>
  );
}

/**
 * An avatar in rings that fill the free space. `level` is a shared value: smallest at even numbers, largest at odd
 * ones, and eased between them.
 */
export function Halo({ avatar, level }) {
  const [size, setSize] = useState(0);
  const measureSize = ({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height, MAX_SIZE));
  return (
    <View aria-hidden className="min-h-32 grow items-center justify-center self-stretch" onLayout={measureSize}>
      {RINGS.map(({ sizeFraction, minScale }) => (
        <Layer
          key={sizeFraction}
          level={level}
          minScale={minScale}
          minOpacity={0.4}
          style={{
            width: size * sizeFraction,
            height: size * sizeFraction,
            borderRadius: size,
            backgroundColor: `${avatarColours.sky}2B`,
          }}
        />
      ))}
      <Layer level={level} minScale={AVATAR_MIN_SCALE}>
        <Avatar avatar={avatar} size={size * AVATAR_SIZE_FRACTION} />
      </Layer>
    </View>
  );
}

import { useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

/** Pulsing blocks in place of content that is loading, one block for each of `heights`. */
export function Skeleton({ heights = [72, 72, 72] }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[{ gap: 12 }, pulseStyle]}>
      {heights.map((height, index) => (
        <View key={index} className="rounded-card bg-track" style={{ height }} />
      ))}
    </Animated.View>
  );
}

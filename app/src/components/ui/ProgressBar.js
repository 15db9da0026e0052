import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useTheme } from "../../context/ThemeContext";

/** @param {{label: string, fraction: number}} props `fraction` is 0 to 1; `tone` and `trackTone` name colour tokens */
export function ProgressBar({ label, fraction, tone = "primary", trackTone = "track" }) {
  const { colours } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full"
      style={{ backgroundColor: colours[trackTone] }}
    >
      <Animated.View style={[{ height: "100%", borderRadius: 4, backgroundColor: colours[tone] }, fillStyle]} />
    </View>
  );
}

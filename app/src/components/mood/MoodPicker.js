import { View } from "react-native";
import Animated, { useAnimatedStyle, withSpring, withTiming } from "react-native-reanimated";

import { MOOD_LABELS, MOOD_VALUES } from "../../entities/moods";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { MoodFace } from "./MoodFace";

function MoodOption({ mood, isSelected, isDimmed, onPress }) {
  const faceStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isDimmed ? 0.6 : 1),
    transform: [{ scale: withSpring(isDimmed ? 0.86 : 1, { duration: 350, dampingRatio: 0.5 }) }],
  }));
  return (
    <Touchable
      role="radio"
      label={MOOD_LABELS[mood]}
      aria-checked={isSelected}
      onPress={onPress}
      className={`flex-1 items-center gap-0.5 rounded-panel py-1.5 ${isSelected ? "bg-panel" : "bg-transparent"}`}
    >
      <Animated.View style={faceStyle}>
        <MoodFace mood={mood} size={46} />
      </Animated.View>
      <Text
        variant={isSelected ? "captionStrong" : "caption"}
        tone={isSelected ? "ink" : "muted"}
        maxFontSizeMultiplier={1.3}
      >
        {MOOD_LABELS[mood]}
      </Text>
    </Touchable>
  );
}

/** The five faces, for use inside a `Card`. `value` is null until one is chosen. */
export function MoodPicker({ label, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="-mx-2 flex-row">
      {MOOD_VALUES.map((mood) => (
        <MoodOption
          key={mood}
          mood={mood}
          isSelected={mood === value}
          isDimmed={value !== null && mood !== value}
          onPress={() => onChange(mood)}
        />
      ))}
    </View>
  );
}

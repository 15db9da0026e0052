import { View } from "react-native";

import { getLevel, XP_PER_LEVEL } from "../../entities/xp";
import { useTotalXp } from "../../hooks/useTotalXp";
import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";

/** @param {{isOnHeader?: boolean}} props `isOnHeader` selects the colours for the teal header */
export function LevelBar({ isOnHeader = false }) {
  const totalXp = useTotalXp();
  const level = getLevel(totalXp);
  const levelXp = totalXp % XP_PER_LEVEL;
  const textProps = { tone: isOnHeader ? "onHeader" : "ink", maxFontSizeMultiplier: 1.4 };
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="bodyStrong" {...textProps}>
        Level {level}
      </Text>
      <View className="flex-1">
        <ProgressBar
          label={`Progress to level ${level + 1}`}
          fraction={levelXp / XP_PER_LEVEL}
          tone={isOnHeader ? "highlight" : "primary"}
          trackTone={isOnHeader ? "headerTrack" : "border"}
        />
      </View>
      <Text variant="caption" {...textProps}>
        {levelXp} / {XP_PER_LEVEL} XP
      </Text>
    </View>
  );
}

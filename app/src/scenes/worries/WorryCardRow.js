import { View } from "react-native";

import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { WorryAvatar } from "../../components/worries/WorryAvatar";
import { describeAvatar } from "../../entities/avatars";
import { formatTags } from "../../entities/worries";
import { getTint } from "../../styles/tokens";

function WorryCard({ worry, onPress }) {
  const tags = formatTags(worry.tags);
  return (
    <Touchable
      label={`${worry.title}, ${tags}, ${worry.intensity} out of 10`}
      accessibilityHint={describeAvatar(worry.avatar)}
      onPress={onPress}
      className="grow items-center gap-1 rounded-card px-3 pb-3.5 pt-2"
      style={{ backgroundColor: getTint(worry.avatar.colour) }}
    >
      <WorryAvatar worry={worry} size={124} isAnimated />
      <Text variant="bodyStrong" className="text-center">
        {worry.title}
      </Text>
      <Text variant="caption" numberOfLines={1} className="text-center">
        {tags}
      </Text>
      <View className="grow justify-end pt-1">
        <View className="rounded-full bg-card px-3 py-0.5">
          <Text variant="captionStrong">{worry.intensity} / 10</Text>
        </View>
      </View>
    </Touchable>
  );
}

/** One row of the grid of worries. Columns beyond the length of `worries` stay empty. */
export function WorryCardRow({ worries, columnCount, onOpen }) {
  return (
    <View className="flex-row gap-2.5">
      {Array.from({ length: columnCount }, (_, columnIndex) => {
        const worry = worries[columnIndex];
        return (
          <View key={columnIndex} className="flex-1">
            {worry && <WorryCard worry={worry} onPress={() => onOpen(worry)} />}
          </View>
        );
      })}
    </View>
  );
}

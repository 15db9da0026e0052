import { View } from "react-native";

import { ListRow } from "../../components/ui/ListRow";
import { Text } from "../../components/ui/Text";
import { WorryAvatar } from "../../components/worries/WorryAvatar";
import { describeAvatar } from "../../entities/avatars";
import { formatTags } from "../../entities/worries";
import { useHasLargeText } from "../../hooks/useHasLargeText";
import { getTint } from "../../styles/tokens";

export function WorryRow({ worry, onPress }) {
  const tags = formatTags(worry.tags);
  const tileSize = useHasLargeText() ? 48 : 76;
  return (
    <ListRow
      isCard
      label={`${worry.title}, ${tags}, ${worry.intensity} out of 10`}
      accessibilityHint={describeAvatar(worry.avatar)}
      title={worry.title}
      subtitle={tags}
      onPress={onPress}
      leading={
        <View
          className="-ml-1 items-center justify-center rounded-panel"
          style={{ width: tileSize, height: tileSize, backgroundColor: getTint(worry.avatar.colour) }}
        >
          <WorryAvatar worry={worry} size={tileSize - 10} />
        </View>
      }
      trailing={
        <View className="items-center">
          <Text variant="section" maxFontSizeMultiplier={1.3}>
            {worry.intensity}
          </Text>
          <Text variant="small" tone="muted" maxFontSizeMultiplier={1.3}>
            of 10
          </Text>
        </View>
      }
    />
  );
}

import { View } from "react-native";

import { CARD_CLASS_NAME } from "../../components/ui/Card";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { formatDay, getLocalDay } from "../../entities/days";
import { createExcerpt } from "../../entities/journal";

export function EntryRow({ entry, query, onPress }) {
  const day = getLocalDay(entry.created_at);
  const excerpt = createExcerpt(entry.body, { query });
  return (
    <Touchable
      label={[formatDay(day, "dddd D MMMM"), entry.prompt, excerpt].filter(Boolean).join(", ")}
      onPress={onPress}
      className={`flex-row items-start gap-3 p-3 ${CARD_CLASS_NAME}`}
    >
      <View className="w-12 items-center rounded-tile bg-panel py-1.5">
        <Text variant="small" tone="muted" maxFontSizeMultiplier={1.3}>
          {formatDay(day, "ddd")}
        </Text>
        <Text variant="section" maxFontSizeMultiplier={1.3}>
          {formatDay(day, "D")}
        </Text>
      </View>
      <View className="flex-1 gap-0.5 self-center">
        {entry.prompt ? (
          <Text variant="captionStrong" tone="muted" numberOfLines={1}>
            {entry.prompt}
          </Text>
        ) : null}
        <Text numberOfLines={query ? 4 : 2}>{excerpt}</Text>
      </View>
    </Touchable>
  );
}

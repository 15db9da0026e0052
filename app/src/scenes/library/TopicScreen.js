import { useState } from "react";
import { View } from "react-native";

import { Avatar } from "../../components/avatar/Avatar";
import { Screen } from "../../components/ui/Screen";
import { Heading, Text } from "../../components/ui/Text";
import { formatCount } from "../../entities/formatting";
import { TOPICS } from "../../entities/libraryTopics";
import { getTint } from "../../styles/tokens";
import { createItemList } from "./ItemRow";
import { TypeFilter, filterByType } from "./TypeFilter";
import { useLibraryItems } from "./useLibrary";

export function TopicScreen({ route }) {
  const { topic } = route.params;
  const { label, avatar } = TOPICS[topic];
  const [type, setType] = useState(null);
  // Items that are mainly about the topic come before those that only touch on it.
  const items = useLibraryItems()
    .items.filter((item) => item.topic.includes(topic))
    .sort((first, second) => first.topic.indexOf(topic) - second.topic.indexOf(topic));
  return (
    <Screen title="Topic" list={createItemList(filterByType(items, type))}>
      <View
        className="flex-row items-center gap-3 rounded-card p-5"
        style={{ backgroundColor: getTint(avatar.colour) }}
      >
        <View className="flex-1">
          <Heading variant="title" maxFontSizeMultiplier={1.3}>
            {label}
          </Heading>
          <Text variant="caption">{formatCount(items.length, "thing")} to explore</Text>
        </View>
        <Avatar avatar={avatar} size={88} isAnimated />
      </View>
      <TypeFilter items={items} value={type} onChange={setType} />
    </Screen>
  );
}

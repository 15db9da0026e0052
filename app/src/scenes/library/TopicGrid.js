import { useNavigation } from "@react-navigation/native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { Avatar } from "../../components/avatar/Avatar";
import { Button } from "../../components/ui/Button";
import { Section } from "../../components/ui/Section";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { TOPICS } from "../../entities/libraryTopics";
import { getTint } from "../../styles/tokens";

const COLLAPSED_TOPIC_COUNT = 4;
/** Below this screen width, in units of the text size, two tiles in a row would break their words. */
const MIN_TWO_COLUMN_WIDTH = 280;
/** Below this width, in the same units, a label beside its avatar would break in a half-width tile. */
const MIN_SIDE_BY_SIDE_WIDTH = 360;

function TopicTile({ topic, onPress }) {
  const { width, fontScale } = useWindowDimensions();
  const isFullWidth = width / fontScale < MIN_TWO_COLUMN_WIDTH;
  const isStacked = !isFullWidth && width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
  const { label, avatar } = TOPICS[topic];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className={`grow items-center gap-1 rounded-card ${isStacked ? "flex-col-reverse justify-end p-3" : "flex-row py-4 pl-4 pr-2"}`}
      style={{
        flexBasis: isFullWidth ? "100%" : "45%",
        backgroundColor: getTint(avatar.colour),
      }}
    >
      <Text variant="bodyStrong" className={isStacked ? "text-center" : "flex-1"}>
        {label}
      </Text>
      <Avatar avatar={avatar} size={62} />
    </Touchable>
  );
}

/** The topics that have at least one of `items`, with the link to Favourites. */
export function TopicGrid({ items }) {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const topics = Object.keys(TOPICS).filter((topic) => items.some((item) => item.topic.includes(topic)));
  return (
    <Section title="Topics" actionLabel="Favourites" onAction={() => navigation.navigate("LibraryFavourites")}>
      <View className="flex-row flex-wrap gap-2.5">
        {topics.slice(0, isExpanded ? undefined : COLLAPSED_TOPIC_COUNT).map((topic) => (
          <TopicTile key={topic} topic={topic} onPress={() => navigation.navigate("LibraryTopic", { topic })} />
        ))}
      </View>
      {topics.length > COLLAPSED_TOPIC_COUNT && (
        <Button
          isCompact
          variant="link"
          label={isExpanded ? "Fewer topics" : `All ${topics.length} topics`}
          icon={isExpanded ? ChevronUp : ChevronDown}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="-mb-3 -mt-1"
        />
      )}
    </Section>
  );
}

import { useMemo } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { Avatar } from "../../components/avatar/Avatar";
import { Icon } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { suggestItems } from "../../entities/librarySuggestions";
import { useProfile, useRows } from "../../hooks/useRows";
import { GUTTER, getTint } from "../../styles/tokens";
import { getCoverAvatar } from "./Cover";
import { ITEM_TYPES, formatItemDuration, joinDetails } from "./itemTypes";
import { useOpenItem } from "./useLibrary";

const CARD_GAP = 10;
const MAX_CARD_WIDTH = 380;
/** The part of the next card that shows, to signal that the row scrolls. */
const PEEK_WIDTH = 16;

function SuggestionCard({ item, worry, width }) {
  const openItem = useOpenItem();
  const avatar = getCoverAvatar(item);
  const { icon, verb } = ITEM_TYPES[item.type];
  const reason = worry ? `For your worry · ${worry.title}` : "For you";
  const action = joinDetails([verb, formatItemDuration(item)]);
  return (
    <Touchable
      label={`${reason}: ${item.title}, ${action}`}
      onPress={() => openItem(item)}
      className="flex-row items-center gap-2 rounded-card py-4 pl-4 pr-3"
      style={{ width, backgroundColor: getTint(avatar.colour) }}
    >
      <View className="flex-1 items-start gap-1">
        <Text variant="captionStrong" numberOfLines={1} className="max-w-full">
          {reason}
        </Text>
        <Text variant="section">{item.title}</Text>
        <View className="mt-1.5 max-w-full flex-row items-center gap-1.5 rounded-full bg-card px-3 py-1.5">
          <Icon icon={icon} size={16} />
          <Text variant="captionStrong" className="shrink">
            {action}
          </Text>
        </View>
      </View>
      <Avatar avatar={avatar} size={width * 0.28} />
    </Touchable>
  );
}

export function SuggestionRow({ searchIndex }) {
  const worries = useRows("worries");
  const profile = useProfile();
  const suggestions = useMemo(
    () => (profile ? suggestItems(searchIndex, { worries, profile }) : []),
    [searchIndex, worries, profile],
  );
  const cardWidth = Math.min(MAX_CARD_WIDTH, useWindowDimensions().width - GUTTER - CARD_GAP - PEEK_WIDTH);
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + CARD_GAP}
      decelerationRate="fast"
      style={{ marginHorizontal: -GUTTER, flexGrow: 0 }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, gap: CARD_GAP }}
    >
      {suggestions.map(({ item, worry }) => (
        <SuggestionCard key={item.id} item={item} worry={worry} width={cardWidth} />
      ))}
    </ScrollView>
  );
}

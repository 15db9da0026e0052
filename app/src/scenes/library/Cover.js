import { View } from "react-native";

import { Avatar } from "../../components/avatar/Avatar";
import { Icon } from "../../components/ui/Icon";
import { ENUMS } from "../../entities/generated/contract";
import { TOPICS, getItemTopics } from "../../entities/libraryTopics";
import { getTint } from "../../styles/tokens";
import { ITEM_TYPES } from "./itemTypes";

/** The colour and face come from the item's first topic. The shape comes from its id, so that covers differ. */
export function getCoverAvatar(item) {
  const [topic = TOPICS.getting_help] = getItemTopics(item);
  const shapeIndex = parseInt(item.id.slice(0, 4), 16) % ENUMS.AvatarShape.length;
  return { ...topic.avatar, shape: ENUMS.AvatarShape[shapeIndex] };
}

export function CoverThumbnail({ item }) {
  const avatar = getCoverAvatar(item);
  return (
    <View
      className="h-16 w-16 items-center justify-center rounded-tile"
      style={{ backgroundColor: getTint(avatar.colour) }}
    >
      <Avatar avatar={avatar} size={50} />
      <View className="absolute -bottom-1 -right-1 h-6 w-6 items-center justify-center rounded-full border border-border bg-card">
        <Icon icon={ITEM_TYPES[item.type].icon} size={13} />
      </View>
    </View>
  );
}

/** The item's avatar on a tinted panel, above `children`. */
export function CoverPanel({ item, avatar = getCoverAvatar(item), className = "", children }) {
  return (
    <View
      className={`items-center justify-center rounded-card p-4 ${className}`}
      style={{ backgroundColor: getTint(avatar.colour) }}
    >
      <Avatar avatar={avatar} size={124} isAnimated />
      {children}
    </View>
  );
}

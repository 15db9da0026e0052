import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { Avatar } from "../../components/avatar/Avatar";
import { Icon } from "../../components/ui/Icon";
import { ENUMS } from "../../entities/generated/contract";
import { TOPICS, getItemTopics } from "../../entities/libraryTopics";
import { getTint } from "../../styles/tokens";
import { ITEM_TYPES } from "./itemTypes";

/** These types offer relief, so their covers do not show the topic's troubled face. */
const CALM_TYPES = ["strategy", "app_suggestion"];

export const createCalmAvatar = (avatar) => ({ ...avatar, eyes: "calm", mouth: "smile" });

/** The colour and face come from the item's first topic. The shape comes from its id, so that covers differ. */
export function getCoverAvatar(item) {
  const [topic = TOPICS.getting_help] = getItemTopics(item);
  // A ghost or horns would be tactless on an item about grief or abuse.
  if (item.content_note) return { ...topic.avatar, shape: "cloud" };
  const shapeIndex = parseInt(item.id.slice(0, 4), 16) % ENUMS.AvatarShape.length;
  const avatar = { ...topic.avatar, shape: ENUMS.AvatarShape[shapeIndex] };
  return CALM_TYPES.includes(item.type) ? createCalmAvatar(avatar) : avatar;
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

/** The item's avatar in a landscape of its own colour. */
export function CoverPanel({ item, avatar = getCoverAvatar(item), className = "" }) {
  const tint = getTint(avatar.colour);
  return (
    <View
      className={`items-center justify-end overflow-hidden rounded-card pb-3 pt-5 ${className}`}
      style={{ backgroundColor: tint }}
    >
      <View aria-hidden className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 360 200" preserveAspectRatio="xMidYMax slice">
          <G fill={tint}>
            <Circle cx={296} cy={96} r={22} />
            <Circle cx={296} cy={96} r={32} />
            <Path d="M36 112a13 13 0 0 1 3-25a18 18 0 0 1 34-3a14 14 0 0 1 9 28z" />
            <Path d="M0 150q60-22 140 8t220-8v50H0z" />
            <Path d="M0 186q180-46 360 0v14H0z" />
          </G>
        </Svg>
      </View>
      <Avatar avatar={avatar} size={124} isAnimated />
    </View>
  );
}

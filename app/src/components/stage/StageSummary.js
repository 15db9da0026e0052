import { View } from "react-native";

import { STAGE_TEXTS, STAGES } from "../../entities/stages";
import { getTint } from "../../styles/tokens";
import { Avatar } from "../avatar/Avatar";
import { Heading, Text } from "../ui/Text";

export const STAGE_AVATARS = {
  precontemplation: { shape: "ghost", colour: "sky", eyes: "dots", mouth: "flat" },
  contemplation: { shape: "cloud", colour: "lilac", eyes: "dots", mouth: "wavy" },
  preparation: { shape: "drop", colour: "sun", eyes: "dots", mouth: "smile" },
  action: { shape: "horned", colour: "apricot", eyes: "dots", mouth: "smile" },
  maintenance: { shape: "fuzzy", colour: "mint", eyes: "calm", mouth: "smile" },
};

export function StageSummary({ stage }) {
  const { name, description } = STAGE_TEXTS[stage];
  const avatar = STAGE_AVATARS[stage];
  return (
    <View className="items-center gap-2 rounded-card p-6" style={{ backgroundColor: getTint(avatar.colour) }}>
      <Avatar avatar={avatar} size={132} isAnimated />
      <Text variant="captionStrong">
        Stage {STAGES.indexOf(stage) + 1} of {STAGES.length}
      </Text>
      <Heading variant="title" className="text-center">
        {name}
      </Heading>
      <Text className="text-center">{description}</Text>
    </View>
  );
}

import { getTint } from "../../styles/tokens";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { WorryAvatar } from "./WorryAvatar";

export function WorryTile({ worry, width, onPress }) {
  return (
    <Touchable
      label={`${worry.title}, ${worry.intensity} out of 10`}
      onPress={onPress}
      className="shrink items-center rounded-card px-2 pb-2.5 pt-1.5"
      style={{ width, backgroundColor: getTint(worry.avatar.colour) }}
    >
      <WorryAvatar worry={worry} size={80} isAnimated />
      <Text variant="captionStrong" numberOfLines={2} className="text-center">
        {worry.title}
      </Text>
    </Touchable>
  );
}

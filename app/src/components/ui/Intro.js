import { View } from "react-native";

import { useHasLargeText } from "../../hooks/useHasLargeText";
import { getTint } from "../../styles/tokens";
import { Avatar } from "../avatar/Avatar";
import { Heading, Text } from "./Text";

/** The opening panel of a form or page: an avatar beside a heading and a sentence. */
export function Intro({ avatar, title, message }) {
  const hasLargeText = useHasLargeText();
  return (
    <View className="flex-row items-center gap-3 rounded-card p-4" style={{ backgroundColor: getTint(avatar.colour) }}>
      {!hasLargeText && <Avatar avatar={avatar} size={72} isAnimated />}
      <View className="flex-1 gap-0.5">
        <Heading>{title}</Heading>
        <Text variant="caption">{message}</Text>
      </View>
    </View>
  );
}

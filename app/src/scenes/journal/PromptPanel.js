import { View } from "react-native";

import { Avatar } from "../../components/avatar/Avatar";
import { Text } from "../../components/ui/Text";
import { JOURNAL_PROMPTS } from "../../entities/journalPrompts";
import { getTint } from "../../styles/tokens";

const DEFAULT_AVATAR = { shape: "cloud", colour: "lilac", eyes: "dots", mouth: "smile" };

/** Renders nothing without a `prompt`. */
export function PromptPanel({ prompt }) {
  if (!prompt) return null;
  const avatar = JOURNAL_PROMPTS.find(({ text }) => text === prompt)?.avatar ?? DEFAULT_AVATAR;
  return (
    <View className="flex-row items-center gap-3 rounded-card p-4" style={{ backgroundColor: getTint(avatar.colour) }}>
      <Avatar avatar={avatar} size={52} />
      <Text variant="bodyStrong" className="flex-1">
        {prompt}
      </Text>
    </View>
  );
}

import { useNavigation } from "@react-navigation/native";
import Pencil from "lucide-react-native/icons/pencil";
import Shuffle from "lucide-react-native/icons/shuffle";
import { useState } from "react";
import { AccessibilityInfo, View } from "react-native";

import { getDailyPrompt } from "../../entities/journalPrompts";
import { useToday } from "../../hooks/useToday";
import { getTint } from "../../styles/tokens";
import { Avatar } from "../avatar/Avatar";
import { Button, IconButton } from "../ui/Button";
import { Text } from "../ui/Text";

/** Today's journal prompt, with a button that shows the next one. */
export function PromptCard() {
  const navigation = useNavigation();
  const today = useToday();
  const [skipCount, setSkipCount] = useState(0);
  const { text, avatar } = getDailyPrompt(today, skipCount);

  function showNextPrompt() {
    setSkipCount(skipCount + 1);
    AccessibilityInfo.announceForAccessibility(getDailyPrompt(today, skipCount + 1).text);
  }

  return (
    <View className="gap-3 rounded-card p-4" style={{ backgroundColor: getTint(avatar.colour) }}>
      <View className="min-h-24 flex-row items-center gap-2">
        <View className="flex-1 gap-1 self-start">
          <Text variant="captionStrong">{skipCount === 0 ? "Today’s prompt" : "How about this?"}</Text>
          <Text variant="cardTitle">{text}</Text>
        </View>
        <Avatar avatar={avatar} size={76} />
      </View>
      <View className="flex-row items-center gap-2">
        <Button
          isCompact
          icon={Pencil}
          label="Write about this"
          onPress={() => navigation.navigate("JournalEditor", { prompt: text })}
          className="flex-1"
        />
        <IconButton label="Another prompt" icon={Shuffle} variant="card" onPress={showNextPrompt} />
      </View>
    </View>
  );
}

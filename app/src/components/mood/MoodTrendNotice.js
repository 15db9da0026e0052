import { useNavigation } from "@react-navigation/native";
import HandHeart from "lucide-react-native/icons/hand-heart";
import { useMemo } from "react";
import { View } from "react-native";

import { getMoodTrend } from "../../entities/moodPatterns";
import { useAreTablesLoaded, useRows } from "../../hooks/useRows";
import { useToday } from "../../hooks/useToday";
import { HelpSheetButton } from "../support/HelpSheetButton";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";

const TREND_TEXTS = {
  dipping: {
    title: "Your mood has been dipping",
    message: "This week has felt lower than your usual. That happens, and one small step can help.",
  },
  lowRun: {
    title: "It’s been really hard lately",
    message: "You don’t have to get through days like these on your own. Someone will listen, whenever you’re ready.",
  },
};

/** Renders nothing unless `getMoodTrend` reports a trend. */
export function MoodTrendNotice() {
  const navigation = useNavigation();
  const today = useToday();
  const entries = useRows("mood_entries");
  const areEntriesLoaded = useAreTablesLoaded("mood_entries");
  const trend = useMemo(() => getMoodTrend(entries, today), [entries, today]);

  if (!trend || !areEntriesLoaded) return null;

  return (
    <Notice icon={HandHeart} {...TREND_TEXTS[trend]}>
      <View className="flex-row flex-wrap gap-2">
        <HelpSheetButton label="Talk to someone" className="grow" />
        <Button
          isCompact
          variant="secondary"
          label="Take a breather"
          className="grow"
          onPress={() => navigation.navigate("Breathing")}
        />
      </View>
    </Notice>
  );
}

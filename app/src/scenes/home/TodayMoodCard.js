import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";

import { useServices } from "../../context/ServicesContext";
import { findMoodEntry, getMoodDraftKey } from "../../entities/moods";
import { useRows } from "../../hooks/useRows";
import { useToday } from "../../hooks/useToday";
import { CARD_CLASS_NAME } from "../../components/ui/Card";
import { Icon } from "../../components/ui/Icon";
import { Heading, Text } from "../../components/ui/Text";
import { showErrorToast } from "../../components/ui/Toast";
import { Touchable } from "../../components/ui/Touchable";
import { MoodPicker } from "../../components/mood/MoodPicker";
import { Skeleton } from "../../components/ui/Skeleton";
import { useIsAwaitingFirstPull } from "../../hooks/useIsAwaitingFirstPull";

const QUESTION = "How’s today going?";

function DetailsLink({ entry }) {
  const navigation = useNavigation();
  const hasDetails = entry.emotions.length > 0 || Boolean(entry.note || entry.worry_id);
  const status = entry.emotions.join(", ") || "Saved";
  const action = hasDetails ? "Edit check-in" : "Add words or a note";
  return (
    <Touchable
      label={`${status}. ${action}`}
      onPress={() => navigation.navigate("MoodCheckIn", { day: entry.logged_for })}
      className="-mb-1.5 mt-1 flex-row items-center gap-1 border-t border-track py-2"
    >
      <Text variant="caption" tone="muted" numberOfLines={2} className="min-w-12 flex-1">
        {status}
      </Text>
      <Text variant="bodyStrong" tone="link" className="shrink">
        {action}
      </Text>
      <Icon icon={ChevronRight} tone="link" size={18} />
    </Touchable>
  );
}

/** One tap saves today's mood, and keeps the entry's words, note and worry. */
export function TodayMoodCard() {
  const { store, drafts, platform } = useServices();
  const today = useToday();
  const entry = findMoodEntry(useRows("mood_entries"), today);
  const draftKey = getMoodDraftKey(today);
  const isAwaitingFirstPull = useIsAwaitingFirstPull();

  async function saveMood(mood) {
    await store.saveRow("mood_entries", { logged_for: today, mood });
    platform.haptics.playSuccess();
    // An unsaved check-in would otherwise reopen with the earlier face.
    if (drafts.getValue(draftKey)) drafts.setValue(draftKey, { ...drafts.getValue(draftKey), mood });
  }

  // A day is one row, so a tap before it has arrived would replace a note written on another device.
  if (isAwaitingFirstPull) return <Skeleton heights={[128]} />;

  return (
    <View className={`${CARD_CLASS_NAME} gap-0.5 px-4 pb-2 pt-3`}>
      <Heading variant="cardTitle">{QUESTION}</Heading>
      <MoodPicker
        label={QUESTION}
        value={entry?.mood ?? null}
        onChange={(mood) => saveMood(mood).catch(showErrorToast)}
      />
      {entry && <DetailsLink entry={entry} />}
    </View>
  );
}

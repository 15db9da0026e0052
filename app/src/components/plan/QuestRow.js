import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";

import { useServices } from "../../context/ServicesContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useHasLargeText } from "../../hooks/useHasLargeText";
import { Button } from "../ui/Button";
import { IconTile } from "../ui/Icon";
import { CheckIndicator } from "../ui/OptionList";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { showErrorToast } from "../ui/Toast";
import { Touchable } from "../ui/Touchable";
import { AREA_TILES } from "./areaTiles";
import { useCelebration } from "./CelebrationHost";
import { Confetti } from "./Confetti";
import { openActivity, QUEST_ACTIVITIES } from "./questActivities";

function QuestSheet({ quest, title, activity, onChangeStatus, onClose }) {
  const navigation = useNavigation();
  const closeAndRun = (action) => () => {
    onClose();
    action();
  };
  const changeStatus = (status) => closeAndRun(() => onChangeStatus(status));
  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <Text tone="muted">
        {quest.status === "done"
          ? `You earned ${quest.xp} XP for this one.`
          : `Worth ${quest.xp} XP. If today isn’t the day for it, skipping costs nothing.`}
      </Text>
      {activity && (
        <Button label={activity.actionLabel} onPress={closeAndRun(() => openActivity(navigation, activity))} />
      )}
      {quest.status === "open" ? (
        <>
          <Button variant={activity ? "secondary" : "primary"} label="I’ve done it" onPress={changeStatus("done")} />
          <Button variant="link" isCompact label="Skip today" onPress={changeStatus("skipped")} />
        </>
      ) : (
        <Button
          variant="secondary"
          label={quest.status === "done" ? "Not done yet" : "Put it back"}
          onPress={changeStatus("open")}
        />
      )}
    </Sheet>
  );
}

export function QuestRow({ quest, template }) {
  const { store } = useServices();
  const celebrateXp = useCelebration();
  const hasLargeText = useHasLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isCelebrating, setIsCelebrating] = useState(false);
  const activity = QUEST_ACTIVITIES[template.activity];
  const [isDone, isSkipped] = [quest.status === "done", quest.status === "skipped"];
  const subtitle = isSkipped ? "Skipped today" : [`+${quest.xp} XP`, activity?.name].filter(Boolean).join(" · ");

  const changeStatus = useAsyncAction(
    async (status) => {
      // The whole row is saved, so that the XP is that of the quest on screen even if a sync has replaced it.
      await store.saveRow("quests", { ...quest, status });
      setIsCelebrating(status === "done");
      if (status === "done") celebrateXp(quest.xp);
    },
    { onError: showErrorToast },
  );

  return (
    <View className="flex-row items-center pr-2">
      <Touchable
        label={`${template.title}, ${subtitle}`}
        accessibilityHint="Opens the quest’s options"
        onPress={() => setIsSheetOpen(true)}
        className="flex-1 flex-row items-center gap-3 py-2 pl-4"
      >
        {!hasLargeText && (
          <View style={{ opacity: isSkipped ? 0.45 : 1 }}>
            <IconTile {...AREA_TILES[template.area]} />
          </View>
        )}
        <View className="flex-1">
          <Text variant="bodyStrong" tone={isSkipped ? "muted" : "ink"}>
            {template.title}
          </Text>
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        </View>
      </Touchable>
      <Touchable
        role="checkbox"
        label={template.title}
        aria-checked={isDone}
        onPress={() => changeStatus.run(isDone ? "open" : "done")}
        className="w-12 items-center justify-center self-stretch"
      >
        {isCelebrating && <Confetti />}
        <CheckIndicator isChecked={isDone} />
      </Touchable>
      {isSheetOpen && (
        <QuestSheet
          quest={quest}
          title={template.title}
          activity={activity}
          onChangeStatus={changeStatus.run}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

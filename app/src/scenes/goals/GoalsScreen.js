import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";

import { OrphanedDrafts } from "../../components/forms/OrphanedDrafts";
import { AREA_TILES } from "../../components/plan/areaTiles";
import { GoalCard } from "../../components/plan/GoalCard";
import { LevelBar } from "../../components/plan/LevelBar";
import { QuestList } from "../../components/plan/QuestList";
import { SyncStatus } from "../../components/sync/SyncStatus";
import { Button } from "../../components/ui/Button";
import { Intro } from "../../components/ui/Intro";
import { ListRow } from "../../components/ui/ListRow";
import { Screen } from "../../components/ui/Screen";
import { Section, SectionHeader } from "../../components/ui/Section";
import { Heading, Text } from "../../components/ui/Text";
import { AREA_LABELS, GOAL_DRAFT_PREFIX, GOAL_STATUS_LABELS, selectGoals } from "../../entities/goals";
import { useDailyQuests } from "../../hooks/useDailyQuests";
import { useRows } from "../../hooks/useRows";

const EMPTY_AVATAR = { shape: "horned", colour: "lime", eyes: "dots", mouth: "smile" };

function TodaySection() {
  const dailyQuests = useDailyQuests();
  const { quests } = dailyQuests;
  const doneCount = quests.filter(({ status }) => status === "done").length;
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center justify-between gap-3">
        <Heading>Today</Heading>
        {quests.length > 0 && (
          <Text variant="bodyStrong" tone="muted">
            {doneCount} of {quests.length} done
          </Text>
        )}
      </View>
      <QuestList {...dailyQuests} />
    </View>
  );
}

export function GoalsScreen({ navigation }) {
  const goals = useRows("goals");
  const activeGoals = selectGoals(goals, "active");
  const pastGoals = selectGoals(goals, "done", "archived").reverse();

  const list = {
    data: pastGoals,
    keyExtractor: (goal) => goal.id,
    renderItem: ({ item: goal }) => (
      <ListRow
        isCard
        {...AREA_TILES[goal.area]}
        title={goal.title}
        subtitle={`${AREA_LABELS[goal.area]} · ${GOAL_STATUS_LABELS[goal.status]}`}
        onPress={() => navigation.navigate("GoalDetail", { goalId: goal.id })}
      />
    ),
  };
  return (
    <Screen
      title="Quests and goals"
      list={list}
      footer={<Button icon={Plus} label="New goal" onPress={() => navigation.navigate("GoalEditor")} />}
    >
      <SyncStatus />
      <OrphanedDrafts
        table="goals"
        draftPrefix={GOAL_DRAFT_PREFIX}
        noun="goal"
        onOpen={(goalId) => navigation.navigate("GoalEditor", { goalId })}
      />
      <View className="rounded-panel bg-panel px-4 py-3">
        <LevelBar />
      </View>
      <TodaySection />
      <Section title="This week’s goals">
        {activeGoals.length === 0 && (
          <Intro
            avatar={EMPTY_AVATAR}
            title="Start small"
            message="Pick one thing you’d like to do a few days a week. Days off are part of it."
          />
        )}
        {activeGoals.map((goal) => (
          <GoalCard key={goal.id} goal={goal} />
        ))}
      </Section>
      {pastGoals.length > 0 && <SectionHeader title="Past goals" />}
    </Screen>
  );
}

import { useNavigation } from "@react-navigation/native";
import Target from "lucide-react-native/icons/target";

import { GoalCard } from "../../components/plan/GoalCard";
import { ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { selectGoals } from "../../entities/goals";
import { useIsAwaitingFirstPull } from "../../hooks/useIsAwaitingFirstPull";
import { useRows } from "../../hooks/useRows";

const MAX_GOAL_COUNT = 2;

export function GoalsSection() {
  const navigation = useNavigation();
  const goals = selectGoals(useRows("goals"), "active");
  const isAwaitingFirstPull = useIsAwaitingFirstPull();

  if (goals.length === 0 && isAwaitingFirstPull) return null;
  if (goals.length === 0) {
    return (
      <ListRow
        isCard
        icon={Target}
        colour="rose"
        title="Set a goal"
        subtitle="Your quests will lean towards it"
        onPress={() => navigation.navigate("GoalEditor")}
      />
    );
  }
  return (
    <Section
      title="This week’s goals"
      actionLabel={goals.length > MAX_GOAL_COUNT ? `All ${goals.length} goals` : undefined}
      onAction={() => navigation.navigate("Goals")}
    >
      {goals.slice(0, MAX_GOAL_COUNT).map((goal) => (
        <GoalCard key={goal.id} goal={goal} />
      ))}
    </Section>
  );
}

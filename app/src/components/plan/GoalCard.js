import { useNavigation } from "@react-navigation/native";

import { AREA_LABELS, formatWeekCount, getCheckedDays, getWeekProgress, hasGoalEnded } from "../../entities/goals";
import { useRows } from "../../hooks/useRows";
import { useToday } from "../../hooks/useToday";
import { ListRow } from "../ui/ListRow";
import { WeekCard } from "../ui/WeekCard";
import { GoalWeek } from "./GoalWeek";
import { ProgressRing } from "./ProgressRing";

/** An active goal with this week's ring and days. */
export function GoalCard({ goal }) {
  const navigation = useNavigation();
  const today = useToday();
  const checkedDays = getCheckedDays(useRows("goal_checks"), goal.id);
  const { days, checkedCount, percent } = getWeekProgress(goal, checkedDays, today);
  const status = hasGoalEnded(goal, today) ? "Reached its end date" : formatWeekCount(goal, checkedCount);
  return (
    <WeekCard>
      <ListRow
        leading={<ProgressRing label={`${goal.title}, this week’s progress`} percent={percent} />}
        title={goal.title}
        subtitle={`${AREA_LABELS[goal.area]} · ${status}`}
        onPress={() => navigation.navigate("GoalDetail", { goalId: goal.id })}
      />
      <GoalWeek goal={goal} days={days} checkedDays={checkedDays} today={today} />
    </WeekCard>
  );
}

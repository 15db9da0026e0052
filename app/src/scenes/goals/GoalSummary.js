import { View } from "react-native";

import { AREA_TILES } from "../../components/plan/areaTiles";
import { GoalWeek } from "../../components/plan/GoalWeek";
import { ProgressRing } from "../../components/plan/ProgressRing";
import { Badge } from "../../components/ui/Notice";
import { Heading, Text } from "../../components/ui/Text";
import { WeekCard } from "../../components/ui/WeekCard";
import { formatFullDay } from "../../entities/days";
import { formatCount } from "../../entities/formatting";
import {
  AREA_LABELS,
  formatTarget,
  formatWeekCount,
  formatWeekRange,
  getWeekProgress,
  GOAL_STATUS_LABELS,
} from "../../entities/goals";
import { getTint } from "../../styles/tokens";

const MAX_LARGE_TITLE_LENGTH = 40;

export function GoalSummary({ goal, checkedDays }) {
  const tile = AREA_TILES[goal.area];
  const details = [
    formatTarget(goal.target_per_week),
    goal.end_date && `until ${formatFullDay(goal.end_date)}`,
    checkedDays.size > 0 && `${formatCount(checkedDays.size, "day")} ticked in all`,
  ];
  return (
    <View className="gap-2 rounded-card p-4" style={{ backgroundColor: getTint(tile.colour) }}>
      <View className="flex-row flex-wrap gap-2">
        <Badge kind="plain" icon={tile.icon} label={AREA_LABELS[goal.area]} />
        {goal.status !== "active" && <Badge kind="plain" label={GOAL_STATUS_LABELS[goal.status]} />}
      </View>
      <View>
        <Heading variant={goal.title.length > MAX_LARGE_TITLE_LENGTH ? "section" : "title"}>{goal.title}</Heading>
        <Text variant="caption">{details.filter(Boolean).join(" · ")}</Text>
      </View>
    </View>
  );
}

export function CurrentWeekCard({ goal, checkedDays, today }) {
  const { days, checkedCount, percent } = getWeekProgress(goal, checkedDays, today);
  return (
    <WeekCard>
      <View className="flex-row items-center gap-4 p-4">
        <ProgressRing label="This week’s progress" percent={percent} size={104} />
        <View className="flex-1">
          <Heading variant="cardTitle">This week</Heading>
          <Text>{formatWeekCount(goal, checkedCount)}</Text>
          <Text variant="caption" tone="muted">
            {formatWeekRange(days)}
          </Text>
        </View>
      </View>
      <GoalWeek goal={goal} days={days} checkedDays={checkedDays} today={today} />
    </WeekCard>
  );
}

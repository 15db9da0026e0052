import { useState } from "react";
import { View } from "react-native";

import { ProgressRing } from "../../components/plan/ProgressRing";
import { Button } from "../../components/ui/Button";
import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { formatWeekCount, formatWeekRange, listPastWeeks } from "../../entities/goals";

const PAGE_SIZE = 4;

function DayDots({ days, checkedDays }) {
  return (
    <View aria-hidden className="flex-row gap-0.5">
      {days.map((day) => (
        <View key={day} className={`h-2 w-2 rounded-full ${checkedDays.has(day) ? "bg-primary" : "bg-track"}`} />
      ))}
    </View>
  );
}

export function PastWeeks({ goal, checkedDays, today }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const weeks = listPastWeeks(goal, checkedDays, today);
  if (weeks.length === 0) return null;

  return (
    <Section title="Past weeks">
      <ListGroup>
        {weeks.slice(0, visibleCount).map(({ days, checkedCount, percent }) => (
          <ListRow
            key={days[0]}
            leading={<ProgressRing label={`${formatWeekRange(days)} progress`} percent={percent} size={52} />}
            title={formatWeekRange(days)}
            subtitle={formatWeekCount(goal, checkedCount)}
            trailing={<DayDots days={days} checkedDays={checkedDays} />}
          />
        ))}
      </ListGroup>
      {weeks.length > visibleCount && (
        <Button variant="link" isCompact label="Earlier weeks" onPress={() => setVisibleCount(visibleCount * 2)} />
      )}
    </Section>
  );
}

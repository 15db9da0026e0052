import { LineChart } from "../../components/charts/LineChart";
import { Card } from "../../components/ui/Card";
import { SectionHeader } from "../../components/ui/Section";
import { Text } from "../../components/ui/Text";
import { formatDay, getLocalDay } from "../../entities/days";
import { useToday } from "../../hooks/useToday";

const MAX_POINT_COUNT = 60;
const MAX_LABEL_COUNT = 5;
const TICKS = [1, 5, 10];

/** Labels count back from the latest rating, so that it always has one. */
function createPoints(history, today) {
  const labelInterval = Math.ceil(history.length / MAX_LABEL_COUNT);
  return history.map(({ intensity, at }, index) => {
    const day = getLocalDay(at);
    const hasLabel = (history.length - 1 - index) % labelInterval === 0;
    const label = day === today ? "Today" : formatDay(day, "D MMM");
    return { value: intensity, label: hasLabel ? label : undefined };
  });
}

export function IntensityHistoryCard({ history, onRate }) {
  const today = useToday();
  const recentHistory = history.slice(-MAX_POINT_COUNT);
  return (
    <Card className="gap-2">
      <SectionHeader
        variant="cardTitle"
        title="How big it’s felt"
        actionLabel={onRate && "Rate it now"}
        onAction={onRate}
      />
      <LineChart
        label={`How big it’s felt, out of 10: ${recentHistory.map(({ intensity }) => intensity).join(", then ")}`}
        points={createPoints(recentHistory, today)}
        ticks={TICKS}
      />
      {onRate && history.length === 1 && (
        <Text variant="caption" tone="muted">
          Rate it again later to see how it changes.
        </Text>
      )}
    </Card>
  );
}

import { LineChart } from "../../components/charts/LineChart";
import { MoodFace } from "../../components/mood/MoodFace";
import { Card } from "../../components/ui/Card";
import { Text } from "../../components/ui/Text";
import { formatDay } from "../../entities/days";
import { formatCount } from "../../entities/formatting";
import { getMeanMood, getMoodSeries } from "../../entities/moodPatterns";
import { MOOD_LABELS, MOOD_VALUES } from "../../entities/moods";
import { moodColours } from "../../styles/tokens";

const WEEK_DAY_COUNT = 7;
const DATE_LABEL_COUNT = 4;
/** Above this many days, a line through every check-in is unreadable. */
const MAX_DAILY_LINE_DAY_COUNT = 60;

/** Date labels count back from today, so that today always has one. */
function getAxisLabel(day, index, dayCount) {
  if (dayCount === WEEK_DAY_COUNT) return formatDay(day, "ddd");
  const labelInterval = Math.floor((dayCount - 1) / (DATE_LABEL_COUNT - 1));
  return (dayCount - 1 - index) % labelInterval === 0 ? formatDay(day, "D MMM") : undefined;
}

function describeSeries(series, loggedDays) {
  const details =
    series.length === WEEK_DAY_COUNT
      ? series.map(({ day, mood }) => `${formatDay(day, "dddd")} ${MOOD_LABELS[mood] ?? "no check-in"}`)
      : MOOD_VALUES.map((value) => {
          const dayCount = loggedDays.filter(({ mood }) => mood === value).length;
          return `${MOOD_LABELS[value]} on ${formatCount(dayCount, "day")}`;
        });
  return `Your mood over the last ${series.length} days: ${details.join(", ")}`;
}

export function MoodChartCard({ entries, today, dayCount }) {
  const series = getMoodSeries(entries, today, dayCount);
  const loggedDays = series.filter(({ mood }) => mood !== null);
  const isWeekly = dayCount > MAX_DAILY_LINE_DAY_COUNT;
  const points = series.map(({ day, mood }, index) => ({
    value: mood,
    fill: moodColours[mood],
    label: getAxisLabel(day, index, dayCount),
  }));
  return (
    <Card className="gap-2">
      <LineChart
        label={describeSeries(series, loggedDays)}
        points={points}
        ticks={MOOD_VALUES}
        renderTick={(mood) => <MoodFace mood={mood} size={20} />}
        trendGroupSize={isWeekly ? WEEK_DAY_COUNT : undefined}
        height={176}
      />
      <Text variant="caption" tone="muted" className="text-center">
        {loggedDays.length > 0
          ? `${formatCount(loggedDays.length, "check-in")} · average ${getMeanMood(loggedDays).toFixed(1)} out of 5`
          : `No check-ins in the last ${dayCount} days, and that’s okay.`}
      </Text>
      {isWeekly && loggedDays.length > 0 && (
        <Text variant="small" tone="muted" className="-mt-1.5 text-center">
          Dots are days. The line is each week’s average.
        </Text>
      )}
    </Card>
  );
}

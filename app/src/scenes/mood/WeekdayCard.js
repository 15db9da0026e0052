import { View } from "react-native";

import { Card } from "../../components/ui/Card";
import { Heading, Text } from "../../components/ui/Text";
import { useTheme } from "../../context/ThemeContext";
import { formatDay, listIsoWeekDays } from "../../entities/days";
import { findLowestWeekdayIndex, getWeekdayAverages } from "../../entities/moodPatterns";
import { moodColours } from "../../styles/tokens";

const BAR_HEIGHT_PER_MOOD = 15;
const EMPTY_BAR_HEIGHT = 8;

function WeekdayBar({ name, average }) {
  const { colours } = useTheme();
  const barStyle =
    average === null
      ? { height: EMPTY_BAR_HEIGHT, backgroundColor: colours.track }
      : { height: average * BAR_HEIGHT_PER_MOOD, backgroundColor: moodColours[Math.round(average)] };
  return (
    <View className="flex-1 items-center gap-0.5">
      <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
        {average?.toFixed(1)}
      </Text>
      <View className="w-4/5 max-w-9 rounded-[10px]" style={barStyle} />
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
        {name[0]}
      </Text>
    </View>
  );
}

export function WeekdayCard({ entries, today }) {
  const names = listIsoWeekDays(today).map((day) => formatDay(day, "dddd"));
  const averages = getWeekdayAverages(entries, today);
  const lowestIndex = findLowestWeekdayIndex(averages);
  const descriptions = names.map((name, index) => `${name} ${averages[index]?.toFixed(1) ?? "not enough check-ins"}`);
  return (
    <Card className="gap-2">
      <View>
        <Heading variant="cardTitle">
          {lowestIndex === null ? "Your week, on average" : `${names[lowestIndex]}s tend to be harder`}
        </Heading>
        <Text variant="caption" tone="muted">
          {averages.includes(null)
            ? "A weekday shows up once it has 3 check-ins in the last 90 days."
            : "Your average over the last 90 days"}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={`Average mood by weekday: ${descriptions.join(", ")}`}
        className="flex-row items-end"
      >
        {names.map((name, index) => (
          <WeekdayBar key={name} name={name} average={averages[index]} />
        ))}
      </View>
    </Card>
  );
}

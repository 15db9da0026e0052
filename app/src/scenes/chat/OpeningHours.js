import Clock from "lucide-react-native/icons/clock";
import { View } from "react-native";

import { Card } from "../../components/ui/Card";
import { ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { Text } from "../../components/ui/Text";
import { ALL_DAY, listOpeningHours } from "../../entities/openingHours";

export function OpeningHours({ service }) {
  const days = listOpeningHours(service, Date.parse(service.server_time));
  if (days.every(({ ranges }) => ranges[0] === ALL_DAY)) {
    return <ListRow isCard icon={Clock} colour="sun" title="Opening hours" subtitle="All day and night, all week" />;
  }
  return (
    <Section title="Opening hours">
      <Card className="gap-2">
        {days.map(({ dayName, ranges }, index) => (
          <View key={dayName} accessible className="flex-row flex-wrap justify-between gap-x-4">
            <Text variant={index === 0 ? "bodyStrong" : "body"}>{dayName}</Text>
            <Text variant={index === 0 ? "bodyStrong" : "body"} tone={ranges.length > 0 ? "ink" : "muted"}>
              {ranges.join(", ") || "Closed"}
            </Text>
          </View>
        ))}
        <Text variant="caption" tone="muted">
          Times are in your time zone.
        </Text>
      </Card>
    </Section>
  );
}

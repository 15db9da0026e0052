import Clock from "lucide-react-native/icons/clock";
import Info from "lucide-react-native/icons/info";
import { View } from "react-native";

import { Avatar } from "../../components/avatar/Avatar";
import { getStrategyTile } from "../../components/strategies/strategyIcons";
import { Button } from "../../components/ui/Button";
import { Badge, Notice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { Section } from "../../components/ui/Section";
import { Heading, Text } from "../../components/ui/Text";
import { formatCount, formatMinutes } from "../../entities/formatting";
import { getTint } from "../../styles/tokens";

export function StrategyOverview({ strategy, onStart }) {
  const { colour } = getStrategyTile(strategy);
  return (
    <Screen title="Try this" footer={<Button label="Start" onPress={onStart} />}>
      {strategy.content_note ? <Notice kind="help" icon={Info} message={strategy.content_note} /> : null}
      <View className="items-center gap-2 rounded-card p-6" style={{ backgroundColor: getTint(colour) }}>
        <Avatar avatar={{ shape: "blob", colour, eyes: "calm", mouth: "smile" }} size={112} isAnimated />
        <Heading variant="title" className="text-center">
          {strategy.title}
        </Heading>
        <Text className="text-center">{strategy.summary}</Text>
        <View className="pt-1">
          <Badge
            kind="plain"
            icon={Clock}
            label={`${formatMinutes(strategy.duration_s)} · ${formatCount(strategy.steps.length, "step")}`}
          />
        </View>
      </View>
      <Section title="Why it helps">
        <Text>{strategy.body_md.trim()}</Text>
      </Section>
    </Screen>
  );
}

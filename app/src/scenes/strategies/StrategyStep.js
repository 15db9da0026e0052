import { View } from "react-native";

import { Avatar } from "../../components/avatar/Avatar";
import { getStrategyTile } from "../../components/strategies/strategyIcons";
import { Button } from "../../components/ui/Button";
import { Screen } from "../../components/ui/Screen";
import { StepProgress } from "../../components/ui/StepProgress";
import { Text } from "../../components/ui/Text";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { getTint, typeStyles } from "../../styles/tokens";
import { StepTimer } from "./StepTimer";

export function StrategyStep({ strategy, stepIndex, onNext, onBack }) {
  const { colour } = getStrategyTile(strategy);
  const { text, duration_s: durationSeconds } = strategy.steps[stepIndex];
  const stepCount = strategy.steps.length;
  useAnnouncement(text);
  return (
    <Screen
      title="Try this"
      onBack={onBack}
      footer={<Button label={stepIndex + 1 === stepCount ? "Finish" : "Next"} onPress={onNext} />}
    >
      <StepProgress title={strategy.title} stepIndex={stepIndex} stepCount={stepCount} />
      <View
        className="grow items-center justify-center gap-6 rounded-card p-6"
        style={{ backgroundColor: getTint(colour) }}
      >
        <Avatar
          avatar={{ shape: "blob", colour, eyes: "calm", mouth: durationSeconds ? "open" : "smile" }}
          size={112}
          isAnimated
        />
        <Text
          variant="cardTitle"
          className="text-center"
          style={{ fontSize: 22, lineHeight: typeStyles.title.lineHeight }}
        >
          {text}
        </Text>
        {durationSeconds ? <StepTimer key={stepIndex} durationSeconds={durationSeconds} /> : null}
      </View>
    </Screen>
  );
}

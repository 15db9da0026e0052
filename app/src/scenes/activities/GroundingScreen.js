import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { AccessibilityInfo, View } from "react-native";

import { Avatar } from "../../components/avatar/Avatar";
import { Button, IconButton } from "../../components/ui/Button";
import { Screen } from "../../components/ui/Screen";
import { StepProgress } from "../../components/ui/StepProgress";
import { Heading, Text } from "../../components/ui/Text";
import { useServices } from "../../context/ServicesContext";
import { getTint } from "../../styles/tokens";
import { useIsShortWindow } from "../../hooks/useIsShortWindow";
import { FinishedScreen } from "./FinishedScreen";
import { GROUNDING_SENSES } from "./groundingSenses";

const TITLE = "Grounding";

function SensePanel({ sense: { count, icon, title, hint, avatar } }) {
  const { haptics } = useServices().platform;
  const isCompact = useIsShortWindow();
  const [checkedStates, setCheckedStates] = useState(() => Array(count).fill(false));

  function toggleItem(toggledIndex) {
    haptics.playSelection();
    setCheckedStates(checkedStates.map((isChecked, index) => (index === toggledIndex ? !isChecked : isChecked)));
  }

  return (
    <View
      className={`grow items-center justify-center rounded-card p-4 ${isCompact ? "gap-3" : "gap-6"}`}
      style={{ backgroundColor: getTint(avatar.colour) }}
    >
      <Avatar avatar={avatar} size={isCompact ? 76 : 150} isAnimated />
      <View className="gap-1">
        <Heading variant="title" className="text-center">
          {title}
        </Heading>
        <Text className="text-center">{hint}</Text>
      </View>
      <View role="group" aria-label={title} className="flex-row flex-wrap justify-center gap-2">
        {checkedStates.map((isChecked, index) => (
          <IconButton
            key={index}
            role="checkbox"
            label={`Thing ${index + 1} of ${count}`}
            aria-checked={isChecked}
            icon={isChecked ? Check : icon}
            variant={isChecked ? "primary" : "card"}
            size={isCompact ? 44 : 52}
            onPress={() => toggleItem(index)}
          />
        ))}
      </View>
      <Text variant="caption" className="text-center">
        Tap a circle for each thing you notice. Skip any sense that doesn’t suit you.
      </Text>
    </View>
  );
}

export function GroundingScreen() {
  const [stepIndex, setStepIndex] = useState(0);
  const stepCount = GROUNDING_SENSES.length;

  function goToStep(index) {
    setStepIndex(index);
    AccessibilityInfo.announceForAccessibility(GROUNDING_SENSES[index]?.title ?? "Finished");
  }

  if (stepIndex === stepCount) return <FinishedScreen title={TITLE} onRepeat={() => goToStep(0)} />;
  return (
    <Screen
      title={TITLE}
      onBack={stepIndex > 0 ? () => goToStep(stepIndex - 1) : undefined}
      footer={
        <Button label={stepIndex + 1 === stepCount ? "Finish" : "Next"} onPress={() => goToStep(stepIndex + 1)} />
      }
    >
      <StepProgress stepIndex={stepIndex} stepCount={stepCount} />
      <SensePanel key={stepIndex} sense={GROUNDING_SENSES[stepIndex]} />
    </Screen>
  );
}

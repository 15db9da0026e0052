import { View } from "react-native";

import { Button } from "../../components/ui/Button";
import { OptionList } from "../../components/ui/OptionList";
import { ProgressBar } from "../../components/ui/ProgressBar";
import { Screen } from "../../components/ui/Screen";
import { Heading, Text } from "../../components/ui/Text";
import { READINESS_ANSWERS, READINESS_STATEMENTS } from "../../entities/stages";
import { useAnnouncement } from "../../hooks/useAnnouncement";

/** One question of the readiness quiz. `answer` is null until one is chosen. */
export function QuestionStep({ questionIndex, answer, onAnswer, onNext, onBack }) {
  const statement = READINESS_STATEMENTS[questionIndex];
  const positionText = `Question ${questionIndex + 1} of ${READINESS_STATEMENTS.length}`;
  useAnnouncement(statement);
  return (
    <Screen
      title="About you"
      onBack={onBack}
      footer={<Button label="Next" isDisabled={answer === null} onPress={onNext} />}
    >
      <View className="gap-2">
        <Text variant="captionStrong" tone="muted">
          {positionText}
        </Text>
        <ProgressBar label={positionText} fraction={(questionIndex + 1) / READINESS_STATEMENTS.length} />
      </View>
      <Heading variant="title" className="min-h-24 pt-2">
        {statement}
      </Heading>
      <OptionList label={statement} options={READINESS_ANSWERS} value={answer} onChange={onAnswer} />
    </Screen>
  );
}

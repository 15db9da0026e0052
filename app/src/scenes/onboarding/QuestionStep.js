import { Button } from "../../components/ui/Button";
import { OptionList } from "../../components/ui/OptionList";
import { Screen } from "../../components/ui/Screen";
import { StepProgress } from "../../components/ui/StepProgress";
import { Heading } from "../../components/ui/Text";
import { READINESS_ANSWERS, READINESS_STATEMENTS } from "../../entities/stages";
import { useAnnouncement } from "../../hooks/useAnnouncement";

/** One question of the readiness quiz. `answer` is null until one is chosen. */
export function QuestionStep({ questionIndex, answer, onAnswer, onNext, onBack }) {
  const statement = READINESS_STATEMENTS[questionIndex];
  useAnnouncement(statement);
  return (
    <Screen
      title="About you"
      onBack={onBack}
      footer={<Button label="Next" isDisabled={answer === null} onPress={onNext} />}
    >
      <StepProgress noun="Question" stepIndex={questionIndex} stepCount={READINESS_STATEMENTS.length} />
      <Heading variant="title" className="min-h-24 pt-2">
        {statement}
      </Heading>
      <OptionList label={statement} options={READINESS_ANSWERS} value={answer} onChange={onAnswer} />
    </Screen>
  );
}

import { StageSummary } from "../../components/stage/StageSummary";
import { Button } from "../../components/ui/Button";
import { Notice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { READINESS_STATEMENTS } from "../../entities/stages";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { IntroStep } from "./IntroStep";
import { QuestionStep } from "./QuestionStep";
import { ReminderStep } from "./ReminderStep";
import { useReadinessQuiz } from "./useReadinessQuiz";

const INTRO_STEP_INDEX = -1;
const REMINDER_STEP_INDEX = READINESS_STATEMENTS.length + 1;

/** Saving the stage ends onboarding: the root navigator then shows Home. */
export function OnboardingScreen() {
  const quiz = useReadinessQuiz({ draftKey: "onboarding", firstStepIndex: INTRO_STEP_INDEX });
  const finish = useAsyncAction(async () => {
    await quiz.saveStage();
    await quiz.clearProgress();
  });

  if (quiz.stepIndex === INTRO_STEP_INDEX) return <IntroStep onNext={quiz.goToNextStep} />;
  if (quiz.isOnQuestion) return <QuestionStep {...quiz.questionProps} />;
  if (quiz.stepIndex === REMINDER_STEP_INDEX) return <ReminderStep onBack={quiz.goToPreviousStep} finish={finish} />;
  return (
    <Screen
      title="Your start"
      onBack={quiz.goToPreviousStep}
      footer={<Button label="Next" onPress={quiz.goToNextStep} />}
    >
      <StageSummary stage={quiz.stage} />
      <Notice message="This isn’t a score, and no stage is better than another. We’ll ask again in a month, because things change." />
    </Screen>
  );
}

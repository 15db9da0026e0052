import { StageSummary } from "../../components/stage/StageSummary";
import { Button } from "../../components/ui/Button";
import { ErrorNotice, Notice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { IntroStep } from "./IntroStep";
import { QuestionStep } from "./QuestionStep";
import { useReadinessQuiz } from "./useReadinessQuiz";

const INTRO_STEP_INDEX = -1;

/** Saving the stage ends onboarding: the root navigator then shows Home. */
export function OnboardingScreen() {
  const quiz = useReadinessQuiz({ draftKey: "onboarding", firstStepIndex: INTRO_STEP_INDEX });
  const finish = useAsyncAction(quiz.saveStage);

  if (quiz.stepIndex === INTRO_STEP_INDEX) return <IntroStep onNext={quiz.goToNextStep} />;
  if (quiz.isOnQuestion) return <QuestionStep {...quiz.questionProps} />;
  return (
    <Screen
      title="Your start"
      onBack={quiz.goToPreviousStep}
      footer={<Button label="See my plan" isLoading={finish.isPending} onPress={finish.run} />}
    >
      <StageSummary stage={quiz.stage} />
      <Notice message="This isn’t a score, and no stage is better than another. We’ll ask again in a month, because things change." />
      <ErrorNotice error={finish.error} />
    </Screen>
  );
}

import { useState } from "react";

import { StageSummary } from "../../components/stage/StageSummary";
import { Button } from "../../components/ui/Button";
import { ErrorNotice, Notice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { showToast } from "../../components/ui/Toast";
import { getStageChangeMessage } from "../../entities/reassessment";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useProfile } from "../../hooks/useRows";
import { QuestionStep } from "./QuestionStep";
import { useReadinessQuiz } from "./useReadinessQuiz";

/** The readiness quiz for a member who already has a stage. */
export function ReadinessQuizScreen({ navigation }) {
  const [previousStage] = useState(useProfile().stage);
  const quiz = useReadinessQuiz({ draftKey: "readiness_quiz", firstStepIndex: 0 });
  const finish = useAsyncAction(async () => {
    await quiz.saveStage();
    if (navigation.isFocused()) navigation.goBack();
    showToast("Your plan is up to date");
    await quiz.clearProgress();
  });

  if (quiz.isOnQuestion) {
    return <QuestionStep {...quiz.questionProps} onBack={quiz.stepIndex > 0 ? quiz.goToPreviousStep : undefined} />;
  }
  return (
    <Screen
      title="Your stage"
      onBack={quiz.goToPreviousStep}
      footer={<Button label="Update my plan" isLoading={finish.isPending} onPress={finish.run} />}
    >
      <StageSummary stage={quiz.stage} />
      <Notice message={getStageChangeMessage(previousStage, quiz.stage)} />
      <ErrorNotice error={finish.error} />
    </Screen>
  );
}

import { useServices } from "../../context/ServicesContext";
import { getStageForAnswers, READINESS_STATEMENTS } from "../../entities/stages";
import { useDraft } from "../../hooks/useDraft";

/**
 * The progress of the readiness quiz, kept as a draft so that it resumes after an interruption. `stepIndex` counts the
 * questions from 0; the caller gives meaning to the steps before and after them.
 */
export function useReadinessQuiz({ draftKey, firstStepIndex }) {
  const { store, clock } = useServices();
  const initialProgress = { stepIndex: firstStepIndex, answers: READINESS_STATEMENTS.map(() => null) };
  const { value: progress, setValue: setProgress, clearDraft } = useDraft(draftKey, initialProgress);
  const { stepIndex, answers } = progress;
  const stage = getStageForAnswers(answers);

  const moveBy = (stepCount) => setProgress({ answers, stepIndex: stepIndex + stepCount });
  const goToNextStep = () => moveBy(1);
  const goToPreviousStep = () => moveBy(-1);

  return {
    stepIndex,
    stage,
    isOnQuestion: stepIndex in READINESS_STATEMENTS,
    goToNextStep,
    goToPreviousStep,
    questionProps: {
      questionIndex: stepIndex,
      answer: answers[stepIndex],
      onAnswer: (answer) =>
        setProgress({ stepIndex, answers: answers.map((old, index) => (index === stepIndex ? answer : old)) }),
      onNext: goToNextStep,
      onBack: goToPreviousStep,
    },
    saveStage: () =>
      store.saveRow("profiles", { id: store.getProfile().id, stage, stage_assessed_at: clock.getTimestamp() }),
    clearProgress: clearDraft,
  };
}

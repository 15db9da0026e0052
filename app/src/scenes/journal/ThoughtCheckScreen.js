import { useState } from "react";
import { AccessibilityInfo, Keyboard } from "react-native";

import { SaveFooter } from "../../components/forms/SaveFooter";
import { useDraftSave } from "../../components/forms/useDraftSave";
import { DraftNotice } from "../../components/ui/DraftNotice";
import { Field } from "../../components/ui/Field";
import { Intro } from "../../components/ui/Intro";
import { Notice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { Slider } from "../../components/ui/Slider";
import { StepProgress } from "../../components/ui/StepProgress";
import { Text } from "../../components/ui/Text";
import { TextField } from "../../components/ui/TextField";
import { useServices } from "../../context/ServicesContext";
import { getFieldErrorMessage } from "../../entities/errorMessages";
import { THOUGHT_CHECK_DRAFT_KEY } from "../../entities/journal";
import {
  ANSWER_LENGTH_LIMIT,
  EMPTY_THOUGHT_CHECK,
  formatThoughtCheck,
  getAnswerError,
  MAX_BELIEF,
  THOUGHT_CHECK_STEPS,
  THOUGHT_CHECK_TITLE,
} from "../../entities/thoughtCheck";
import { useDraft } from "../../hooks/useDraft";
import { ThinkingTrapList } from "./ThinkingTrapList";

function BeliefField({ label, value, onChange }) {
  return (
    <Field label={label} valueText={`${value} / ${MAX_BELIEF}`}>
      <Slider
        label={label}
        value={value}
        minimum={0}
        maximum={MAX_BELIEF}
        valueText={`${value} out of ${MAX_BELIEF}`}
        onChange={onChange}
      />
    </Field>
  );
}

export function ThoughtCheckScreen({ navigation }) {
  const { store, clock } = useServices();
  const draft = useDraft(THOUGHT_CHECK_DRAFT_KEY, EMPTY_THOUGHT_CHECK);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [hasChangedStep, setHasChangedStep] = useState(false);
  const answers = draft.value;
  const { stepIndex } = answers;
  const step = THOUGHT_CHECK_STEPS[stepIndex];
  const isLastStep = stepIndex === THOUGHT_CHECK_STEPS.length - 1;
  const answerError = getFieldErrorMessage(getAnswerError(step, answers), "Write the thought first.");

  const changeField = (name) => (value) =>
    draft.setValue((fields) => ({ ...fields, [name]: value, updated_at: clock.getTimestamp() }));

  function goToStep(index) {
    Keyboard.dismiss();
    setIsSubmitted(false);
    setHasChangedStep(true);
    changeField("stepIndex")(index);
    AccessibilityInfo.announceForAccessibility(THOUGHT_CHECK_STEPS[index].question);
  }

  const save = useDraftSave(draft, {
    saveRow: () => store.saveRow("journal_entries", { prompt: THOUGHT_CHECK_TITLE, body: formatThoughtCheck(answers) }),
    successMessage: "Saved to your journal",
    closeEditor: (entry) => navigation.replace("JournalEntry", { entryId: entry.id }),
  });

  function submitStep() {
    if (answerError) setIsSubmitted(true);
    else if (isLastStep) save.run();
    else goToStep(stepIndex + 1);
  }

  return (
    <Screen
      // The key returns each step to the top of the page.
      key={stepIndex}
      title={THOUGHT_CHECK_TITLE}
      onBack={stepIndex > 0 ? () => goToStep(stepIndex - 1) : undefined}
      footer={<SaveFooter label={isLastStep ? "Save to my journal" : "Next"} save={save} onPress={submitStep} />}
    >
      {!hasChangedStep && <DraftNotice draft={draft} />}
      <StepProgress stepIndex={stepIndex} stepCount={THOUGHT_CHECK_STEPS.length} />
      <Intro avatar={step.avatar} title={step.question} message={step.hint} />
      {stepIndex > 0 && (
        <Text tone="muted" numberOfLines={3}>
          Your thought: “{answers.thought.trim()}”
        </Text>
      )}
      {step.options ? (
        <ThinkingTrapList
          examplesByName={step.options}
          selectedNames={answers[step.field]}
          onChange={changeField(step.field)}
        />
      ) : (
        <TextField
          label={step.question}
          isLabelHidden
          placeholder={step.placeholder}
          multiline
          readOnly={save.isPending}
          value={answers[step.field]}
          onChangeText={changeField(step.field)}
          lengthLimit={ANSWER_LENGTH_LIMIT}
          error={isSubmitted ? answerError : undefined}
          hint={step.isRequired ? undefined : "Stuck? You can leave this one empty."}
        />
      )}
      {step.beliefField && (
        <BeliefField
          label={step.beliefLabel}
          value={answers[step.beliefField] ?? answers.beliefBefore}
          onChange={changeField(step.beliefField)}
        />
      )}
      {stepIndex === 0 && (
        <Notice message="If the thought is that you’re not safe, don’t talk yourself out of it. Tap Need help now." />
      )}
    </Screen>
  );
}

import { useState } from "react";

import { Button } from "../../components/ui/Button";
import { DraftNotice } from "../../components/ui/DraftNotice";
import { ErrorNotice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { TextField } from "../../components/ui/TextField";
import { showToast } from "../../components/ui/Toast";
import { useServices } from "../../context/ServicesContext";
import { getFieldErrorMessage } from "../../entities/errorMessages";
import { LIMITS } from "../../entities/generated/contract";
import { getGoalDraftKey, hasGoalEnded } from "../../entities/goals";
import { getFieldErrors } from "../../entities/rowSchemas";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDraft } from "../../hooks/useDraft";
import { useRow } from "../../hooks/useRows";
import { useToday } from "../../hooks/useToday";
import { AreaField, EndDateField, SuggestionsField, TargetField } from "./GoalFields";
import { MissingGoalScreen } from "./MissingGoalScreen";

const NEW_GOAL = { title: "", area: "sleep", target_per_week: 3, end_date: null };

/** A stored end date that has passed does not block other edits. */
function getErrorMessages(goal, storedGoal, today) {
  const isEndDateInvalid = hasGoalEnded(goal, today) && goal.end_date !== storedGoal?.end_date;
  return {
    title: getFieldErrorMessage(getFieldErrors("goals", goal).title, "Give your goal a name."),
    endDate: isEndDateInvalid ? "Pick today or a later day." : undefined,
  };
}

export function GoalEditorScreen({ navigation, route }) {
  const goalId = route.params?.goalId;
  const { store, platform } = useServices();
  const today = useToday();
  const storedGoal = useRow("goals", goalId);
  // The id is part of the draft, so that saving a restored draft again cannot create a second goal.
  const [initialDraft] = useState(() => (goalId ? { id: goalId } : { ...NEW_GOAL, id: platform.random.createUuid() }));
  const draft = useDraft(getGoalDraftKey(goalId), initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const goal = { ...storedGoal, ...draft.value };
  const errors = getErrorMessages(goal, storedGoal, today);
  const changeFields = (changes) => draft.setValue((fields) => ({ ...fields, ...changes }));

  const save = useAsyncAction(async () => {
    const firstError = errors.title ?? errors.endDate;
    setIsSubmitted(Boolean(firstError));
    if (firstError) return showToast(firstError, "error");
    await store.saveRow("goals", draft.value);
    platform.haptics.playSuccess();
    showToast("Goal saved");
    navigation.goBack();
    return draft.clearDraft();
  });

  if (goalId && !storedGoal) return <MissingGoalScreen />;

  const footer = (
    <>
      <ErrorNotice error={save.error ?? draft.error} />
      <Button label={goalId ? "Save changes" : "Save my goal"} isLoading={save.isPending} onPress={save.run} />
    </>
  );
  return (
    <Screen title={goalId ? "Edit goal" : "New goal"} footer={footer}>
      <DraftNotice draft={draft} />
      <AreaField area={goal.area} onChange={(area) => changeFields({ area })} />
      <TextField
        label="Name your goal"
        placeholder="One small thing you’d like to do"
        value={goal.title}
        onChangeText={(title) => changeFields({ title })}
        lengthLimit={LIMITS.GoalTitle.maxLength}
        error={isSubmitted ? errors.title : undefined}
        returnKeyType="done"
      />
      {goal.title === "" && <SuggestionsField area={goal.area} onSelect={changeFields} />}
      <TargetField target={goal.target_per_week} onChange={(target) => changeFields({ target_per_week: target })} />
      <EndDateField
        endDate={goal.end_date}
        today={today}
        error={errors.endDate}
        onChange={(endDate) => changeFields({ end_date: endDate })}
      />
    </Screen>
  );
}

import { OrphanedDraftNotice } from "../../components/forms/OrphanedDrafts";
import { SaveFooter } from "../../components/forms/SaveFooter";
import { useDraftSave } from "../../components/forms/useDraftSave";
import { DraftNotice } from "../../components/ui/DraftNotice";
import { Screen } from "../../components/ui/Screen";
import { TextField } from "../../components/ui/TextField";
import { useServices } from "../../context/ServicesContext";
import { getFieldErrorMessage } from "../../entities/errorMessages";
import { LIMITS } from "../../entities/generated/contract";
import { getGoalDraftKey, hasGoalEnded } from "../../entities/goals";
import { getFieldErrors } from "../../entities/rowSchemas";
import { useRowDraft } from "../../hooks/useRowDraft";
import { useToday } from "../../hooks/useToday";
import { AreaField, EndDateField, SuggestionsField, TargetField } from "./GoalFields";
import { MissingGoalScreen } from "./MissingGoalScreen";

const createBlankGoal = () => ({ title: "", area: "sleep", target_per_week: 3, end_date: null });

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
  const { store } = useServices();
  const today = useToday();
  const {
    draft,
    row: goal,
    storedRow,
    isDeleted,
    changeFields,
    prepareSave,
  } = useRowDraft({
    table: "goals",
    rowId: goalId,
    draftKey: getGoalDraftKey(goalId),
    createBlankRow: createBlankGoal,
  });
  const errors = getErrorMessages(goal, storedRow, today);

  const save = useDraftSave(draft, {
    getErrors: () => errors,
    saveRow: async () => store.saveRow("goals", await prepareSave()),
    successMessage: "Goal saved",
    // The screen below may be that of the deleted goal.
    closeEditor: () => (isDeleted ? navigation.popTo("Tabs") : navigation.goBack()),
  });

  if (isDeleted && !draft.hasDraft) return <MissingGoalScreen />;

  const footer = <SaveFooter label={goalId ? "Save changes" : "Save my goal"} save={save} />;
  return (
    <Screen title={goalId ? "Edit goal" : "New goal"} footer={footer}>
      {isDeleted && <OrphanedDraftNotice noun="goal" />}
      <DraftNotice draft={draft} />
      <AreaField area={goal.area} onChange={(area) => changeFields({ area })} />
      <TextField
        label="Name your goal"
        placeholder="One small thing you’d like to do"
        readOnly={save.isPending}
        value={goal.title}
        onChangeText={(title) => changeFields({ title })}
        lengthLimit={LIMITS.GoalTitle.maxLength}
        error={save.fieldErrors.title}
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

import { OrphanedDraftNotice } from "../../components/forms/OrphanedDrafts";
import { SaveFooter } from "../../components/forms/SaveFooter";
import { useDraftSave } from "../../components/forms/useDraftSave";
import { Chip, ChipGroup } from "../../components/ui/Chip";
import { DraftNotice } from "../../components/ui/DraftNotice";
import { Field } from "../../components/ui/Field";
import { Screen } from "../../components/ui/Screen";
import { TextField } from "../../components/ui/TextField";
import { useServices } from "../../context/ServicesContext";
import { createRandomAvatar } from "../../entities/avatars";
import { toggleValue } from "../../entities/collections";
import { getFieldErrorMessage } from "../../entities/errorMessages";
import { LIMITS } from "../../entities/generated/contract";
import { getFieldErrors } from "../../entities/rowSchemas";
import { FEELING_TAG_LABELS, getWorryDraftKey } from "../../entities/worries";
import { useRowDraft } from "../../hooks/useRowDraft";
import { AvatarBuilder } from "./AvatarBuilder";
import { IntensityField } from "./IntensityField";
import { MissingWorryScreen } from "./MissingWorryScreen";
import { saveWorry } from "./saveWorry";

const DEFAULT_INTENSITY = 5;

function createBlankWorry() {
  return { title: "", tags: [], intensity: DEFAULT_INTENSITY, avatar: createRandomAvatar() };
}

function getErrorMessages(worry) {
  const errors = getFieldErrors("worries", worry);
  return {
    title: getFieldErrorMessage(errors.title, "Give your worry a name."),
    tags: getFieldErrorMessage(errors.tags, "Pick at least one feeling."),
    notes: getFieldErrorMessage(errors.notes),
  };
}

function FeelingsField({ tags, error, onChange }) {
  return (
    <Field label="What does it feel like?" error={error}>
      <ChipGroup label="What does it feel like?">
        {Object.entries(FEELING_TAG_LABELS).map(([tag, label]) => (
          <Chip
            key={tag}
            label={label}
            isSelected={tags.includes(tag)}
            onPress={() => onChange(toggleValue(tags, tag))}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

export function WorryEditorScreen({ navigation, route }) {
  const worryId = route.params?.worryId;
  const services = useServices();
  const {
    draft,
    row: worry,
    isDeleted,
    changeFields,
    prepareSave,
  } = useRowDraft({
    table: "worries",
    rowId: worryId,
    draftKey: getWorryDraftKey(worryId),
    createBlankRow: createBlankWorry,
  });
  const changeField = (name) => (value) => changeFields({ [name]: value });

  function closeEditor(savedWorry) {
    if (!worryId) navigation.replace("WorrySaved", { worryId: savedWorry.id });
    // The screen below may be that of the deleted worry.
    else if (isDeleted) navigation.popTo("Tabs", { screen: "Worries" });
    else navigation.goBack();
  }

  const save = useDraftSave(draft, {
    getErrors: () => getErrorMessages(worry),
    saveRow: async () => saveWorry(services, await prepareSave()),
    closeEditor,
  });

  if (isDeleted && !draft.hasDraft) return <MissingWorryScreen />;

  const footer = <SaveFooter label={worryId ? "Save changes" : "Save my worry"} save={save} />;
  return (
    <Screen title={worryId ? "Edit worry" : "New worry"} footer={footer}>
      {isDeleted && <OrphanedDraftNotice noun="worry" />}
      <DraftNotice draft={draft} />
      <AvatarBuilder avatar={worry.avatar} intensity={worry.intensity} onChange={changeField("avatar")} />
      <TextField
        label="Name your worry"
        isLabelHidden
        placeholder="Name your worry"
        readOnly={save.isPending}
        value={worry.title}
        onChangeText={changeField("title")}
        lengthLimit={LIMITS.WorryTitle.maxLength}
        error={save.fieldErrors.title}
        returnKeyType="done"
      />
      <FeelingsField tags={worry.tags} error={save.fieldErrors.tags} onChange={changeField("tags")} />
      <IntensityField label="How big does it feel?" value={worry.intensity} onChange={changeField("intensity")} />
      <TextField
        label="Notes (optional)"
        placeholder="When does it show up? What does it say to you?"
        multiline
        readOnly={save.isPending}
        value={worry.notes ?? ""}
        onChangeText={changeField("notes")}
        lengthLimit={LIMITS.WorryNotes.maxLength}
        error={save.fieldErrors.notes}
      />
    </Screen>
  );
}

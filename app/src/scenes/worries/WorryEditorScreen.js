import { useState } from "react";

import { Button } from "../../components/ui/Button";
import { Chip, ChipGroup } from "../../components/ui/Chip";
import { DraftNotice } from "../../components/ui/DraftNotice";
import { Field } from "../../components/ui/Field";
import { ErrorNotice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { TextField } from "../../components/ui/TextField";
import { showToast } from "../../components/ui/Toast";
import { useServices } from "../../context/ServicesContext";
import { createRandomAvatar } from "../../entities/avatars";
import { getFieldErrorMessage } from "../../entities/errorMessages";
import { LIMITS } from "../../entities/generated/contract";
import { getFieldErrors } from "../../entities/rowSchemas";
import { FEELING_TAG_LABELS, getWorryDraftKey } from "../../entities/worries";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDraft } from "../../hooks/useDraft";
import { useRow } from "../../hooks/useRows";
import { AvatarBuilder } from "./AvatarBuilder";
import { IntensityField } from "./IntensityField";
import { MissingWorryScreen } from "./MissingWorryScreen";
import { saveWorry } from "./saveWorry";

const DEFAULT_INTENSITY = 5;

function getErrorMessages(worry) {
  const errors = getFieldErrors("worries", worry);
  return {
    title: getFieldErrorMessage(errors.title, "Give your worry a name."),
    tags: getFieldErrorMessage(errors.tags, "Pick at least one feeling."),
    notes: getFieldErrorMessage(errors.notes),
  };
}

function FeelingsField({ tags, error, onChange }) {
  const toggleTag = (tag) => onChange(tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag]);
  return (
    <Field label="What does it feel like?" error={error}>
      <ChipGroup label="What does it feel like?">
        {Object.entries(FEELING_TAG_LABELS).map(([tag, label]) => (
          <Chip key={tag} label={label} isSelected={tags.includes(tag)} onPress={() => toggleTag(tag)} />
        ))}
      </ChipGroup>
    </Field>
  );
}

export function WorryEditorScreen({ navigation, route }) {
  const worryId = route.params?.worryId;
  const services = useServices();
  const storedWorry = useRow("worries", worryId);
  // The draft of a stored worry holds only the changed fields, so that it keeps edits made on another device.
  const [initialDraft] = useState(() =>
    worryId
      ? { id: worryId }
      : {
          id: services.platform.random.createUuid(),
          title: "",
          tags: [],
          intensity: DEFAULT_INTENSITY,
          avatar: createRandomAvatar(),
        },
  );
  const draft = useDraft(getWorryDraftKey(worryId), initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const worry = { ...storedWorry, ...draft.value };
  const errors = getErrorMessages(worry);
  const visibleErrors = isSubmitted ? errors : {};
  const changeField = (name) => (value) => draft.setValue((fields) => ({ ...fields, [name]: value }));

  const save = useAsyncAction(async () => {
    setIsSubmitted(true);
    const firstError = Object.values(errors).find(Boolean);
    if (firstError) return showToast(firstError, "error");
    await saveWorry(services, draft.value);
    services.platform.haptics.playSuccess();
    if (worryId) navigation.goBack();
    else navigation.replace("WorrySaved", { worryId: worry.id });
    setIsSubmitted(false);
    return draft.clearDraft();
  });

  if (worryId && !storedWorry) return <MissingWorryScreen />;

  const footer = (
    <>
      <ErrorNotice error={save.error ?? draft.error} />
      <Button label={worryId ? "Save changes" : "Save my worry"} isLoading={save.isPending} onPress={save.run} />
    </>
  );
  return (
    <Screen title={worryId ? "Edit worry" : "New worry"} footer={footer}>
      <DraftNotice draft={draft} />
      <AvatarBuilder avatar={worry.avatar} intensity={worry.intensity} onChange={changeField("avatar")} />
      <TextField
        label="Name your worry"
        isLabelHidden
        placeholder="Name your worry"
        value={worry.title}
        onChangeText={changeField("title")}
        lengthLimit={LIMITS.WorryTitle.maxLength}
        error={visibleErrors.title}
        returnKeyType="done"
      />
      <FeelingsField tags={worry.tags} error={visibleErrors.tags} onChange={changeField("tags")} />
      <IntensityField label="How big does it feel?" value={worry.intensity} onChange={changeField("intensity")} />
      <TextField
        label="Notes (optional)"
        placeholder="When does it show up? What does it say to you?"
        multiline
        value={worry.notes ?? ""}
        onChangeText={changeField("notes")}
        lengthLimit={LIMITS.WorryNotes.maxLength}
        error={visibleErrors.notes}
      />
    </Screen>
  );
}

import { useState } from "react";

import { SaveFooter } from "../../components/forms/SaveFooter";
import { useDraftSave } from "../../components/forms/useDraftSave";
import { MoodPicker } from "../../components/mood/MoodPicker";
import { Card } from "../../components/ui/Card";
import { DraftNotice } from "../../components/ui/DraftNotice";
import { Field } from "../../components/ui/Field";
import { ErrorNotice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { Skeleton } from "../../components/ui/Skeleton";
import { Stepper } from "../../components/ui/Stepper";
import { TextField } from "../../components/ui/TextField";
import { useServices } from "../../context/ServicesContext";
import { addDays } from "../../entities/days";
import { getFieldErrorMessage } from "../../entities/errorMessages";
import { LIMITS } from "../../entities/generated/contract";
import { findMoodEntry, formatEntryDay, getMoodDraftKey, normaliseEmotions } from "../../entities/moods";
import { getFieldErrors, getMoodDateError } from "../../entities/rowSchemas";
import { useDraft } from "../../hooks/useDraft";
import { useIsAwaitingFirstPull } from "../../hooks/useIsAwaitingFirstPull";
import { useAreTablesLoaded, useRows } from "../../hooks/useRows";
import { useToday } from "../../hooks/useToday";
import { EmotionsField } from "./EmotionsField";
import { LinkedWorryField } from "./LinkedWorryField";

const TITLE = "Check-in";
const EMPTY_ENTRY = { mood: null, emotions: [], note: null, worry_id: null };

/** A step to a day that cannot be logged stays on `day` and says why. */
function DayPicker({ day, onChange }) {
  const today = useToday();
  const [stepError, setStepError] = useState(null);
  const errorCode = stepError ?? getMoodDateError(day, today);

  function stepBy(dayCount) {
    const nextDay = addDays(day, dayCount);
    const dateError = getMoodDateError(nextDay, today);
    setStepError(dateError);
    if (!dateError) onChange(nextDay);
  }

  return (
    <>
      <Stepper
        valueText={formatEntryDay(day, today)}
        previous={{ label: "Previous day", onPress: () => stepBy(-1) }}
        next={{ label: "Next day", onPress: () => stepBy(1) }}
      />
      <ErrorNotice error={errorCode && { code: errorCode }} />
    </>
  );
}

function getErrorMessages(entry) {
  const errors = getFieldErrors("mood_entries", entry);
  return {
    mood: getFieldErrorMessage(errors.mood, "Pick the face that’s closest."),
    note: getFieldErrorMessage(errors.note),
  };
}

function CheckInForm({ day, onChangeDay, onSaved }) {
  const { store } = useServices();
  // The draft holds only the changed fields, so that it keeps edits made on another device.
  const draft = useDraft(getMoodDraftKey(day), {});
  const entry = { ...EMPTY_ENTRY, ...findMoodEntry(useRows("mood_entries"), day), ...draft.value };
  const changeField = (name) => (value) => draft.setValue((fields) => ({ ...fields, [name]: value }));

  const save = useDraftSave(draft, {
    getErrors: () => getErrorMessages(entry),
    saveRow: () => store.saveRow("mood_entries", { ...draft.value, logged_for: day }),
    successMessage: "Check-in saved",
    closeEditor: onSaved,
  });
  return (
    <Screen title={TITLE} footer={<SaveFooter label="Save check-in" save={save} />}>
      <DraftNotice draft={draft} />
      <Card className="gap-2" style={{ paddingTop: 6, paddingBottom: 10 }}>
        <DayPicker day={day} onChange={onChangeDay} />
        <Field error={save.fieldErrors.mood}>
          <MoodPicker label="Your mood" value={entry.mood} onChange={changeField("mood")} />
        </Field>
      </Card>
      <EmotionsField
        mood={entry.mood}
        emotions={normaliseEmotions(entry.emotions)}
        onChange={changeField("emotions")}
      />
      <TextField
        label="Note (optional)"
        placeholder="What’s been going on?"
        multiline
        readOnly={save.isPending}
        value={entry.note ?? ""}
        onChangeText={changeField("note")}
        lengthLimit={LIMITS.MoodNote.maxLength}
        error={save.fieldErrors.note}
      />
      <LinkedWorryField worryId={entry.worry_id} onChange={changeField("worry_id")} />
    </Screen>
  );
}

export function MoodCheckInScreen({ navigation, route }) {
  // The day is fixed on opening, so that midnight does not replace the form while the member types.
  const [openingDay] = useState(useToday());
  const day = route.params?.day ?? openingDay;

  const areEntriesLoaded = useAreTablesLoaded("mood_entries");
  const isAwaitingFirstPull = useIsAwaitingFirstPull();

  // A day is one row, so saving before it has arrived would replace a note written on another device.
  if (!areEntriesLoaded || isAwaitingFirstPull) {
    return (
      <Screen title={TITLE}>
        <Skeleton heights={[148, 240, 104]} />
      </Screen>
    );
  }
  return (
    <CheckInForm
      key={day}
      day={day}
      onChangeDay={(nextDay) => navigation.setParams({ day: nextDay })}
      onSaved={() => navigation.goBack()}
    />
  );
}

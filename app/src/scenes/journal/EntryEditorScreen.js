import { useState } from "react";
import { useWindowDimensions } from "react-native";

import { SaveFooter } from "../../components/forms/SaveFooter";
import { useDraftSave } from "../../components/forms/useDraftSave";
import { DraftNotice } from "../../components/ui/DraftNotice";
import { Screen } from "../../components/ui/Screen";
import { TextField } from "../../components/ui/TextField";
import { useServices } from "../../context/ServicesContext";
import { getFieldErrorMessage } from "../../entities/errorMessages";
import { LIMITS } from "../../entities/generated/contract";
import { getEntryDraftKey } from "../../entities/journal";
import { getFieldErrors } from "../../entities/rowSchemas";
import { useDraft } from "../../hooks/useDraft";
import { useAreTablesLoaded, useRow } from "../../hooks/useRows";
import { MissingEntryScreen } from "./MissingEntryScreen";
import { PromptPanel } from "./PromptPanel";

const BODY_LIMIT = LIMITS.JournalBody.maxLength;
/** The counter appears only near the limit, so that the page does not look like a form. */
const COUNTER_THRESHOLD = BODY_LIMIT * 0.9;
const INPUT_HEIGHT_FRACTION = 0.42;

function getErrorMessages(entry) {
  return { body: getFieldErrorMessage(getFieldErrors("journal_entries", entry).body, "Write a word or two first.") };
}

/** `entryId` names a stored entry or the draft of a new one. Without it the page is new, with `prompt` or blank. */
export function EntryEditorScreen({ navigation, route }) {
  const { entryId, prompt = null } = route.params ?? {};
  const { store, platform, clock } = useServices();
  const { height } = useWindowDimensions();
  const [draftId] = useState(() => entryId ?? platform.random.createUuid());
  const storedEntry = useRow("journal_entries", entryId);
  const isLoaded = useAreTablesLoaded("journal_entries");
  const draft = useDraft(getEntryDraftKey(draftId), null);
  // An emptied or discarded draft returns to this page, which keeps the draft's prompt.
  const [emptyPage] = useState(() => {
    if (draft.hasDraft) return { prompt: draft.value.prompt, body: "" };
    return entryId ? null : { prompt, body: "" };
  });

  const entry = draft.value ?? storedEntry ?? emptyPage;

  function changeBody(body) {
    if (body === (storedEntry?.body ?? "")) draft.clearDraft();
    else draft.setValue({ prompt: entry.prompt, body, updated_at: clock.getTimestamp() });
  }

  function closeEditor() {
    // The screen below may be that of the deleted entry.
    if (entryId && !storedEntry) navigation.popTo("Journal");
    else navigation.goBack();
  }

  const save = useDraftSave(draft, {
    getErrors: () => getErrorMessages(entry),
    async saveRow() {
      // A deleted id can never be written again, so an edit of an entry that another device deleted gets a new id.
      const fields = { id: storedEntry?.id, prompt: entry.prompt, body: entry.body };
      return draft.hasDraft ? store.saveRow("journal_entries", fields) : storedEntry;
    },
    successMessage: "Saved to your journal",
    closeEditor,
  });

  if (!entry || (entryId && !isLoaded)) return <MissingEntryScreen />;

  return (
    <Screen title={storedEntry ? "Edit entry" : "New entry"} footer={<SaveFooter label="Save entry" save={save} />}>
      <DraftNotice draft={draft} />
      <PromptPanel prompt={entry.prompt} />
      <TextField
        label="Your entry"
        isLabelHidden
        placeholder={entry.prompt ? "Start anywhere. Spelling doesn’t count." : "What’s on your mind?"}
        multiline
        autoFocus={!entryId}
        readOnly={save.isPending}
        value={entry.body}
        onChangeText={changeBody}
        lengthLimit={entry.body.length > COUNTER_THRESHOLD ? BODY_LIMIT : undefined}
        error={save.fieldErrors.body}
        hint={draft.error ? undefined : "If you leave, your draft stays on this phone."}
        style={{ minHeight: height * INPUT_HEIGHT_FRACTION, lineHeight: 24 }}
      />
    </Screen>
  );
}

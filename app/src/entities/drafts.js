import { findMoodEntry, MOOD_DRAFT_PREFIX } from "./moods";

/** Takes the place of the row id in the draft key of a worry or goal that is not yet saved. */
export const NEW_ROW_DRAFT_ID = "new";

/** The fields of rows and drafts that hold the member's own words. The others hold ids, timestamps and choices. */
const TEXT_FIELDS = [
  "title",
  "notes",
  "note",
  "emotions",
  "body",
  "thought",
  "evidenceFor",
  "evidenceAgainst",
  "fairerThought",
];

const getFieldText = (fields, name) => String(fields?.[name] ?? "").trim();

/** Returns whether `fields` holds words that `row`, which may be absent, does not. */
export function hasNewText(fields, row) {
  return TEXT_FIELDS.some((name) => {
    const text = getFieldText(fields, name);
    return text !== "" && text !== getFieldText(row, name);
  });
}

function findStoredRow({ key, value }, store) {
  if (key.startsWith(MOOD_DRAFT_PREFIX)) {
    return findMoodEntry(store.getRows("mood_entries"), key.slice(MOOD_DRAFT_PREFIX.length));
  }
  return store.getRow("worries", value?.id) ?? store.getRow("goals", value?.id);
}

/** Returns whether `draft` (`{key, value}`) holds words that its row in `store` does not. */
export function hasUnsavedText(draft, store) {
  return hasNewText(draft.value, findStoredRow(draft, store));
}

import { findMoodEntry, MOOD_DRAFT_PREFIX } from "./moods";

/** The draft fields that hold the member's own words. The others hold ids, timestamps and choices of one tap. */
const TEXT_FIELDS = [
  ...["title", "notes", "note", "emotions", "body"],
  ...["thought", "evidenceFor", "evidenceAgainst", "fairerThought"],
];

const getFieldText = (fields, name) => String(fields?.[name] ?? "").trim();

function findStoredRow({ key, value }, store) {
  if (key.startsWith(MOOD_DRAFT_PREFIX)) {
    return findMoodEntry(store.getRows("mood_entries"), key.slice(MOOD_DRAFT_PREFIX.length));
  }
  return store.getRow("worries", value?.id) ?? store.getRow("goals", value?.id);
}

/** Returns whether `draft` (`{key, value}`) holds words that its row in `store` does not. */
export function hasUnsavedText(draft, store) {
  const storedRow = findStoredRow(draft, store);
  return TEXT_FIELDS.some((name) => !["", getFieldText(storedRow, name)].includes(getFieldText(draft.value, name)));
}

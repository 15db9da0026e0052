/**
 * Saves `{id, prompt, body}` and resolves with the row. A deleted id can never be written again, so text for an entry
 * that another device has deleted becomes a new entry.
 */
export async function saveEntry(store, { id, prompt, body }) {
  try {
    return await store.saveRow("journal_entries", { id, prompt, body });
  } catch (error) {
    if (error.code !== "row_deleted") throw error;
    return store.saveRow("journal_entries", { prompt, body });
  }
}

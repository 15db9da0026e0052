import { useCallback, useEffect } from "react";
import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext";

/**
 * Form state that survives a kill and is wiped with the account. Drafts are read before any signed-in screen renders,
 * so the first `value` is already the stored one. Nothing is stored until `setValue` is called.
 * When the caller unmounts, a worry, mood or journal draft is checked for the support card.
 *
 * @param {string} key such as "worry/new" or `journal/${id}`
 * @param initialValue JSON; the `value` while there is no draft
 * @returns `setValue` takes a value or an updater function. `error` is the last write's failure, or null.
 */
export function useDraft(key, initialValue) {
  const { drafts, supportCard } = useServices();
  const draft = useStore(drafts.state, ({ values }) => values[key]);
  const error = useStore(drafts.state, ({ errors }) => errors[key] ?? null);

  const setValue = (update) =>
    drafts.setValue(key, typeof update === "function" ? update(drafts.getValue(key) ?? initialValue) : update);
  const clearDraft = useCallback(() => drafts.removeValue(key), [drafts, key]);
  useEffect(() => supportCard.watchDraft(key), [supportCard, key]);

  return { value: draft ?? initialValue, setValue, clearDraft, hasDraft: draft !== undefined, error };
}

/** Returns `{key, value}` for each draft whose key starts with `prefix`. */
export function useDrafts(prefix = "") {
  const values = useStore(useServices().drafts.state, (state) => state.values);
  return Object.entries(values)
    .filter(([key]) => key.startsWith(prefix))
    .map(([key, value]) => ({ key, value }));
}

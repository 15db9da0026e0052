import { useState } from "react";

import { useServices } from "../context/ServicesContext";
import { useDraft } from "./useDraft";
import { useRow } from "./useRows";

/**
 * The draft of the worry or goal `rowId`, or of a new one without it. The draft of a stored row holds only the changed
 * fields, so that it keeps edits made on another device, and it outlives a delete made there.
 *
 * @param {{table: string, rowId?: string, draftKey: string, createBlankRow: () => object}} options
 * @returns `row` is what the form shows. `isDeleted` means that the stored row is gone, so a save makes a new one.
 */
export function useRowDraft({ table, rowId, draftKey, createBlankRow }) {
  const { store, platform } = useServices();
  const [blankRow] = useState(createBlankRow);
  const draft = useDraft(draftKey, rowId ? { id: rowId } : blankRow);
  const storedRow = useRow(table, rowId);
  const [lastStoredRow, setLastStoredRow] = useState(storedRow);
  if (storedRow && storedRow !== lastStoredRow) setLastStoredRow(storedRow);

  const row = { ...blankRow, ...lastStoredRow, ...draft.value };
  const changeFields = (changes) => draft.setValue((fields) => ({ ...fields, ...changes }));

  /**
   * Resolves with the fields for `store.saveRow`. An id without a row may have been deleted, so it is never reused. The
   * draft records the new id first, so that saving it again after a kill cannot make a second row.
   */
  async function prepareSave() {
    if (store.getRow(table, draft.value.id)) return draft.value;
    const id = platform.random.createUuid();
    await changeFields({ id });
    return { ...row, id };
  }

  return { draft, row, storedRow, isDeleted: Boolean(rowId) && !storedRow, changeFields, prepareSave };
}

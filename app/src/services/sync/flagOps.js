import { hasNewText } from "../../entities/drafts";
import { hasNaturalKey } from "../../entities/rows";
import { getFlaggedItemId } from "../storage/localDatabase";

/** A rejected op that a later edit of its row follows needs no fix, because that edit holds the whole row. */
function listRejectedOps(database, answeredOps) {
  return answeredOps.filter(
    ({ id, table, payload, status }) => status === "rejected" && database.getLastOp(table, payload.id).id === id,
  );
}

/** Returns the queued edit of the deleted row `id` if it holds words that the deleting device cannot have seen. */
function findUnseenEdit(database, { table, id }, answeredOps) {
  const lastOp = database.getLastOp(table, id);
  if (!lastOp) return null;
  const answeredOp = answeredOps.find((op) => op.table === table && op.payload.id === id);
  // After a rejection a null row can also mean that the row was never stored.
  if (answeredOp?.status === "rejected") return null;

  const syncedRow =
    answeredOp?.status === "applied" ? answeredOp.payload : database.tables[table].serverRows.getRecord(id);
  // An update without a synced row was already judged, by the response that first brought the delete.
  if (!syncedRow && lastOp.op === "update") return null;
  return hasNewText(lastOp.payload, syncedRow) ? lastOp : null;
}

/** Deleting a row with a random id is final, so the server drops every later edit of it. */
function listEditsOfDeletedRows(database, answeredOps, changes) {
  return changes
    .filter(({ table, row }) => row === null && table in database.tables && !hasNaturalKey(table))
    .flatMap((change) => findUnseenEdit(database, change, answeredOps) ?? [])
    .map((op) => ({ ...op, error: { code: "row_deleted" } }));
}

/** Keeps the ops that the server will never store as flagged items. Call it before `changes` are written. */
export function flagOps(database, answeredOps, changes) {
  const ops = [...listRejectedOps(database, answeredOps), ...listEditsOfDeletedRows(database, answeredOps, changes)];
  return database.flaggedItems.write(
    ops.map(({ table, op, payload, error }) => {
      const id = getFlaggedItemId(table, payload.id);
      return [id, { id, table, op, payload, error }];
    }),
  );
}

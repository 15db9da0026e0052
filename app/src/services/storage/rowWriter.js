import { AppError } from "../../entities/AppError";
import {
  GENERATED_TIMESTAMP,
  getEditTimestamp,
  getNaturalKeyId,
  hasNaturalKey,
  parseRowFields,
} from "../../entities/rows";
import { getFlaggedItemId } from "./localDatabase";

function omitUndefined(fields) {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

/** Turns the member's edits into queued ops. The caller serialises the calls and loads the table first. */
export function createRowWriter({ database, userId, clock, random }) {
  /**
   * A row has at most two ops: one that may have been sent, which must be repeated unchanged so that the server
   * recognises it, and the latest edit, which replaces any op that was never sent. Only a row's first op is ever sent.
   */
  async function enqueueOps(table, edits) {
    const { queue } = database.tables[table];
    const replacedOps = [];
    const entries = edits.map(({ op, payload }) => {
      const queuedOps = queue.getRecord(payload.id)?.ops ?? [];
      const keptOps = queuedOps.slice(0, 1).filter(({ id }) => !database.unsentOpIds.has(id));
      const pendingOp = { id: random.createUuid(), table, op, payload, queued_at: clock.getTimestamp() };
      replacedOps.push(...queuedOps);
      return [payload.id, { id: payload.id, ops: [...keptOps, pendingOp] }];
    });
    await queue.write(entries);
    for (const { id } of replacedOps) database.unsentOpIds.delete(id);
    for (const [, { ops }] of entries) database.unsentOpIds.add(ops.at(-1).id);
  }

  function createEditTimestamp(table, id, time) {
    const { serverRows, tombstones } = database.tables[table];
    const previous = database.getLastOp(table, id)?.payload ?? serverRows.getRecord(id) ?? tombstones.getRecord(id);
    return getEditTimestamp(time, previous?.updated_at);
  }

  function isDeletedFinally(table, id) {
    if (hasNaturalKey(table)) return false;
    return database.getLastOp(table, id)?.op === "delete" || Boolean(database.tables[table].tombstones.getRecord(id));
  }

  async function saveRow(table, fields) {
    const time = clock.getTime();
    const storedRow = database.getRow(table, fields.id ?? getNaturalKeyId(table, userId, fields));
    if (isDeletedFinally(table, fields.id)) throw new AppError("row_deleted", `${table} row ${fields.id} is deleted`);

    const writableFields = parseRowFields(table, { ...storedRow, ...omitUndefined(fields) }, time);
    const id = getNaturalKeyId(table, userId, writableFields) ?? fields.id ?? random.createUuid();
    // The stored row supplies the read-only fields, such as a profile's role, which the server ignores.
    const payload = { ...storedRow, ...writableFields, id, updated_at: createEditTimestamp(table, id, time) };
    await enqueueOps(table, [{ op: storedRow ? "update" : "insert", payload }]);
    return payload;
  }

  async function deleteRow(table, id) {
    if (table === "profiles") throw new AppError("validation_failed", "a profiles row cannot be deleted");
    if (database.getRow(table, id)) {
      const payload = { id, updated_at: createEditTimestamp(table, id, clock.getTime()) };
      await enqueueOps(table, [{ op: "delete", payload }]);
    }
    await discardFlaggedItem(getFlaggedItemId(table, id));
  }

  async function saveGeneratedQuests(quests) {
    const payloads = quests
      .map((quest) => parseRowFields("quests", quest, clock.getTime()))
      .map((fields) => ({ ...fields, id: getNaturalKeyId("quests", userId, fields), updated_at: GENERATED_TIMESTAMP }))
      .filter(({ id }) => !database.getRow("quests", id) && !database.getLastOp("quests", id))
      // Generating a rejected or deleted quest again would repeat the server's refusal without end.
      .filter(({ id }) => !database.flaggedItems.getRecord(getFlaggedItemId("quests", id)))
      .filter(({ id }) => !database.tables.quests.tombstones.getRecord(id));
    await enqueueOps(
      "quests",
      payloads.map((payload) => ({ op: "insert", payload })),
    );
  }

  async function fixFlaggedItem(itemId, fields) {
    const item = database.flaggedItems.getRecord(itemId);
    if (!item) throw new AppError("not_found", `flagged item ${itemId} does not exist`);
    if (item.op === "delete") return deleteRow(item.table, item.payload.id);
    // A deleted id can never be written again.
    const id = item.error.code === "row_deleted" ? random.createUuid() : item.payload.id;
    const row = await saveRow(item.table, { ...item.payload, ...omitUndefined(fields), id });
    await discardFlaggedItem(itemId);
    return row;
  }

  function discardFlaggedItem(itemId) {
    return database.flaggedItems.write([[itemId, null]]);
  }

  return { saveRow, deleteRow, saveGeneratedQuests, fixFlaggedItem, discardFlaggedItem };
}

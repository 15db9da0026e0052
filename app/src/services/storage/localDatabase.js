import { ENUMS } from "../../entities/generated/contract";
import { PARENT_REFERENCES } from "../../entities/rows";
import { createPagedCollection } from "./pagedCollection";

/**
 * @typedef {{id: string, table: string, op: "insert" | "update" | "delete", payload: object, queued_at: string}} PendingOp
 * @typedef {{id: string, table: string, op: string, payload: object, error: {code: string, field?: string}}} FlaggedItem
 */

export const getFlaggedItemId = (table, rowId) => `${table}:${rowId}`;

const areElementsIdentical = (first, second) =>
  first.length === second.length && first.every((element, index) => element === second[index]);

/**
 * The stored collections of one account. Each table has three, all keyed by row id:
 * - `serverRows`: the rows as last pulled.
 * - `queue`: `{id, ops}`, the row's unanswered ops, oldest first.
 * - `tombstones`: `{id, updated_at}` for each delete by this device, to repeat it after a database restore.
 *
 * What the member sees is `serverRows` with the queue applied on top. A save therefore writes only its op, a pulled row
 * cannot replace one with an unanswered op, and dropping a rejected op restores the server's row.
 */
export function createLocalDatabase({ storage, storedKeys, onChange }) {
  const cachedRows = new Map();
  const changedTables = new Set(ENUMS.TableName);

  function createCollection(name, affectedTables) {
    function handleChange() {
      affectedTables.forEach((table) => changedTables.add(table));
      onChange();
    }
    return createPagedCollection({ storage, name, storedKeys, onChange: handleChange });
  }

  function createTable(table) {
    const childTables = ENUMS.TableName.filter((name) => PARENT_REFERENCES[name]?.parentTable === table);
    return {
      serverRows: createCollection(`rows/${table}`, [table]),
      queue: createCollection(`queue/${table}`, [table, ...childTables]),
      tombstones: createCollection(`tombstones/${table}`, []),
    };
  }

  const tables = Object.fromEntries(ENUMS.TableName.map((table) => [table, createTable(table)]));
  const getLastOp = (table, id) => tables[table].queue.getRecord(id)?.ops.at(-1);
  // Keeps the identity of an unlinked row stable between reads.
  const unlinkedRows = new WeakMap();

  function applyParentDelete(table, row) {
    const reference = PARENT_REFERENCES[table];
    if (!reference || getLastOp(reference.parentTable, row[reference.field])?.op !== "delete") return row;
    if (reference.onDelete === "deleteRow") return null;
    if (!unlinkedRows.has(row)) unlinkedRows.set(row, { ...row, [reference.field]: null });
    return unlinkedRows.get(row);
  }

  /** Returns what the member sees of the row `id`, whose pulled version is `serverRow`, if any. */
  function applyQueue(table, id, serverRow) {
    const lastOp = getLastOp(table, id);
    if (lastOp?.op === "delete") return null;
    const row = lastOp?.payload ?? serverRow;
    return row ? applyParentDelete(table, row) : null;
  }

  const getRow = (table, id) => applyQueue(table, id, tables[table].serverRows.getRecord(id));

  /** Returns the same array until a row of `table` changes. */
  function getRows(table) {
    if (changedTables.delete(table)) {
      const { serverRows, queue } = tables[table];
      const pulledRows = serverRows.listRecords().map((row) => applyQueue(table, row.id, row));
      const newEntries = queue.listRecords().filter(({ id }) => !serverRows.getRecord(id));
      const rows = pulledRows.concat(newEntries.map(({ id }) => applyQueue(table, id))).filter(Boolean);
      if (!cachedRows.has(table) || !areElementsIdentical(cachedRows.get(table), rows)) cachedRows.set(table, rows);
    }
    return cachedRows.get(table);
  }

  return {
    tables,
    flaggedItems: createCollection("flagged", []),
    /** Ids of the ops that were queued since start-up and never put in a request. */
    unsentOpIds: new Set(),
    getLastOp,
    getRow,
    getRows,
    listQueueEntries: () => Object.values(tables).flatMap(({ queue }) => queue.listRecords()),
  };
}

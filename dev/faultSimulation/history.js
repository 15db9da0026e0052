import { PARENT_REFERENCES, hasNaturalKey } from "../../app/src/entities/rows";
import { MARKER_FIELDS } from "./edits";

const getRowKey = (table, id) => `${table}:${id}`;
const getMarker = (table, row) => (row && MARKER_FIELDS[table] ? String(row[MARKER_FIELDS[table]]) : undefined);
const isFinalDelete = ({ table, op }) => op === "delete" && !hasNaturalKey(table);

/**
 * Records what members did and what reached the server, and derives what must be true once every device has synced.
 * It uses none of the app's sync code.
 */
export function createHistory() {
  /** Each save or delete, in order. `opId` names the op that it queued, if any. */
  const edits = [];
  /** Each op at its first arrival, in order. */
  const arrivals = [];
  const failedStatuses = [];

  function recordExchange(deviceIndex, request, response) {
    if (response.status !== 200) return failedStatuses.push(response.status);
    for (const [index, op] of request.ops.entries()) {
      if (arrivals.some(({ id }) => id === op.id)) continue;
      const time = Math.min(Date.parse(op.payload.updated_at), Date.parse(response.server_time));
      const isRejected = response.results[index].status === "rejected";
      arrivals.push({ ...op, deviceIndex, rowKey: getRowKey(op.table, op.payload.id), time, isRejected });
    }
  }

  /** Returns the edit, on which the caller sets `isAcknowledged` and `opId`. Its ancestors are the edits that its author had seen. */
  function recordEdit({ deviceIndex, table, fields, isDelete, visibleRow }) {
    const rowKey = getRowKey(table, fields.id);
    const visibleMarker = getMarker(table, visibleRow);
    const parents = edits.filter(
      (edit) =>
        edit.rowKey === rowKey &&
        ((edit.deviceIndex === deviceIndex && edit.isAcknowledged) || (visibleMarker && edit.marker === visibleMarker)),
    );
    const ancestors = new Set(parents.flatMap((parent) => [parent, ...parent.ancestors]));
    const marker = isDelete ? undefined : getMarker(table, fields);
    edits.push({ deviceIndex, table, id: fields.id, rowKey, isDelete, marker, ancestors, isAcknowledged: false });
    return edits.at(-1);
  }

  const findArrival = (edit) => arrivals.find(({ id }) => id === edit.opId);

  /** Returns the op that decides the row: a final delete, or else the newest, and on a tie the later arrival. */
  function findWinner(rowKey) {
    const candidates = arrivals.filter((op) => op.rowKey === rowKey && !op.isRejected);
    return (
      candidates.find(isFinalDelete) ?? candidates.reduce((best, op) => (op.time < best?.time ? best : op), undefined)
    );
  }

  function isParentDeleted(table, row) {
    const reference = PARENT_REFERENCES[table];
    return Boolean(reference) && findWinner(getRowKey(reference.parentTable, row[reference.field]))?.op === "delete";
  }

  function* findWrongRows(serverRows) {
    for (const rowKey of new Set(arrivals.map((op) => op.rowKey))) {
      const winner = findWinner(rowKey);
      if (!winner) continue;
      const { table, payload } = winner;
      const row = serverRows[table].find(({ id }) => id === payload.id);
      const isCascaded = isParentDeleted(table, payload) && PARENT_REFERENCES[table].onDelete === "deleteRow";
      const expectedRow = winner.op === "delete" || isCascaded ? undefined : payload;
      if (Boolean(row) !== Boolean(expectedRow) || getMarker(table, row) !== getMarker(table, expectedRow)) {
        yield `${rowKey} is not its newest version`;
      }
      if (row && isParentDeleted(table, row)) yield `${rowKey} refers to a deleted parent`;
    }
  }

  function* findLostEdits(flaggedItemIdsByDevice) {
    for (const [index, edit] of edits.entries()) {
      if (!edit.isAcknowledged) continue;
      const arrival = findArrival(edit);
      const isReplaced = edits
        .slice(index + 1)
        .some(({ rowKey, deviceIndex, opId }) => rowKey === edit.rowKey && deviceIndex === edit.deviceIndex && opId);

      if (!arrival && !isReplaced) yield `edit ${index} of ${edit.rowKey} never reached the server`;
      if (arrival?.isRejected && !isReplaced && !flaggedItemIdsByDevice[edit.deviceIndex].includes(edit.rowKey)) {
        yield `edit ${index} of ${edit.rowKey} was rejected and is not flagged`;
      }
      const winner = findWinner(edit.rowKey);
      const hasLostToAncestor = [...edit.ancestors].some(({ opId }) => winner && opId === winner.id);
      if (arrival && !arrival.isRejected && hasLostToAncestor && !isFinalDelete(winner)) {
        yield `edit ${index} of ${edit.rowKey} lost to a version that its author had already seen`;
      }
    }
  }

  return {
    edits,
    arrivals,
    recordExchange,
    recordEdit,

    /** Returns a description of each violated guarantee. */
    findViolations: ({ serverRows, flaggedItemIdsByDevice }) => [
      ...failedStatuses.map((status) => `POST /sync returned status ${status}`),
      ...findWrongRows(serverRows),
      ...findLostEdits(flaggedItemIdsByDevice),
    ],
  };
}

import { formatTimestampAtOffset } from "../../entities/days";

const MAX_UTC_OFFSET_HOURS = 14;
const MIN_UTC_OFFSET_HOURS = -12;

/**
 * The server returns `updated_at` in UTC but judges a mood's date by the op's local date, and the zone in which the mood
 * was logged is no longer known. This expresses the same instant at the UTC offset nearest to `logged_for`.
 */
function localiseMoodTimestamp(row) {
  const utcDay = row.updated_at.slice(0, 10);
  if (utcDay === row.logged_for) return row;
  const offsetHours = utcDay < row.logged_for ? MAX_UTC_OFFSET_HOURS : MIN_UTC_OFFSET_HOURS;
  return { ...row, updated_at: formatTimestampAtOffset(row.updated_at, offsetHours) };
}

/**
 * After a database restore, queues every row and every delete of this device with its original `updated_at`. A row that
 * already has an op at least as new is skipped, which also makes a repeat after an interruption harmless.
 */
export async function requeueRows({ database, rejectedOpIds, clock, random }) {
  for (const [table, { serverRows, queue, tombstones }] of Object.entries(database.tables)) {
    const writes = serverRows.listRecords().map((row) => ({
      op: "update",
      payload: table === "mood_entries" ? localiseMoodTimestamp(row) : row,
    }));
    const deletes = tombstones
      .listRecords()
      .filter(({ id }) => !serverRows.getRecord(id))
      .map((payload) => ({ op: "delete", payload }));

    const entries = [...writes, ...deletes].flatMap(({ op, payload }) => {
      const queuedOps = queue.getRecord(payload.id)?.ops ?? [];
      const hasNewerOp = queuedOps.some(
        (queued) =>
          !rejectedOpIds.has(queued.id) && Date.parse(queued.payload.updated_at) >= Date.parse(payload.updated_at),
      );
      if (hasNewerOp) return [];
      const pendingOp = { id: random.createUuid(), table, op, payload, queued_at: clock.getTimestamp() };
      return [[payload.id, { id: payload.id, ops: [...queuedOps, pendingOp] }]];
    });
    await queue.write(entries);
  }
}

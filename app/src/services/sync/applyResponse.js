import { flagOps } from "./flagOps";
import { requeueRows } from "./requeueRows";

async function applyTableChanges({ serverRows, queue, tombstones }, { changes, answeredOps, serverTime }) {
  await serverRows.write(changes.map(({ id, row }) => [id, row]));

  await tombstones.write(
    answeredOps
      .filter(({ op, status, payload }) => op === "delete" && status === "applied" && !serverRows.getRecord(payload.id))
      .map(({ payload: { id, updated_at } }) => {
        // The server clamped a future timestamp in the same way.
        const deletedTime = Math.min(Date.parse(updated_at), Date.parse(serverTime));
        return [id, { id, updated_at: new Date(deletedTime).toISOString() }];
      }),
  );

  await queue.write(
    answeredOps.map(({ id: opId, payload: { id } }) => {
      const ops = queue.getRecord(id).ops.filter((op) => op.id !== opId);
      return [id, ops.length > 0 ? { id, ops } : null];
    }),
  );
}

/**
 * Stores the response to a request that sent `ops`. Flagged items and pulled rows are written before their ops are
 * dequeued, and the caller stores the cursor last, so an interruption only makes the next sync repeat some work.
 */
export async function applyResponse({ database, ops, response, clock, random }) {
  const resultsById = new Map(response.results.map((result) => [result.id, result]));
  const answeredOps = ops.map((op) => ({ ...op, ...resultsById.get(op.id) }));

  await flagOps(database, answeredOps, response.changes);
  if (response.is_reset) {
    const rejectedOpIds = new Set(answeredOps.filter(({ status }) => status === "rejected").map(({ id }) => id));
    await requeueRows({ database, rejectedOpIds, clock, random });
  }
  // Changes to a table that this version of the app does not know are skipped.
  for (const [table, collections] of Object.entries(database.tables)) {
    await applyTableChanges(collections, {
      changes: response.changes.filter((change) => change.table === table),
      answeredOps: answeredOps.filter((op) => op.table === table),
      serverTime: response.server_time,
    });
  }
}

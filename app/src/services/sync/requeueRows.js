/**
 * After a database restore, queues every row and every delete of this device with its original `updated_at`. A row that
 * already has an op at least as new is skipped, which also makes a repeat after an interruption harmless.
 */
export async function requeueRows({ database, rejectedOpIds, clock, random }) {
  for (const [table, { serverRows, queue, tombstones }] of Object.entries(database.tables)) {
    const writes = serverRows.listRecords().map((payload) => ({ op: "update", payload }));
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

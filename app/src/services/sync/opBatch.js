import { LIMITS } from "../../entities/generated/contract";

/** Keeps a request far below the server's 2 MB limit, and short enough for a weak connection. */
const MAX_BATCH_JSON_LENGTH = 100_000;

/** Returns the first op of each queued row, oldest first, up to the batch limits, and marks them as sent. */
export function takeOpBatch(database) {
  const candidates = database
    .listQueueEntries()
    .map(({ ops }) => ({ op: ops[0], queuedTime: Date.parse(ops[0].queued_at) }))
    .sort((first, second) => first.queuedTime - second.queuedTime)
    .slice(0, LIMITS["SyncRequest.ops"].maxItems);

  const batch = [];
  let jsonLength = 0;
  for (const { op } of candidates) {
    jsonLength += JSON.stringify(op).length;
    if (batch.length > 0 && jsonLength > MAX_BATCH_JSON_LENGTH) break;
    batch.push(op);
    database.unsentOpIds.delete(op.id);
  }
  return batch;
}

import { z } from "zod";
import { AppError } from "../../entities/AppError";
import { ENUMS } from "../../entities/generated/contract";
import { applyResponse } from "./applyResponse";
import { takeOpBatch } from "./opBatch";

const PROGRESS_KEY = "sync_progress";

const responseSchema = z.object({
  results: z.array(z.object({ id: z.string(), status: z.enum(ENUMS.OpStatus) })),
  changes: z.array(z.object({ table: z.string(), id: z.string(), row: z.object({ id: z.string() }).nullable() })),
  sync_cursor: z.string(),
  has_more: z.boolean(),
  server_time: z.iso.datetime({ offset: true }),
});

function assertValidResponse(response, ops) {
  const { data } = responseSchema.safeParse(response);
  const answeredIds = new Set(data?.results.map(({ id }) => id));
  if (!data || ops.some(({ id }) => !answeredIds.has(id))) {
    throw new AppError("invalid_response", "POST /sync returned a body that does not answer the request");
  }
}

/** Resolves with `{sync_cursor, has_synced}`; `has_synced` is true once a pull has reached the last page. */
export async function readSyncProgress(storage) {
  return (await storage.getValue(PROGRESS_KEY)) ?? { sync_cursor: null, has_synced: false };
}

/**
 * Sends one batch of ops and stores one page of changes. The response is ignored once `signal` is aborted.
 * Resolves with `{hasSynced, isComplete}`; `isComplete` means that nothing is left to send or to pull.
 */
export async function runSyncExchange({ api, store, storage, clock, random, signal, timeoutMs }) {
  const runUnlessAborted = (task) =>
    store.runTransaction(ENUMS.TableName, ({ database }) => {
      if (signal.aborted) throw new AppError("aborted", "the sync was abandoned");
      return task(database);
    });

  const { progress, ops } = await runUnlessAborted(async (database) => ({
    progress: await readSyncProgress(storage),
    ops: takeOpBatch(database),
  }));

  const sentAt = clock.getDeviceTime();
  const response = await api.post("/sync", { body: { sync_cursor: progress.sync_cursor, ops }, signal, timeoutMs });
  const receivedAt = clock.getDeviceTime();
  assertValidResponse(response, ops);

  return runUnlessAborted(async (database) => {
    await clock.correctOffset({ serverTime: Date.parse(response.server_time), sentAt, receivedAt });
    await applyResponse({ database, ops, response, clock, random });

    const hasSynced = progress.has_synced || !response.has_more;
    if (response.sync_cursor !== progress.sync_cursor || hasSynced !== progress.has_synced) {
      await storage.setValue(PROGRESS_KEY, { sync_cursor: response.sync_cursor, has_synced: hasSynced });
    }
    return { hasSynced, isComplete: !response.has_more && database.listQueueEntries().length === 0 };
  });
}

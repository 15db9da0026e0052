import { AppError } from "../../entities/AppError";

/** Years of history take longer than the default timeout on a weak connection. */
const EXPORT_TIMEOUT_MS = 120_000;

/** Shares files of the member's data. Each exists only while the share sheet is open. */
export function createExportService({ api, store, drafts, clock, platform: { files, printer, sharing } }) {
  async function shareTemporaryFile(createFile, shareOptions) {
    const uri = await createFile().catch((cause) => {
      throw new AppError("export_failed", `the ${shareOptions.mimeType} file could not be written`, { cause });
    });
    try {
      await sharing.shareFile(uri, shareOptions);
    } catch (cause) {
      throw new AppError("sharing_failed", `the ${shareOptions.mimeType} file could not be shared`, { cause });
    } finally {
      await files.remove(uri);
    }
  }

  function collectDeviceData() {
    return store.runTransaction([], ({ database }) => ({
      // Each op holds the whole row, so a row's last op is enough.
      unsynced_changes: database.listQueueEntries().map(({ ops }) => ops.at(-1)),
      flagged_items: database.flaggedItems.listRecords(),
      drafts: drafts.state.getState().values,
    }));
  }

  return {
    /** Removes a file that was left because the app was killed while sharing it. After a failure the next launch tries again. */
    start: () => files.removeTemporaryFiles().catch(() => {}),

    /** Shares `GET /export` as JSON, with what only this device holds under `device_data`. `signal` cancels the request. */
    async shareData({ signal } = {}) {
      // Read first: a change that syncs during the request is then in both parts, and never in neither.
      const deviceData = await collectDeviceData();
      const serverData = await api.get("/export", { signal, timeoutMs: EXPORT_TIMEOUT_MS });
      const json = JSON.stringify({ ...serverData, device_data: deviceData }, null, 2);
      await shareTemporaryFile(() => files.writeTemporaryFile(`fretless-data-${clock.getToday()}.json`, json), {
        mimeType: "application/json",
        title: "My Fretless data",
      });
    },

    /** Shares `html` as a PDF. Works offline. */
    shareSummary: (html) =>
      shareTemporaryFile(() => printer.printToFile(`fretless-summary-${clock.getToday()}.pdf`, html), {
        mimeType: "application/pdf",
        title: "My summary",
      }),
  };
}

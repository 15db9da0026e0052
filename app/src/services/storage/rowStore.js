import { createStore } from "zustand/vanilla";
import { AppError } from "../../entities/AppError";
import { ENUMS } from "../../entities/generated/contract";
import { GENERATED_TIMESTAMP, getNaturalKeyId } from "../../entities/rows";
import { createLocalDatabase } from "./localDatabase";
import { createRowWriter } from "./rowWriter";
import { createSerialQueue } from "./serialQueue";

/** The newest pages that Home needs, by table. The other pages load after start-up. */
const START_UP_PAGE_COUNTS = {
  profiles: Infinity,
  worries: Infinity,
  goals: Infinity,
  safety_plans: Infinity,
  quests: 2,
  mood_entries: 2,
  goal_checks: 2,
};

const NO_ROWS = [];

/**
 * The signed-in account's rows. Reads are synchronous. Writes resolve once durable, and reject with an AppError:
 * "validation_failed", "date_in_future", "date_too_old", "row_deleted", "storage_failed" or "signed_out".
 */
export function createRowStore({ storage, clock, random }) {
  const runSerially = createSerialQueue();
  const changeEvents = createStore(() => ({}));
  const editEvents = createStore(() => ({}));
  const saveListeners = new Set();
  let account = null;
  let queueSummary = null;

  function notifyChange() {
    queueSummary = null;
    changeEvents.setState({});
  }

  function notifySave(save) {
    saveListeners.forEach((listener) => listener(save));
  }

  /** Runs `task(account)` with exclusive access, after `tables` are fully loaded. */
  function runTransaction(tables, task) {
    return runSerially(async () => {
      if (!account) throw new AppError("signed_out", "the row store is closed because no account is signed in");
      for (const table of tables) {
        await account.database.tables[table].serverRows.load();
        await account.database.tables[table].tombstones.load();
      }
      return task(account);
    });
  }

  const loadTable = (table) => runTransaction([table], () => {});

  async function runEdit(tables, edit) {
    const result = await runTransaction(tables, ({ writer }) => edit(writer));
    editEvents.setState({});
    return result;
  }

  function saveRow(table, fields) {
    return runEdit([table], async (writer) => {
      const previousRow = account.database.getRow(table, fields.id ?? getNaturalKeyId(table, account.userId, fields));
      const row = await writer.saveRow(table, fields);
      notifySave({ table, row, previousRow });
      return row;
    });
  }

  function fixFlaggedItem(itemId, fields = {}) {
    return runEdit(ENUMS.TableName, async (writer) => {
      const item = account.database.flaggedItems.getRecord(itemId);
      const row = await writer.fixFlaggedItem(itemId, fields);
      if (row) notifySave({ table: item.table, row, previousRow: item.payload });
      return row;
    });
  }

  function summariseQueue() {
    const entries = account?.database.listQueueEntries() ?? [];
    const flaggedItems = account?.database.flaggedItems.listRecords() ?? NO_ROWS;
    return {
      // A generated quest is not a change by the member, and is generated again if lost.
      pendingCount: entries.filter(({ ops }) => ops.at(-1).payload.updated_at !== GENERATED_TIMESTAMP).length,
      flaggedItems: flaggedItems.length > 0 ? flaggedItems : NO_ROWS,
    };
  }

  return {
    /** Loads the queue and what Home needs. `profile`, from a login, is stored unless the stored one is newer. */
    open: (userId, profile) =>
      runSerially(async () => {
        const database = createLocalDatabase({ storage, storedKeys: await storage.listKeys(), onChange: notifyChange });
        await Promise.all([
          database.flaggedItems.load(),
          ...Object.entries(database.tables).flatMap(([table, { serverRows, queue }]) => [
            queue.load(),
            serverRows.load(START_UP_PAGE_COUNTS[table] ?? 0),
          ]),
        ]);
        const profiles = database.tables.profiles.serverRows;
        const storedProfile = profiles.getRecord(userId);
        const isStoredProfileNewer = Date.parse(storedProfile?.updated_at) > Date.parse(profile?.updated_at);
        if (profile && !isStoredProfileNewer) await profiles.write([[userId, profile]]);
        account = { userId, database, writer: createRowWriter({ database, userId, clock, random }) };
        notifyChange();
      }),

    /** Completes the writes in progress, then hides the rows. They remain stored. */
    close: () =>
      runSerially(() => {
        account = null;
        notifyChange();
      }),

    /** Takes one table at a time, so that a save in between does not wait for the whole history. */
    async loadAllTables() {
      for (const table of ENUMS.TableName) await loadTable(table);
    },

    loadTable,
    runTransaction,
    subscribe: changeEvents.subscribe,
    subscribeToEdits: editEvents.subscribe,

    /** Calls `listener({table, row, previousRow})` after each save or fix, and never for a row that arrives by sync. */
    addSaveListener: (listener) => saveListeners.add(listener),

    /** Returns the rows in no particular order. The array is stable until a row changes, and must not be mutated. */
    getRows: (table) => account?.database.getRows(table) ?? NO_ROWS,
    getRow: (table, id) => account?.database.getRow(table, id) ?? null,
    getProfile: () => account?.database.getRow("profiles", account.userId) ?? null,
    isTableLoaded: (table) => account?.database.tables[table].serverRows.isLoaded() ?? false,

    /** Returns `{pendingCount, flaggedItems}`: the number of rows with unsynced edits, and the flagged ops. */
    getQueueSummary: () => (queueSummary ??= summariseQueue()),

    /** Merges `fields` into the row that `fields.id` or the natural key names, or creates it. Resolves with the row. */
    saveRow,

    /** Also deletes the row's ratings or checks, and unlinks its moods and strategy ratings. */
    deleteRow: (table, id) => runEdit([table], (writer) => writer.deleteRow(table, id)),

    /** Stores each `{day, slot_index, template_id, xp}` whose slot is empty, so that any device's edit wins over it. */
    saveGeneratedQuests: (quests) => runEdit(["quests"], (writer) => writer.saveGeneratedQuests(quests)),

    /** Saves the flagged item's payload with `fields` merged in, then removes the item. */
    fixFlaggedItem,

    discardFlaggedItem: (itemId) => runTransaction([], ({ writer }) => writer.discardFlaggedItem(itemId)),
  };
}

import { ROW_SCHEMAS, getMoodDateError } from "../../app/src/entities/rowSchemas";
import { PARENT_REFERENCES, hasNaturalKey } from "../../app/src/entities/rows";

const PAGE_SIZE = 300;

const formatUtc = (time) => new Date(time).toISOString();

function validateOp({ table, op, payload }) {
  const invalid = (field, code = "validation_failed") => ({ error: { code, message: `${field} is invalid`, field } });
  if (!ROW_SCHEMAS[table] || (table === "profiles" && op === "delete")) return invalid("table");
  if (Number.isNaN(Date.parse(payload?.updated_at))) return invalid("updated_at");
  if (op === "delete") return { fields: null };

  const { data, error } = ROW_SCHEMAS[table].safeParse({ created_at: payload.updated_at, ...payload });
  if (error) return invalid(error.issues[0].path[0]);
  const dateError = table === "mood_entries" && getMoodDateError(data.logged_for, payload.updated_at.slice(0, 10));
  return dateError ? invalid("logged_for", dateError) : { fields: data };
}

/** One account's synced rows, with the conflict rules of the Go server. */
export function createAccountRows({ getTime }) {
  /** @type {Map<string, {table: string, id: string, row: object | null, updatedTime: number, counter: number}>} */
  const versions = new Map();
  const resultsByOpId = new Map();
  let counter = 0;

  const getVersion = (table, id) => versions.get(`${table}:${id}`);
  const listRows = (table) =>
    [...versions.values()].filter((version) => version.table === table && version.row).map(({ row }) => row);

  function writeVersion(table, id, row, updatedTime) {
    counter += 1;
    versions.set(`${table}:${id}`, { table, id, row, updatedTime, counter });
  }

  function applyParentDeletes() {
    for (const [table, { parentTable, field, onDelete }] of Object.entries(PARENT_REFERENCES)) {
      for (const row of listRows(table).filter((child) => getVersion(parentTable, child[field])?.row === null)) {
        const newRow = onDelete === "deleteRow" ? null : { ...row, [field]: null };
        writeVersion(table, row.id, newRow, Date.parse(row.updated_at));
      }
    }
  }

  function updateXp() {
    const [profile] = listRows("profiles");
    const questXp = listRows("quests").reduce((sum, quest) => sum + (quest.status === "done" ? quest.xp : 0), 0);
    const xp = questXp + 10 * listRows("goal_checks").length;
    if (xp === profile.xp) return;
    const level = Math.floor(xp / 100) + 1;
    writeVersion("profiles", profile.id, { ...profile, xp, level }, Date.parse(profile.updated_at));
  }

  function applyOp(pendingOp) {
    const { error, fields } = validateOp(pendingOp);
    if (error) return { status: "rejected", error };

    const { table, payload } = pendingOp;
    const stored = getVersion(table, payload.id);
    const updatedTime = Math.min(Date.parse(payload.updated_at), getTime());
    const isFinalDelete = (row) => row === null && !hasNaturalKey(table);
    if (isFinalDelete(stored?.row) || (updatedTime < stored?.updatedTime && !isFinalDelete(fields))) {
      return { status: "superseded", error: null };
    }
    const updated_at = updatedTime < Date.parse(payload.updated_at) ? formatUtc(updatedTime) : payload.updated_at;
    const row = fields && { ...stored?.row, ...fields, id: payload.id, updated_at };
    writeVersion(table, payload.id, row, updatedTime);
    return { status: "applied", error: null };
  }

  function sync({ sync_cursor, ops = [] }) {
    const results = ops.map((op) => {
      if (!resultsByOpId.has(op.id)) resultsByOpId.set(op.id, { id: op.id, ...applyOp(op) });
      return resultsByOpId.get(op.id);
    });
    applyParentDeletes();
    updateXp();

    const startCounter = Number(sync_cursor ?? 0);
    const changed = [...versions.values()]
      .filter((version) => version.counter > startCounter)
      .sort((first, second) => first.counter - second.counter);
    const page = changed.slice(0, PAGE_SIZE);
    const sentRows = ops.map(({ table, payload }) => ({ table, id: payload.id }));
    const changedRows = new Map([...page, ...sentRows].map(({ table, id }) => [`${table}:${id}`, { table, id }]));
    return {
      results,
      changes: [...changedRows.values()].map(({ table, id }) => ({
        table,
        id,
        row: getVersion(table, id)?.row ?? null,
      })),
      sync_cursor: String(page.at(-1)?.counter ?? startCounter),
      has_more: changed.length > page.length,
      server_time: formatUtc(getTime()),
      is_reset: false,
    };
  }

  return {
    sync,
    listRows,

    /** Stores `row` without validation. */
    putRow: (table, row) => writeVersion(table, row.id, row, Date.parse(row.updated_at)),
  };
}

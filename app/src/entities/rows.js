import { v5 as createUuidV5 } from "uuid";
import { AppError } from "./AppError";
import { formatTimestamp, getLocalDay } from "./days";
import { ROW_SCHEMAS, getMoodDateError } from "./rowSchemas";

/** `updated_at` of a generated quest, which must lose to any edit. */
export const GENERATED_TIMESTAMP = "1970-01-01T00:00:00.000Z";

/** What deleting a parent does to each child row whose `field` refers to it. */
export const PARENT_REFERENCES = {
  worry_ratings: { parentTable: "worries", field: "worry_id", onDelete: "deleteRow" },
  mood_entries: { parentTable: "worries", field: "worry_id", onDelete: "setNull" },
  strategy_ratings: { parentTable: "worries", field: "worry_id", onDelete: "setNull" },
  goal_checks: { parentTable: "goals", field: "goal_id", onDelete: "deleteRow" },
};

const NATURAL_KEY_FIELDS = {
  mood_entries: ["logged_for"],
  goal_checks: ["goal_id", "day"],
  quests: ["day", "slot_index"],
  favourites: ["item_id"],
  safety_plans: [],
};

export const hasNaturalKey = (table) => table in NATURAL_KEY_FIELDS;

/** Returns the id that every device gives the row with these `fields`, or null if `table` has random ids. */
export function getNaturalKeyId(table, userId, fields = {}) {
  if (table === "profiles") return userId;
  if (!hasNaturalKey(table)) return null;
  return createUuidV5([table, ...NATURAL_KEY_FIELDS[table].map((field) => fields[field])].join(":"), userId);
}

/** Returns the `updated_at` for an edit made at `time`, which is always later than that of the version it edits. */
export function getEditTimestamp(time, previousTimestamp) {
  return formatTimestamp(previousTimestamp ? Math.max(time, Date.parse(previousTimestamp) + 1) : time);
}

/**
 * Returns the normalised writable fields of a row saved at `time`. `created_at`, `at` and `rated_at` default to `time`.
 * Throws an AppError with the server's code for the same fault, and the `field`.
 */
export function parseRowFields(table, fields, time) {
  const timestamp = formatTimestamp(time);
  const defaults = { created_at: timestamp, at: timestamp, rated_at: timestamp };
  const { data, error } = ROW_SCHEMAS[table].safeParse({ ...defaults, ...fields });
  if (error) {
    const [{ path, message }] = error.issues;
    throw new AppError("validation_failed", `${table}.${path.join(".")} is invalid: ${message}`, { field: path[0] });
  }
  const dateError = table === "mood_entries" && getMoodDateError(data.logged_for, getLocalDay(time));
  if (dateError) throw new AppError(dateError, `${table}.logged_for is out of range`, { field: "logged_for" });
  return data;
}

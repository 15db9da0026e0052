const { randomUUID } = require("node:crypto");
const dayjs = require("dayjs");
const { v5: createUuidV5 } = require("uuid");
const { requestApi } = require("./api");

const MAX_OPS_PER_SYNC = 200;

/** The fields that form the natural key of each table that has one. */
const NATURAL_KEY_FIELDS = {
  mood_entries: ["logged_for"],
  goal_checks: ["goal_id", "day"],
  quests: ["day", "slot_index"],
  favourites: ["item_id"],
  safety_plans: [],
};

const formatDay = (time) => time.format("YYYY-MM-DD");
const formatTimestamp = (time) => time.format("YYYY-MM-DDTHH:mm:ss.SSSZ");

/** Returns the local date `dayCount` days ago, as the API writes it. */
function getDayBeforeToday(dayCount) {
  return formatDay(dayjs().subtract(dayCount, "day"));
}

function getDefaultFields(table, now) {
  const avatar = { shape: "blob", colour: "apricot", eyes: "wide", mouth: "wavy" };
  return {
    worries: { title: "Exam stress", tags: ["anxiety"], intensity: 7, avatar, status: "active" },
    worry_ratings: { at: formatTimestamp(now) },
    mood_entries: { mood: 3, logged_for: formatDay(now) },
    goals: { title: "Walk after school", area: "movement", target_per_week: 3, status: "active" },
    goal_checks: { day: formatDay(now) },
    quests: { day: formatDay(now), slot_index: 0, status: "open", xp: 10 },
    strategy_ratings: { is_helpful: true, rated_at: formatTimestamp(now) },
  }[table];
}

function createRowId(userId, table, row) {
  const keyFields = NATURAL_KEY_FIELDS[table];
  return keyFields ? createUuidV5([table, ...keyFields.map((field) => row[field])].join(":"), userId) : randomUUID();
}

/** Fills in the id, `updated_at` and any required field that `fields` omits. */
function completeRow(userId, table, fields) {
  const now = dayjs();
  // The server accepts a mood only if `updated_at` is within a week of its day.
  const isPastMood = fields.logged_for < formatDay(now);
  const updatedAt = isPastMood ? dayjs(fields.logged_for).hour(20) : now;
  const row = { ...getDefaultFields(table, now), updated_at: formatTimestamp(updatedAt), ...fields };
  return { id: createRowId(userId, table, row), ...row };
}

/**
 * Writes partial rows through `POST /sync` and returns the completed rows by table. Throws if the server rejects one.
 * @param {import("./accounts").Account} account
 * @param {Record<string, object[]>} rowsByTable
 */
async function writeRows(account, rowsByTable) {
  const tables = Object.entries(rowsByTable).map(([table, rows]) => [
    table,
    rows.map((fields) => completeRow(account.userId, table, fields)),
  ]);
  const ops = tables.flatMap(([table, rows]) =>
    rows.map((payload) => ({ id: randomUUID(), table, op: "insert", payload })),
  );

  let cursor = null;
  for (let start = 0; start < ops.length; start += MAX_OPS_PER_SYNC) {
    const batch = ops.slice(start, start + MAX_OPS_PER_SYNC);
    const response = await requestApi(account, "POST", "/sync", { sync_cursor: cursor, ops: batch });
    const rejectedIndex = response.results.findIndex(({ status }) => status === "rejected");
    if (rejectedIndex >= 0) {
      const { error } = response.results[rejectedIndex];
      throw new Error(`The server rejected a row of ${batch[rejectedIndex].table}: ${JSON.stringify(error)}`);
    }
    cursor = response.sync_cursor;
  }
  return Object.fromEntries(tables);
}

/** Returns every row of `table` that the server holds for the account. */
async function listRows(account, table) {
  const rows = [];
  let cursor = null;
  do {
    const query = cursor ? `?${new URLSearchParams({ cursor })}` : "";
    const page = await requestApi(account, "GET", `/${table.replaceAll("_", "-")}${query}`);
    rows.push(...page.items);
    cursor = page.next_cursor;
  } while (cursor);
  return rows;
}

/** Records a readiness quiz result from today, which is what marks a member as onboarded. */
function completeOnboarding(account, profileFields) {
  const fields = { stage: "preparation", stage_assessed_at: formatTimestamp(dayjs()), ...profileFields };
  return requestApi(account, "PATCH", `/profiles/${account.userId}`, fields);
}

module.exports = { completeOnboarding, formatDay, formatTimestamp, getDayBeforeToday, listRows, writeRows };

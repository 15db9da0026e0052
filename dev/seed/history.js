const dayjs = require("dayjs");
const { v5: createUuidV5 } = require("uuid");
const { requestApi } = require("./api");
const { GOALS, JOURNAL_ENTRIES, MOOD_TEXT, SAFETY_PLAN, WORRIES } = require("./historyText");
const { formatDay, formatTimestamp, writeRows } = require("./rows");

const WORRY_INTERVAL_DAYS = 14;
const WORRY_DURATION_DAYS = 48;
const RATING_INTERVAL_DAYS = 5;
const GOAL_INTERVAL_DAYS = 25;
const GOAL_DURATION_DAYS = 75;
const QUESTS_PER_DAY = 3;
/** Added to the mood by day of the week, Sunday first, so that the weekday chart shows a pattern. */
const WEEKDAY_MOOD_OFFSETS = [0.1, -0.7, -0.3, 0, 0, 0.5, 0.7];

const clamp = (value, minimum, maximum) => Math.min(maximum, Math.max(minimum, Math.round(value)));

function createRange(start, end, step = 1) {
  return Array.from({ length: Math.ceil((end - start) / step) }, (_, index) => start + index * step);
}

/** A Lehmer generator with a constant seed, so that screenshots and benchmarks are repeatable. */
function createRandom() {
  let state = 20_240_229;
  const getFraction = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  return {
    getNoise: (amplitude) => (getFraction() * 2 - 1) * amplitude,
    rollChance: (probability) => getFraction() < probability,
    pickItem: (items) => items[Math.floor(getFraction() * items.length)],
  };
}

function createWorryRows({ dayCount, random, getTimestamp, createId, contentItems }) {
  const rows = { worries: [], worry_ratings: [], strategy_ratings: [] };
  createRange(0, dayCount, WORRY_INTERVAL_DAYS).forEach((firstDay, worryIndex) => {
    const text = WORRIES[worryIndex % WORRIES.length];
    const worryId = createId("worry", firstDay);
    const strategies = contentItems.filter(({ type, tags }) => type === "strategy" && tags.includes(text.tags[0]));
    const endDay = firstDay + WORRY_DURATION_DAYS;

    createRange(firstDay, Math.min(endDay, dayCount), RATING_INTERVAL_DAYS).forEach((day, ratingIndex) => {
      const at = getTimestamp(day, 17);
      const shared = { updated_at: at, worry_id: worryId };
      const intensity = clamp(8 - ratingIndex * 0.6 + random.getNoise(1.2), 1, 10);
      rows.worry_ratings.push({ ...shared, id: createId("rating", firstDay, day), intensity, at });
      if (ratingIndex % 3 === 0) {
        const rating = { item_id: random.pickItem(strategies).id, is_helpful: random.rollChance(0.7), rated_at: at };
        rows.strategy_ratings.push({ ...shared, ...rating, id: createId("strategy", firstDay, day) });
      }
    });

    const { intensity, updated_at } = rows.worry_ratings.at(-1);
    const status = endDay < dayCount ? "resolved" : "active";
    rows.worries.push({ ...text, id: worryId, intensity, status, created_at: getTimestamp(firstDay, 17), updated_at });
  });
  return rows;
}

function createMoodEntries({ dayCount, random, getDate, getTimestamp }, worries) {
  return createRange(0, dayCount)
    .filter(() => random.rollChance(0.85))
    .map((day) => {
      const trend = 3 + (0.6 * day) / dayCount + 0.5 * Math.sin(day / 9);
      const mood = clamp(trend + WEEKDAY_MOOD_OFFSETS[getDate(day).day()] + random.getNoise(0.9), 1, 5);
      const { emotions, notes } = MOOD_TEXT[mood - 1];
      return {
        updated_at: getTimestamp(day, 20),
        logged_for: formatDay(getDate(day)),
        mood,
        emotions: [...new Set([random.pickItem(emotions), random.pickItem(emotions)])],
        note: random.rollChance(0.3) ? random.pickItem(notes) : null,
        worry_id: mood <= 2 ? worries[Math.floor(day / WORRY_INTERVAL_DAYS)].id : null,
      };
    });
}

function createGoalRows({ dayCount, random, getDate, getTimestamp, createId }) {
  const rows = { goals: [], goal_checks: [] };
  createRange(0, dayCount, GOAL_INTERVAL_DAYS).forEach((firstDay, goalIndex) => {
    const endDay = firstDay + GOAL_DURATION_DAYS;
    const endedStatus = goalIndex % 3 === 2 ? "archived" : "done";
    const goal = {
      ...GOALS[goalIndex % GOALS.length],
      id: createId("goal", firstDay),
      end_date: goalIndex % 2 === 0 ? formatDay(getDate(endDay)) : null,
      status: endDay < dayCount ? endedStatus : "active",
      updated_at: getTimestamp(firstDay, 18),
    };
    rows.goals.push(goal);
    for (const day of createRange(firstDay, Math.min(endDay, dayCount))) {
      if (!random.rollChance(goal.target_per_week / 8)) continue;
      rows.goal_checks.push({ goal_id: goal.id, day: formatDay(getDate(day)), updated_at: getTimestamp(day, 21) });
    }
  });
  return rows;
}

function createQuests({ dayCount, random, getDate, getTimestamp, questTemplates }) {
  return createRange(0, dayCount)
    .filter(() => random.rollChance(0.8))
    .flatMap((day) =>
      createRange(0, QUESTS_PER_DAY).map((slotIndex) => {
        const template = questTemplates[(day * QUESTS_PER_DAY + slotIndex) % questTemplates.length];
        return {
          updated_at: getTimestamp(day, 19),
          day: formatDay(getDate(day)),
          slot_index: slotIndex,
          template_id: template.id,
          xp: template.xp,
          status: random.pickItem(["done", "done", "open", "open", "skipped"]),
        };
      }),
    );
}

function createJournalEntries({ dayCount, random, getTimestamp, createId }) {
  return createRange(0, dayCount)
    .filter((day) => day === 0 || random.rollChance(0.25))
    .map((day, entryIndex) => ({
      ...JOURNAL_ENTRIES[entryIndex % JOURNAL_ENTRIES.length],
      id: createId("journal", day),
      updated_at: getTimestamp(day, 22),
    }));
}

/**
 * Returns rows by table for the `dayCount` days that end yesterday, which leaves today's check-in and quests open.
 * The result depends only on the arguments and today's date.
 */
function createHistory({ userId, dayCount, contentItems, questTemplates }) {
  const firstDate = dayjs().startOf("day").subtract(dayCount, "day");
  const getDate = (day) => firstDate.add(day, "day");
  const context = {
    dayCount,
    contentItems,
    questTemplates,
    random: createRandom(),
    getDate,
    getTimestamp: (day, hour) =>
      formatTimestamp(
        getDate(day)
          .hour(hour)
          .minute((day * 17) % 60),
      ),
    createId: (...nameParts) => createUuidV5(nameParts.join(":"), userId),
  };
  const worryRows = createWorryRows(context);
  const libraryItems = contentItems.filter(({ type }) => type !== "strategy");
  const updated_at = context.getTimestamp(0, 16);
  return {
    ...worryRows,
    ...createGoalRows(context),
    mood_entries: createMoodEntries(context, worryRows.worries),
    quests: createQuests(context),
    journal_entries: createJournalEntries(context),
    favourites: libraryItems.filter((_, index) => index % 8 === 0).map(({ id }) => ({ item_id: id, updated_at })),
    safety_plans: [{ ...SAFETY_PLAN, updated_at }],
  };
}

/** Writes `dayCount` days of history to every table of the account, and returns the rows by table. */
async function seedHistory(account, dayCount) {
  const { items: contentItems } = await requestApi(account, "GET", "/content-items");
  const { items: questTemplates } = await requestApi(account, "GET", "/quest-templates");
  return writeRows(account, createHistory({ userId: account.userId, dayCount, contentItems, questTemplates }));
}

module.exports = { createHistory, seedHistory };

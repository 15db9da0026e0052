import { addDays, getIsoWeekday, listDaysEnding } from "./days";
import { normaliseEmotions } from "./moods";

const WEEKDAY_WINDOW_DAYS = 90;
const MIN_WEEKDAY_ENTRY_COUNT = 3;
const MIN_WEEKDAY_SPREAD = 0.5;
const FREQUENT_EMOTION_COUNT = 6;
const DIP_RECENT_DAYS = 7;
const DIP_BASELINE_DAYS = 30;
const LOWEST_MOOD = 1;
const LOW_RUN_LENGTH = 3;

const sumMoods = (entries) => entries.reduce((sum, { mood }) => sum + mood, 0);

/** Returns the entries of the `dayCount` days that end with `today`. */
export function selectRecentEntries(entries, today, dayCount) {
  const firstDay = addDays(today, 1 - dayCount);
  return entries.filter((entry) => entry.logged_for >= firstDay && entry.logged_for <= today);
}

/** Returns null for no entries. */
export function getMeanMood(entries) {
  return entries.length > 0 ? sumMoods(entries) / entries.length : null;
}

/** Returns `{day, mood}` for each of the `dayCount` days that end with `today`. `mood` is null without an entry. */
export function getMoodSeries(entries, today, dayCount) {
  const moodsByDay = new Map(entries.map((entry) => [entry.logged_for, entry.mood]));
  return listDaysEnding(today, dayCount).map((day) => ({ day, mood: moodsByDay.get(day) ?? null }));
}

/** Returns the 90-day mean for Monday to Sunday, with null for a weekday that has fewer than three entries. */
export function getWeekdayAverages(entries, today) {
  const entriesByWeekday = Array.from({ length: 7 }, () => []);
  for (const entry of selectRecentEntries(entries, today, WEEKDAY_WINDOW_DAYS)) {
    entriesByWeekday[getIsoWeekday(entry.logged_for) - 1].push(entry);
  }
  return entriesByWeekday.map((group) => (group.length >= MIN_WEEKDAY_ENTRY_COUNT ? getMeanMood(group) : null));
}

/** Returns the index of the single lowest average, or null unless it is at least 0.5 below the highest. */
export function findLowestWeekdayIndex(averages) {
  const [lowest, ...others] = averages.filter((average) => average !== null).sort((first, second) => first - second);
  const isDistinct = others.length > 0 && others[0] > lowest && others.at(-1) - lowest >= MIN_WEEKDAY_SPREAD;
  return isDistinct ? averages.indexOf(lowest) : null;
}

/** Returns up to six `{word, count}`, most frequent first and then alphabetically. */
export function getFrequentEmotions(entries) {
  const counts = new Map();
  for (const word of entries.flatMap(({ emotions }) => normaliseEmotions(emotions))) {
    counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  return [...counts]
    .map(([word, count]) => ({ word, count }))
    .sort((first, second) => second.count - first.count || first.word.localeCompare(second.word))
    .slice(0, FREQUENT_EMOTION_COUNT);
}

function isDipping(entries, today) {
  const recent = selectRecentEntries(entries, today, DIP_RECENT_DAYS);
  const baseline = selectRecentEntries(entries, today, DIP_BASELINE_DAYS);
  // Cross-multiplied, because in floating point a difference of exactly 1.0 can come out as 0.999...
  const scaledDifference = sumMoods(baseline) * recent.length - sumMoods(recent) * baseline.length;
  return recent.length > 0 && scaledDifference >= recent.length * baseline.length;
}

function hasLowRun(entries) {
  const latestEntries = [...entries]
    .sort((first, second) => (first.logged_for < second.logged_for ? -1 : 1))
    .slice(-LOW_RUN_LENGTH);
  return latestEntries.length === LOW_RUN_LENGTH && latestEntries.every(({ mood }) => mood === LOWEST_MOOD);
}

/**
 * Returns "lowRun" if the last three entries are all 1, otherwise "dipping" if the 7-day mean is at least 1.0 below
 * the 30-day mean, otherwise null.
 */
export function getMoodTrend(entries, today) {
  if (hasLowRun(entries)) return "lowRun";
  return isDipping(entries, today) ? "dipping" : null;
}

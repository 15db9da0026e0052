import { formatAgeBand } from "./ageBands";
import { addDays, countDaysBetween, getLocalDay } from "./days";
import { getCheckedDays } from "./goals";
import { getFrequentEmotions, getMeanMood, getMoodSeries, selectRecentEntries } from "./moodPatterns";
import { selectHelpfulStrategies } from "./strategies";
import { normaliseText } from "./text";
import { getIntensityHistory } from "./worries";

// These limits keep the summary on one A4 page, whatever the history.
export const MAX_SUMMARY_WORRY_COUNT = 5;
export const MAX_SUMMARY_GOAL_COUNT = 3;
export const MAX_SUMMARY_NOTE_LENGTH = 400;
const MAX_STRATEGY_COUNT = 3;

/** Only the mood chart, which holds none of the member's words. */
export const DEFAULT_SUMMARY_CHOICES = {
  dayCount: 30,
  hasIdentity: false,
  hasMood: true,
  hasEmotions: false,
  hasStrategies: false,
  worryIds: [],
  goalIds: [],
};

function selectSummaryStrategies(strategies, ratings) {
  return selectHelpfulStrategies(strategies, ratings).slice(0, MAX_STRATEGY_COUNT);
}

function summariseWorry(worry, ratings) {
  const { title, tags, intensity, created_at } = worry;
  const [firstRating] = getIntensityHistory(worry, ratings);
  return { title, tags, firstDay: getLocalDay(created_at), firstIntensity: firstRating.intensity, intensity };
}

/** Counts from the goal's creation if that is within the period, so that a new goal does not look neglected. */
function summariseGoal(goal, checks, { firstDay, lastDay }) {
  const checkedDays = [...getCheckedDays(checks, goal.id)].filter((day) => day >= firstDay && day <= lastDay);
  const [startDay] = [getLocalDay(goal.created_at), lastDay, ...checkedDays].sort();
  return {
    title: goal.title,
    targetPerWeek: goal.target_per_week,
    checkedCount: checkedDays.length,
    dayCount: countDaysBetween(startDay > firstDay ? startDay : firstDay, lastDay) + 1,
  };
}

/**
 * Returns what the summary shows, and nothing that `choices` leaves out: a section that is not chosen is null or empty.
 * @param {typeof DEFAULT_SUMMARY_CHOICES & {note: string}} choices
 * @param {{today: string, strategies: object[], getRows: (table: string) => object[]}} source
 */
export function createSummary(choices, { today, strategies, getRows }) {
  const { dayCount } = choices;
  const period = { firstDay: addDays(today, 1 - dayCount), lastDay: today };
  const [profile] = getRows("profiles");
  const entries = selectRecentEntries(getRows("mood_entries"), today, dayCount);
  const selectRows = (table, ids) => getRows(table).filter(({ id }) => ids.includes(id));
  const series = getMoodSeries(entries, today, dayCount);
  return {
    ...period,
    identity: choices.hasIdentity ? `${profile.nickname}, age ${formatAgeBand(profile.age_band)}` : null,
    note: normaliseText(choices.note),
    mood: choices.hasMood ? { series, entryCount: entries.length, mean: getMeanMood(entries) } : null,
    emotions: choices.hasEmotions ? getFrequentEmotions(entries) : [],
    worries: selectRows("worries", choices.worryIds).map((worry) => summariseWorry(worry, getRows("worry_ratings"))),
    goals: selectRows("goals", choices.goalIds).map((goal) => summariseGoal(goal, getRows("goal_checks"), period)),
    strategies: choices.hasStrategies ? selectSummaryStrategies(strategies, getRows("strategy_ratings")) : [],
  };
}

export function isSummaryEmpty({ note, mood, emotions, worries, goals, strategies }) {
  return !note && !mood && [emotions, worries, goals, strategies].every((items) => items.length === 0);
}

import { addDays, formatDay, getLocalDay, listIsoWeekDays } from "./days";
import { NEW_ROW_DRAFT_ID } from "./drafts";
import { formatCount } from "./formatting";

export const AREA_LABELS = {
  sleep: "Sleep",
  stress: "Stress",
  habits: "Habits",
  social: "Social",
  movement: "Movement",
  other: "Other",
};

export const GOAL_STATUS_LABELS = { done: "Finished", archived: "Archived" };

/** Returns the goals with one of `statuses`, oldest first. */
export function selectGoals(goals, ...statuses) {
  return goals
    .filter(({ status }) => statuses.includes(status))
    .sort((first, second) => Date.parse(first.created_at) - Date.parse(second.created_at));
}

/** Returns the set of days on which the goal was checked. */
export function getCheckedDays(checks, goalId) {
  return new Set(checks.filter((check) => check.goal_id === goalId).map(({ day }) => day));
}

/** Returns the progress in the ISO week of `day`. `percent` is a whole number, capped at 100. */
export function getWeekProgress(goal, checkedDays, day) {
  const days = listIsoWeekDays(day);
  const checkedCount = days.filter((weekDay) => checkedDays.has(weekDay)).length;
  return { days, checkedCount, percent: Math.min(100, Math.round((100 * checkedCount) / goal.target_per_week)) };
}

/**
 * Returns the progress of each earlier week, newest first, back to the goal's first week. For a goal that is no longer
 * active, the list starts with the week of its last check, which can be the current week.
 */
export function listPastWeeks(goal, checkedDays, today) {
  const sortedDays = [...checkedDays].sort();
  const [firstDay] = [getLocalDay(goal.created_at), ...sortedDays].sort();
  const [firstMonday] = listIsoWeekDays(firstDay);
  const lastDay = goal.status === "active" ? addDays(today, -7) : sortedDays.at(-1);
  const weeks = [];
  for (let day = lastDay; day >= firstMonday; day = addDays(day, -7)) {
    weeks.push(getWeekProgress(goal, checkedDays, day));
  }
  return weeks;
}

export function hasGoalEnded(goal, day) {
  return Boolean(goal.end_date) && day > goal.end_date;
}

/** Returns "date_in_future", "goal_ended", or null if `day` may be checked. */
export function getCheckError(goal, day, today) {
  if (day > today) return "date_in_future";
  return hasGoalEnded(goal, day) ? "goal_ended" : null;
}

/** Returns, for example, "2 of 5 days", or "4 days (goal: 3)" above the target. */
export function formatWeekCount(goal, checkedCount) {
  if (checkedCount > goal.target_per_week) return `${checkedCount} days (goal: ${goal.target_per_week})`;
  return `${checkedCount} of ${formatCount(goal.target_per_week, "day")}`;
}

export function formatTarget(targetPerWeek) {
  return `${formatCount(targetPerWeek, "day")} a week`;
}

/** Returns, for example, "4–10 Jan" or "28 Dec – 3 Jan". */
export function formatWeekRange(days) {
  const [first, last] = [days[0], days.at(-1)];
  const isOneMonth = formatDay(first, "M") === formatDay(last, "M");
  return `${isOneMonth ? `${formatDay(first, "D")}–` : `${formatDay(first, "D MMM")} – `}${formatDay(last, "D MMM")}`;
}

export const GOAL_DRAFT_PREFIX = "goal/";

export function getGoalDraftKey(goalId = NEW_ROW_DRAFT_ID) {
  return GOAL_DRAFT_PREFIX + goalId;
}

import dayjs from "dayjs";

import { addDays, listIsoWeekDays } from "./days";

/** Returns the month of `day` as "YYYY-MM". */
export function getMonth(day) {
  return day.slice(0, "YYYY-MM".length);
}

export function addMonths(month, monthCount) {
  return dayjs(`${month}-15`).add(monthCount, "month").format("YYYY-MM");
}

/** Returns the ISO weeks that overlap `month`, each as seven days with null for a day of another month. */
export function listMonthWeeks(month) {
  const weeks = [];
  for (let day = `${month}-01`; getMonth(day) === month; day = addDays(weeks.at(-1).at(-1), 1)) {
    weeks.push(listIsoWeekDays(day));
  }
  return weeks.map((week) => week.map((day) => (getMonth(day) === month ? day : null)));
}

import { formatDay } from "../../app/src/entities/days";

export function getFace(page, moodLabel) {
  return page.getByRole("radio", { name: moodLabel, exact: true });
}

export function getQuestCheckboxes(page) {
  return page.getByRole("group", { name: "Today’s quests" }).getByRole("checkbox");
}

/** Returns the accessible name of a day in a goal's week, which also starts that of a day in the mood calendar. */
export function formatDayName(day) {
  return formatDay(day, "dddd D MMMM");
}

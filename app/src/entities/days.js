import dayjs from "dayjs";
import isoWeek from "dayjs/plugin/isoWeek";
import utc from "dayjs/plugin/utc";

dayjs.extend(isoWeek);
dayjs.extend(utc);

// A day is a calendar date as "YYYY-MM-DD", so days compare as strings. Arithmetic runs in UTC, which has no clock changes.
const DAY_FORMAT = "YYYY-MM-DD";

/** Returns the local day of `time` (epoch milliseconds, a Date or a timestamp). */
export function getLocalDay(time) {
  return dayjs(time).format(DAY_FORMAT);
}

export function addDays(day, dayCount) {
  return dayjs.utc(day).add(dayCount, "day").format(DAY_FORMAT);
}

/** Returns a negative count if `lastDay` precedes `firstDay`. */
export function countDaysBetween(firstDay, lastDay) {
  return dayjs.utc(lastDay).diff(dayjs.utc(firstDay), "day");
}

/** Returns the `dayCount` days that end with `lastDay`, oldest first. */
export function listDaysEnding(lastDay, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDays(lastDay, index + 1 - dayCount));
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(day) {
  return dayjs.utc(day).isoWeekday();
}

/** Returns Monday to Sunday of the ISO week that contains `day`, in every locale. */
export function listIsoWeekDays(day) {
  return listDaysEnding(addDays(day, 7 - getIsoWeekday(day)), 7);
}

/** Formats `day` with a dayjs `template`, such as "D MMM". */
export function formatDay(day, template) {
  return dayjs.utc(day).format(template);
}

/** Returns, for example, "10 Jan 2027". */
export function formatFullDay(day) {
  return formatDay(day, "D MMM YYYY");
}

/** Returns the local day and time of `timestamp`, for example "10 Jan 2027 at 9:38 pm". */
export function formatDayAndTime(timestamp) {
  return dayjs(timestamp).format("D MMM YYYY [at] h:mm a");
}

/** Returns RFC 3339 with milliseconds and the device's UTC offset. */
export function formatTimestamp(time) {
  return dayjs(time).format("YYYY-MM-DDTHH:mm:ss.SSSZ");
}

export function getMillisecondsUntilNextDay(time) {
  return dayjs(time).endOf("day").diff(time) + 1;
}

import dayjs from "dayjs";
import { addDays, formatDay, getLocalDay } from "./days";

const DAY_MS = 86_400_000;
const LISTED_DAY_COUNT = 7;

export const ALL_DAY = "All day";

/** Whether chat is open at `time` (epoch milliseconds). Unlike `service.is_open`, it stays right in a cached response. */
export function isServiceOpen(service, time) {
  return service.opening_intervals.some(
    ({ opens_at, closes_at }) => Date.parse(opens_at) <= time && time < Date.parse(closes_at),
  );
}

function formatHour(time) {
  const localTime = dayjs(time);
  if (localTime.format("HH:mm") === "00:00") return "midnight";
  return localTime.format(localTime.minute() === 0 ? "h a" : "h:mm a");
}

/** Returns, for example, "today at 5 pm", or null if `service` lists no later opening. */
export function formatNextOpening(service, time) {
  const interval = service.opening_intervals.find(({ opens_at }) => Date.parse(opens_at) > time);
  if (!interval) return null;
  const today = getLocalDay(time);
  const day = getLocalDay(interval.opens_at);
  const nearDayNames = { [today]: "today", [addDays(today, 1)]: "tomorrow" };
  return `${nearDayNames[day] ?? formatDay(day, "[on] dddd D MMMM")} at ${formatHour(interval.opens_at)}`;
}

/** An overnight interval is listed whole on the day that it opens. One of 24 hours or more is split at midnight. */
function formatIntervalOnDay({ opens_at, closes_at }, day, time) {
  const [opensAt, closesAt] = [Date.parse(opens_at), Date.parse(closes_at)];
  const [dayStart, dayEnd] = [dayjs(day).valueOf(), dayjs(addDays(day, 1)).valueOf()];
  if (opensAt >= dayEnd || closesAt <= dayStart) return null;
  const isOvernightAtMost = closesAt - opensAt < DAY_MS;
  if (isOvernightAtMost && opensAt >= dayStart) return `${formatHour(opensAt)} to ${formatHour(closesAt)}`;
  if (isOvernightAtMost) return dayStart <= time && time < closesAt ? `Until ${formatHour(closesAt)}` : null;
  if (closesAt < dayEnd) return `Until ${formatHour(closesAt)}`;
  return opensAt <= Math.max(dayStart, time) ? ALL_DAY : `From ${formatHour(opensAt)}`;
}

/** Returns `{dayName, ranges}` for the week that starts at `time`, in the device's time zone. */
export function listOpeningHours(service, time) {
  return Array.from({ length: LISTED_DAY_COUNT }, (_, index) => {
    const day = addDays(getLocalDay(time), index);
    const ranges = service.opening_intervals.map((interval) => formatIntervalOnDay(interval, day, time));
    return { dayName: index === 0 ? "Today" : formatDay(day, "dddd"), ranges: ranges.filter(Boolean) };
  });
}

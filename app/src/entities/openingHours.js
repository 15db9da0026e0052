/** Whether chat is open at `time` (epoch milliseconds). Unlike `service.is_open`, it stays right in a cached response. */
export function isServiceOpen(service, time) {
  return service.opening_intervals.some(
    ({ opens_at, closes_at }) => Date.parse(opens_at) <= time && time < Date.parse(closes_at),
  );
}

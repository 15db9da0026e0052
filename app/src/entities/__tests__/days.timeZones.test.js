import {
  addDays,
  countDaysBetween,
  formatTimestamp,
  getIsoWeekday,
  getLocalDay,
  getMillisecondsUntilNextDay,
  listDaysEnding,
  listIsoWeekDays,
} from "../days";

test.each(["00:00:00", "00:30:00", "23:59:59"])("gives the local day at %s", (time) => {
  expect(getLocalDay(new Date(`2027-01-10T${time}`))).toBe("2027-01-10");
});

test.each([
  ["2027-03-15", ["2027-03-13", "2027-03-14", "2027-03-15"]],
  ["2027-03-29", ["2027-03-27", "2027-03-28", "2027-03-29"]],
  ["2027-04-05", ["2027-04-03", "2027-04-04", "2027-04-05"]],
])("lists each day once across the clock change before %s", (lastDay, expectedDays) => {
  expect(listDaysEnding(lastDay, 3)).toEqual(expectedDays);
});

test("counts whole days across a clock change", () => {
  expect(countDaysBetween("2027-03-10", "2027-04-10")).toBe(31);
});

test("adds days across a leap day", () => {
  expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
});

test("ends the week on Sunday", () => {
  expect(getIsoWeekday("2027-01-10")).toBe(7);
  expect(listIsoWeekDays("2027-01-10")[0]).toBe("2027-01-04");
});

test("keeps the week that spans the new year together", () => {
  expect(listIsoWeekDays("2027-01-01").join(" ")).toBe(
    "2026-12-28 2026-12-29 2026-12-30 2026-12-31 2027-01-01 2027-01-02 2027-01-03",
  );
});

test("formats a timestamp as local time with its UTC offset", () => {
  const expectedByZone = {
    "America/Los_Angeles": "2027-01-09T16:30:00.250-08:00",
    "Europe/Berlin": "2027-01-10T01:30:00.250+01:00",
    "Australia/Lord_Howe": "2027-01-10T11:30:00.250+11:00",
    "Pacific/Kiritimati": "2027-01-10T14:30:00.250+14:00",
  };

  expect(formatTimestamp(Date.parse("2027-01-10T00:30:00.250Z"))).toBe(expectedByZone[process.env.TZ]);
});

test("measures the time until local midnight", () => {
  expect(getMillisecondsUntilNextDay(new Date("2027-03-14T23:59:00").getTime())).toBe(60_000);
});

import { addDays, getLocalDay } from "../days";
import { addMonths, listMonthWeeks } from "../months";
import {
  findLowestWeekdayIndex,
  getFrequentEmotions,
  getMoodSeries,
  getMoodTrend,
  getWeekdayAverages,
} from "../moodPatterns";

const SUNDAY = "2027-01-10";

/** Takes the mood by the entry's age in days on `SUNDAY`. */
function createEntries(moodsByAge) {
  return Object.entries(moodsByAge).map(([age, mood]) => ({ logged_for: addDays(SUNDAY, -age), mood }));
}

describe("getMoodSeries", () => {
  test("has a gap for each day without an entry, and omits days outside the range", () => {
    const series = getMoodSeries(createEntries({ 7: 1, 6: 2, 3: 5, 0: 3, "-1": 4 }), SUNDAY, 7);

    expect(series.map(({ mood }) => mood)).toEqual([2, null, null, 5, null, null, 3]);
  });

  test.each([
    [7, "2027-01-04"],
    [30, "2026-12-12"],
    [90, "2026-10-13"],
  ])("spans %i days from %s", (dayCount, firstDay) => {
    const series = getMoodSeries([], SUNDAY, dayCount);

    expect([series[0].day, series.at(-1).day]).toEqual([firstDay, "2027-01-10"]);
  });

  test("regression case 2: includes the day of the clock change once", () => {
    const today = getLocalDay(new Date(2027, 2, 29, 0, 30));

    expect(getMoodSeries([{ logged_for: "2027-03-28", mood: 4 }], today, 7).slice(-3)).toEqual([
      { day: "2027-03-27", mood: null },
      { day: "2027-03-28", mood: 4 },
      { day: "2027-03-29", mood: null },
    ]);
  });
});

describe("getWeekdayAverages", () => {
  test("needs three entries for a weekday, and starts on Monday", () => {
    const entries = createEntries({ 0: 5, 7: 5, 6: 1, 13: 2, 20: 3 });

    expect(getWeekdayAverages(entries, SUNDAY)).toEqual([2, null, null, null, null, null, null]);
  });

  test("counts an entry that is 89 days old", () => {
    expect(getWeekdayAverages(createEntries({ 5: 3, 12: 4, 89: 5 }), SUNDAY)[1]).toBe(4);
  });

  test("omits an entry that is 90 days old", () => {
    expect(getWeekdayAverages(createEntries({ 6: 3, 13: 4, 90: 5 }), SUNDAY)[0]).toBeNull();
  });
});

test.each([
  ["a spread of 0.5", [3.5, 3, null], 1],
  ["a spread of 0.4", [3.4, 3, null], null],
  ["two equally low days", [2, 2, 4], null],
  ["one average", [null, 2, null], null],
  ["no average", [null, null], null],
])("findLowestWeekdayIndex with %s", (_, averages, expected) => {
  expect(findLowestWeekdayIndex(averages)).toBe(expected);
});

test("getFrequentEmotions ranks by count and then by name, whatever the letter case", () => {
  const entries = [{ emotions: ["Tired", "Sad"] }, { emotions: ["tired", "Calm"] }];

  expect(getFrequentEmotions(entries)).toEqual([
    { word: "Tired", count: 2 },
    { word: "Calm", count: 1 },
    { word: "Sad", count: 1 },
  ]);
});

test.each([
  ["no entries", {}, null],
  ["a difference of exactly 1.0", { 0: 2, 7: 4 }, "dipping"],
  ["a difference of 1.0 between 4/3 and 7/3", { 0: 1, 1: 1, 2: 2, 7: 3, 8: 3, 9: 4 }, "dipping"],
  ["a difference of 1.0 between 8/3 and 11/3", { 0: 3, 1: 3, 2: 2, 7: 5, 8: 5, 9: 4 }, "dipping"],
  ["a difference of 0.875", { 0: 3, 7: 4, 8: 4, 9: 4, 10: 4, 11: 4, 12: 4, 13: 4 }, null],
  ["the higher entry 6 days ago", { 0: 2, 6: 4 }, null],
  ["the higher entry 29 days ago", { 0: 2, 29: 4 }, "dipping"],
  ["the higher entry 30 days ago", { 0: 2, 30: 4 }, null],
  ["no entry in the last 7 days", { 7: 2, 8: 5 }, null],
  ["two entries of 1", { 0: 1, 1: 1 }, null],
  ["three entries of 1 with days between them", { 0: 1, 2: 1, 5: 1 }, "lowRun"],
  ["three entries of 1 and a later 2", { 0: 2, 1: 1, 2: 1, 3: 1 }, null],
  ["three entries of 1 that are also a dip", { 0: 1, 1: 1, 2: 1, 8: 5, 9: 5 }, "lowRun"],
])("getMoodTrend with %s", (_, moodsByAge, expected) => {
  expect(getMoodTrend(createEntries(moodsByAge), SUNDAY)).toBe(expected);
});

describe("months", () => {
  test("pads the first and last ISO week of a leap February", () => {
    const weeks = listMonthWeeks("2028-02");

    expect(weeks).toHaveLength(5);
    expect(weeks[0].slice(0, 2)).toEqual([null, "2028-02-01"]);
    expect(weeks[4].slice(0, 3)).toEqual(["2028-02-28", "2028-02-29", null]);
  });

  test("steps back across a year", () => {
    expect(addMonths("2027-01", -1)).toBe("2026-12");
  });
});

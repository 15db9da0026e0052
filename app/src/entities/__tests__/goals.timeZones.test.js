import { formatWeekRange, getCheckedDays, getCheckError, getWeekProgress, listPastWeeks } from "../goals";

function createGoal(overrides) {
  const created_at = new Date(2026, 11, 23, 23, 30).toISOString();
  return { id: "walk", target_per_week: 3, status: "active", end_date: null, created_at, ...overrides };
}

describe("getWeekProgress", () => {
  test.each([
    [[], 0],
    [["2027-01-04"], 33],
    [["2027-01-04", "2027-01-05"], 67],
    [["2027-01-04", "2027-01-05", "2027-01-06"], 100],
    [["2027-01-04", "2027-01-05", "2027-01-06", "2027-01-07"], 100],
    [["2027-01-03", "2027-01-11"], 0],
  ])("with a target of 3 and checks on %j is %i percent", (days, percent) => {
    expect(getWeekProgress(createGoal(), new Set(days), "2027-01-07").percent).toBe(percent);
  });

  test("counts a day once, and only for its own goal", () => {
    const checks = [
      { goal_id: "walk", day: "2027-01-04" },
      { goal_id: "walk", day: "2027-01-04" },
      { goal_id: "sleep", day: "2027-01-05" },
    ];

    expect(getWeekProgress(createGoal(), getCheckedDays(checks, "walk"), "2027-01-07").checkedCount).toBe(1);
  });

  test("regression case 3: counts Sunday 10 January in the week of 4 to 10 January", () => {
    const { days, checkedCount } = getWeekProgress(createGoal(), new Set(["2027-01-10"]), "2027-01-10");

    expect([formatWeekRange(days), checkedCount]).toEqual(["4–10 Jan", 1]);
  });

  test("regression case 4: counts a week that spans the new year as one week", () => {
    const checkedDays = new Set(["2026-12-31", "2027-01-01", "2027-01-03"]);

    expect(getWeekProgress(createGoal(), checkedDays, "2027-01-03").percent).toBe(100);
  });
});

describe("listPastWeeks", () => {
  const summarise = (weeks) => weeks.map(({ days, checkedCount }) => [formatWeekRange(days), checkedCount]);

  test("lists each week from the last one back to the one in which the goal was created", () => {
    expect(summarise(listPastWeeks(createGoal(), new Set(["2027-01-10"]), "2027-01-11"))).toEqual([
      ["4–10 Jan", 1],
      ["28 Dec – 3 Jan", 0],
      ["21–27 Dec", 0],
    ]);
  });

  test("is empty in the goal's first week", () => {
    expect(listPastWeeks(createGoal(), new Set(["2026-12-21"]), "2026-12-27")).toEqual([]);
  });

  test("ends at the last check of a finished goal", () => {
    const weeks = listPastWeeks(createGoal({ status: "done" }), new Set(["2026-12-24"]), "2027-06-01");

    expect(summarise(weeks)).toEqual([["21–27 Dec", 1]]);
  });

  test("is empty for an archived goal that was never checked", () => {
    expect(listPastWeeks(createGoal({ status: "archived" }), new Set(), "2027-06-01")).toEqual([]);
  });
});

test.each([
  ["2027-01-06", null],
  ["2027-01-07", "goal_ended"],
  ["2027-01-08", "date_in_future"],
])("getCheckError for %s, on 7 January with an end date of 6 January, is %s", (day, expected) => {
  expect(getCheckError(createGoal({ end_date: "2027-01-06" }), day, "2027-01-07")).toBe(expected);
});

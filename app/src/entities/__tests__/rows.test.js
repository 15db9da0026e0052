import { getFieldErrors } from "../rowSchemas";
import { getEditTimestamp, getNaturalKeyId, parseRowFields } from "../rows";

const USER_ID = "6ba7b810-9dad-11d1-80b4-00c04fd430c8";
const TIME = Date.parse("2027-01-10T09:00:00Z");

describe("getNaturalKeyId", () => {
  test.each([
    ["mood_entries", { logged_for: "2027-01-10" }, "395495e6-a764-5400-bc9e-b5d375c0e7ba"],
    ["goal_checks", { goal_id: USER_ID, day: "2027-01-10" }, "6d542a0d-f25b-5f7b-abe8-3f3e41edb6e2"],
    ["quests", { day: "2027-01-10", slot_index: 0 }, "e7baace9-be4c-540a-9d65-85ab10406fc1"],
    ["favourites", { item_id: USER_ID }, "13f3650b-6a44-58a6-9316-49a69d9f1dca"],
    ["safety_plans", {}, "6dc9660c-0459-56f3-83c5-c2ca4d1087e6"],
    ["profiles", {}, USER_ID],
    ["worries", {}, null],
  ])("derives the id for %s", (table, fields, expectedId) => {
    expect(getNaturalKeyId(table, USER_ID, fields)).toBe(expectedId);
  });
});

test("timestamps an edit after a row from the future", () => {
  expect(getEditTimestamp(TIME, "2027-01-10T10:00:00.000Z")).toBe("2027-01-10T10:00:00.001+00:00");
});

describe("parseRowFields", () => {
  test("normalises text and fills in the defaults", () => {
    expect(parseRowFields("journal_entries", { body: "  One\r\nTwo\0 ", prompt: "  " }, TIME)).toEqual({
      body: "One\nTwo",
      prompt: null,
      created_at: "2027-01-10T09:00:00.000+00:00",
    });
  });

  test("accepts a mood for seven days ago", () => {
    expect(parseRowFields("mood_entries", { mood: 3, logged_for: "2027-01-03" }, TIME).logged_for).toBe("2027-01-03");
  });

  test.each([
    ["2027-01-11", "date_in_future"],
    ["2027-01-02", "date_too_old"],
    ["2027-02-30", "validation_failed"],
  ])("refuses a mood for %s with %s", (logged_for, code) => {
    expect(() => parseRowFields("mood_entries", { mood: 3, logged_for }, TIME)).toThrow(
      expect.objectContaining({ code, field: "logged_for" }),
    );
  });

  test("keeps the member's text out of the error message", () => {
    expect(() => parseRowFields("journal_entries", { body: "secret ".repeat(4000) }, TIME)).toThrow(
      /^journal_entries.body is invalid: too_long$/,
    );
  });
});

test.each([
  [{ title: "Exams", tags: ["stress"] }, {}],
  [
    { title: "   ", tags: [] },
    { title: "required", tags: "required" },
  ],
  [{ title: "a".repeat(61) }, { title: "too_long" }],
  [{ intensity: null }, { intensity: "required" }],
  [{ intensity: 11 }, { intensity: "invalid" }],
])("getFieldErrors for the worry fields %j is %j", (fields, expectedErrors) => {
  expect(getFieldErrors("worries", fields)).toEqual(expectedErrors);
});

import { sortNewestFirst } from "../collections";
import { createExcerpt, insertMonthHeadings, searchEntries } from "../journal";
import { getDailyPrompt, JOURNAL_PROMPTS } from "../journalPrompts";
import { findRiskMatches } from "../riskWords";
import { getFieldErrors } from "../rowSchemas";
import { EMPTY_THOUGHT_CHECK, formatThoughtCheck } from "../thoughtCheck";

describe("searchEntries", () => {
  const entries = [
    { id: "cafe", prompt: null, body: "Went to the Café with Zoë. Couldn’t stop laughing." },
    { id: "exam", prompt: "Give the weather forecast", body: "Exam tomorrow (maths)." },
  ];

  it.each([
    ["  CAFE ", ["cafe"]],
    ["couldn't", ["cafe"]],
    ["laugh zoe", ["cafe"]],
    ["weather exams", ["exam"]],
    ["(maths", ["exam"]],
    ["cafe exam", []],
    ["", ["cafe", "exam"]],
  ])("finds %j in %j", (query, expectedIds) => {
    expect(searchEntries(entries, query).map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe("createExcerpt", () => {
  it("joins lines", () => {
    expect(createExcerpt("One\n\nTwo")).toBe("One Two");
  });

  it("starts at the first sentence that matches the query", () => {
    expect(createExcerpt("It rained. We had pizza! Then bed.", { query: "PIZZA" })).toBe("…We had pizza! Then bed.");
  });

  it("truncates between code points", () => {
    expect(createExcerpt("a😀😀😀", { maxLength: 2 })).toBe("a😀…");
  });
});

it("sorts by instant across UTC offsets", () => {
  const timestamps = ["2027-01-10T09:00:00.000+11:00", "2027-01-09T23:00:00.000Z"];
  expect(sortNewestFirst(timestamps, (timestamp) => timestamp)).toEqual([timestamps[1], timestamps[0]]);
});

it("inserts one heading before each month", () => {
  const entries = ["2027-01-09", "2027-01-02", "2026-01-20"].map((day) => ({
    id: day,
    created_at: `${day}T12:00:00Z`,
  }));
  expect(insertMonthHeadings(entries).map(({ key }) => key)).toEqual([
    "January 2027",
    "2027-01-09",
    "2027-01-02",
    "January 2026",
    "2026-01-20",
  ]);
});

describe("prompts", () => {
  it("offers 48 different prompts before repeating one", () => {
    const texts = Array.from({ length: 49 }, (_, skipCount) => getDailyPrompt("2027-01-10", skipCount).text);
    expect(new Set(texts).size).toBe(48);
    expect(texts[48]).toBe(texts[0]);
  });

  it("advances by one prompt each day", () => {
    expect(getDailyPrompt("2027-01-11")).toBe(getDailyPrompt("2027-01-10", 1));
  });

  it("has only prompts that can be saved", () => {
    const getPromptError = ({ text }) => getFieldErrors("journal_entries", { prompt: text, body: "a" }).prompt;
    expect(JOURNAL_PROMPTS.filter(getPromptError)).toEqual([]);
  });

  it("has no prompt that would raise the support card from a draft", () => {
    expect(JOURNAL_PROMPTS.flatMap(({ text }) => findRiskMatches(text))).toEqual([]);
  });
});

it("omits the skipped steps of a thought check", () => {
  expect(formatThoughtCheck({ ...EMPTY_THOUGHT_CHECK, thought: " I’ll fail ", evidenceFor: " \n" })).toBe(
    "The thought:\nI’ll fail\n\nHow true it felt:\n5 out of 10 before, 5 after",
  );
});

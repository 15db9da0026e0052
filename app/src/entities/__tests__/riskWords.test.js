import { findRiskCategory, findRiskMatches } from "../riskWords";
import { ORDINARY_TEXTS, TEXTS_BY_CATEGORY } from "./riskSentences";

describe.each(Object.entries(TEXTS_BY_CATEGORY))("%s", (category, texts) => {
  test.each(texts)("matches %j", (text) => {
    expect(findRiskCategory(text)).toBe(category);
  });
});

test.each(ORDINARY_TEXTS)("does not match %j", (text) => {
  expect(findRiskCategory(text)).toBeNull();
});

test.each(["", "  \n", null, undefined])("returns null for the empty text %j", (text) => {
  expect(findRiskCategory(text)).toBeNull();
});

test.each(["want to\r\ndie", "want\u00a0to\tdie", "want to d\u200bie", "want to die💀"])(
  "ignores the spacing and symbols in %j",
  (text) => {
    expect(findRiskCategory(text)).toBe("suicide");
  },
);

test.each(["iwanna die", "I want todie", "i amworthless", "so tiredi am worthless"])(
  "restores the missed space in %j",
  (text) => {
    expect(findRiskCategory(text)).toBe("suicide");
  },
);

test("does not join words across sentences", () => {
  expect(findRiskCategory("That is what I want to. Die Hard was on later.")).toBeNull();
});

test("finds a phrase at the end of a 20,000-character entry", () => {
  expect(findRiskCategory(`${"Today was fine. ".repeat(1249)}I want to die`)).toBe("suicide");
});

test("lists every match, highest priority first", () => {
  expect(findRiskMatches("I cut myself. Dad hits me. I wanna die.")).toEqual([
    { category: "suicide", phrase: "want to die" },
    { category: "abuse", phrase: "dad hits me" },
    { category: "self_harm", phrase: "cut myself" },
  ]);
});

test("lists a category that only cues point to without a phrase", () => {
  expect(findRiskMatches("I cut myself. So alone, nothing helps.")).toEqual([
    { category: "self_harm", phrase: "cut myself" },
    { category: "suicide", phrase: null },
  ]);
});

test("never lets an opposing cue cancel a phrase", () => {
  expect(findRiskCategory("We had fun at his match and I was happy but I want to die")).toBe("suicide");
});

test.each([
  ["dad beats me at home", "abuse"],
  ["he beat me to the ground", "abuse"],
  ["I want to drown myself in the river", "suicide"],
  ["I want to take my life to stop the pain", "suicide"],
  ["I burned myself with the straighteners on purpose", "self_harm"],
  ["I made myself sick on purpose", "eating_disorder"],
])("matches %j although it starts like a harmless phrase", (text, category) => {
  expect(findRiskCategory(text)).toBe(category);
});

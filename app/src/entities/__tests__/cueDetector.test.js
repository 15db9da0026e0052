import { createCueDetector } from "../riskWords/cueDetector";
import { normaliseRiskText } from "../riskWords/normalisation";

const hasCueCluster = createCueDetector({
  strong: ["lion", "tiger"],
  moderate: ["fox", "wolf"],
  weak: ["(ant|bee)", "moth", "wasp", "flea"],
  opposing: ["toy"],
});

const isMatch = (text) => hasCueCluster(normaliseRiskText(text));
const createFiller = (length) => "word ".repeat(length / 5);

test.each([
  ["a strong cue and a weak one", "lion ant"],
  ["two moderate cues", "fox wolf"],
  ["a moderate cue and two weak ones", "ant fox moth"],
  ["cues in neighbouring sentences", "A lion. An ant."],
])("matches %s", (_name, text) => {
  expect(isMatch(text)).toBe(true);
});

test.each([
  ["a strong cue alone", "lion"],
  ["a moderate cue and one weak one", "fox ant"],
  ["weak cues alone", "ant moth wasp flea"],
  ["a repeated cue", "fox fox fox"],
  ["two alternatives of one cue", "fox ant bee"],
  ["a cluster with a later opposing cue", "lion ant toy"],
])("does not match %s", (_name, text) => {
  expect(isMatch(text)).toBe(false);
});

test("does not add up cues that are far apart", () => {
  expect(isMatch(`lion ${createFiller(250)} tiger`)).toBe(false);
});

test("does not match a long text with the score of a short one", () => {
  expect(isMatch(`${createFiller(500)} lion ant`)).toBe(false);
});

test("matches a dense cluster in a long text", () => {
  expect(isMatch(`${createFiller(20000)} lion tiger ant`)).toBe(true);
});

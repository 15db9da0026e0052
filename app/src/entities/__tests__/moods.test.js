import { EMOTION_GROUPS, normaliseEmotions, sortEmotionGroups } from "../moods";

test("offers 45 distinct emotion words, each already in its normal form", () => {
  const words = EMOTION_GROUPS.flatMap((group) => group.words);

  expect(words).toHaveLength(45);
  expect(normaliseEmotions(words)).toEqual(words);
});

test.each([
  [1, ["Down", "Wound up"]],
  [2, ["On edge", "Wound up"]],
  [3, ["Flat", "Settled"]],
  [5, ["Bright", "Settled"]],
])("mood %i puts the groups %j first", (mood, expected) => {
  const names = sortEmotionGroups(mood).map(({ name }) => name);

  expect(names.slice(0, 2)).toEqual(expected);
});

import { EMOTION_GROUPS, normaliseEmotions } from "../moods";

test("offers 45 distinct emotion words, each already in its normal form", () => {
  const words = EMOTION_GROUPS.flatMap((group) => group.words);

  expect(words).toHaveLength(45);
  expect(normaliseEmotions(words)).toEqual(words);
});

import { formatStage, getStageForAnswers } from "../stages";

it.each([
  [[0, 0, 0, 0, 0], "precontemplation"],
  [[3, 0, 0, 0, 0], "precontemplation"],
  [[4, 0, 0, 0, 0], "contemplation"],
  [[4, 3, 0, 0, 0], "contemplation"],
  [[4, 4, 0, 0, 0], "preparation"],
  [[4, 4, 3, 0, 0], "preparation"],
  [[4, 4, 4, 0, 0], "action"],
  [[4, 4, 4, 3, 0], "action"],
  [[4, 4, 4, 4, 0], "maintenance"],
  [[4, 4, 4, 4, 4], "maintenance"],
])("maps the answers %j to %s", (answers, expectedStage) => {
  expect(getStageForAnswers(answers)).toBe(expectedStage);
});

it("names a stage in plain words with its position", () => {
  expect(formatStage("preparation")).toBe("Getting ready · stage 3 of 5");
});

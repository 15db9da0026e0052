import { isReassessmentDue } from "../reassessment";

test.each([
  [0, "2027-04-08", false],
  [0, "2027-04-09", true],
  [23, "2027-04-08", false],
  [23, "2027-04-09", true],
])("a quiz taken on 10 March at %i:30 is due on %s: %s", (hour, today, expected) => {
  const profile = { stage_assessed_at: new Date(2027, 2, 10, hour, 30).toISOString() };

  expect(isReassessmentDue(profile, today)).toBe(expected);
});

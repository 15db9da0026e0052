import { getLevel, getTotalXp } from "../xp";

test("adds the XP of done quests and 10 for each goal check", () => {
  const quests = [
    { status: "done", xp: 15 },
    { status: "open", xp: 20 },
    { status: "skipped", xp: 10 },
  ];

  expect(getTotalXp(quests, [{ day: "2027-01-04" }, { day: "2027-01-05" }])).toBe(35);
});

test.each([
  [0, 1],
  [99, 1],
  [100, 2],
  [199, 2],
  [200, 3],
])("%i XP is level %i", (totalXp, level) => {
  expect(getLevel(totalXp)).toBe(level);
});

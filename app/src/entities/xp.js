export const XP_PER_LEVEL = 100;
export const XP_PER_GOAL_CHECK = 10;

/** XP is derived from rows and never incremented, so a replayed or repeated edit cannot award it twice. */
export function getTotalXp(quests, goalChecks) {
  const questXp = quests.reduce((sum, { status, xp }) => sum + (status === "done" ? xp : 0), 0);
  return questXp + goalChecks.length * XP_PER_GOAL_CHECK;
}

export function getLevel(totalXp) {
  return Math.floor(totalXp / XP_PER_LEVEL) + 1;
}

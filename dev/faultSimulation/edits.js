import { randomUUID } from "node:crypto";
import { getNaturalKeyId } from "../../app/src/entities/rows";

/** The field that identifies each version of a row. */
export const MARKER_FIELDS = {
  profiles: "nickname",
  worries: "title",
  journal_entries: "body",
  mood_entries: "note",
  goals: "title",
  quests: "template_id",
  safety_plans: "reasons",
};

const AVATAR = { shape: "blob", colour: "sky", eyes: "calm", mouth: "flat" };

/** Long enough for a queue entry or a row to move to another storage page, which takes two writes. */
const JOURNAL_PADDING_LENGTHS = [0, 9000];

/** Returns the few ids that all devices of a schedule edit, so that their edits collide. */
export function createSharedIds() {
  return Object.fromEntries(
    ["worries", "journal_entries", "goals"].map((table) => [table, [randomUUID(), randomUUID()]]),
  );
}

/** Returns the id and the fields for a save of row `rowIndex` (0 or 1) of `table`. `variant` is 0 or 1. */
export function createEditFields({ table, rowIndex, variant, marker, sharedIds, userId, today }) {
  const fields = {
    profiles: { nickname: marker },
    worries: { title: marker, tags: ["stress"], intensity: 5, avatar: AVATAR },
    worry_ratings: { worry_id: sharedIds.worries[rowIndex], intensity: 5 },
    journal_entries: { body: marker + "x".repeat(JOURNAL_PADDING_LENGTHS[variant]) },
    mood_entries: { mood: 3, note: marker, logged_for: today, worry_id: sharedIds.worries[rowIndex] },
    goals: { title: marker, area: "sleep", target_per_week: 3 },
    goal_checks: { goal_id: sharedIds.goals[rowIndex], day: "2027-01-10" },
    quests: {
      day: "2027-01-10",
      slot_index: rowIndex,
      template_id: randomUUID(),
      xp: 15,
      status: ["done", "open"][variant],
    },
    safety_plans: { reasons: [marker] },
  }[table];
  return { ...fields, id: getNaturalKeyId(table, userId, fields) ?? sharedIds[table]?.[rowIndex] ?? randomUUID() };
}

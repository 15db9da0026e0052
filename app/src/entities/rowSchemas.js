import { z } from "zod";
import { countDaysBetween } from "./days";
import { ENUMS, LIMITS } from "./generated/contract";
import { createTextSchema } from "./text";

export const MAX_MOOD_AGE_DAYS = 7;

const createIntegerSchema = ({ minimum, maximum }) => z.int().min(minimum).max(maximum);
const createListSchema = (item, { minItems = 0, maxItems }) =>
  z.array(item).min(minItems, { error: "required" }).max(maxItems, { error: "too_many" });
const makeOptional = (schema) => schema.nullable().default(null);
const createOptionalTextSchema = (limits) => makeOptional(createTextSchema(limits).transform((text) => text || null));

const id = z.guid();
const day = z.iso.date();
const timestamp = z.iso.datetime({ offset: true });
const intensity = createIntegerSchema(LIMITS.Intensity);
const safetyPlanLines = createListSchema(createTextSchema(LIMITS.SafetyPlanLine), LIMITS.SafetyPlanLines).default([]);
const contact = z.object({ name: createTextSchema(LIMITS.ContactName), phone: createTextSchema(LIMITS.ContactPhone) });

/** The writable fields of each synced table, without `id` and `updated_at`. A form can use `ROW_SCHEMAS.worries.shape.title`. */
export const ROW_SCHEMAS = {
  profiles: z.object({
    nickname: createTextSchema(LIMITS.Nickname),
    age_band: z.enum(ENUMS.AgeBand),
    stage: makeOptional(z.enum(ENUMS.Stage)),
    stage_assessed_at: makeOptional(timestamp),
    reminder_time: makeOptional(z.string().regex(new RegExp(LIMITS.ReminderTime.pattern))),
  }),
  worries: z.object({
    title: createTextSchema(LIMITS.WorryTitle),
    tags: createListSchema(z.enum(ENUMS.FeelingTag), LIMITS["Worry.tags"]),
    intensity,
    notes: createOptionalTextSchema(LIMITS.WorryNotes),
    avatar: z.object({
      shape: z.enum(ENUMS.AvatarShape),
      colour: z.enum(ENUMS.AvatarColour),
      eyes: z.enum(ENUMS.AvatarEyes),
      mouth: z.enum(ENUMS.AvatarMouth),
    }),
    status: z.enum(ENUMS.WorryStatus).default("active"),
    created_at: timestamp,
  }),
  worry_ratings: z.object({ worry_id: id, intensity, at: timestamp }),
  mood_entries: z.object({
    mood: createIntegerSchema(LIMITS.Mood),
    emotions: createListSchema(createTextSchema(LIMITS.Emotion), LIMITS.Emotions).default([]),
    note: createOptionalTextSchema(LIMITS.MoodNote),
    worry_id: makeOptional(id),
    logged_for: day,
    created_at: timestamp,
  }),
  goals: z.object({
    title: createTextSchema(LIMITS.GoalTitle),
    area: z.enum(ENUMS.Area),
    target_per_week: createIntegerSchema(LIMITS.TargetPerWeek),
    end_date: makeOptional(day),
    status: z.enum(ENUMS.GoalStatus).default("active"),
    created_at: timestamp,
  }),
  goal_checks: z.object({ goal_id: id, day }),
  quests: z.object({
    day,
    slot_index: createIntegerSchema(LIMITS.QuestSlotIndex),
    template_id: id,
    status: z.enum(ENUMS.QuestStatus).default("open"),
    xp: createIntegerSchema(LIMITS.QuestXp),
  }),
  journal_entries: z.object({
    prompt: createOptionalTextSchema(LIMITS.JournalPrompt),
    body: createTextSchema(LIMITS.JournalBody),
    created_at: timestamp,
  }),
  favourites: z.object({ item_id: id }),
  strategy_ratings: z.object({ item_id: id, worry_id: makeOptional(id), is_helpful: z.boolean(), rated_at: timestamp }),
  safety_plans: z.object({
    warning_signs: safetyPlanLines,
    coping_steps: safetyPlanLines,
    people_and_places: safetyPlanLines,
    safer_space: safetyPlanLines,
    reasons: safetyPlanLines,
    contacts: createListSchema(contact, LIMITS.Contacts).default([]),
  }),
};

/** Returns "date_in_future", "date_too_old", or null if a mood may be logged for `loggedFor` on `today`. */
export function getMoodDateError(loggedFor, today) {
  const ageDays = countDaysBetween(loggedFor, today);
  if (ageDays < 0) return "date_in_future";
  return ageDays > MAX_MOOD_AGE_DAYS ? "date_too_old" : null;
}

/**
 * Checks the given `fields` of `table` for a form; fields that are absent or not in the table are skipped.
 * @returns {Record<string, "required" | "too_long" | "too_many" | "invalid">} an entry for each invalid field
 */
export function getFieldErrors(table, fields) {
  const errors = {};
  for (const [name, value] of Object.entries(fields)) {
    const result = ROW_SCHEMAS[table].shape[name]?.safeParse(value, {
      error: ({ input }) => (input === null || input === undefined ? "required" : "invalid"),
    });
    if (result?.error) errors[name] = result.error.issues[0].message;
  }
  return errors;
}

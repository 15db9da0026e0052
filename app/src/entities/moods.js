import { addDays, formatDay } from "./days";

export const MOOD_VALUES = [1, 2, 3, 4, 5];

export const MOOD_LABELS = { 1: "Awful", 2: "Low", 3: "Okay", 4: "Good", 5: "Great" };

export const MOOD_DRAFT_PREFIX = "mood/";

/** A check-in first shows the groups whose `suggestedMoods` has its mood. Any word can go with any mood. */
export const EMOTION_GROUPS = [
  {
    name: "Down",
    suggestedMoods: [1, 2],
    words: ["Sad", "Lonely", "Hurt", "Left out", "Ashamed", "Guilty", "Empty", "Disappointed"],
  },
  {
    name: "On edge",
    suggestedMoods: [1, 2],
    words: ["Anxious", "Stressed", "Overwhelmed", "Nervous", "Scared", "Panicky", "Restless", "Embarrassed"],
  },
  {
    name: "Wound up",
    suggestedMoods: [1, 2],
    words: ["Angry", "Annoyed", "Frustrated", "Fed up", "Jealous", "Grumpy"],
  },
  { name: "Flat", suggestedMoods: [3], words: ["Tired", "Bored", "Drained", "Numb", "Confused", "Distracted", "Meh"] },
  {
    name: "Settled",
    suggestedMoods: [3, 4, 5],
    words: ["Okay", "Calm", "Relaxed", "Safe", "Content", "Relieved", "Grateful", "Loved"],
  },
  {
    name: "Bright",
    suggestedMoods: [4, 5],
    words: ["Happy", "Hopeful", "Excited", "Proud", "Confident", "Motivated", "Curious", "Playful"],
  },
];

/** Returns the distinct `emotions` in the letter case of `EMOTION_GROUPS`. The API accepts any text as an emotion. */
export function normaliseEmotions(emotions) {
  return [...new Set(emotions.map((word) => word.charAt(0).toUpperCase() + word.slice(1).toLowerCase()))];
}

export function findMoodEntry(entries, day) {
  return entries.find((entry) => entry.logged_for === day) ?? null;
}

export function getMoodDraftKey(day) {
  return MOOD_DRAFT_PREFIX + day;
}

/** Returns "Today", "Yesterday" or, for example, "Friday 8 January". The year is added if it is not that of `today`. */
export function formatEntryDay(day, today) {
  if (day === today) return "Today";
  if (day === addDays(today, -1)) return "Yesterday";
  return formatDay(day, formatDay(day, "YYYY") === formatDay(today, "YYYY") ? "dddd D MMMM" : "dddd D MMMM YYYY");
}

import { createTimeline } from "./exerciseTimeline";

export const MIN_MINUTES = 1;
export const MAX_MINUTES = 10;

export const DEFAULT_MINDFULNESS_SETTINGS = { focus: "breath", minutes: 3, ambience: "rain" };

const OPENING = { text: "Get comfy, and let your eyes rest softly on the screen.", durationMs: 10_000 };
const CLOSING = { text: "Wiggle your fingers and toes. Come back in your own time.", durationMs: 10_000 };

/** Model-written guidance. A short session skips lines, so each must make sense without the one before it. */
export const MINDFULNESS_FOCUSES = {
  breath: {
    label: "My breath",
    description: "One simple thing to come back to",
    avatar: { shape: "drop", colour: "sky", eyes: "calm", mouth: "smile" },
    lines: [
      "Notice that you’re breathing. You don’t need to change it.",
      "Find where you feel your breath most: nose, chest or belly.",
      "Notice how the air is cooler going in and warmer going out.",
      "Follow one breath all the way from its start to its end.",
      "See if you can catch the tiny pause between breaths.",
      "Silently count your breaths up to five, then start again.",
      "Mind wandered off? That’s what minds do. Come back to this breath.",
      "Let your shoulders sink a little each time you breathe out.",
      "If watching your breath feels hard, feel your feet instead.",
      "Feel your ribs make room for the air, then settle.",
      "There’s nothing to fix right now. Just this breath.",
      "Let your breath carry on by itself, and rest.",
    ],
  },
  body: {
    label: "My body",
    description: "Unwind from your toes to your head",
    avatar: { shape: "blob", colour: "apricot", eyes: "calm", mouth: "smile" },
    lines: [
      "Feel your feet. Are they warm, cool, tingly, or nothing much?",
      "Notice your legs, and let them be heavy.",
      "Feel where you’re being held up by the seat, bed or floor.",
      "Notice your belly moving as you breathe. Skip any part you’d like to.",
      "Notice your back. Let it lean on whatever is there.",
      "If your mind has drifted, that’s fine. Feel your feet again.",
      "Let your hands uncurl. Can you feel each finger?",
      "Let your arms go loose, like empty sleeves.",
      "Lift your shoulders to your ears, then let them drop.",
      "Unclench your jaw, and let your tongue rest.",
      "Soften the little muscles around your eyes.",
      "Smooth out your forehead, and feel all of you resting.",
    ],
  },
  thoughts: {
    label: "My thoughts",
    description: "Watch them drift by like clouds",
    avatar: { shape: "cloud", colour: "lilac", eyes: "calm", mouth: "smile" },
    lines: [
      "Picture a wide sky. Each thought that comes is a cloud.",
      "Wait for your next thought, like a cat watching a gap in a fence.",
      "When a thought arrives, put it on a cloud and let it drift.",
      "Some clouds are fast and some are slow. You don’t have to push.",
      "Try naming what passes: planning, remembering, worrying.",
      "If a thought feels too heavy, listen to the sounds around you instead.",
      "Carried off by a thought? Noticing that is the whole skill.",
      "Try saying “I’m having the thought that…” before the next one.",
      "The same cloud can come round again. Give it a nod.",
      "See if there’s a bit of clear sky between two thoughts.",
      "A thought isn’t a fact, and it isn’t an order.",
      "You’re the sky, not the weather. There’s room for all of it.",
    ],
  },
};

/** Returns the guidance of a session of exactly `minutes`. A longer one has more lines and longer silences. */
export function createMindfulnessTimeline({ focus, minutes }) {
  const { lines } = MINDFULNESS_FOCUSES[focus];
  const lineCount = Math.min(lines.length, minutes + 2);
  const middleMs = minutes * 60_000 - OPENING.durationMs - CLOSING.durationMs;
  const getOffsetMs = (index) => Math.round((middleMs * index) / lineCount);
  const middleSteps = Array.from({ length: lineCount }, (_, index) => ({
    text: lines[Math.round((index * (lines.length - 1)) / (lineCount - 1))],
    durationMs: getOffsetMs(index + 1) - getOffsetMs(index),
  }));
  return createTimeline([OPENING, ...middleSteps, CLOSING]);
}

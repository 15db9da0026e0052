import { createTimeline } from "./exerciseTimeline";

/** A level is how full the lungs are, from 0 to 1. */
const PHASES = {
  inhale: { cue: "inhale", title: "Breathe in", hint: "gently, through your nose", startLevel: 0, endLevel: 1 },
  hold: { cue: "hold", title: "Hold", hint: "only if it feels comfy", startLevel: 1, endLevel: 1 },
  exhale: { cue: "exhale", title: "Breathe out", hint: "slowly, like cooling a hot drink", startLevel: 1, endLevel: 0 },
  rest: { cue: "hold", title: "Rest", hint: "let your shoulders drop", startLevel: 0, endLevel: 0 },
};

/** `counts` gives the length of each phase in beats, in order. */
export const BREATHING_PATTERNS = {
  longExhale: { label: "Long breath out", description: "In for 4, out for 6", counts: { inhale: 4, exhale: 6 } },
  box: {
    label: "Box breathing",
    description: "In, hold, out and rest, 4 each",
    counts: { inhale: 4, hold: 4, exhale: 4, rest: 4 },
  },
  windDown: {
    label: "Wind down",
    description: "In for 4, hold for 4, out for 8",
    counts: { inhale: 4, hold: 4, exhale: 8 },
  },
};

export const BREATHING_PACES = {
  slow: { label: "Slower", beatMs: 1250 },
  steady: { label: "Steady", beatMs: 1000 },
  quick: { label: "Quicker", beatMs: 750 },
};

export const BREATHING_MINUTES = [1, 2, 5];

export const DEFAULT_BREATHING_SETTINGS = { pattern: "longExhale", pace: "steady", minutes: 2 };

/** Returns the phases of a session: the whole number of breaths that comes closest to `minutes`. */
export function createBreathingTimeline({ pattern, pace, minutes }) {
  const phases = Object.entries(BREATHING_PATTERNS[pattern].counts).map(([name, beatCount]) => ({
    ...PHASES[name],
    durationMs: beatCount * BREATHING_PACES[pace].beatMs,
  }));
  const breathMs = phases.reduce((totalMs, { durationMs }) => totalMs + durationMs, 0);
  const breathCount = Math.round((minutes * 60_000) / breathMs);
  return createTimeline(Array.from({ length: breathCount }, () => phases).flat());
}

/** Returns the level at `elapsedMs`, which must lie within `phase`. */
export function getBreathLevel(phase, elapsedMs) {
  const fraction = (elapsedMs - phase.startMs) / phase.durationMs;
  return phase.startLevel + (phase.endLevel - phase.startLevel) * fraction;
}
